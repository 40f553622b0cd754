// The playback state machine. Each transition takes a state and returns the next one. This file has
// the user's commands, and applyStatus.js has the transitions that the player causes.
//
// `phase` is one of:
//   "loading"  the current verse's surah must be loaded, then passed to `attachTimeline`
//   "seeking"  the player must move to `positionMs`; its statuses are ignored until it has
//   "active"   the player is in the current verse
//   "ended"    the last play has finished
//   "failed"   the recording could not be loaded or played
// `requestId` increases whenever the player must load or seek.
import { clampNumber } from '../numbers.js';
import { getNextVerseKey, getSurahRange, listVerseKeys, parseVerseKey } from '../verseKeys.js';
import {
  endsAfterVerse,
  getVerseKey,
  getVerseTiming,
  hasNextVerse,
  isPlayingWholeSurah,
} from './selectors.js';

const UNLOADED = { timeline: null, positionMs: 0, isRecitingBack: false, wasPlayerPlaying: false };
export const FIRST_VERSE_PLAY = { versePlayNumber: 1, isRecitingBack: false };

export function seekToVerse(state) {
  const requestId = state.requestId + 1;
  if (state.timeline?.surah !== parseVerseKey(getVerseKey(state)).surah) {
    return { ...state, ...UNLOADED, requestId, phase: 'loading' };
  }
  // The recording opens with the basmala, which belongs to the surah but not to its first verse.
  const includesOpening = state.index === 0 && isPlayingWholeSurah(state) && !state.isRecitingBack;
  const positionMs = includesOpening ? 0 : getVerseTiming(state).startMs;
  return { ...state, requestId, phase: 'seeking', positionMs };
}

/** Returns the `verseKeys` of the surah that has `verseKey`, with that verse's `index`. */
export function getSurahQueue(verseKey) {
  const { surah, verse } = parseVerseKey(verseKey);
  return { verseKeys: listVerseKeys(getSurahRange(surah)), index: verse - 1 };
}

/** `previousState` lends its timeline, so that a loaded surah is not loaded again. */
export function createPlayback(
  { verseKeys, index = 0, repeat, playlistId = null, pausesToReciteBack = false },
  previousState,
) {
  return seekToVerse({
    verseKeys,
    index,
    repeat,
    playlistId,
    pausesToReciteBack,
    ...FIRST_VERSE_PLAY,
    queuePlayNumber: 1,
    isPlaying: true,
    wasPlayerPlaying: previousState?.wasPlayerPlaying ?? false,
    timeline: previousState?.timeline ?? null,
    requestId: previousState?.requestId ?? 0,
  });
}

export function attachTimeline(state, timeline) {
  return seekToVerse({ ...state, timeline });
}

/** For a change of reciter. Playback continues from the start of the current verse. */
export function reloadRecording(state) {
  if (state.phase === 'ended') return { ...state, ...UNLOADED };
  return seekToVerse({
    ...state,
    ...UNLOADED,
    isPlaying: state.isPlaying || state.phase === 'failed',
  });
}

export function failPlayback(state) {
  return { ...state, ...UNLOADED, phase: 'failed', isPlaying: false };
}

function hasStopped({ phase }) {
  return phase === 'ended' || phase === 'failed';
}

export function moveToIndex(state, index) {
  const clampedIndex = clampNumber(index, 0, state.verseKeys.length - 1);
  const restart = hasStopped(state) && { isPlaying: true, queuePlayNumber: 1 };
  return seekToVerse({ ...state, ...FIRST_VERSE_PLAY, ...restart, index: clampedIndex });
}

export function skipToPreviousVerse(state) {
  return moveToIndex(state, state.index - 1);
}

export function skipToNextVerse(state) {
  if (state.index < state.verseKeys.length - 1) return moveToIndex(state, state.index + 1);
  if (!hasNextVerse(state)) return state;
  const { verseKeys } = getSurahQueue(getNextVerseKey(getVerseKey(state)));
  return moveToIndex({ ...state, verseKeys, queuePlayNumber: 1 }, 0);
}

export function setPlaying(state, isPlaying) {
  if (isPlaying && state.phase === 'failed') return reloadRecording(state);
  if (isPlaying && state.phase === 'ended') {
    return moveToIndex(state, endsAfterVerse(state) ? state.index : 0);
  }
  return { ...state, isPlaying };
}

export function setReciteBackPause(state, pausesToReciteBack) {
  return { ...state, pausesToReciteBack };
}

/** The current verse plays on when `verseKeys` has it; otherwise `fallbackIndex` replaces it. */
export function replaceQueue(state, verseKeys, fallbackIndex = state.index) {
  const index = verseKeys.indexOf(getVerseKey(state));
  if (index >= 0) return { ...state, verseKeys, index };
  if (hasStopped(state)) return { ...state, ...UNLOADED, verseKeys, index: 0 };
  return moveToIndex({ ...state, verseKeys }, fallbackIndex);
}

/** Both counts start again, with the play in progress as the first. */
export function changeRepeat(state, repeat, verseKeys) {
  return replaceQueue({ ...state, repeat, versePlayNumber: 1, queuePlayNumber: 1 }, verseKeys, 0);
}
