// A timeline locates each verse and word of a surah in its recording. Every `endMs` is exclusive.
import { formatVerseKey, formatWordKey, getVerseCount } from '../verseKeys.js';

// A verse keeps half of the silence after it, up to this limit, so that its last sound is not cut.
const MAX_TRAILING_SILENCE_MS = 500;
// A verse that the recording omits still needs a range in which a player can report a position.
const MIN_VERSE_DURATION_MS = 200;

function groupWordsByVerse(surah, timings) {
  const wordsByVerse = Array.from({ length: getVerseCount(surah) }, () => []);
  for (const [verse, position, startMs, endMs] of timings) {
    wordsByVerse[verse - 1].push({ position, startMs, endMs });
  }
  return wordsByVerse;
}

function getTimedRange(words, nextStartMs) {
  const { endMs } = words.at(-1);
  const silenceMs = Math.max(0, nextStartMs - endMs);
  return {
    startMs: words[0].startMs,
    endMs: endMs + Math.min(silenceMs / 2, MAX_TRAILING_SILENCE_MS),
  };
}

/** Consecutive verses without timings share the gap between their timed neighbours. */
function getUntimedRange(startMs, nextStartMs, untimedVerseCount) {
  const durationMs = (nextStartMs - startMs) / untimedVerseCount;
  return { startMs, endMs: startMs + Math.max(durationMs, MIN_VERSE_DURATION_MS) };
}

/**
 * `timings` is `[[verse, position, startMs, endMs]]` in order of time. A position recurs where the
 * reciter repeats a phrase, and is null in an entry that covers a whole verse.
 */
export function createTimeline({ surah, timings }, durationMs) {
  const wordsByVerse = groupWordsByVerse(surah, timings);
  const verses = [];
  for (const [index, words] of wordsByVerse.entries()) {
    let nextTimedIndex = index + 1;
    while (wordsByVerse[nextTimedIndex]?.length === 0) nextTimedIndex += 1;
    const nextStartMs = wordsByVerse[nextTimedIndex]?.[0].startMs ?? durationMs;
    const range =
      words.length > 0
        ? getTimedRange(words, nextStartMs)
        : getUntimedRange(verses.at(-1)?.endMs ?? 0, nextStartMs, nextTimedIndex - index);
    verses.push({ surah, verse: index + 1, words, ...range });
  }
  return { surah, durationMs, verses };
}

/** A position between two verses belongs to the later one. */
export function findVerseKeyAt({ verses }, positionMs) {
  return formatVerseKey(verses.find(({ endMs }) => positionMs < endMs) ?? verses.at(-1));
}

/** Returns null between words. Where two ranges overlap, the later word wins. */
export function findWordKeyAt({ surah, verse, words }, positionMs) {
  const word = words.findLast(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs);
  return word?.position ? formatWordKey({ surah, verse, position: word.position }) : null;
}
