import { UPCOMING_STATES } from '@rehal/domain/marketplace/lessons';
import { listSlots } from '@rehal/domain/marketplace/slots';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';

export function createSlotUnavailableError() {
  return new ApiError(409, 'slot_unavailable', 'Slot no longer available');
}

/**
 * Returns the starts, in epoch milliseconds, at which the tutor of `profile` is free, and so is the
 * optional `learnerId`. The lesson `ignoredLessonId` is no conflict.
 */
export async function listOpenSlots(
  { database, clock },
  profile,
  { durationMin, dayCount, learnerId, ignoredLessonId },
  transaction,
) {
  // An account holder's learner id is the user id, so this covers people who teach and also learn.
  const personIds = [profile.userId, learnerId].filter(Boolean);
  const lessons = await database.models.Lesson.findAll({
    attributes: ['id', 'startAt', 'durationMin'],
    where: {
      [Op.or]: [
        { tutorId: personIds, state: UPCOMING_STATES },
        { learnerId: personIds, state: UPCOMING_STATES },
      ],
    },
    raw: true,
    transaction,
  });
  const busyLessons = lessons.filter(({ id }) => id !== ignoredLessonId);
  return listSlots({ schedule: profile, busyLessons, durationMin, now: clock.getNow(), dayCount });
}
