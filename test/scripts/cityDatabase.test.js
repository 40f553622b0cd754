import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IANAZone } from 'luxon';
import {
  findNearestCity,
  findZoneCity,
  listZoneCities,
  searchCities,
} from '../../src/data/cityQueries.js';
import { openBundledDatabase } from '../support/bundledDatabases.js';

const database = await openBundledDatabase('cities.db');

const SEARCH_TEXTS_BY_CITY = {
  'SA/Makkah': ['makkah', ' MECCA ', 'مكه', 'مَكَّة', 'مکہ', 'la mecque', 'Mekah'],
  'SA/Madinah': ['Madinah', 'medina', 'المدينة'],
  'SA/Jeddah': ['jedda', 'Jidah'],
  'EG/Cairo': ['cai', 'قاهرة', 'le caire', 'Kairo', 'Egypt'],
  'PK/Karachi': ['کراچی'],
  'PK/Lahore': ['lahor', 'Lahaur', 'لاہور'],
  'PK/Hyderabad': ['hyderabad pakistan', 'Hyderabad, Sind'],
  'BR/São Paulo': ['sao paulo', 'SÃO PAULO'],
  'NO/Tromsø': ['tromso', 'Tromsø'],
  'AE/Abu Dhabi': ['abudhabi', 'ابو ظبي', 'abu dhabi united arab emirates'],
  'GB/London': ['london', 'Londres', 'london uk'],
  'CA/London': ['London, Canada', 'london ontario'],
};

for (const [expectedCity, searchTexts] of Object.entries(SEARCH_TEXTS_BY_CITY)) {
  for (const text of searchTexts) {
    test(`ranks ${expectedCity} first for "${text}"`, async () => {
      const [city] = await searchCities(database, text);
      assert.equal(`${city.countryCode}/${city.name}`, expectedCity);
    });
  }
}

for (const text of ['%', '|', "'; DROP TABLE cities; --", 'zzqxvw']) {
  test(`finds no city for "${text}"`, async () => {
    assert.deepEqual(await searchCities(database, text), []);
  });
}

test('every city has a valid zone', async () => {
  const rows = await database.getRows('SELECT DISTINCT tz FROM cities');
  assert.deepEqual(
    rows.filter(({ tz }) => !IANAZone.isValidZone(tz)),
    [],
  );
});

for (const [name, expectedTz] of [
  ['Zhanjiang', 'Asia/Shanghai'],
  ['Maoming', 'Asia/Shanghai'],
  ['Urmia', 'Asia/Tehran'],
]) {
  test(`corrects the zone of ${name}`, async () => {
    assert.equal((await searchCities(database, name))[0].tz, expectedTz);
  });
}

test('suggests the largest cities of a zone', async () => {
  const [first, second] = await listZoneCities(database, 'Asia/Karachi');
  assert.deepEqual([first.name, second.name], ['Karachi', 'Lahore']);
});

test('finds the city that names a zone, by its whole name only', async () => {
  assert.equal((await findZoneCity(database, 'Asia/Calcutta')).name, 'Kolkata');
  assert.equal(await findZoneCity(database, 'UTC'), null);
});

test('finds the nearest city', async () => {
  assert.equal((await findNearestCity(database, { lat: 21.42, lng: 39.83 })).name, 'Makkah');
});

test('finds the nearest city across the antimeridian', async () => {
  assert.equal((await findNearestCity(database, { lat: -16.8, lng: -179.9 })).countryCode, 'FJ');
});
