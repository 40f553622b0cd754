import { BOOKING_DAY_COUNT, groupSlotRuns, SLOT_STEP_MS } from '@rehal/domain/marketplace/slots';
import { LESSON_DURATIONS } from '@rehal/domain/marketplace/tutors';
import { addMinutes, MINUTE_MS, MINUTES_PER_DAY } from '@rehal/domain/time';
import { literal, Op } from 'sequelize';
import { listOpenSlots } from './slots.js';

// Browsing sorts and filters every tutor by open slots, so they are stored in slot_runs.

// A tutor's rows are rebuilt after one day. The second extra day allows for a late job.
const INDEXED_SLOTS = { durationMin: LESSON_DURATIONS[0], dayCount: BOOKING_DAY_COUNT + 2 };
const MAX_TUTORS_PER_JOB_RUN = 100;

export async function rebuildSlotIndex(context, profile, transaction) {
  const { SlotRun } = context.database.models;
  const tutorId = profile.userId;
  const slots = await listOpenSlots(context, profile, INDEXED_SLOTS, transaction);
  const rows = groupSlotRuns(slots).map((run) => ({ ...run, tutorId }));
  await SlotRun.destroy({ where: { tutorId }, transaction });
  await SlotRun.bulkCreate(rows, { transaction });
}

/** Call after a lesson takes or frees a slot. Its learner can be a tutor too. */
export async function updateSlotIndex(context, { tutorId, learnerId }, transaction) {
  const where = { userId: [tutorId, learnerId] };
  const profiles = await context.database.models.TutorProfile.findAll({ where, transaction });
  for (const profile of profiles) await rebuildSlotIndex(context, profile, transaction);
}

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
}

/**
 * A subquery for a TutorProfile query: the tutor's first open start inside one of `intervals`, in
 * epoch milliseconds, or null. Every interpolated value is a number computed on the server.
 */
export function selectNextSlotMs(intervals, now) {
  const periods = intervals
    .map(({ startMs, endMs }) => `SELECT ${startMs} AS start_ms, ${endMs} AS end_ms`)
    .join(' UNION ALL ');
  const noticeEndMs = `${now.getTime()} + "TutorProfile".min_notice_minutes * ${MINUTE_MS}`;
  const earliestMs = `MAX(first_start_ms, start_ms, ${noticeEndMs})`;
  // The run's first start at or after earliestMs.
  const slotMs = `${earliestMs} + (last_start_ms - ${earliestMs}) % ${SLOT_STEP_MS}`;
  return literal(`(
    SELECT ${slotMs} FROM slot_runs CROSS JOIN (${periods}) AS periods
    WHERE tutor_id = "TutorProfile".user_id AND last_start_ms >= ${noticeEndMs}
      AND last_start_ms >= start_ms AND first_start_ms < end_ms AND ${slotMs} < end_ms
    ORDER BY last_start_ms, start_ms LIMIT 1
  )`);
}
