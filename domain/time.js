import { IANAZone } from 'luxon';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

// Phones with an old time zone database know these zones by their former names only.
const FORMER_ZONE_NAMES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

/** `instant` is a Date, an ISO 8601 string or epoch milliseconds. */
export function getEpochMs(instant) {
  return new Date(instant).getTime();
}

export function addMinutes(instant, minutes) {
  return new Date(getEpochMs(instant) + minutes * MINUTE_MS);
}

/** Returns the name under which this runtime knows the IANA zone `tz`. */
export function resolveZoneName(tz) {
  const formerName = FORMER_ZONE_NAMES[tz];
  return formerName && !IANAZone.create(tz).isValid ? formerName : tz;
}

/** "America/New_York" gives "New York". */
export function getZoneCityName(tz) {
  return tz.split('/').at(-1).replaceAll('_', ' ');
}
