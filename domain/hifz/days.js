// A day is the number of calendar days since 1970-01-01, in the account's time zone.
import { DateTime } from 'luxon';
import { DAY_MS, DAYS_PER_WEEK, getEpochMs } from '../time.js';

export function getDayNumber(instant, tz) {
  return getEpochMs(DateTime.fromMillis(getEpochMs(instant), { zone: tz }).toISODate()) / DAY_MS;
}

/** Returns YYYY-MM-DD. */
export function getIsoDate(day) {
  return new Date(day * DAY_MS).toISOString().split('T')[0];
}

/** `dates` is a Set of YYYY-MM-DD. A streak lasts until a whole day has been missed. */
export function summarizePracticeDays(dates, today) {
  const isPractised = (day) => dates.has(getIsoDate(day));
  const lastStreakDay = isPractised(today) ? today : today - 1;
  let streakDayCount = 0;
  while (isPractised(lastStreakDay - streakDayCount)) streakDayCount += 1;

  const lastWeek = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const day = today - DAYS_PER_WEEK + 1 + index;
    return { date: getIsoDate(day), isPractised: isPractised(day) };
  });
  return { dayCount: dates.size, streakDayCount, lastWeek };
}
