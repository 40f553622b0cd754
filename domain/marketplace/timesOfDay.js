import { DAY_MS, getEpochMs, MINUTES_PER_HOUR } from '../time.js';
import { expandWeeklyRules } from './schedule.js';
import { BOOKING_DAY_COUNT } from './slots.js';

// 0 is Sunday.
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// Monday first, as in the month calendar.
export const DISPLAYED_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

// endHour is exclusive.
export const TIME_OF_DAY_HOURS = {
  night: { startHour: 0, endHour: 5 },
  morning: { startHour: 5, endHour: 12 },
  afternoon: { startHour: 12, endHour: 17 },
  evening: { startHour: 17, endHour: 24 },
};
export const TIMES_OF_DAY = Object.keys(TIME_OF_DAY_HOURS);

/** Returns the bookable intervals that fall on one of `weekdays` and `timesOfDay` in `tz`. */
export function listSearchIntervals({ weekdays = WEEKDAYS, timesOfDay = TIMES_OF_DAY, tz, now }) {
  const rules = weekdays.flatMap((weekday) =>
    timesOfDay.map((name) => ({
      weekday,
      startMin: TIME_OF_DAY_HOURS[name].startHour * MINUTES_PER_HOUR,
      endMin: TIME_OF_DAY_HOURS[name].endHour * MINUTES_PER_HOUR,
    })),
  );
  const untilMs = getEpochMs(now) + BOOKING_DAY_COUNT * DAY_MS;
  return expandWeeklyRules({ tz, rules }, now, untilMs)
    .filter(({ startMs }) => startMs < untilMs)
    .map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, untilMs) }));
}
