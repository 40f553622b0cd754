import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../paths.js';
import { readPackageJson } from '../packageFiles.js';

export const CITY_NAMES_PATH = 'content/cityNames.json';

// The source has no ISO code for these countries.
const COUNTRY_CODES = { Kosovo: 'XK', Somaliland: 'SO' };
// Values that are absent or wrong in the source, by "<country code>/<name>".
const CORRECTIONS = {
  'AR/Chilecito': { tz: 'America/Argentina/La_Rioja' },
  'AR/Comodoro Rivadavia': { tz: 'America/Argentina/Catamarca' },
  'AT/Passau': { countryCode: 'DE', province: 'Bayern' },
  'AZ/Ali Bayramli': { province: '' },
  'AZ/Kapan': { countryCode: 'AM', province: 'Syunik' },
  'AZ/Saki': { province: '' },
  'BO/Cobija': { tz: 'America/La_Paz' },
  'CA/Fort St. John': { tz: 'America/Dawson_Creek' },
  'IR/Urmia': { tz: 'Asia/Tehran' },
  'MR/Saint-Louis': { countryCode: 'SN', province: '' },
  'NI/San Juan del Sur': { tz: 'America/Managua' },
  'RU/Oymyakon': { tz: 'Asia/Ust-Nera' },
  'RU/Penza': { tz: 'Europe/Moscow' },
  'RU/Perm': { tz: 'Asia/Yekaterinburg' },
  'SN/Kaedi': { countryCode: 'MR', province: 'Gorgol' },
  'SO/Mandera': { countryCode: 'KE', province: '' },
  'TZ/Mbamba Bay': { tz: 'Africa/Dar_es_Salaam' },
  'US/Winslow': { tz: 'America/Phoenix' },
};

// The source also gives Xinjiang's zone to cities in other provinces, such as Zhanjiang.
function getZone({ iso2, province, timezone }) {
  return iso2 === 'CN' && province !== 'Xinjiang Uygur' ? 'Asia/Shanghai' : timezone;
}

function parseCity(sourceCity) {
  const countryCode = COUNTRY_CODES[sourceCity.country] ?? sourceCity.iso2;
  const key = `${countryCode}/${sourceCity.city}`;
  return {
    key,
    name: sourceCity.city,
    translatedNames: {},
    aliases: [sourceCity.city, sourceCity.city_ascii],
    province: sourceCity.province ?? '',
    countryCode,
    lat: sourceCity.lat,
    lng: sourceCity.lng,
    tz: getZone(sourceCity),
    ...CORRECTIONS[key],
  };
}

function removeDuplicates(cities) {
  const citiesByAddress = new Map();
  for (const city of cities) {
    const address = `${city.key}/${city.province}`;
    if (!citiesByAddress.has(address)) citiesByAddress.set(address, city);
  }
  return [...citiesByAddress.values()];
}

// Where a country has several cities of one name, the entry belongs to the most populous.
function addCityNames(cities) {
  const namesByKey = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, CITY_NAMES_PATH)));
  for (const [key, { en, aliases = [], ...translatedNames }] of Object.entries(namesByKey)) {
    const city = cities.find((candidate) => candidate.key === key);
    if (!city) throw new Error(`${CITY_NAMES_PATH} has a key that matches no city: ${key}`);
    Object.assign(city, { name: en ?? city.name, translatedNames });
    city.aliases.push(...aliases);
  }
}

/** Returns the cities, most populous first. Antarctic stations have no zone and are omitted. */
export function readCities() {
  const cities = removeDuplicates(
    readPackageJson('city-timezones/data/cityMap.json')
      .toSorted((first, second) => second.pop - first.pop)
      .map(parseCity)
      .filter(({ tz }) => tz),
  );
  addCityNames(cities);
  return cities;
}
