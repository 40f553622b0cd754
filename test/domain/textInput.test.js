import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInstantField, createNumberField } from '@rehal/domain/schemas/fields';
import { validateInput } from '@rehal/domain/schemas/validateInput';
import { normalizeMultilineText, normalizeSearchText } from '@rehal/domain/textInput';

const SEARCH_CASES = [
  ['  SÃO  Paulo ', 'sao paulo'],
  ["Al-Ma'idah", 'al maidah'],
  ['أَمِينَة', 'امينه'],
  ['کراچی', 'كراچي'],
  ['٣٦', '36'],
];

for (const [text, expectedText] of SEARCH_CASES) {
  test(`normalizes the query "${text}" to "${expectedText}"`, () => {
    assert.equal(normalizeSearchText(text), expectedText);
  });
}

test('keeps line breaks and removes invisible characters', () => {
  assert.equal(normalizeMultilineText('\u200f one\u0000\r\ntwo '), 'one\ntwo');
});

for (const [text, expectedNumber] of [
  ['12,50', 12.5],
  [' ١٢٫٥ ', 12.5],
  ['۴۵', 45],
  ['−3', -3],
]) {
  test(`reads "${text}" as ${expectedNumber}`, () => {
    assert.equal(validateInput(createNumberField(-90, 90), text).value, expectedNumber);
  });
}

for (const text of ['1,2,3', '0x10', '1e1', 'ten']) {
  test(`rejects "${text}" as a number`, () => {
    const { fieldErrors } = validateInput(createNumberField(-90, 90), text);
    assert.deepEqual(fieldErrors, { input: { code: 'not_number' } });
  });
}

for (const text of ['2027-03-01T10:00:00', '2027-02-30T10:00:00Z', 'tomorrow']) {
  test(`rejects "${text}" as an instant`, () => {
    const { fieldErrors } = validateInput(createInstantField(), text);
    assert.deepEqual(fieldErrors, { input: { code: 'invalid_date' } });
  });
}
