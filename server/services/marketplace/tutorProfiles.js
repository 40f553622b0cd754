import { isAffectedByChange } from '@rehal/domain/marketplace/schedule';
import { normalizeSearchText } from '@rehal/domain/textInput';
import { findRecord } from '../../queries.js';
import { notifyAdministrators } from '../notices/notifyAdministrators.js';
import { listDetailedLessons } from './lessons.js';
import { rebuildSlotIndex } from './slotIndex.js';

/** Returns the profile whatever its status, or throws 404. */
export function findTutorProfile({ database }, tutorId, transaction) {
  return findRecord(database.models.TutorProfile, tutorId, { include: 'user', transaction });
}

/** Families rely on the name and gender that an administrator checked against the certificate. */
function revokeOutdatedVerification(profile) {
  const hasIdentityChanged = profile.changed('searchName') || profile.changed('gender');
  if (profile.isVerified && hasIdentityChanged) {
    const certificateStatus = profile.certificateKey ? 'pending' : 'none';
    profile.set({ isVerified: false, verifiedIjazah: null, certificateStatus });
  }
}

/** Saves the tutor's own `changes`, and emails the administrators when they need a review. */
export async function applyProfileChanges(context, profile, changes, transaction) {
  profile.set(changes);
  revokeOutdatedVerification(profile);
  if (profile.changed('certificateStatus') && profile.certificateStatus === 'pending') {
    const notice = { namespace: 'marketplace', kind: 'certificatePending' };
    await notifyAdministrators(context, notice, transaction);
  }
  await profile.save({ transaction });
}

function getSearchName({ displayName }) {
  return normalizeSearchText(displayName ?? '');
}

export async function updateTutorName(context, tutor, transaction) {
  const profile = await findTutorProfile(context, tutor.id, transaction);
  await applyProfileChanges(context, profile, { searchName: getSearchName(tutor) }, transaction);
}

export function saveTutorProfile(context, user, input) {
  const { database, clock } = context;
  const { TutorProfile } = database.models;
  return database.runTransaction(async (transaction) => {
    const profile =
      (await TutorProfile.findByPk(user.id, { transaction })) ??
      TutorProfile.build({
        userId: user.id,
        searchName: getSearchName(user),
        tz: user.tz,
        slotsIndexedAt: clock.getNow(),
        createdAt: clock.getNow(),
      });
    await applyProfileChanges(context, profile, input, transaction);
    await user.update({ isTutor: true }, { transaction });
    return findTutorProfile(context, user.id, transaction);
  });
}

/** Returns the profile, and the booked lessons that the change puts outside its hours. They stay booked. */
export function saveAvailability(context, tutorId, schedule) {
  return context.database.runTransaction(async (transaction) => {
    const profile = await findTutorProfile(context, tutorId, transaction);
    const lessons = await listDetailedLessons(context, { tutorId, state: 'booked' }, transaction);
    const oldSchedule = profile.toJSON();
    await profile.update(schedule, { transaction });
    await rebuildSlotIndex(context, profile, transaction);
    const affectedLessons = lessons.filter((lesson) =>
      isAffectedByChange(lesson, oldSchedule, profile),
    );
    return { profile, affectedLessons };
  });
}
