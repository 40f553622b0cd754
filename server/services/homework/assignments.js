import { isAssignmentLocked } from '@rehal/domain/homework/assignments';
import { getLocalDate } from '@rehal/domain/prayer/calendar';
import { DAY_MS } from '@rehal/domain/time';
import { Op } from 'sequelize';
import { ApiError, createNotFoundError } from '../../errors.js';
import { findAccessibleLesson } from '../liveLessons/lessonAccess.js';
import { listBlockedUserIds } from '../marketplace/contacts.js';
import { findOwnLearner } from '../marketplace/learners.js';
import { findAccessibleAssignment, findStudentAssignment } from './access.js';
import { serializeAssignment } from './serializeHomework.js';

// How long an assignment stays in the learner's list. It stays in its report for good.
const COMPLETED_RETENTION_MS = 3 * DAY_MS;
const OVERDUE_RETENTION_MS = 30 * DAY_MS;

export async function listAssignments({ database }, viewerId, options) {
  const assignments = await database.models.Assignment.scope('withDetails').findAll(options);
  return assignments.map((assignment) => serializeAssignment(assignment, viewerId));
}

/** The caller has checked that `viewerId` may read the lesson's report. */
export function listLessonHomework(context, viewerId, lessonId) {
  return listAssignments(context, viewerId, { where: { lessonId }, order: ['position'] });
}

/** The homework of the last attended lesson of the same tutor and learner before `lessonId`. */
export async function listPreviousHomework(context, userId, lessonId) {
  const { tutorId, learnerId, startAt } = await findAccessibleLesson(context, userId, lessonId);
  const previousLesson = await context.database.models.Lesson.findOne({
    attributes: ['id'],
    where: { tutorId, learnerId, outcome: 'attended', startAt: { [Op.lt]: startAt } },
    order: [['startAt', 'DESC']],
  });
  return previousLesson ? listLessonHomework(context, userId, previousLesson.id) : [];
}

/** Replaces the lesson's assignments with `homework`, except for the locked ones. */
export async function saveLessonHomework({ database }, lessonId, homework, transaction) {
  const { Assignment } = database.models;
  const ids = homework.map(({ id }) => id);
  const existing = await Assignment.findAll({
    where: { [Op.or]: [{ lessonId }, { id: ids }] },
    include: 'recordings',
    transaction,
  });
  if (existing.some((row) => row.lessonId !== lessonId)) throw createNotFoundError(Assignment.name);

  const lockedIds = existing.filter(isAssignmentLocked).map(({ id }) => id);
  const rows = homework
    .map((assignment, position) => ({ ...assignment, lessonId, position }))
    .filter(({ id }) => !lockedIds.includes(id));
  await Assignment.destroy({ where: { lessonId, id: { [Op.notIn]: lockedIds } }, transaction });
  await Assignment.bulkCreate(rows, { transaction });
}

/** What is still to do, by due date, then what was completed recently. */
export async function listLearnerHomework(context, user, learnerId) {
  const learner = await findOwnLearner(context, user.id, learnerId);
  const nowMs = context.clock.getNow().getTime();
  const oldestDueDate = getLocalDate(nowMs - OVERDUE_RETENTION_MS, user.tz);
  return listAssignments(context, user.id, {
    where: {
      '$lesson.learner_id$': learner.id,
      '$lesson.tutor_id$': { [Op.notIn]: await listBlockedUserIds(context, user.id) },
      [Op.or]: [
        { completedAt: null, dueDate: { [Op.gte]: oldestDueDate } },
        { completedAt: { [Op.gte]: new Date(nowMs - COMPLETED_RETENTION_MS) } },
      ],
    },
    order: ['completedAt', 'dueDate', 'position'],
  });
}

export async function getAssignment(context, userId, assignmentId) {
  return serializeAssignment(await findAccessibleAssignment(context, userId, assignmentId), userId);
}

export function setAssignmentCompleted(context, userId, assignmentId, { isCompleted }) {
  return context.database.runTransaction(async (transaction) => {
    const assignment = await findStudentAssignment(context, userId, assignmentId, transaction);
    if (assignment.kind === 'record') {
      const message = `assignment ${assignmentId} is completed by an accepted recording`;
      throw new ApiError(409, 'wrong_homework_kind', message);
    }
    const completedAt = isCompleted ? (assignment.completedAt ?? context.clock.getNow()) : null;
    return serializeAssignment(await assignment.update({ completedAt }, { transaction }), userId);
  });
}
