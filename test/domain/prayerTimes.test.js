import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLocalDate, shiftDate } from '@rehal/domain/prayer/calendar';
import { ASR_SCHOOLS, HIGH_LATITUDE_RULES, METHOD_IDS } from '@rehal/domain/prayer/methods';
import {
  calculatePrayerTimes,
  findNextPrayer,
  isIshaAfterMidnight,
  listPrayerDays,
  listPrayerEvents,
  PRAYER_KEYS,
} from '@rehal/domain/prayerTimes';
import { MINUTE_MS } from '@rehal/domain/time';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { readCities } from '../../scripts/content/cities/readCities.js';
import { LONDON, MAKKAH, TROMSO, ZURICH } from '../support/prayerLocations.js';

const MAKKAH_SETTINGS = { ...MAKKAH, method: 'Makkah', asrSchool: 'standard' };
const LONDON_SETTINGS = { ...LONDON, method: 'MWL', asrSchool: 'standard' };
const SEATTLE = { lat: 47.61, lng: -122.33, tz: 'America/Los_Angeles' };

// Fajr, sunrise, Dhuhr, Asr, Maghrib and Isha in Makkah: the timetable of ummulqura.org.sa, as
// given in the test data of batoulapps/adhan-js.
const UMM_AL_QURA_TIMETABLE = {
  '2016-01-05': ['05:38', '07:00', '12:26', '15:31', '17:52', '19:22'],
  '2016-04-03': ['04:55', '06:12', '12:24', '15:49', '18:36', '20:06'],
  '2016-07-08': ['04:18', '05:45', '12:26', '15:43', '19:07', '20:37'],
  '2016-10-06': ['04:57', '06:13', '12:09', '15:31', '18:04', '19:34'],
};

function formatClock(time, zone) {
  return DateTime.fromJSDate(time, { zone }).toFormat('HH:mm');
}

function getMinutesBetween(start, end) {
  return (end - start) / MINUTE_MS;
}

// The twilight angles apply here without a limit, however short the night.
function canIshaPassMidnight({ lat }) {
  return Math.abs(lat) > 45 && Math.abs(lat) <= 48;
}

function assertAscending({ date, times }, keys) {
  for (const [index, key] of keys.slice(1).entries()) {
    assert.ok(times[keys[index]] < times[key], `${keys[index]} must precede ${key} on ${date}`);
  }
}

for (const [date, expectedClocks] of Object.entries(UMM_AL_QURA_TIMETABLE)) {
  test(`is within 2 minutes of the Umm al-Qura timetable on ${date}`, () => {
    const times = calculatePrayerTimes({ ...MAKKAH_SETTINGS, date });
    for (const [index, key] of ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'].entries()) {
      const expectedTime = new Date(`${date}T${expectedClocks[index]}+03:00`);
      assert.ok(Math.abs(getMinutesBetween(expectedTime, times[key])) <= 2, key);
    }
  });
}

test('the Hanafi school delays Asr and changes no other time', () => {
  const options = { ...MAKKAH_SETTINGS, date: '2027-01-08' };
  const standardTimes = calculatePrayerTimes(options);
  const hanafiTimes = calculatePrayerTimes({ ...options, asrSchool: 'hanafi' });
  assert.ok(hanafiTimes.asr > standardTimes.asr);
  assert.deepEqual({ ...hanafiTimes, asr: standardTimes.asr }, standardTimes);
});

test('Imsak is 10 minutes before Fajr', () => {
  const { imsak, fajr } = calculatePrayerTimes({ ...MAKKAH_SETTINGS, date: '2027-01-08' });
  assert.equal(getMinutesBetween(imsak, fajr), 10);
});

test('Midnight and the Last Third divide the night from Maghrib to the next Fajr', () => {
  const times = calculatePrayerTimes({ ...MAKKAH_SETTINGS, date: '2027-01-08' });
  const { fajr: nextFajr } = calculatePrayerTimes({ ...MAKKAH_SETTINGS, date: '2027-01-09' });
  const nightMinutes = getMinutesBetween(times.maghrib, nextFajr);
  assert.equal(getMinutesBetween(times.maghrib, times.midnight), Math.round(nightMinutes / 2));
  assert.equal(getMinutesBetween(times.lastThird, nextFajr), Math.round(nightMinutes / 3));
});

