import { isTrialUsed, MAX_UPCOMING_LESSON_COUNT } from '@rehal/domain/marketplace/lessons';
import { BOOKING_DAY_COUNT, EXTENDED_DAY_COUNT } from '@rehal/domain/marketplace/slots';
import { LESSON_DURATIONS } from '@rehal/domain/marketplace/tutors';
import { DAY_MS } from '@rehal/domain/time';
import { createNotFoundError } from '../../errors.js';
import { assertDifferentUsers, hasPairHistory, isPairBlocked } from './contacts.js';
import { findOwnLearner } from './learners.js';
import { countUpcomingLessons } from './lessons.js';
import { listReviewPage } from './ratings.js';
import { listOpenSlots } from './slots.js';
import { findTutorProfile } from './tutorProfiles.js';

// In this module `viewer` is the signed-in user, or null for a guest.

export function isTutorListed(profile) {
  return profile.active && !profile.isSuspended;
}

/** An unlisted profile stays visible to its owner and to the people who know the tutor. */
export async function findVisibleTutor(context, viewer, tutorId) {
  const profile = await findTutorProfile(context, tutorId);
  if (isTutorListed(profile) || viewer?.id === tutorId) return profile;
  if (viewer && (await hasPairHistory(context, [viewer.id, tutorId]))) return profile;
  throw createNotFoundError('TutorProfile');
}

/** Throws 404 unless `otherUserId` is a listed tutor or has a history with `user`. */
export async function assertUserVisible(context, user, otherUserId) {
  assertDifferentUsers(user.id, otherUserId);
  if (await hasPairHistory(context, [user.id, otherUserId])) return;
  await findVisibleTutor(context, null, otherUserId);
}

export async function isTrialAvailable({ database }, profile, studentId, transaction) {
  if (!profile.offersTrial) return false;
  const where = { studentId, isTrial: true };
  const trials = await database.models.Lesson.findAll({ where, transaction });
  return !trials.some((trial) => trial.tutorId === profile.userId && isTrialUsed(trial));
}

async function describeViewer(context, viewer, profile) {
  if (!viewer) {
    return {
      isTrialAvailable: profile.offersTrial,
      isBlocked: false,
      remainingLessonCount: MAX_UPCOMING_LESSON_COUNT,
    };
  }
  const upcomingCount = await countUpcomingLessons(context, viewer.id);
  return {
    isTrialAvailable: await isTrialAvailable(context, profile, viewer.id),
    isBlocked: await isPairBlocked(context, [viewer.id, profile.userId]),
    remainingLessonCount: Math.max(0, MAX_UPCOMING_LESSON_COUNT - upcomingCount),
  };
}

async function listBookableSlots(context, profile, options) {
  return isTutorListed(profile) ? listOpenSlots(context, profile, options) : [];
}

export async function getTutorDetails(context, viewer, tutorId) {
  const profile = await findVisibleTutor(context, viewer, tutorId);
  const [nextSlotMs] = await listBookableSlots(context, profile, {
    durationMin: LESSON_DURATIONS[0],
    dayCount: BOOKING_DAY_COUNT,
  });
  const { rows: reviews } = await listReviewPage(context, tutorId);
  return { profile, nextSlotMs, reviews, viewer: await describeViewer(context, viewer, profile) };
}

export async function listTutorReviews(context, viewer, tutorId, cursor) {
  const { userId } = await findVisibleTutor(context, viewer, tutorId);
  return listReviewPage(context, userId, cursor);
}

export async function listTutorSlots(context, viewer, tutorId, query) {
  const profile = await findVisibleTutor(context, viewer, tutorId);
  const learner =
    viewer && query.learnerId ? await findOwnLearner(context, viewer.id, query.learnerId) : null;
  const slots = await listBookableSlots(context, profile, {
    durationMin: query.durationMin,
    dayCount: query.includeLaterWeeks ? EXTENDED_DAY_COUNT : BOOKING_DAY_COUNT,
    learner,
  });
  const bookableUntilMs = context.clock.getNow().getTime() + BOOKING_DAY_COUNT * DAY_MS;
  return {
    tz: profile.tz,
    slots: slots.filter((slotMs) => slotMs < bookableUntilMs),
    laterSlots: slots.filter((slotMs) => slotMs >= bookableUntilMs),
  };
}
