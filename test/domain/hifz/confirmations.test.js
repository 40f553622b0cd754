import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getHeardVerses } from '@rehal/domain/hifz/confirmations';

test('a confirmation across surahs covers its part of each', () => {
  const confirmations = [{ firstVerseKey: '112:3', lastVerseKey: '114:1' }];
  const heardVerses = [111, 112, 113, 114].map((surah) => [
    ...getHeardVerses(confirmations, surah),
  ]);
  assert.deepEqual(heardVerses, [[], [3, 4], [1, 2, 3, 4, 5], [1]]);
});
