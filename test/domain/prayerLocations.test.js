import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPointLocation } from '@rehal/domain/prayer/locations';
import { applyCountryDefaults } from '@rehal/domain/prayer/methods';
import { coordinatesSchema } from '@rehal/domain/schemas/coordinates';
import { validateInput } from '@rehal/domain/schemas/validateInput';

const CITY = { name: 'London', lat: 51.5, lng: -0.12, tz: 'Europe/London', countryCode: 'GB' };

for (const [point, expectedLabel, isOutsideCity] of [
  [{ lat: 51.52, lng: -0.07 }, 'London', false],
  [{ lat: 51.51, lng: -0.59 }, 'London', true],
  [{ lat: 54.123, lng: 3 }, '54.12, 3.00', false],
]) {
  test(`labels the point ${point.lat}, ${point.lng} by its distance from the nearest city`, () => {
    const location = createPointLocation(point, CITY);
    assert.deepEqual([location.cityLabel, location.isOutsideCity], [expectedLabel, isOutsideCity]);
  });
}

test('a point keeps its own zone', () => {
  const point = { lat: 50.95, lng: 1.85, tz: 'Europe/Paris' };
  assert.equal(createPointLocation(point, CITY).tz, 'Europe/Paris');
});

test("a point without a zone takes the nearest city's", () => {
  assert.equal(createPointLocation({ lat: 50.95, lng: 1.85 }, CITY).tz, 'Europe/London');
});

for (const [countryCode, method, asrSchool] of [
  ['SA', 'Makkah', 'standard'],
  ['PK', 'Karachi', 'hanafi'],
  ['US', 'ISNA', 'standard'],
  ['GB', 'MWL', 'standard'],
]) {
  test(`suggests ${method} with the ${asrSchool} Asr in ${countryCode}`, () => {
    const settings = applyCountryDefaults({ countryCode, method: null, asrSchool: null });
    assert.deepEqual(settings, { countryCode, method, asrSchool });
  });
}

test("a chosen method and school take precedence over the country's", () => {
  const settings = { countryCode: 'SA', method: 'Karachi', asrSchool: 'hanafi' };
  assert.deepEqual(applyCountryDefaults(settings), settings);
});

for (const [lat, lng] of [
  [' 21,42 ', '−39,83'],
  ['٢١٫٤٢', '-۳۹.۸۳'],
  ['21.42° N', '39.83°w'],
]) {
  test(`reads the coordinates "${lat}" and "${lng}" as their clean form`, () => {
    const { value } = validateInput(coordinatesSchema, { lat, lng });
    assert.deepEqual(value, { lat: 21.42, lng: -39.83 });
  });
}

for (const [lat, expectedCode] of [
  ['', 'required'],
  ['90.1', 'too_large'],
  ['91 S', 'too_small'],
  ['21.42 E', 'not_number'],
]) {
  test(`rejects the latitude "${lat}" with ${expectedCode}`, () => {
    const { fieldErrors } = validateInput(coordinatesSchema, { lat, lng: '0' });
    assert.equal(fieldErrors.lat.code, expectedCode);
  });
}
