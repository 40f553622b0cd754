// Values derived from a state of the playback machine.
import { clampNumber } from '../numbers.js';
import { getNextVerseKey, parseVerseKey } from '../verseKeys.js';
import { getQueuePlayCount, getVersePlayCount } from './repeat.js';
import { findWordKeyAt } from './timeline.js';

const DEFAULT_RANGE_LENGTH = 3;

export function getVerseKey({ verseKeys, index }) {
  return verseKeys[index];
}

/** The range that is repeating or, in another mode, the one to offer: a few verses from here. */
export function getRepeatRange({ verseKeys, index, repeat }) {
  const rangeKeys =
    repeat.mode === 'range' ? verseKeys : verseKeys.slice(index, index + DEFAULT_RANGE_LENGTH);
  return { firstVerseKey: rangeKeys[0], lastVerseKey: rangeKeys.at(-1) };
}

/** Requires a loaded timeline. */
export function getVerseTiming(state) {
  return state.timeline.verses[parseVerseKey(getVerseKey(state)).verse - 1];
}

export function isPlayingWholeSurah({ playlistId, repeat }) {
  return playlistId === null && (repeat.mode === 'off' || repeat.mode === 'surah');
}

export function endsAfterVerse({ repeat, playlistId }) {
  return repeat.mode === 'verse' && playlistId === null;
}

/** True for a playlist and for a range. Every other queue is one whole surah. */
export function hasCustomQueue({ playlistId, repeat }) {
  return playlistId !== null || repeat.mode === 'range';
}

/** A surah leads on to the next one; a custom queue ends at its last verse. */
export function hasNextVerse(state) {
  if (state.index < state.verseKeys.length - 1) return true;
  return !hasCustomQueue(state) && getNextVerseKey(getVerseKey(state)) !== null;
}

/** No word is highlighted during the pause to recite back, when the listener sets the pace. */
export function getHighlight(state) {
  if (state.phase === 'ended') return { verseKey: null, wordKey: null };
  const hasWord = state.timeline !== null && !state.isRecitingBack;
  return {
    verseKey: getVerseKey(state),
    wordKey: hasWord ? findWordKeyAt(getVerseTiming(state), state.positionMs) : null,
  };
}

function getVerseFraction(state) {
  if (!state.timeline) return 0;
  if (state.phase === 'ended' || state.isRecitingBack) return 1;
  const { startMs, endMs } = getVerseTiming(state);
  return clampNumber((state.positionMs - startMs) / (endMs - startMs), 0, 1);
}

/** The played part of the queue, from 0 to 1. Every verse has the same weight. */
export function getQueueFraction(state) {
  return (state.index + getVerseFraction(state)) / state.verseKeys.length;
}

/** Returns `{ playNumber, playCount }` of the innermost repeat, or null when nothing repeats. */
export function getRepeatProgress({ phase, repeat, versePlayNumber, queuePlayNumber }) {
  if (phase === 'ended') return null;
  const counters = [
    { playNumber: versePlayNumber, playCount: getVersePlayCount(repeat) },
    { playNumber: queuePlayNumber, playCount: getQueuePlayCount(repeat) },
  ];
  return counters.find(({ playCount }) => playCount > 1) ?? null;
}
