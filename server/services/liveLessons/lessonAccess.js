import { canJoinLesson, PAST_STATES } from '@rehal/domain/marketplace/lessons';
import { ApiError, createNotFoundError } from '../../errors.js';
import { findRecord } from '../../queries.js';
import { assertPairNotBlocked } from '../marketplace/contacts.js';
import { canTutorSeeLearner, findVisibleLearner } from '../marketplace/learnerAccess.js';
import { findParticipantLesson, matchVisibleLessons } from '../marketplace/lessons.js';

/** Like `findParticipantLesson`, but also 404 for a tutor who may no longer see the learner. */
export async function findAccessibleLesson(context, userId, lessonId, transaction) {
  const lesson = await findParticipantLesson(context, userId, lessonId, transaction);
  if (lesson.tutorId === userId) {
    await findVisibleLearner(context, userId, lesson.learnerId, transaction);
  }
  return lesson;
}

export function assertLessonTutor(lesson, userId) {
  if (lesson.tutorId !== userId) {
    throw new ApiError(403, 'tutor_only', `user must be the tutor of lesson ${lesson.id}`);
  }
}

/** Omits the lesson's details, because every phone in every room calls it twice after a restart. */
export async function findJoinableLesson(context, userId, lessonId) {
  const { Lesson } = context.database.models;
  const lesson = await findRecord(Lesson, lessonId, { where: matchVisibleLessons(userId) });
  if (PAST_STATES.includes(lesson.state)) {
    throw new ApiError(409, 'lesson_ended', `lesson ${lessonId} is ${lesson.state}`);
  }
  if (!canJoinLesson(lesson, context.clock.getNow())) {
    const message = `lesson ${lessonId} is unpaid or outside its join window`;
    throw new ApiError(409, 'lesson_not_joinable', message);
  }
  if (await canTutorSeeLearner(context, lesson.tutorId, lesson.learnerId)) return lesson;
  await assertPairNotBlocked(context, [lesson.tutorId, lesson.studentId]);
  // The tutor is suspended, or the learner is removed.
  throw createNotFoundError(Lesson.name);
}
