// Runs the playback machine against an ideal player. Verse n of every surah lasts from n × 5000 ms
// for 4000 ms, as two words of equal length.
import { applyStatus } from '@rehal/domain/playback/applyStatus';
import { attachTimeline, createPlayback } from '@rehal/domain/playback/machine';
import { NO_REPEAT } from '@rehal/domain/playback/repeat';
import { getHighlight, getVerseKey } from '@rehal/domain/playback/selectors';
import { createTimeline } from '@rehal/domain/playback/timeline';
import { getVerseCount, parseVerseKey } from '@rehal/domain/verseKeys';

const VERSE_INTERVAL_MS = 5000;
const WORD_DURATION_MS = 2000;
const STATUS_INTERVAL_MS = 100;

export function createRecitation(surah) {
  const verseCount = getVerseCount(surah);
  const timings = Array.from({ length: verseCount }, (_, index) => index + 1).flatMap((verse) => {
    const middleMs = verse * VERSE_INTERVAL_MS + WORD_DURATION_MS;
    return [
      [verse, 1, middleMs - WORD_DURATION_MS, middleMs],
      [verse, 2, middleMs, middleMs + WORD_DURATION_MS],
    ];
  });
  return { surah, timings, durationMs: (verseCount + 1) * VERSE_INTERVAL_MS };
}

function loadSurah(state) {
  const recitation = createRecitation(parseVerseKey(getVerseKey(state)).surah);
  return attachTimeline(state, createTimeline(recitation, recitation.durationMs));
}

export function reportPosition(state, positionMs, overrides) {
  const status = { positionMs, isPlaying: true, isBuffering: false, hasFinished: false };
  return applyStatus(state, { ...status, ...overrides });
}

/** Returns a state whose first seek has not been confirmed yet. */
export function loadPlayback({ repeat, ...queue }) {
  return loadSurah(createPlayback({ ...queue, repeat: { ...NO_REPEAT, ...repeat } }));
}

export function startPlayback(queue) {
  const state = loadPlayback(queue);
  return reportPosition(state, state.positionMs);
}

function runStep(state) {
  if (state.phase === 'loading') return loadSurah(state);
  const stepMs = state.phase === 'seeking' ? 0 : STATUS_INTERVAL_MS;
  return reportPosition(state, state.positionMs + stepMs);
}

/** Returns the final `state` and the `plays` in order, such as "112:1" or "112:1 muted". */
export function playUntil(initialState, isDone = () => false) {
  const plays = [];
  let state = initialState;
  while (state.phase !== 'ended' && !isDone({ state, plays })) {
    state = runStep(state);
    if (state.positionMs % VERSE_INTERVAL_MS === WORD_DURATION_MS) {
      const { verseKey, wordKey } = getHighlight(state);
      if (state.isRecitingBack) plays.push(`${verseKey} muted`);
      else if (wordKey) plays.push(verseKey);
    }
  }
  return { state, plays };
}
