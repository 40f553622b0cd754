import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  failPlayback,
  getSurahQueue,
  setPlaying,
  skipToNextVerse,
  skipToPreviousVerse,
} from '@rehal/domain/playback/machine';
import { getHighlight, getVerseKey, hasNextVerse } from '@rehal/domain/playback/selectors';
import {
  loadPlayback,
  playUntil,
  reportPosition,
  startPlayback,
} from '../../support/playbackSimulator.js';

test('a surah starts at the opening of its recording', () => {
  assert.equal(loadPlayback(getSurahQueue('112:1')).positionMs, 0);
});

test('a repeated first verse starts after the opening', () => {
  const state = loadPlayback({ ...getSurahQueue('112:1'), repeat: { mode: 'verse' } });
  assert.equal(state.positionMs, 5000);
});

test('the verse after 112:4 is 113:1', () => {
  assert.equal(getVerseKey(skipToNextVerse(startPlayback(getSurahQueue('112:4')))), '113:1');
});

test('there is no verse after 114:6', () => {
  assert.equal(hasNextVerse(startPlayback(getSurahQueue('114:6'))), false);
});

test('there is no verse after the last item of a playlist', () => {
  assert.equal(hasNextVerse(startPlayback({ verseKeys: ['1:2'], playlistId: 'evening' })), false);
});

test('skipping while paused stays paused', () => {
  const paused = setPlaying(startPlayback(getSurahQueue('112:2')), false);
  assert.equal(skipToNextVerse(paused).isPlaying, false);
});

test('ignores a status that was sent before a seek', () => {
  const state = skipToPreviousVerse(startPlayback(getSurahQueue('112:3')));
  assert.equal(getHighlight(reportPosition(state, 15_100)).wordKey, '112:2:1');
});

test('adopts a pause from the lock screen', () => {
  const state = startPlayback(getSurahQueue('112:2'));
  assert.equal(reportPosition(state, 10_100, { isPlaying: false }).isPlaying, false);
});

test('does not take buffering for a pause', () => {
  const state = startPlayback(getSurahQueue('112:2'));
  const status = { isPlaying: false, isBuffering: true };
  assert.equal(reportPosition(state, 10_100, status).isPlaying, true);
});

test('a status that was sent before a pause does not resume playback', () => {
  const paused = setPlaying(startPlayback(getSurahQueue('112:2')), false);
  assert.equal(reportPosition(paused, 10_100).isPlaying, false);
});

test('follows a seek from the lock screen', () => {
  const state = reportPosition(startPlayback(getSurahQueue('112:2')), 22_500);
  assert.deepEqual(getHighlight(state), { verseKey: '112:4', wordKey: '112:4:2' });
});

test('returns to the current verse after a lock screen seek out of the range', () => {
  const state = startPlayback({ verseKeys: ['112:2'], repeat: { mode: 'range' } });
  const { phase, positionMs } = reportPosition(state, 22_500);
  assert.deepEqual({ phase, positionMs }, { phase: 'seeking', positionMs: 10_000 });
});

test('play on the lock screen restarts a surah that has ended', () => {
  const { state } = playUntil(startPlayback(getSurahQueue('112:4')));
  const paused = reportPosition(state, state.positionMs, { isPlaying: false });
  assert.equal(getHighlight(reportPosition(paused, state.positionMs)).verseKey, '112:1');
});

test('playing after a failure resumes at the verse that failed', () => {
  const failed = failPlayback(startPlayback(getSurahQueue('112:3')));
  assert.deepEqual(playUntil(setPlaying(failed, true)).plays, ['112:3', '112:4']);
});
