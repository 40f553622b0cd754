import {
  convertToRadians,
  createPhoneticKey,
  createSearchKey,
} from '@rehal/domain/prayer/locations';
import { normalizeSearchText } from '@rehal/domain/textInput';
import { getZoneCityName } from '@rehal/domain/time';

const MAX_RESULT_COUNT = 20;
const CITY_SUGGESTION_COUNT = 6;
const ZONE_SUGGESTION_COUNT = 10;
const MAX_REGION_WORD_COUNT = 3;

const SELECT_CITIES = `
  SELECT id, name, translated_names, province, country_code, names AS country_names, lat, lng, tz
  FROM cities JOIN countries ON code = country_code`;

// A whole name ranks above a prefix, and a prefix above any other part of a name.
const NAME_QUERY = `${SELECT_CITIES}
  WHERE instr(name_keys, ?1) AND instr(country_keys || province_keys, '|' || ?2)
  ORDER BY NOT instr(name_keys, '|' || ?1 || '|'), NOT instr(name_keys, '|' || ?1), id
  LIMIT ${MAX_RESULT_COUNT}`;

const REGION_QUERY = `${SELECT_CITIES}
  WHERE instr(country_keys || province_keys, '|' || ?1) ORDER BY id LIMIT ${MAX_RESULT_COUNT}`;

const PHONETIC_QUERY = `${SELECT_CITIES}
  WHERE instr(phonetic_keys, '|' || ?1 || '|') ORDER BY id LIMIT ${MAX_RESULT_COUNT}`;

const ZONE_CITIES_QUERY = `${SELECT_CITIES} ORDER BY tz != ?1, id LIMIT ${CITY_SUGGESTION_COUNT}`;

const LARGEST_CITY_PER_ZONE_QUERY = `${SELECT_CITIES}
  WHERE id IN (SELECT min(id) FROM cities GROUP BY tz) ORDER BY id LIMIT ${ZONE_SUGGESTION_COUNT}`;

// Orders by the equirectangular distance, with longitudes compared across the antimeridian.
const LONGITUDE_DISTANCE = '(min(abs(lng - ?2), 360 - abs(lng - ?2)) * ?3)';
const NEAREST_CITY_QUERY = `${SELECT_CITIES}
  ORDER BY (lat - ?1) * (lat - ?1) + ${LONGITUDE_DISTANCE} * ${LONGITUDE_DISTANCE} LIMIT 1`;

async function readCities(database, sql, parameters) {
  return (await database.getRows(sql, parameters)).map((row) => ({
    id: row.id,
    name: row.name,
    translatedNames: JSON.parse(row.translated_names),
    province: row.province,
    countryCode: row.country_code,
    countryNames: JSON.parse(row.country_names),
    lat: row.lat,
    lng: row.lng,
    tz: row.tz,
  }));
}

/** Reads `text` as a name, then as a name and its region, a region, and a misspelt name. */
function listSearchQueries(text) {
  const words = normalizeSearchText(text).split(' ');
  const splitCount = Math.min(words.length, MAX_REGION_WORD_COUNT + 1);
  const nameQueries = Array.from({ length: splitCount }, (query, regionWordCount) => {
    const splitIndex = words.length - regionWordCount;
    return [NAME_QUERY, [words.slice(0, splitIndex).join(''), words.slice(splitIndex).join('')]];
  });
  return [
    ...nameQueries,
    [REGION_QUERY, [createSearchKey(text)]],
    [PHONETIC_QUERY, [createPhoneticKey(text)]],
  ];
}

export async function searchCities(database, text) {
  if (createSearchKey(text) === '') return [];
  for (const [sql, parameters] of listSearchQueries(text)) {
    const cities = await readCities(database, sql, parameters);
    if (cities.length > 0) return cities;
  }
  return [];
}

/** The largest cities in `tz`, followed by the largest elsewhere if it has too few. */
export function listZoneCities(database, tz) {
  return readCities(database, ZONE_CITIES_QUERY, [tz]);
}

export function listLargestCityPerZone(database) {
  return readCities(database, LARGEST_CITY_PER_ZONE_QUERY, []);
}

/** The city after which `tz` is named, if the list has it. */
export async function findZoneCity(database, tz) {
  const nameKey = `|${createSearchKey(getZoneCityName(tz))}|`;
  const cities = await readCities(database, NAME_QUERY, [nameKey, '']);
  return cities[0] ?? null;
}

export async function findNearestCity(database, { lat, lng }) {
  const longitudeScale = Math.cos(convertToRadians(lat));
  return (await readCities(database, NEAREST_CITY_QUERY, [lat, lng, longitudeScale]))[0];
}
