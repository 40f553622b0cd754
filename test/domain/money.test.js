import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAmountMinor } from '@rehal/domain/money';

const AMOUNT_CASES = [
  ['12.50', 1250],
  ['12,50', 1250],
  [' ١٢٫٥ ', 1250],
  ['19.99', 1999],
  ['50 000', 5_000_000],
  ['0', 0],
  ['50.000', null],
  ['-1', null],
  ['', null],
];

for (const [text, expectedMinor] of AMOUNT_CASES) {
  test(`parses the amount "${text}" as ${expectedMinor}`, () => {
    assert.equal(parseAmountMinor(text, 'USD'), expectedMinor);
  });
}
