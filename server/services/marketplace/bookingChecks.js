import { MAX_UPCOMING_LESSON_COUNT } from '@rehal/domain/marketplace/lessons';
import { BOOKING_DAY_COUNT, EXTENDED_DAY_COUNT } from '@rehal/domain/marketplace/slots';
import { TRIAL_DURATION_MIN } from '@rehal/domain/marketplace/tutors';
import { DAY_MS } from '@rehal/domain/time';
import { ApiError } from '../../errors.js';
import { assertDifferentUsers, assertPairNotBlocked } from './contacts.js';
import { countUpcomingLessons } from './lessons.js';
import { createSlotUnavailableError, listOpenSlots } from './slots.js';
import { isTrialAvailable, isTutorListed } from './tutors.js';

function assertTutorAccepts({ profile, studentId, learner, isChild }) {
  const tutorId = profile.userId;
  assertDifferentUsers(studentId, tutorId);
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

async function assertBelowLessonLimit(context, { studentId, weekCount }, transaction) {
  const lessonCount = (await countUpcomingLessons(context, studentId, transaction)) + weekCount;
  if (lessonCount > MAX_UPCOMING_LESSON_COUNT) {
    const message = `limit is ${MAX_UPCOMING_LESSON_COUNT} upcoming lessons; requested ${lessonCount}`;
    throw new ApiError(409, 'too_many_lessons', message);
  }
}

async function assertSlotsOpen(context, { profile, learner, starts, durationMin }, transaction) {
  const dayCount = starts.length > 1 ? EXTENDED_DAY_COUNT : BOOKING_DAY_COUNT;
  const options = { durationMin, dayCount, learnerId: learner.id };
  const slots = await listOpenSlots(context, profile, options, transaction);
  const isBookable = starts[0] - context.clock.getNow() < BOOKING_DAY_COUNT * DAY_MS;
  if (!isBookable || !starts.every((startAt) => slots.includes(startAt.getTime()))) {
    throw createSlotUnavailableError();
  }
}

/** `draft` is the booking request with its `studentId`, `profile`, `learner` and `starts`. */
export async function assertBookingAllowed(context, draft, transaction) {
  assertTutorAccepts(draft);
  await assertPairNotBlocked(context, [draft.studentId, draft.tutorId], transaction);
  if (draft.isTrial) await assertTrialAllowed(context, draft, transaction);
  await assertBelowLessonLimit(context, draft, transaction);
  await assertSlotsOpen(context, draft, transaction);
}
