import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeRepeat, getSurahQueue, setPlaying } from '@rehal/domain/playback/machine';
import { getRepeatProgress } from '@rehal/domain/playback/selectors';
import { playUntil, reportPosition, startPlayback } from '../../support/playbackSimulator.js';

const VERSE_THREE_TIMES = { mode: 'verse', count: 3 };
const FINISHED = { hasFinished: true, isPlaying: false };

function listPlays(queue) {
  return playUntil(startPlayback(queue)).plays;
}

/** 112:4 is timed until 24000 ms. */
function approachEndOfLastVerse() {
  const state = startPlayback({ ...getSurahQueue('112:4'), repeat: VERSE_THREE_TIMES });
  return playUntil(state, (progress) => progress.state.positionMs === 23_900).state;
}

test('plays to the end of the surah without a repeat', () => {
  assert.deepEqual(listPlays(getSurahQueue('112:2')), ['112:2', '112:3', '112:4']);
});

test('does not seek between consecutive verses', () => {
  const state = startPlayback(getSurahQueue('112:1'));
  assert.equal(playUntil(state).state.requestId, state.requestId);
});

test('plays a verse three times in total for a count of 3', () => {
  const plays = listPlays({ ...getSurahQueue('112:1'), repeat: VERSE_THREE_TIMES });
  assert.deepEqual(plays, ['112:1', '112:1', '112:1']);
});

test('repeats each verse within each play of a range', () => {
  const repeat = { mode: 'range', count: 2, verseCount: 2 };
  const onePass = ['112:1', '112:1', '112:2', '112:2'];
  assert.deepEqual(listPlays({ verseKeys: ['112:1', '112:2'], repeat }), [...onePass, ...onePass]);
});

test('repeats a surah from its first verse', () => {
  const plays = listPlays({ ...getSurahQueue('108:3'), repeat: { mode: 'surah', count: 2 } });
  assert.deepEqual(plays, ['108:3', '108:1', '108:2', '108:3']);
});

test('an endless repeat continues past the largest count', () => {
  const repeat = { mode: 'verse', count: Infinity };
  const initialState = startPlayback({ ...getSurahQueue('112:1'), repeat });
  const { state } = playUntil(initialState, ({ plays }) => plays.length === 120);
  assert.deepEqual(getRepeatProgress(state), { playNumber: 120, playCount: Infinity });
});

test('a playlist moves to its next item, in another surah, when the count is reached', () => {
  const repeat = { mode: 'verse', count: 2 };
  const plays = listPlays({ verseKeys: ['112:4', '1:2'], playlistId: 'evening', repeat });
  assert.deepEqual(plays, ['112:4', '112:4', '1:2', '1:2']);
});

test('a range crosses from one surah to the next', () => {
  const repeat = { mode: 'range', count: 1 };
  assert.deepEqual(listPlays({ verseKeys: ['112:4', '113:1'], repeat }), ['112:4', '113:1']);
});

test('repeats the last verse when the file ends before its endMs is reported', () => {
  const state = reportPosition(approachEndOfLastVerse(), 23_950, FINISHED);
  assert.deepEqual(playUntil(state).plays, ['112:4', '112:4']);
});

test('counts two finish events for one ending once', () => {
  const onceFinished = reportPosition(approachEndOfLastVerse(), 23_950, FINISHED);
  const twiceFinished = reportPosition(onceFinished, 23_950, FINISHED);
  assert.equal(getRepeatProgress(twiceFinished).playNumber, 2);
});

test('counts one ending once when a plain status lies between its two finish events', () => {
  const onceFinished = reportPosition(approachEndOfLastVerse(), 23_950, FINISHED);
  const stopped = reportPosition(onceFinished, 23_950, { isPlaying: false });
  assert.equal(getRepeatProgress(reportPosition(stopped, 23_950, FINISHED)).playNumber, 2);
});

test('keeps playing when the stop at the end of the file precedes the finish event', () => {
  const stopped = reportPosition(approachEndOfLastVerse(), 23_950, { isPlaying: false });
  assert.equal(reportPosition(stopped, 23_950, FINISHED).isPlaying, true);
});

test('follows each play with a muted one for reciting back', () => {
  const plays = listPlays({ ...getSurahQueue('112:3'), pausesToReciteBack: true });
  assert.deepEqual(plays, ['112:3', '112:3 muted', '112:4', '112:4 muted']);
});

test('playing again after a verse repeat repeats the same verse', () => {
  const queue = { ...getSurahQueue('112:2'), repeat: VERSE_THREE_TIMES };
  const { state } = playUntil(startPlayback(queue));
  assert.deepEqual(playUntil(setPlaying(state, true)).plays, ['112:2', '112:2', '112:2']);
});

test('a new repeat counts the play in progress', () => {
  const state = startPlayback(getSurahQueue('112:2'));
  const { plays } = playUntil(changeRepeat(state, VERSE_THREE_TIMES, state.verseKeys));
  assert.deepEqual(plays, ['112:2', '112:2', '112:2']);
});

test('a range without the current verse starts at its first verse', () => {
  const repeat = { mode: 'range', count: 1, verseCount: 1 };
  const state = changeRepeat(startPlayback(getSurahQueue('112:1')), repeat, ['112:3', '112:4']);
  assert.deepEqual(playUntil(state).plays, ['112:3', '112:4']);
});
