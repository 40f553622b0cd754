import { getLessonInterval } from '@rehal/domain/marketplace/schedule';
import { BOOKING_DAY_COUNT, groupSlotRuns, SLOT_STEP_MS } from '@rehal/domain/marketplace/slots';
import { LESSON_DURATIONS } from '@rehal/domain/marketplace/tutors';
import { addMinutes, MINUTE_MS, MINUTES_PER_DAY } from '@rehal/domain/time';
import { literal, Op } from 'sequelize';
import { listUpcomingLessonTimes, selectOpenSlots } from './slots.js';

// Browsing sorts and filters every tutor by open slots, so they are stored in slot_runs.

// A tutor's rows are rebuilt after one day. The second extra day allows for a late job.
const INDEXED_SLOTS = { durationMin: LESSON_DURATIONS[0], dayCount: BOOKING_DAY_COUNT + 2 };
const MAX_TUTORS_PER_JOB_RUN = 100;
const ALL_TIME = { startMs: 0, endMs: Number.MAX_SAFE_INTEGER };

/** Replaces the runs that touch `interval`. `lessons` include every upcoming one of the tutor. */
async function writeSlotRuns(context, { profile, lessons, interval }, transaction) {
  const { SlotRun } = context.database.models;
  const { startMs, endMs } = interval;
  const tutorId = profile.userId;
  const rows = groupSlotRuns(selectOpenSlots(context, profile, lessons, INDEXED_SLOTS))
    .filter((run) => run.lastStartMs >= startMs && run.firstStartMs <= endMs)
    .map((run) => ({ ...run, tutorId }));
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

/** SQL for a run's first start at or after each of `bounds`, none of which is after its last. */
function selectFirstStart(...bounds) {
  const stepCount = `(last_start_ms - MAX(first_start_ms, ${bounds.join()})) / ${SLOT_STEP_MS}`;
  return `last_start_ms - ${stepCount} * ${SLOT_STEP_MS}`;
}

/** SQL that rejects, by binary search, a run that lies in a gap before one of the sorted `intervals`. */
function matchOverlappingRun(intervals) {
  if (intervals.length === 1) return `last_start_ms >= ${intervals[0].startMs}`;
  const middleIndex = Math.floor(intervals.length / 2);
  return `CASE WHEN first_start_ms < ${intervals[middleIndex - 1].endMs}
    THEN ${matchOverlappingRun(intervals.slice(0, middleIndex))}
    ELSE ${matchOverlappingRun(intervals.slice(middleIndex))} END`;
}

/**
 * A subquery for a TutorProfile query: the tutor's first open start inside one of the ascending
 * `intervals`, in epoch milliseconds, or null. Only numbers computed on the server are interpolated.
 */
export function selectNextSlotMs(intervals, now) {
  const noticeEndMs = `${now.getTime()} + "TutorProfile".min_notice_minutes * ${MINUTE_MS}`;
  // The first comparison is implied by the second, and is there because it is much cheaper.
  const cases = intervals.map(
    ({ startMs, endMs }) =>
      `WHEN first_start_ms < ${endMs} AND ${selectFirstStart(noticeEndMs)} < ${endMs} THEN ${startMs}`,
  );
  // The start of the first interval that has not ended when the run becomes bookable.
  const intervalStartMs = `CASE ${cases.join(' ')} END`;
  return literal(`(
    SELECT ${selectFirstStart(noticeEndMs, intervalStartMs)} FROM slot_runs
    WHERE tutor_id = "TutorProfile".user_id AND ${matchOverlappingRun(intervals)}
      AND last_start_ms >= ${noticeEndMs} AND last_start_ms >= ${intervalStartMs}
    ORDER BY last_start_ms LIMIT 1
  )`);
}
