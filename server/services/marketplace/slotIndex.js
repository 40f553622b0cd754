import { getLessonInterval } from '@rehal/domain/marketplace/schedule';
import { BOOKING_DAY_COUNT, groupSlotRuns, SLOT_STEP_MS } from '@rehal/domain/marketplace/slots';
import { LESSON_DURATIONS } from '@rehal/domain/marketplace/tutors';
import { addMinutes, MINUTE_MS, MINUTES_PER_DAY } from '@rehal/domain/time';
import { Op } from 'sequelize';
import { listUpcomingLessonTimes, selectOpenSlots } from './slots.js';

// Browsing sorts and filters every tutor by open slots, so they are stored in slot_runs.

// A tutor's rows are rebuilt after one day. The second extra day allows for a late job.
const INDEXED_SLOTS = { durationMin: LESSON_DURATIONS[0], dayCount: BOOKING_DAY_COUNT + 2 };
const MAX_TUTORS_PER_JOB_RUN = 100;
const ALL_TIME = { startMs: 0, endMs: Number.MAX_SAFE_INTEGER };

/** Returns a tutor's rows of slot_runs. `lessons` include every upcoming one of the tutor. */
export function buildSlotRuns(context, profile, lessons) {
  const runs = groupSlotRuns(selectOpenSlots(context, profile, lessons, INDEXED_SLOTS));
  const { userId: tutorId, minNoticeMinutes } = profile;
  return runs.map((run) => ({ ...run, tutorId, minNoticeMinutes }));
}

/** Replaces the runs that touch `interval`. */
async function writeSlotRuns(context, { profile, lessons, interval }, transaction) {
  const { SlotRun } = context.database.models;
  const { startMs, endMs } = interval;
  const tutorId = profile.userId;
  const rows = buildSlotRuns(context, profile, lessons).filter(
    (run) => run.lastStartMs >= startMs && run.firstStartMs <= endMs,
  );
  const where = { tutorId, lastStartMs: { [Op.gte]: startMs }, firstStartMs: { [Op.lte]: endMs } };
  await SlotRun.destroy({ where, transaction });
  await SlotRun.bulkCreate(rows, { transaction });
}

export async function rebuildSlotIndex(context, profile, transaction) {
  const lessons = await listUpcomingLessonTimes(context, [profile.userId], transaction);
  await writeSlotRuns(context, { profile, lessons, interval: ALL_TIME }, transaction);
}

/** Rewrites only the runs that the ascending `newLessons` can have split, and their remainders. */
export function indexNewLessons(context, { profile, upcomingLessons }, newLessons, transaction) {
  const marginMs = (profile.bufferMinutes + INDEXED_SLOTS.durationMin) * MINUTE_MS + SLOT_STEP_MS;
  const interval = {
    startMs: getLessonInterval(newLessons[0]).startMs - marginMs,
    endMs: getLessonInterval(newLessons.at(-1)).endMs + marginMs,
  };
  const lessons = [...upcomingLessons, ...newLessons];
  return writeSlotRuns(context, { profile, lessons, interval }, transaction);
}

/** Call after a lesson takes or frees a slot. Its learner can be a tutor too. */
export async function updateSlotIndex(context, { tutorId, learnerId }, transaction) {
  const where = { userId: [tutorId, learnerId] };
  const profiles = await context.database.models.TutorProfile.findAll({ where, transaction });
  for (const profile of profiles) await rebuildSlotIndex(context, profile, transaction);
}

/** Returns the number of tutors whose rows it rebuilt. */
export async function extendSlotIndex(context) {
  const { database, clock } = context;
  const now = clock.getNow();
  const profiles = await database.models.TutorProfile.findAll({
    where: {
      // A time in the future means that the clock was set back.
      slotsIndexedAt: { [Op.or]: { [Op.lt]: addMinutes(now, -MINUTES_PER_DAY), [Op.gt]: now } },
    },
    limit: MAX_TUTORS_PER_JOB_RUN,
  });
  for (const profile of profiles) {
    await database.runTransaction(async (transaction) => {
      await rebuildSlotIndex(context, await profile.reload({ transaction }), transaction);
      await profile.update({ slotsIndexedAt: now }, { transaction });
    });
  }
  return profiles.length;
}
