import { canRescheduleLesson, FREE_CANCELLATION_HOURS } from '@rehal/domain/marketplace/lessons';
import { EXTENDED_DAY_COUNT } from '@rehal/domain/marketplace/slots';
import { ApiError } from '../../errors.js';
import { notifyParticipants } from './lessonNotices.js';
import { findStudentLesson } from './lessons.js';
import { updateSlotIndex } from './slotIndex.js';
import { createSlotUnavailableError, listOpenSlots } from './slots.js';
import { findTutorProfile } from './tutorProfiles.js';

/** Returns the lesson, its tutor's zone, and the starts to which it can move. */
export async function getRescheduleOptions(context, studentId, lessonId, transaction) {
  const lesson = await findStudentLesson(context, studentId, lessonId, transaction);
  if (!canRescheduleLesson(lesson, 'student', context.clock.getNow())) {
    const message = `lesson ${lessonId} must be booked and ${FREE_CANCELLATION_HOURS} hours or more away`;
    throw new ApiError(409, 'lesson_not_reschedulable', message);
  }
  const { durationMin, learner } = lesson;
  const profile = await findTutorProfile(context, lesson.tutorId, transaction);
  const slots = await listOpenSlots(
    context,
    profile,
    { durationMin, learner, dayCount: EXTENDED_DAY_COUNT, ignoredLessonId: lessonId },
    transaction,
  );
  const currentStartMs = lesson.startAt.getTime();
  return { lesson, tz: profile.tz, slots: slots.filter((slotMs) => slotMs !== currentStartMs) };
}

export function rescheduleLesson(context, studentId, lessonId, startAt) {
  return context.database.runTransaction(async (transaction) => {
    const { lesson, slots } = await getRescheduleOptions(context, studentId, lessonId, transaction);
    const previousStartAt = lesson.startAt;
    if (startAt.getTime() === previousStartAt.getTime()) return lesson;
    if (!slots.includes(startAt.getTime())) throw createSlotUnavailableError();

    await lesson.update({ startAt, rescheduleCount: lesson.rescheduleCount + 1 }, { transaction });
    await updateSlotIndex(context, lesson, transaction);
    const notice = { kind: 'lessonRescheduled', values: { previousStartAt } };
    await notifyParticipants(context, lesson, notice, transaction);
    return lesson;
  });
}
