import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attachTimeline, createPlayback, getSurahQueue } from '@rehal/domain/playback/machine';
import { NO_REPEAT } from '@rehal/domain/playback/repeat';
import { getHighlight } from '@rehal/domain/playback/selectors';
import { createTimeline } from '@rehal/domain/playback/timeline';
import { playUntil, reportPosition, startPlayback } from '../../support/playbackSimulator.js';

const DURATION_MS = 12_000;

/** Starts at `verseKey` of surah 108 and returns the highlight after each reported position. */
function listHighlights({ timings, verseKey = '108:1', positionsMs }) {
  const playback = createPlayback({ ...getSurahQueue(verseKey), repeat: NO_REPEAT });
  let state = attachTimeline(playback, createTimeline({ surah: 108, timings }, DURATION_MS));
  return positionsMs.map((positionMs) => {
    state = reportPosition(state, positionMs);
    const highlight = getHighlight(state);
    return highlight.wordKey ?? highlight.verseKey;
  });
}

test('highlights a word from its startMs until just before its endMs', () => {
  const timings = [
    [1, 1, 100, 500],
    [1, 2, 500, 900],
    [2, 1, 2000, 3000],
  ];
  assert.deepEqual(listHighlights({ timings, positionsMs: [99, 100, 499, 500, 900] }), [
    '108:1',
    '108:1:1',
    '108:1:1',
    '108:1:2',
    '108:1',
  ]);
});

test('never highlights the previous verse when a position precedes the seek target', () => {
  const timings = [
    [1, 1, 3000, 5000],
    [2, 1, 5000, 7000],
  ];
  const highlights = listHighlights({
    timings,
    verseKey: '108:2',
    positionsMs: [5000, 4917, 5001],
  });
  assert.deepEqual(highlights, ['108:2:1', '108:2:1', '108:2:1']);
});

test('returns to a word that the reciter repeats', () => {
  const timings = [
    [1, 1, 0, 500],
    [1, 2, 500, 900],
    [1, 1, 900, 1400],
  ];
  const highlights = listHighlights({ timings, positionsMs: [0, 600, 1000] });
  assert.deepEqual(highlights, ['108:1:1', '108:1:2', '108:1:1']);
});

test('highlights the later of two overlapping words', () => {
  const timings = [
    [1, 1, 0, 520],
    [1, 2, 500, 900],
  ];
  assert.equal(listHighlights({ timings, positionsMs: [0, 510] }).at(-1), '108:1:2');
});

test('highlights only the verse when its timings are missing', () => {
  const timings = [[2, 1, 2000, 3000]];
  const highlights = listHighlights({ timings, positionsMs: [0, 1999, 2000] });
  assert.deepEqual(highlights, ['108:1', '108:1', '108:2:1']);
});

test('highlights only the verse when its timing has no word position', () => {
  const timings = [[1, null, 0, 2000]];
  assert.deepEqual(listHighlights({ timings, positionsMs: [0, 1000] }), ['108:1', '108:1']);
});

test('highlights nothing after the end', () => {
  const { state } = playUntil(startPlayback(getSurahQueue('108:3')));
  assert.deepEqual(getHighlight(state), { verseKey: null, wordKey: null });
});
