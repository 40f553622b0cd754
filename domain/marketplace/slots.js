import { DAY_MS, DAYS_PER_WEEK, getEpochMs, MINUTE_MS } from '../time.js';
import { expandWeeklyRules, getLessonInterval } from './schedule.js';

export const SLOT_STEP_MS = 15 * MINUTE_MS;
// A booking's first lesson starts within this many days.
export const BOOKING_DAY_COUNT = 14;
// Its weekly repeats, and a rescheduled lesson, start within this many days.
export const EXTENDED_DAY_COUNT = 42;

function listStarts({ startMs, endMs }, durationMs) {
  const starts = [];
  for (let slotMs = startMs; slotMs + durationMs <= endMs; slotMs += SLOT_STEP_MS) {
    starts.push(slotMs);
  }
  return starts;
}

/**
 * Returns the open starts in the `dayCount` days after `now`, as ascending epoch milliseconds.
 * `schedule` is `{ tz, rules, blockedDates, bufferMinutes, minNoticeMinutes }`.
 */
export function listSlots({ schedule, busyLessons, durationMin, now, dayCount }) {
  const nowMs = getEpochMs(now);
  const earliestMs = nowMs + schedule.minNoticeMinutes * MINUTE_MS;
  const untilMs = nowMs + dayCount * DAY_MS;
  const durationMs = durationMin * MINUTE_MS;
  const bufferMs = schedule.bufferMinutes * MINUTE_MS;
  const busyIntervals = busyLessons.map(getLessonInterval);
  const hasConflict = (busyInterval, startMs, endMs) =>
    startMs < busyInterval.endMs + bufferMs && busyInterval.startMs < endMs + bufferMs;

  function listOpenStarts(interval) {
    const conflicts = busyIntervals.filter((busyInterval) =>
      hasConflict(busyInterval, interval.startMs, interval.endMs),
    );
    return listStarts(interval, durationMs).filter(
      (slotMs) =>
        slotMs >= earliestMs &&
        slotMs < untilMs &&
        !conflicts.some((conflict) => hasConflict(conflict, slotMs, slotMs + durationMs)),
    );
  }

  // Starts are counted from the start of a merged interval, which can be up to a week before now.
  return expandWeeklyRules(schedule, nowMs - DAYS_PER_WEEK * DAY_MS, untilMs + durationMs)
    .filter((interval) => interval.endMs > earliestMs)
    .flatMap(listOpenStarts);
}

/** Compresses ascending slots into runs whose starts are SLOT_STEP_MS apart. */
export function groupSlotRuns(slots) {
  const runs = [];
  for (const slotMs of slots) {
    const run = runs.at(-1);
    if (run?.lastStartMs === slotMs - SLOT_STEP_MS) run.lastStartMs = slotMs;
    else runs.push({ firstStartMs: slotMs, lastStartMs: slotMs });
  }
  return runs;
}
