import { getDefaultSeverity, MISTAKE_CATEGORIES } from '@rehal/domain/corrections';
import { getLessonDeadlines } from '@rehal/domain/marketplace/lessons';
import { Op } from 'sequelize';
import { ApiError, createNotFoundError } from '../../errors.js';
import { findPage, findRecord } from '../../queries.js';
import { findAccessibleRecording } from '../homework/access.js';
import { assertTutorOfLearner, findVisibleLearner } from '../marketplace/learnerAccess.js';
import { findAccessibleLesson } from './lessonAccess.js';
import { broadcastEvent, getRooms } from './rooms.js';

const MAX_CORRECTION_COUNT = 500;
const MAX_CARRIED_CORRECTION_COUNT = 200;
// A correction made offline can arrive after its lesson has ended.
const CORRECTABLE_STATES = ['live', 'completed'];
const NEWEST_FIRST = [['createdAt', 'DESC'], 'id'];

export const OPEN_CORRECTION_CONDITION = { category: MISTAKE_CATEGORIES, resolvedAt: null };

/** `change` is the parameter of `applyCorrectionChange`. */
function broadcastChange(context, learnerId, change) {
  for (const room of getRooms(context).values()) {
    if (room.lesson.learnerId === learnerId) broadcastEvent(room, 'correction', change);
  }
}

/** `where` selects the corrections of one lesson or one recording. */
async function assertBelowCorrectionLimit({ database }, where, transaction) {
  if ((await database.models.Correction.count({ where, transaction })) >= MAX_CORRECTION_COUNT) {
    const message = `limit is ${MAX_CORRECTION_COUNT} corrections per lesson or recording`;
    throw new ApiError(409, 'too_many_corrections', message);
  }
}

async function assertLessonCorrectable(context, { tutorId, learnerId, lessonId }, transaction) {
  const { Lesson } = context.database.models;
  const lesson = await findRecord(Lesson, lessonId, { where: { tutorId, learnerId }, transaction });
  if (!CORRECTABLE_STATES.includes(lesson.state)) {
    throw new ApiError(409, 'lesson_not_live', `lesson ${lessonId} is ${lesson.state}`);
  }
  await assertBelowCorrectionLimit(context, { lessonId }, transaction);
}

async function assertRecordingCorrectable(context, owners, transaction) {
  const { tutorId, learnerId, recordingId } = owners;
  const { assignment } = await findAccessibleRecording(context, tutorId, recordingId, transaction);
  if (assignment.lesson.learnerId !== learnerId) throw createNotFoundError('Recording');
  await assertBelowCorrectionLimit(context, { recordingId }, transaction);
}

async function upsertCorrection(context, tutorId, input, transaction) {
  const { Correction } = context.database.models;
  const { id, learnerId, lessonId, recordingId, ...details } = input;
  const defaultSeverity = getDefaultSeverity(details);
  const severity = defaultSeverity && (details.severity ?? defaultSeverity);
  const fields = { ...details, severity, note: details.note || null };

  await assertTutorOfLearner(context, tutorId, learnerId, transaction);
  const existing = await Correction.findByPk(id, { transaction });
  if (existing) {
    const isOwn = existing.tutorId === tutorId && existing.learnerId === learnerId;
    if (!isOwn) throw createNotFoundError(Correction.name);
    return existing.update(fields, { transaction });
  }
  const owners = { tutorId, learnerId, lessonId, recordingId };
  if (lessonId) await assertLessonCorrectable(context, owners, transaction);
  if (recordingId) await assertRecordingCorrectable(context, owners, transaction);
  const createdAt = context.clock.getNow();
  return Correction.create({ id, ...owners, ...fields, createdAt }, { transaction });
}

/** Creates or edits the correction `input.id`. Its learner, lesson and recording never change. */
export async function saveCorrection(context, tutorId, input) {
  const correction = await context.database.runTransaction((transaction) =>
    upsertCorrection(context, tutorId, input, transaction),
  );
  broadcastChange(context, correction.learnerId, { saved: correction.toJSON() });
  return correction;
}

/** Any current tutor of the learner may resolve, so a former tutor's corrections can be closed. */
export async function setCorrectionResolved(context, tutorId, correctionId, { isResolved }) {
  const { models, runTransaction } = context.database;
  const correction = await runTransaction(async (transaction) => {
    const row = await findRecord(models.Correction, correctionId, { transaction });
    await assertTutorOfLearner(context, tutorId, row.learnerId, transaction);
    const resolvedAt = isResolved ? (row.resolvedAt ?? context.clock.getNow()) : null;
    return row.update({ resolvedAt }, { transaction });
  });
  broadcastChange(context, correction.learnerId, { saved: correction.toJSON() });
  return correction;
}

/** Does nothing when `tutorId` has no such correction, so that the request can be replayed. */
export async function removeCorrection(context, tutorId, correctionId) {
  const { models, runTransaction } = context.database;
  const correction = await models.Correction.findOne({ where: { id: correctionId, tutorId } });
  if (!correction) return;
  await assertTutorOfLearner(context, tutorId, correction.learnerId);
  await runTransaction((transaction) => correction.destroy({ transaction }));
  broadcastChange(context, correction.learnerId, { removedId: correction.id });
}

/** The learner's other corrections that were open when the room opened, then the lesson's own. */
export async function listCallCorrections(context, userId, lessonId) {
  const { Correction } = context.database.models;
  const lesson = await findAccessibleLesson(context, userId, lessonId);
  const carriedCorrections = await Correction.findAll({
    where: {
      learnerId: lesson.learnerId,
      category: MISTAKE_CATEGORIES,
      lessonId: { [Op.or]: [null, { [Op.ne]: lesson.id }] },
      resolvedAt: { [Op.or]: [null, { [Op.gte]: getLessonDeadlines(lesson).joinOpensAt }] },
    },
    order: NEWEST_FIRST,
    limit: MAX_CARRIED_CORRECTION_COUNT,
  });
  const ownCorrections = await lesson.getCorrections({ order: NEWEST_FIRST });
  return [...ownCorrections, ...carriedCorrections].reverse();
}

export async function listOpenCorrectionPage(context, userId, learnerId, { category, cursor }) {
  const learner = await findVisibleLearner(context, userId, learnerId);
  const { rows, nextCursor } = await findPage(context.database.models.Correction, {
    where: { learnerId: learner.id, ...OPEN_CORRECTION_CONDITION, ...(category && { category }) },
    order: NEWEST_FIRST,
    cursor,
  });
  return { corrections: rows, nextCursor };
}
