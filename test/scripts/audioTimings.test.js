import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertSurahTimings } from '../../scripts/audio/timings.js';

test('orders timings by verse and leaves out other surahs', () => {
  const sourceTimings = { '2:10': [[1, 900, 950]], '3:1': [[1, 0, 50]], '2:9': [[1, 800, 850]] };
  assert.deepEqual(convertSurahTimings(sourceTimings, 2), [
    [9, 1, 800, 850],
    [10, 1, 900, 950],
  ]);
});

test('joins tokens 3 and 4 of 2:181 into one word and renumbers the rest', () => {
  const tokenTimings = [3, 4, 5].map((position) => [
    position,
    position * 100,
    position * 100 + 100,
  ]);
  assert.deepEqual(convertSurahTimings({ '2:181': tokenTimings }, 2), [
    [181, 3, 300, 500],
    [181, 4, 500, 600],
  ]);
});
