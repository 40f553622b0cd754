import { normalizeSearchText } from '../textInput.js';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

const EARTH_RADIUS_KM = 6371;
const IN_CITY_RADIUS_KM = 15;
const NEAR_CITY_RADIUS_KM = 150;
const LABEL_FRACTION_DIGITS = 2;

export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance between two `{ lat, lng }` points. */
function calculateDistanceKm(first, second) {
  const calculateHaversine = (degrees) => Math.sin(convertToRadians(degrees) / 2) ** 2;
  const latitudeScale =
    Math.cos(convertToRadians(first.lat)) * Math.cos(convertToRadians(second.lat));
  const haversine =
    calculateHaversine(second.lat - first.lat) +
    latitudeScale * calculateHaversine(second.lng - first.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the location fields of the prayer settings for a bundled city. */
export function createCityLocation({ lat, lng, tz, countryCode, name, translatedNames }) {
  return {
    lat,
    lng,
    tz,
    countryCode,
    cityLabel: name,
    translatedCityLabels: translatedNames,
    isOutsideCity: false,
  };
}

/** The same for any point. It is named after `nearestCity` or, far from it, by its coordinates. */
export function createPointLocation({ lat, lng, tz }, nearestCity) {
  const location = { ...createCityLocation(nearestCity), lat, lng, tz: tz ?? nearestCity.tz };
  const distanceKm = calculateDistanceKm(location, nearestCity);
  if (distanceKm <= NEAR_CITY_RADIUS_KM) {
    return { ...location, isOutsideCity: distanceKm > IN_CITY_RADIUS_KM };
  }
  const cityLabel = [lat, lng].map((degrees) => degrees.toFixed(LABEL_FRACTION_DIGITS)).join(', ');
  return { ...location, cityLabel, translatedCityLabels: {} };
}

/** Omits spaces, so that "Abu Dhabi" and "abudhabi" have the same key. */
export function createSearchKey(text) {
  return normalizeSearchText(text).replaceAll(' ', '');
}

/** Keeps the consonants that romanizations share: "Jeddah" and "Jidda" both give "jd". */
export function createPhoneticKey(text) {
  return createSearchKey(text)
    .replace(/[cq]/g, 'k')
    .replace(/^[aeiou]/, '*')
    .replace(/(?!^)[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1');
}
