import { MAX_UPCOMING_LESSON_COUNT } from '@rehal/domain/marketplace/lessons';
import { BOOKING_DAY_COUNT, EXTENDED_DAY_COUNT } from '@rehal/domain/marketplace/slots';
import { TRIAL_DURATION_MIN } from '@rehal/domain/marketplace/tutors';
import { DAY_MS } from '@rehal/domain/time';
import { ApiError } from '../../errors.js';
import { assertDifferentUsers, createBlockedError } from './contacts.js';
import { createSlotUnavailableError, selectOpenSlots } from './slots.js';
import { isTrialAvailable, isTutorListed } from './tutors.js';

function assertTutorAccepts({ profile, studentId, learner, isChild, isBlocked }) {
  const tutorId = profile.userId;
  assertDifferentUsers(studentId, tutorId);
  if (isBlocked) throw createBlockedError([tutorId, studentId]);
  if (!isTutorListed(profile)) {
    throw new ApiError(409, 'tutor_unavailable', `tutor ${tutorId} is paused or suspended`);
  }
  if ((learner.isChild || isChild) && !profile.isVerified) {
    throw new ApiError(403, 'tutor_not_verified', `tutor ${tutorId} may not teach a child`);
  }
}

async function assertTrialAllowed(context, draft, transaction) {
  const isAllowed =
    draft.durationMin === TRIAL_DURATION_MIN &&
    draft.weekCount === 1 &&
    (await isTrialAvailable(context, draft.profile, draft.studentId, transaction));
  if (!isAllowed) {
    const rule = `an unused trial offer, durationMin ${TRIAL_DURATION_MIN} and weekCount 1`;
    throw new ApiError(409, 'trial_unavailable', `isTrial requires ${rule}`);
  }
}

function assertBelowLessonLimit({ studentId, weekCount, upcomingLessons }) {
  const ownLessons = upcomingLessons.filter((lesson) => lesson.studentId === studentId);
  const lessonCount = ownLessons.length + weekCount;
  if (lessonCount > MAX_UPCOMING_LESSON_COUNT) {
    const message = `limit is ${MAX_UPCOMING_LESSON_COUNT} upcoming lessons; requested ${lessonCount}`;
    throw new ApiError(409, 'too_many_lessons', message);
  }
}

function assertSlotsOpen(context, { profile, learner, starts, durationMin, upcomingLessons }) {
  const dayCount = starts.length > 1 ? EXTENDED_DAY_COUNT : BOOKING_DAY_COUNT;
  const slots = selectOpenSlots(context, profile, upcomingLessons, {
    durationMin,
    dayCount,
    learner,
  });
  const isBookable = starts[0] - context.clock.getNow() < BOOKING_DAY_COUNT * DAY_MS;
  if (!isBookable || !starts.every((startAt) => slots.includes(startAt.getTime()))) {
    throw createSlotUnavailableError();
  }
}

/** `draft` comes from `createBookingDraft`. */
export async function assertBookingAllowed(context, draft, transaction) {
  assertTutorAccepts(draft);
  if (draft.isTrial) await assertTrialAllowed(context, draft, transaction);
  assertBelowLessonLimit(draft);
  assertSlotsOpen(context, draft);
}
