import { isWithinSchedule } from '@rehal/domain/marketplace/schedule';
import { normalizeSearchText } from '@rehal/domain/textInput';
import { findRecord } from '../../queries.js';
import { listDetailedLessons } from './lessons.js';
import { rebuildSlotIndex } from './slotIndex.js';

/** Returns the profile whatever its status, or throws 404. */
export function findTutorProfile({ database }, tutorId, transaction) {
  return findRecord(database.models.TutorProfile, tutorId, { include: 'user', transaction });
}

export function saveTutorProfile(context, user, input) {
  const { database, clock } = context;
  const { TutorProfile } = database.models;
  return database.runTransaction(async (transaction) => {
    const profile =
      (await TutorProfile.findByPk(user.id, { transaction })) ??
      TutorProfile.build({
        userId: user.id,
        searchName: normalizeSearchText(user.displayName ?? ''),
        tz: user.tz,
        slotsIndexedAt: clock.getNow(),
        createdAt: clock.getNow(),
      });
    await profile.set(input).save({ transaction });
    await user.update({ isTutor: true }, { transaction });
    return findTutorProfile(context, user.id, transaction);
  });
}

/** Returns the profile, and the booked lessons that the change puts outside its hours. They stay booked. */
export function saveAvailability(context, tutorId, schedule) {
  return context.database.runTransaction(async (transaction) => {
    const profile = await findTutorProfile(context, tutorId, transaction);
    const lessons = await listDetailedLessons(context, { tutorId, state: 'booked' }, transaction);
    const coveredLessons = lessons.filter((lesson) => isWithinSchedule(profile, lesson));
    await profile.update(schedule, { transaction });
    await rebuildSlotIndex(context, profile, transaction);
    const affectedLessons = coveredLessons.filter((lesson) => !isWithinSchedule(profile, lesson));
    return { profile, affectedLessons };
  });
}
