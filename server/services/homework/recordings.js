import { MISTAKE_CATEGORIES } from '@rehal/domain/corrections';
import { getAssignmentStatus } from '@rehal/domain/homework/assignments';
import {
  compareWordKeys,
  getVerseKeyOfWord,
  isVerseInRange,
  parseVerseKey,
} from '@rehal/domain/verseKeys';
import { cast, col, Op, where as matchExpression } from 'sequelize';
import { ApiError, createNotFoundError } from '../../errors.js';
import { deleteStoredFile, storeFile } from '../../fileStorage.js';
import { assertContactOpen, isContactClosed } from '../marketplace/contacts.js';
import { findOwnLearner } from '../marketplace/learners.js';
import { findAccessibleRecording, findStudentAssignment } from './access.js';
import { queueRecordingNotice } from './recordingNotices.js';
import { serializeAssignment, serializeRecording } from './serializeHomework.js';

const REFUSAL_CODES = { submitted: 'recording_pending', completed: 'homework_completed' };

/** Once contact is closed, neither person can fetch the other's voice. */
async function canFetchReply(context, recording) {
  return recording.replyFile !== null && !(await isContactClosed(context, recording));
}

/** The learner's other corrections in the recorded range that were open when it was submitted. */
async function listEarlierCorrections({ database }, recording, { lesson, range }) {
  const surahBounds = [range.firstVerseKey, range.lastVerseKey].map(
    (key) => parseVerseKey(key).surah,
  );
  const corrections = await database.models.Correction.findAll({
    where: {
      learnerId: lesson.learnerId,
      // SQLite casts a word key to its leading integer, which is the surah.
      [Op.and]: matchExpression(cast(col('word_key'), 'integer'), { [Op.between]: surahBounds }),
      category: MISTAKE_CATEGORIES,
      recordingId: { [Op.or]: [null, { [Op.ne]: recording.id }] },
      resolvedAt: { [Op.or]: [null, { [Op.gte]: recording.submittedAt }] },
    },
  });
  return corrections
    .filter(({ wordKey }) => isVerseInRange(getVerseKeyOfWord(wordKey), range))
    .sort((first, second) => compareWordKeys(first.wordKey, second.wordKey));
}

export async function getRecording(context, userId, recordingId) {
  const { recording, assignment } = await findAccessibleRecording(context, userId, recordingId);
  return {
    ...serializeRecording(recording),
    ...(!(await canFetchReply(context, recording)) && { replyAudio: null }),
    assignment: serializeAssignment(assignment, userId),
    corrections: await recording.getCorrections({ order: ['positionMs', 'createdAt'] }),
    earlierCorrections: await listEarlierCorrections(context, recording, assignment),
  };
}

export async function findReplyFile(context, userId, recordingId) {
  const { recording } = await findAccessibleRecording(context, userId, recordingId);
  if (!(await canFetchReply(context, recording))) throw createNotFoundError('voice reply');
  return recording.replyFile;
}

async function assertRecordingAllowed(context, assignment, transaction) {
  const { id, kind, lesson } = assignment;
  if (kind !== 'record') {
    throw new ApiError(
      409,
      'wrong_homework_kind',
      `kind must be record; assignment ${id} has ${kind}`,
    );
  }
  await assertContactOpen(context, lesson, transaction);
  // The tutor could not open a recording of a removed learner.
  await findOwnLearner(context, lesson.studentId, lesson.learnerId, transaction);
  const status = getAssignmentStatus(assignment);
  if (status in REFUSAL_CODES) {
    throw new ApiError(409, REFUSAL_CODES[status], `assignment ${id} is ${status}`);
  }
}

/** Returns false when the recording `id` is already stored. */
async function insertRecording(context, studentId, { id, assignmentId, file }, transaction) {
  const { Recording } = context.database.models;
  const assignment = await findStudentAssignment(context, studentId, assignmentId, transaction);
  const existing = await Recording.findByPk(id, { transaction });
  if (existing?.assignmentId === assignment.id) return false;
  if (existing) throw createNotFoundError(Recording.name);
  await assertRecordingAllowed(context, assignment, transaction);

  const { lesson } = assignment;
  const submittedAt = context.clock.getNow();
  const values = { id, assignmentId, studentId, tutorId: lesson.tutorId, file, submittedAt };
  await Recording.create(values, { transaction });
  if (!assignment.tutorNotifiedAt) {
    await assignment.update({ tutorNotifiedAt: submittedAt }, { transaction });
    const notice = { kind: 'recordingSubmitted', recipient: lesson.tutor, lesson, recordingId: id };
    await queueRecordingNotice(context, notice, transaction);
  }
  return true;
}

/** A replayed upload changes nothing. `upload` is `{ buffer, extension, mimeType }`. */
export async function submitRecording(context, studentId, { durationMs, ...ids }, upload) {
  const unusedFileKey = await storeFile(
    context,
    { ...upload, ownerId: studentId },
    async (fileKey, transaction) => {
      const file = { fileKey, mimeType: upload.mimeType, durationMs };
      const isInserted = await insertRecording(context, studentId, { ...ids, file }, transaction);
      return isInserted ? null : fileKey;
    },
  );
  if (unusedFileKey) await deleteStoredFile(context, unusedFileKey);
  return getRecording(context, studentId, ids.id);
}

/** Does nothing when `studentId` has no such recording, so that the request can be replayed. */
export async function deleteRecording(context, studentId, recordingId) {
  const { models, runTransaction } = context.database;
  const files = await runTransaction(async (transaction) => {
    const where = { id: recordingId, studentId };
    const recording = await models.Recording.findOne({ where, transaction });
    if (!recording) return [];
    await recording.destroy({ transaction });
    return [recording.file, recording.replyFile].filter(Boolean);
  });
  await Promise.all(files.map(({ fileKey }) => deleteStoredFile(context, fileKey)));
}
