import { getNextVerseKey, parseVerseKey } from '../verseKeys.js';
import { FIRST_VERSE_PLAY, moveToIndex, seekToVerse, setPlaying } from './machine.js';
import { getQueuePlayCount, getVersePlayCount } from './repeat.js';
import { endsAfterVerse, getVerseKey, getVerseTiming } from './selectors.js';
import { findVerseKeyAt } from './timeline.js';

// After a seek, a player can report a position slightly before the target.
const POSITION_TOLERANCE_MS = 500;
// A larger step between two statuses is a seek from the lock screen.
const MAX_POSITION_STEP_MS = 3000;
const FILE_END_TOLERANCE_MS = 50;

function advanceToNextVerse(state, isPlayerRunning) {
  const index = state.index + 1;
  const nextVerseKey = state.verseKeys[index];
  const followsInRecording =
    nextVerseKey === getNextVerseKey(getVerseKey(state)) && parseVerseKey(nextVerseKey).verse > 1;
  const needsSeek = !followsInRecording || !isPlayerRunning || state.isRecitingBack;
  return needsSeek ? moveToIndex(state, index) : { ...state, ...FIRST_VERSE_PLAY, index };
}

function completeVerse(state, { isPlayerRunning }) {
  const { repeat, versePlayNumber, queuePlayNumber } = state;
  // The pause is the verse played again, muted. Statuses keep arriving in the background, where
  // Android suspends timers and iOS suspends an app whose audio has stopped.
  if (state.pausesToReciteBack && !state.isRecitingBack) {
    return seekToVerse({ ...state, isRecitingBack: true });
  }
  if (versePlayNumber < getVersePlayCount(repeat)) {
    return seekToVerse({ ...state, isRecitingBack: false, versePlayNumber: versePlayNumber + 1 });
  }
  if (state.index < state.verseKeys.length - 1 && !endsAfterVerse(state)) {
    return advanceToNextVerse(state, isPlayerRunning);
  }
  if (queuePlayNumber < getQueuePlayCount(repeat)) {
    return moveToIndex({ ...state, queuePlayNumber: queuePlayNumber + 1 }, 0);
  }
  return { ...state, phase: 'ended', isPlaying: false, isRecitingBack: false };
}

/** Every player reports its position after a seek. Statuses from before it can still be queued. */
function confirmSeek(state, { positionMs, hasFinished }) {
  const isAtTarget = Math.abs(positionMs - state.positionMs) <= POSITION_TOLERANCE_MS;
  const hasArrived = isAtTarget && !hasFinished && positionMs < getVerseTiming(state).endMs;
  return hasArrived ? { ...state, phase: 'active' } : state;
}

function followExternalSeek(state, positionMs) {
  const verseKey = findVerseKeyAt(state.timeline, positionMs + POSITION_TOLERANCE_MS);
  const index = state.verseKeys.indexOf(verseKey);
  if (index < 0) return seekToVerse(state);
  return { ...state, ...(index !== state.index && FIRST_VERSE_PLAY), index, positionMs };
}

function followPosition(state, positionMs) {
  const stepMs = positionMs - state.positionMs;
  if (stepMs > MAX_POSITION_STEP_MS || stepMs < -POSITION_TOLERANCE_MS) {
    return followExternalSeek(state, positionMs);
  }
  const movedState = { ...state, positionMs: Math.max(positionMs, state.positionMs) };
  if (positionMs < getVerseTiming(state).endMs) return movedState;
  return completeVerse(movedState, { isPlayerRunning: true });
}

/**
 * `status` is `{ positionMs, isPlaying, isBuffering, hasFinished }`. A change of its `isPlaying`
 * is adopted, because the lock screen, a headset and a phone call control the player directly.
 */
export function applyStatus(previousState, status) {
  if (!previousState.timeline) return previousState;
  const { positionMs, isPlaying, isBuffering, hasFinished } = status;
  const hasToggled = !isBuffering && isPlaying !== previousState.wasPlayerPlaying;
  const state = hasToggled ? { ...previousState, wasPlayerPlaying: isPlaying } : previousState;

  if (state.phase === 'seeking') return confirmSeek(state, status);
  if (state.phase === 'ended') return hasToggled ? setPlaying(state, isPlaying) : state;

  // iOS can report the stop at the end of a file before it reports the finish.
  const isAtFileEnd = positionMs >= state.timeline.durationMs - FILE_END_TOLERANCE_MS;
  const hasStoppedAtFileEnd = hasToggled && !isPlaying && state.isPlaying && isAtFileEnd;
  if (hasFinished || hasStoppedAtFileEnd) {
    return completeVerse({ ...state, isPlaying: true }, { isPlayerRunning: false });
  }
  return followPosition(hasToggled ? setPlaying(state, isPlaying) : state, positionMs);
}
