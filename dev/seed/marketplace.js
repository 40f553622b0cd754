import { canJoinLesson, CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { addMinutes, MINUTE_MS } from '@rehal/domain/time';
import { findOrCreateLearner } from '@rehal/server/services/marketplace/learners.js';
import { recomputeTutorRating } from '@rehal/server/services/marketplace/ratings.js';
import { rebuildSlotIndex } from '@rehal/server/services/marketplace/slotIndex.js';
import { TEST_LOGINS } from '../testLogins.js';
import { seedLearners, seedPendingCertificate, seedTutors } from './marketplace/accounts.js';
import { seedPayout, seedProblemReport, seedThread } from './marketplace/activity.js';
import { insertLessons } from './marketplace/insertLessons.js';
import {
  planAminaLessons,
  planRatedLessons,
  planReportedLesson,
} from './marketplace/lessonPlans.js';

const START_ROUNDING_MS = 5 * MINUTE_MS;

async function updateDerivedData(context, profile, lessons, transaction) {
  const attendedLessons = lessons.filter(
    ({ tutorId, outcome }) => tutorId === profile.userId && outcome === 'attended',
  );
  await profile.update({ lessonCount: attendedLessons.length }, { transaction });
  await recomputeTutorRating(context, profile.userId, transaction);
  await rebuildSlotIndex(context, profile, transaction);
}

export async function seedMarketplace(context) {
  const now = context.clock.getNow();
  await context.database.runTransaction(async (transaction) => {
    const profiles = await seedTutors(context, transaction);
    const learners = await seedLearners(context, transaction);
    const [amina] = profiles;
    const reportedTutor = profiles.find((profile) => profile.certificateStatus === 'none');
    const plans = [
      planReportedLesson(reportedTutor, learners, now),
      ...planRatedLessons(profiles, learners, now),
      ...planAminaLessons(amina, learners, now),
    ];
    const lessons = await insertLessons(context, plans, transaction);
    for (const profile of profiles) await updateDerivedData(context, profile, lessons, transaction);

    await seedProblemReport(context, lessons[0], transaction);
    await seedPayout(context, amina, transaction);
    const participantIds = { tutorId: amina.userId, studentId: learners.maryam.userId };
    await seedThread(context, participantIds, transaction);
  });
  await seedPendingCertificate(context);
}

function hasTimeLeft(lesson, now) {
  return canJoinLesson(lesson, now) && now < addMinutes(lesson.startAt, lesson.durationMin);
}

/** Ensures a lesson of Maryam with Amina that can be joined now. A new one is 5 to 10 minutes away. */
export function seedJoinableLesson(context) {
  const { Lesson, TutorProfile, User } = context.database.models;
  const now = context.clock.getNow();
  return context.database.runTransaction(async (transaction) => {
    const parent = await User.findOne({ where: { email: TEST_LOGINS.parent.email }, transaction });
    const include = { association: 'user', where: { email: TEST_LOGINS.tutor.email } };
    const profile = await TutorProfile.findOne({ include, transaction });
    // Either account can have been deleted in the app.
    if (!parent || !profile) return;

    const learner = await findOrCreateLearner(context, parent.id, { label: 'Maryam' }, transaction);
    const where = { tutorId: profile.userId, learnerId: learner.id, state: CONFIRMED_STATES };
    const lessons = await Lesson.findAll({ where, transaction });
    if (lessons.some((lesson) => hasTimeLeft(lesson, now))) return;

    const startAt = new Date((Math.floor(now / START_ROUNDING_MS) + 2) * START_ROUNDING_MS);
    const plan = { profile, learner, startAt, durationMin: 30, speciality: 'tajweed' };
    await insertLessons(context, [plan], transaction);
    await rebuildSlotIndex(context, profile, transaction);
  });
}
