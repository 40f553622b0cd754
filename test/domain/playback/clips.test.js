import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getClipSpan, listClipParts } from '@rehal/domain/playback/clips';
import { createTimeline } from '@rehal/domain/playback/timeline';
import { parseVerseKey, parseWordKey } from '@rehal/domain/verseKeys';

// The reciter repeats words 1 and 2 of verse 2. Verse 1 has no timings.
const TIMINGS = [
  [2, 1, 2000, 2500],
  [2, 2, 2500, 3000],
  [2, 1, 3000, 3500],
  [2, 2, 3500, 4000],
  [3, 1, 4000, 4500],
];

function getWordSpan(firstWordKey, lastWordKey) {
  const [part] = listClipParts(parseWordKey(firstWordKey), parseWordKey(lastWordKey));
  return getClipSpan(createTimeline({ surah: 108, timings: TIMINGS }, 6000), part);
}

test('a repeated word plays its first reading', () => {
  assert.deepEqual(getWordSpan('108:2:2', '108:2:2'), { startMs: 2500, endMs: 3000 });
});

test('a span of words crosses a verse boundary', () => {
  assert.deepEqual(getWordSpan('108:2:2', '108:3:1'), { startMs: 2500, endMs: 4500 });
});

test('a word without a timing plays its verse', () => {
  assert.deepEqual(getWordSpan('108:1:2', '108:1:2'), { startMs: 0, endMs: 2000 });
});

test('a range of verses has one part per surah', () => {
  const parts = listClipParts(parseVerseKey('112:3'), parseVerseKey('114:2'));
  assert.deepEqual(
    parts.map(({ surah, first, last }) => `${surah}:${first.verse}-${last.verse}`),
    ['112:3-4', '113:1-5', '114:1-2'],
  );
});
