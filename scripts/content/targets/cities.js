import path from 'node:path';
import { APP_LANGUAGE_CODES } from '@rehal/domain/languages';
import { createPhoneticKey, createSearchKey } from '@rehal/domain/prayer/locations';
import { GENERATED_ASSETS_DIRECTORY } from '../../paths.js';
import { CITY_NAMES_PATH, readCities } from '../cities/readCities.js';
import { insertRows, writeDatabaseFile } from '../sqliteFiles.js';

const DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'cities.db');

export const inputPaths = [
  'scripts/content/cities',
  'domain/prayer/locations.js',
  'domain/textInput.js',
  CITY_NAMES_PATH,
];
export const outputPaths = [DATABASE_PATH];

const COUNTRY_ALIASES = {
  AE: ['UAE'],
  GB: ['UK', 'England', 'Scotland', 'Wales'],
  PS: ['Palestine', 'فلسطين'],
  SA: ['KSA', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'America'],
};

// A city's `id` is its rank by population. `names` and `translated_names` are JSON objects keyed by
// language. A `_keys` column is "|first|second|", so `instr` finds a whole key or a key's prefix.
const SCHEMA = `
  CREATE TABLE countries (code TEXT PRIMARY KEY, names TEXT, country_keys TEXT) WITHOUT ROWID;
  CREATE TABLE cities (
    id INTEGER PRIMARY KEY, name TEXT, translated_names TEXT, province TEXT, country_code TEXT,
    lat REAL, lng REAL, tz TEXT, name_keys TEXT, phonetic_keys TEXT, province_keys TEXT
  );`;

function joinKeys(names, createKey) {
  return `|${[...new Set(names.map(createKey))].join('|')}|`;
}

function createCityRow(city, index) {
  const names = [city.name, ...Object.values(city.translatedNames), ...city.aliases];
  return {
    id: index + 1,
    name: city.name,
    translated_names: JSON.stringify(city.translatedNames),
    province: city.province,
    country_code: city.countryCode,
    lat: city.lat,
    lng: city.lng,
    tz: city.tz,
    name_keys: joinKeys(names, createSearchKey),
    phonetic_keys: joinKeys(names, createPhoneticKey),
    province_keys: joinKeys([city.province], createSearchKey),
  };
}

function createCountryRow(code) {
  const names = Object.fromEntries(
    APP_LANGUAGE_CODES.map((language) => [
      language,
      new Intl.DisplayNames(language, { type: 'region' }).of(code),
    ]),
  );
  const searchNames = [code, ...Object.values(names), ...(COUNTRY_ALIASES[code] ?? [])];
  return {
    code,
    names: JSON.stringify(names),
    country_keys: joinKeys(searchNames, createSearchKey),
  };
}

export async function buildTarget() {
  const cities = readCities();
  const countryCodes = [...new Set(cities.map(({ countryCode }) => countryCode))];
  await writeDatabaseFile(DATABASE_PATH, (database) => {
    database.run(SCHEMA);
    insertRows(database, 'countries', countryCodes.map(createCountryRow));
    insertRows(database, 'cities', cities.map(createCityRow));
  });
}
