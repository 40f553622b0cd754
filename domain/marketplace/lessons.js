import { addMinutes, getEpochMs, MINUTES_PER_HOUR } from '../time.js';

// These rules take a lesson row or a lesson of an API reply. A `role` is "student" or "tutor".

export const PAYMENT_TIMEOUT_MINUTES = 15;
export const MAX_UPCOMING_LESSON_COUNT = 5;
export const JOIN_LEAD_MINUTES = 10;
const OVERRUN_MINUTES = 15;
export const FREE_CANCELLATION_HOURS = 24;
export const PROBLEM_REPORT_HOURS = 72;

// A lesson in one of these states occupies its slot.
export const UPCOMING_STATES = ['pending_payment', 'booked', 'live'];
export const CONFIRMED_STATES = ['booked', 'live'];
export const PAST_STATES = ['completed', 'cancelled_student', 'cancelled_tutor', 'expired'];
export const UNPAID_STATES = ['pending_payment', 'expired'];

export function getLessonRole(lesson, userId) {
  return lesson.tutorId === userId ? 'tutor' : 'student';
}

export function getLessonDeadlines({ startAt, durationMin }) {
  return {
    freeCancellationUntil: addMinutes(startAt, -FREE_CANCELLATION_HOURS * MINUTES_PER_HOUR),
    joinOpensAt: addMinutes(startAt, -JOIN_LEAD_MINUTES),
    joinClosesAt: addMinutes(startAt, durationMin + OVERRUN_MINUTES),
    reportableUntil: addMinutes(startAt, durationMin + PROBLEM_REPORT_HOURS * MINUTES_PER_HOUR),
  };
}

export function isCancellationFree(lesson, now) {
  return getEpochMs(now) <= getLessonDeadlines(lesson).freeCancellationUntil;
}

export function canJoinLesson(lesson, now) {
  const { joinOpensAt, joinClosesAt } = getLessonDeadlines(lesson);
  const nowMs = getEpochMs(now);
  return CONFIRMED_STATES.includes(lesson.state) && nowMs >= joinOpensAt && nowMs < joinClosesAt;
}

/** A student cannot cancel after the start: that would forfeit the refund for an absent tutor. */
export function canCancelLesson(lesson, role, now) {
  if (lesson.state === 'pending_payment') return role === 'student';
  if (lesson.state !== 'booked') return false;
  return role === 'tutor' || getEpochMs(now) < getEpochMs(lesson.startAt);
}

export function canRescheduleLesson(lesson, role, now) {
  return role === 'student' && lesson.state === 'booked' && isCancellationFree(lesson, now);
}

export function canRateLesson(lesson, role) {
  return role === 'student' && lesson.outcome === 'attended' && !lesson.rating;
}

export function canReportLesson(lesson, now) {
  const { reportableUntil } = getLessonDeadlines(lesson);
  return !UNPAID_STATES.includes(lesson.state) && getEpochMs(now) <= reportableUntil;
}

/** A trial is given back in every case in which a paid lesson would be refunded. */
export function isTrialUsed(trialLesson) {
  if (trialLesson.state === 'cancelled_student') {
    return !isCancellationFree(trialLesson, trialLesson.cancelledAt);
  }
  return trialLesson.state !== 'cancelled_tutor' && trialLesson.outcome !== 'missed';
}
