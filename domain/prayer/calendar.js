import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { DateTime } from 'luxon';
import { DAYS_PER_WEEK, resolveZoneName } from '../time.js';

// Every `date` in this module is a calendar date, written YYYY-MM-DD.

const RAMADAN_MONTH = 9;
// The range of the converter's Umm al-Qura table.
const FIRST_HIJRI_TABLE_DATE = '1924-08-01';
const LAST_HIJRI_TABLE_DATE = '2077-11-16';

function parseDate(date) {
  return DateTime.fromISO(date, { zone: 'utc' });
}

export function getLocalDate(epochMs, tz) {
  return DateTime.fromMillis(epochMs, { zone: resolveZoneName(tz) }).toISODate();
}

/** `duration` is `{ days }` or `{ months }`, and may be negative. */
export function shiftDate(date, duration) {
  return parseDate(date).plus(duration).toISODate();
}

/** Returns `{ year, month, day }` in the Umm al-Qura calendar, or null outside its table. */
export function getHijriDate(date) {
  if (date < FIRST_HIJRI_TABLE_DATE || date > LAST_HIJRI_TABLE_DATE) return null;
  const { year, month, day } = parseDate(date);
  return gregorianToHijri({ year, month, day });
}

export function isRamadan(date) {
  return getHijriDate(date)?.month === RAMADAN_MONTH;
}

/** Returns the weeks of the month of `date`, Monday first, with null for other months' days. */
export function listMonthWeeks(date) {
  const monthStart = parseDate(date).startOf('month');
  const leadingDayCount = monthStart.weekday - 1;
  const weekCount = Math.ceil((leadingDayCount + monthStart.daysInMonth) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (cell, dayIndex) => {
      const day = monthStart.plus({ weeks: weekIndex, days: dayIndex - leadingDayCount });
      return day.month === monthStart.month ? day.toISODate() : null;
    }),
  );
}

/** "UTC+2" or "UTC+5:30". */
export function formatUtcOffset(epochMs, tz) {
  const { zone } = DateTime.fromMillis(epochMs, { zone: resolveZoneName(tz) });
  return `UTC${zone.formatOffset(epochMs, 'narrow')}`;
}
