import { UNPAID_STATES } from '@rehal/domain/marketplace/lessons';
import { ApiError } from '../../errors.js';
import { deleteStoredFile, storeFile } from '../../fileStorage.js';
import { findRecord } from '../../queries.js';
import { assertContactOpen, isContactClosed } from './contacts.js';
import { findParticipantLesson } from './lessons.js';

const MAX_FILE_COUNT = 20;

async function assertFileAllowed(context, lesson, transaction) {
  if (UNPAID_STATES.includes(lesson.state)) {
    throw new ApiError(409, 'lesson_not_confirmed', `lesson ${lesson.id} is ${lesson.state}`);
  }
  await assertContactOpen(context, lesson, transaction);
  const where = { lessonId: lesson.id };
  if ((await context.database.models.LessonFile.count({ where, transaction })) >= MAX_FILE_COUNT) {
    throw new ApiError(409, 'too_many_files', `limit is ${MAX_FILE_COUNT} files per lesson`);
  }
}

export function addLessonFile(context, uploaderId, lessonId, upload) {
  const { database, clock } = context;
  const { name, kind, mimeType, byteCount } = upload;
  return storeFile(context, { ...upload, ownerId: uploaderId }, async (fileKey, transaction) => {
    const lesson = await findParticipantLesson(context, uploaderId, lessonId, transaction);
    await assertFileAllowed(context, lesson, transaction);
    return database.models.LessonFile.create(
      { lessonId, uploaderId, fileKey, name, kind, mimeType, byteCount, createdAt: clock.getNow() },
      { transaction },
    );
  });
}

/** A student's files are records of the learner, so a blocked or suspended tutor loses them. */
async function matchVisibleFiles(context, userId, lessonId) {
  const { tutorId, studentId } = await findParticipantLesson(context, userId, lessonId);
  const isRestricted =
    userId === tutorId && (await isContactClosed(context, { tutorId, studentId }));
  return isRestricted ? { lessonId, uploaderId: userId } : { lessonId };
}

export async function listLessonFiles(context, userId, lessonId) {
  const where = await matchVisibleFiles(context, userId, lessonId);
  return context.database.models.LessonFile.findAll({ where, order: ['createdAt', 'name'] });
}

export async function findLessonFile(context, userId, lessonId, fileId) {
  const where = await matchVisibleFiles(context, userId, lessonId);
  return findRecord(context.database.models.LessonFile, fileId, { where });
}

export async function deleteLessonFile(context, uploaderId, lessonId, fileId) {
  const { models, runTransaction } = context.database;
  await findParticipantLesson(context, uploaderId, lessonId);
  const file = await findRecord(models.LessonFile, fileId, { where: { lessonId, uploaderId } });
  await runTransaction((transaction) => file.destroy({ transaction }));
  await deleteStoredFile(context, file.fileKey);
}
