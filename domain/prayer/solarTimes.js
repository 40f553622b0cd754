import {
  CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PolarCircleResolution,
  PrayerTimes,
  Rounding,
} from 'adhan';
import { DateTime } from 'luxon';
import { DAY_MS, MINUTE_MS, resolveZoneName } from '../time.js';
import { isRamadan } from './calendar.js';
import { isHighLatitude, METHODS } from './methods.js';

/** The times that come from the sun's position. The other three are derived from them. */
export const SOLAR_TIME_KEYS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
/** The highest whole latitude at which the sun rises and sets on every day of the year. */
export const POLAR_FALLBACK_DEGREES = 65;

const ANTIMERIDIAN_DEGREES = 180;
const MINUTES_PER_LONGITUDE_DEGREE = 4;
const NOON_HOUR = 12;
const HALF_DAY_MS = DAY_MS / 2;
// A shorter night has no distinct minutes for Isha, Midnight and the Last Third.
const MIN_NIGHT_MS = 15 * MINUTE_MS;
// Covers rounding and the day-to-day drift of sunrise.
const SOLAR_MIDNIGHT_TOLERANCE_MS = 3 * MINUTE_MS;

const MADHABS = { standard: Madhab.Shafi, hanafi: Madhab.Hanafi };
const TWILIGHT_LIMITS = {
  oneSeventh: HighLatitudeRule.SeventhOfTheNight,
  angleBased: HighLatitudeRule.TwilightAngle,
  // Changes a time only when the sun never reaches its angle.
  none: HighLatitudeRule.MiddleOfTheNight,
};

function createParameters({ date, method, asrSchool, highLatitudeRule }) {
  const { fajrAngle, ishaAngle = 0, maghribAngle = 0, dhuhrDelayMin } = METHODS[method];
  const { ishaDelayMin = 0, ramadanIshaDelayMin = 0 } = METHODS[method];
  return Object.assign(new CalculationParameters('Other'), {
    fajrAngle,
    ishaAngle,
    maghribAngle,
    ishaInterval: isRamadan(date) ? ramadanIshaDelayMin : ishaDelayMin,
    methodAdjustments: { dhuhr: dhuhrDelayMin },
    madhab: MADHABS[asrSchool],
    highLatitudeRule: TWILIGHT_LIMITS[highLatitudeRule],
    polarCircleResolution: PolarCircleResolution.Unresolved,
    rounding: Rounding.Nearest,
  });
}

// adhan's rounding clears the seconds but keeps the milliseconds.
function truncateToMinute(time) {
  return new Date(Math.floor(time / MINUTE_MS) * MINUTE_MS);
}

function calculateAdhanTimes(options) {
  const { date, lat, tz } = options;
  // adhan treats 180° west as 180° east.
  const lng = options.lng === -ANTIMERIDIAN_DEGREES ? ANTIMERIDIAN_DEGREES : options.lng;
  // adhan takes the date of mean solar time, which near the date line is not the civil date.
  const { year, month, day } = DateTime.fromISO(date, { zone: resolveZoneName(tz) })
    .toUTC()
    .plus({ hours: NOON_HOUR, minutes: lng * MINUTES_PER_LONGITUDE_DEGREE });
  // It reads that date from the fields of a Date in the runtime's own zone.
  const solarDate = new Date(year, month - 1, day, NOON_HOUR);
  const times = new PrayerTimes(new Coordinates(lat, lng), solarDate, createParameters(options));
  return Object.fromEntries(SOLAR_TIME_KEYS.map((key) => [key, truncateToMinute(times[key])]));
}

// A time that does not occur is an invalid Date, for which every comparison is false.
function hasDayAndNight({ fajr, sunrise, dhuhr, asr, maghrib, isha }) {
  const isOrdered =
    fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib <= isha;
  return isOrdered && dhuhr - fajr < HALF_DAY_MS && maghrib - dhuhr < HALF_DAY_MS - MIN_NIGHT_MS;
}

/**
 * Returns `{ times, estimatedKeys, isPolar }`. `times` has a Date for each of SOLAR_TIME_KEYS, and
 * `estimatedKeys` names those that a rule gives in place of the sun's position.
 */
export function calculateSolarDay(options) {
  const angleTimes = calculateAdhanTimes({ ...options, highLatitudeRule: 'none' });
  if (!isHighLatitude(options.lat)) {
    const hasDawn = angleTimes.dhuhr - angleTimes.fajr < HALF_DAY_MS - SOLAR_MIDNIGHT_TOLERANCE_MS;
    return { times: angleTimes, estimatedKeys: hasDawn ? [] : ['fajr'], isPolar: false };
  }

  const times = calculateAdhanTimes(options);
  if (Math.abs(options.lat) > POLAR_FALLBACK_DEGREES && !hasDayAndNight(times)) {
    const lat = Math.sign(options.lat) * POLAR_FALLBACK_DEGREES;
    // The transit does not depend on the latitude.
    const estimatedKeys = SOLAR_TIME_KEYS.filter((key) => key !== 'dhuhr');
    return { times: calculateAdhanTimes({ ...options, lat }), estimatedKeys, isPolar: true };
  }

  const isLimited = (key) => times[key].getTime() !== angleTimes[key].getTime();
  return { times, estimatedKeys: SOLAR_TIME_KEYS.filter(isLimited), isPolar: false };
}
