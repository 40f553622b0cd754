import { UPCOMING_STATES } from '@rehal/domain/marketplace/lessons';
import { listSlots } from '@rehal/domain/marketplace/slots';
import { QueryTypes } from 'sequelize';
import { ApiError } from '../../errors.js';

export function createSlotUnavailableError() {
  return new ApiError(409, 'slot_unavailable', 'Slot no longer available');
}

/** Returns the times and the people of every upcoming lesson that `userIds` teach or have booked. */
export function listUpcomingLessonTimes({ database }, userIds, transaction) {
  // Every booking runs this while it holds the write lock, and a model finder takes much longer.
  return database.sequelize.query(
    `SELECT id, tutor_id AS "tutorId", student_id AS "studentId", learner_id AS "learnerId",
      start_at AS "startAt", duration_min AS "durationMin"
    FROM lessons
    WHERE (tutor_id IN (:userIds) AND state IN (:states))
      OR (student_id IN (:userIds) AND state IN (:states))`,
    { type: QueryTypes.SELECT, replacements: { userIds, states: UPCOMING_STATES }, transaction },
  );
}

/**
 * Returns the starts, in epoch milliseconds, at which `lessons` leave the tutor of `profile` free,
 * and the optional `learner` too. The lesson `ignoredLessonId` is no conflict.
 */
export function selectOpenSlots({ clock }, profile, lessons, options) {
  const { durationMin, dayCount, learner, ignoredLessonId } = options;
  // An account holder's learner id is the user id, so this covers people who teach and also learn.
  const personIds = [profile.userId, learner?.id];
  const busyLessons = lessons
    .filter(({ id }) => id !== ignoredLessonId)
    .filter(
      ({ tutorId, learnerId }) => personIds.includes(tutorId) || personIds.includes(learnerId),
    );
  return listSlots({ schedule: profile, busyLessons, durationMin, now: clock.getNow(), dayCount });
}

export async function listOpenSlots(context, profile, options, transaction) {
  const userIds = [profile.userId, options.learner?.userId].filter(Boolean);
  const lessons = await listUpcomingLessonTimes(context, userIds, transaction);
  return selectOpenSlots(context, profile, lessons, options);
}
