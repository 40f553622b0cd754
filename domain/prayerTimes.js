import { DateTime, IANAZone } from 'luxon';
import { getLocalDate, shiftDate } from './prayer/calendar.js';
import { MAX_LATITUDE, MAX_LONGITUDE } from './prayer/locations.js';
import {
  ASR_SCHOOLS,
  DEFAULT_HIGH_LATITUDE_RULE,
  HIGH_LATITUDE_RULES,
  isHighLatitude,
  METHOD_IDS,
} from './prayer/methods.js';
import { calculateSolarDay, SOLAR_TIME_KEYS } from './prayer/solarTimes.js';
import { addMinutes, MINUTE_MS, resolveZoneName } from './time.js';

export const PRAYER_KEYS = ['imsak', ...SOLAR_TIME_KEYS, 'midnight', 'lastThird'];
export const DAILY_PRAYER_KEYS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];
export const MAX_CORRECTION_MINUTES = 30;

const IMSAK_LEAD_MINUTES = 10;
const DEFAULT_OPTIONS = {
  asrSchool: 'standard',
  highLatitudeRule: DEFAULT_HIGH_LATITUDE_RULE,
  corrections: {},
};

function validateOptions(options) {
  const { date, lat, lng, tz, method, asrSchool, highLatitudeRule } = options;
  function checkOption(name, isValid, expected) {
    if (!isValid) throw new RangeError(`${name} must be ${expected}; received ${options[name]}`);
  }
  checkOption('date', DateTime.fromISO(date, { zone: 'utc' }).toISODate() === date, 'YYYY-MM-DD');
  checkOption('lat', Number.isFinite(lat) && Math.abs(lat) <= MAX_LATITUDE, 'from -90 to 90');
  checkOption('lng', Number.isFinite(lng) && Math.abs(lng) <= MAX_LONGITUDE, 'from -180 to 180');
  checkOption('tz', IANAZone.create(resolveZoneName(tz)).isValid, 'an IANA time zone');
  checkOption('method', METHOD_IDS.includes(method), `one of ${METHOD_IDS.join(', ')}`);
  checkOption('asrSchool', ASR_SCHOOLS.includes(asrSchool), ASR_SCHOOLS.join(' or '));
  checkOption(
    'highLatitudeRule',
    HIGH_LATITUDE_RULES.includes(highLatitudeRule),
    HIGH_LATITUDE_RULES.join(' or '),
  );
}

/** Returns the whole minute nearest to `fraction` of the way from `start` to `end`. */
function interpolateTime(start, end, fraction) {
  return addMinutes(start, Math.round(((end - start) * fraction) / MINUTE_MS));
}

// adhan does not limit an Isha that is a fixed delay, so in a short night it can pass Midnight.
function limitIsha(day, nextDay) {
  const { maghrib, isha } = day.times;
  if (maghrib < isha && isha < interpolateTime(maghrib, nextDay.times.fajr, 1 / 2)) return day;
  return {
    ...day,
    times: { ...day.times, isha: interpolateTime(maghrib, nextDay.times.sunrise, 1 / 7) },
    estimatedKeys: [...new Set([...day.estimatedKeys, 'isha'])],
  };
}

export function hasCorrections({ corrections }) {
  return Object.values(corrections).some((minutes) => minutes !== 0);
}

function applyCorrections(times, corrections) {
  return Object.fromEntries(
    SOLAR_TIME_KEYS.map((key) => [key, addMinutes(times[key], corrections[key] ?? 0)]),
  );
}

// A time that is derived from an estimate is an estimate too.
function listEstimatedKeys({ estimatedKeys }, nextDay) {
  const isNightEstimated =
    estimatedKeys.includes('maghrib') || nextDay.estimatedKeys.includes('fajr');
  return [
    ...(estimatedKeys.includes('fajr') ? ['imsak'] : []),
    ...estimatedKeys,
    ...(isNightEstimated ? ['midnight', 'lastThird'] : []),
  ];
}

function createPrayerDay(solarDay, nextSolarDay, { lat, corrections }) {
  const day = isHighLatitude(lat) ? limitIsha(solarDay, nextSolarDay) : solarDay;
  const times = applyCorrections(day.times, corrections);
  const nextFajr = applyCorrections(nextSolarDay.times, corrections).fajr;
  return {
    ...day,
    estimatedKeys: listEstimatedKeys(day, nextSolarDay),
    times: {
      imsak: addMinutes(times.fajr, -IMSAK_LEAD_MINUTES),
      ...times,
      midnight: interpolateTime(times.maghrib, nextFajr, 1 / 2),
      lastThird: interpolateTime(times.maghrib, nextFajr, 2 / 3),
    },
  };
}

/** Returns `{ date, times, estimatedKeys, isPolar }` for `dayCount` days from `firstDate`. */
export function listPrayerDays(settings, firstDate, dayCount) {
  const options = { ...DEFAULT_OPTIONS, ...settings, date: firstDate };
  validateOptions(options);
  // Each night ends at the following day's Fajr.
  const solarDays = Array.from({ length: dayCount + 1 }, (day, dayIndex) => {
    const date = shiftDate(firstDate, { days: dayIndex });
    return { date, ...calculateSolarDay({ ...options, date }) };
  });
  return solarDays
    .slice(0, dayCount)
    .map((day, dayIndex) => createPrayerDay(day, solarDays[dayIndex + 1], options));
}

/**
 * Returns a Date for each of PRAYER_KEYS. `date` is YYYY-MM-DD in `tz`. `settings` is `lat`, `lng`,
 * `tz`, `method`, `asrSchool` and, optionally, `highLatitudeRule` and `corrections` in minutes.
 */
export function calculatePrayerTimes({ date, ...settings }) {
  return listPrayerDays(settings, date, 1)[0].times;
}

/** True on midsummer nights just below the latitude from which a rule limits the twilight. */
export function isIshaAfterMidnight({ times }) {
  return times.isha >= times.midnight;
}

/** Returns `{ date, prayerKey, time }` for every time of `days`, earliest first. */
export function listPrayerEvents(days) {
  return days
    .flatMap(({ date, times }) =>
      PRAYER_KEYS.map((prayerKey) => ({ date, prayerKey, time: times[prayerKey] })),
    )
    .sort((first, second) => first.time - second.time);
}

/** Returns the events from yesterday, whose night may not be over, to `dayCount` days ahead. */
export function listPrayerEventsAround(settings, nowMs, dayCount) {
  const yesterday = shiftDate(getLocalDate(nowMs, settings.tz), { days: -1 });
  return listPrayerEvents(listPrayerDays(settings, yesterday, dayCount + 2));
}

/** Returns the event of the first of the five daily prayers that starts after `nowMs`. */
export function findNextPrayer(settings, nowMs) {
  return listPrayerEventsAround(settings, nowMs, 1).find(
    ({ prayerKey, time }) => DAILY_PRAYER_KEYS.includes(prayerKey) && time > nowMs,
  );
}
