import { DAY_MS, DAYS_PER_WEEK } from '../time.js';
import { convertFromWallClockMs, convertToWallClockMs } from './schedule.js';

export const MAX_WEEK_COUNT = 4;
export const WEEK_MS = DAYS_PER_WEEK * DAY_MS;

/** Repeats keep the wall-clock time of the tutor's schedule, in which the weekly hours are set. */
export function listWeeklyStarts({ startAt, weekCount, tutorTz }) {
  const wallClockMs = convertToWallClockMs(startAt, tutorTz);
  // The first start is not converted, because its wall-clock time can occur twice on that date.
  const starts = [new Date(startAt)];
  for (let weekIndex = 1; weekIndex < weekCount; weekIndex += 1) {
    starts.push(new Date(convertFromWallClockMs(wallClockMs + weekIndex * WEEK_MS, tutorTz)));
  }
  return starts;
}

/** True when a repeat's local time in `viewerTz` differs from that of the first lesson. */
export function isMovedByClockChange(firstStartAt, repeatStartAt, viewerTz) {
  const wallClockDifferenceMs =
    convertToWallClockMs(repeatStartAt, viewerTz) - convertToWallClockMs(firstStartAt, viewerTz);
  return wallClockDifferenceMs % WEEK_MS !== 0;
}
