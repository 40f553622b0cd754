import { canJoinLesson, PAST_STATES } from '@rehal/domain/marketplace/lessons';
import { ApiError } from '../../errors.js';
import { assertPairNotBlocked } from '../marketplace/contacts.js';
import { findVisibleLearner } from '../marketplace/learnerAccess.js';
import { findParticipantLesson } from '../marketplace/lessons.js';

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

export async function findJoinableLesson(context, userId, lessonId) {
  const lesson = await findParticipantLesson(context, userId, lessonId);
  if (PAST_STATES.includes(lesson.state)) {
    throw new ApiError(409, 'lesson_ended', `lesson ${lessonId} is ${lesson.state}`);
  }
  if (!canJoinLesson(lesson, context.clock.getNow())) {
    const message = `lesson ${lessonId} is unpaid or outside its join window`;
    throw new ApiError(409, 'lesson_not_joinable', message);
  }
  await assertPairNotBlocked(context, [lesson.tutorId, lesson.studentId]);
  // Refuses both people when the tutor is suspended.
  await findVisibleLearner(context, lesson.tutorId, lesson.learnerId);
  return lesson;
}