for (const [date, expectedMinutes] of [
  ['2027-02-07', 90],
  ['2027-02-20', 120],
  ['2027-03-09', 90],
]) {
  test(`the Makkah method puts Isha ${expectedMinutes} minutes after Maghrib on ${date}`, () => {
    const { maghrib, isha } = calculatePrayerTimes({ ...MAKKAH_SETTINGS, date });
    assert.equal(getMinutesBetween(maghrib, isha), expectedMinutes);
  });
}

test('applies the one-seventh rule by default in London at midsummer', () => {
  const { fajr, isha } = calculatePrayerTimes({ ...LONDON_SETTINGS, date: '2027-06-21' });
  assert.deepEqual(fajr, new Date('2027-06-21T03:40+01:00'));
  assert.deepEqual(isha, new Date('2027-06-21T22:25+01:00'));
});

// The night lasts 441 minutes, from 21:22 to 04:43. Fajr takes 18/60 of it and Isha 17/60.
test('applies the angle-based rule when it is chosen', () => {
  const options = { ...LONDON_SETTINGS, date: '2027-06-21', highLatitudeRule: 'angleBased' };
  const { fajr, isha } = calculatePrayerTimes(options);
  assert.equal(formatClock(fajr, LONDON.tz), '02:31');
  assert.equal(formatClock(isha, LONDON.tz), '23:27');
});

test('marks as estimated only the times that the high-latitude rule moves', () => {
  const [summerDay] = listPrayerDays(LONDON_SETTINGS, '2027-06-21', 1);
  const [winterDay] = listPrayerDays(LONDON_SETTINGS, '2027-01-08', 1);
  assert.deepEqual(summerDay.estimatedKeys, ['imsak', 'fajr', 'isha', 'midnight', 'lastThird']);
  assert.deepEqual(winterDay.estimatedKeys, []);
});

test('keeps the angles below 48 degrees', () => {
  const [day] = listPrayerDays({ ...SEATTLE, method: 'Karachi' }, '2027-06-21', 1);
  assert.deepEqual(day.estimatedKeys, []);
});

test('lists Isha after Midnight when it falls there', () => {
  const days = listPrayerDays({ ...SEATTLE, method: 'Karachi' }, '2027-06-21', 1);
  const keys = listPrayerEvents(days).map(({ prayerKey }) => prayerKey);
  assert.deepEqual(keys.slice(-4), ['maghrib', 'midnight', 'isha', 'lastThird']);
});

for (const [lat, expected] of [
  [45, false],
  [ZURICH.lat, true],
  [48.01, false],
]) {
  test(`Isha ${expected ? 'can pass' : 'never passes'} Midnight in a summer at latitude ${lat}`, () => {
    const days = METHOD_IDS.flatMap((method) =>
      listPrayerDays({ ...ZURICH, lat, method }, '2027-06-07', 28),
    );
    assert.equal(days.some(isIshaAfterMidnight), expected);
  });
}

test('marks Fajr as estimated below 48 degrees when the sun never reaches its angle', () => {
  const [day] = listPrayerDays({ ...SEATTLE, method: 'Egypt' }, '2027-06-21', 1);
  assert.deepEqual(day.estimatedKeys, ['imsak', 'fajr', 'midnight', 'lastThird']);
});

for (const lat of [TROMSO.lat, 78.22, -90]) {
  test(`gives ascending times on every day of a year at latitude ${lat}`, () => {
    for (const method of METHOD_IDS) {
      const days = listPrayerDays({ ...TROMSO, lat, method }, '2027-01-01', 365);
      for (const day of days) assertAscending(day, PRAYER_KEYS);
    }
  });
}

for (const [date, isPolar] of [
  ['2027-06-21', true],
  ['2027-12-21', true],
  ['2027-03-21', false],
]) {
  test(`${isPolar ? 'estimates' : 'does not estimate'} sunrise in Tromsø on ${date}`, () => {
    const [day] = listPrayerDays({ ...TROMSO, method: 'MWL' }, date, 1);
    assert.equal(day.isPolar, isPolar);
    assert.equal(day.estimatedKeys.includes('sunrise'), isPolar);
  });
}

