import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getHeardVerses, suggestHeardRange } from '@rehal/domain/hifz/confirmations';

test('a confirmation across surahs covers its part of each', () => {
  const confirmations = [{ firstVerseKey: '112:3', lastVerseKey: '114:1' }];
  const heardVerses = [111, 112, 113, 114].map((surah) => [
    ...getHeardVerses(confirmations, surah),
  ]);
  assert.deepEqual(heardVerses, [[], [3, 4], [1, 2, 3, 4, 5], [1]]);
});

test("the suggested range is today's passage that contains the verse", () => {
  const range = { firstVerseKey: '92:13', lastVerseKey: '92:15' };
  const streams = { new: { pendingRanges: [range], doneRanges: [] } };
  assert.deepEqual(suggestHeardRange('92:13', streams), range);
});

test('without a plan the suggested range is the 20 verses that end at the verse', () => {
  assert.deepEqual(suggestHeardRange('2:250'), { firstVerseKey: '2:231', lastVerseKey: '2:250' });
});