for (const location of [
  { lat: -43.95, lng: -176.56, tz: 'Pacific/Chatham' },
  { lat: 1.87, lng: -157.43, tz: 'Pacific/Kiritimati' },
  { lat: -16.8, lng: -180, tz: 'Pacific/Fiji' },
  { lat: 52.9, lng: 173.2, tz: 'America/Adak' },
]) {
  test(`keeps Dhuhr on the requested date in ${location.tz}`, () => {
    const { dhuhr } = calculatePrayerTimes({ ...location, method: 'MWL', date: '2024-01-06' });
    assert.equal(getLocalDate(dhuhr.getTime(), location.tz), '2024-01-06');
  });
}

test('gives ordered times on the right local day for any city, date and method', () => {
  const optionsArbitrary = fc.record({
    city: fc.constantFrom(...readCities()),
    date: fc.nat(3652).map((days) => shiftDate('2025-01-01', { days })),
    method: fc.constantFrom(...METHOD_IDS),
    asrSchool: fc.constantFrom(...ASR_SCHOOLS),
    highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
  });
  const property = fc.property(optionsArbitrary, ({ city, date, ...choices }) => {
    const [day, nextDay] = listPrayerDays({ ...city, ...choices }, date, 2);
    const times = { ...day.times, nextFajr: nextDay.times.fajr };
    assert.equal(getLocalDate(times.dhuhr.getTime(), city.tz), date);
    assertAscending({ date, times }, [...PRAYER_KEYS.slice(0, -2), 'nextFajr']);
    assertAscending({ date, times }, ['maghrib', 'midnight', 'lastThird', 'nextFajr']);
    if (!canIshaPassMidnight(city)) assertAscending(day, ['isha', 'midnight']);
  });
  fc.assert(property, { seed: 1448, numRuns: 2000 });
});

test('a correction moves its time and the times derived from it', () => {
  const options = { ...MAKKAH_SETTINGS, date: '2027-01-08' };
  const times = calculatePrayerTimes(options);
  const correctedTimes = calculatePrayerTimes({ ...options, corrections: { fajr: 6, asr: -2 } });
  const shifts = PRAYER_KEYS.map((key) => getMinutesBetween(times[key], correctedTimes[key]));
  assert.deepEqual(shifts, [6, 6, 0, 0, -2, 0, 0, 3, 4]);
});

test("the next prayer at 23:00 in Makkah is tomorrow's Fajr", () => {
  const { date, prayerKey } = findNextPrayer(MAKKAH_SETTINGS, Date.parse('2027-01-08T23:00+03:00'));
  assert.deepEqual([date, prayerKey], ['2027-01-09', 'fajr']);
});

test('the next prayer at the moment of Fajr is Dhuhr, not sunrise', () => {
  const { fajr } = calculatePrayerTimes({ ...MAKKAH_SETTINGS, date: '2027-01-08' });
  assert.equal(findNextPrayer(MAKKAH_SETTINGS, fajr.getTime()).prayerKey, 'dhuhr');
});

test("the next prayer can be the previous date's Isha", () => {
  const reykjavik = { lat: 64.15, lng: -21.94, tz: 'Atlantic/Reykjavik', method: 'MWL' };
  const { date, prayerKey } = findNextPrayer(reykjavik, Date.parse('2027-06-22T00:10Z'));
  assert.deepEqual([date, prayerKey], ['2027-06-21', 'isha']);
});

for (const [name, value] of Object.entries({
  date: '2027-02-30',
  lat: 91,
  lng: NaN,
  tz: 'Asia/Makkah',
  method: 'Unknown',
  asrSchool: 'Hanafi',
  highLatitudeRule: 'none',
})) {
  test(`rejects ${name} ${value} by name`, () => {
    const options = { ...MAKKAH_SETTINGS, date: '2027-01-08', [name]: value };
    assert.throws(() => calculatePrayerTimes(options), new RegExp(`^RangeError: ${name} must be`));
  });
}
