// A clip is a list of parts, one per surah. A part is `{ surah, first, last }`, and each of its
// two bounds is `{ verse, position }`. A bound without a position is the edge of its verse.
import { getVerseCount } from '../verseKeys.js';

/** `first` and `last` are parsed verse keys or word keys. */
export function listClipParts(first, last) {
  return Array.from({ length: last.surah - first.surah + 1 }, (_, index) => {
    const surah = first.surah + index;
    return {
      surah,
      first: surah === first.surah ? first : { verse: 1 },
      last: surah === last.surah ? last : { verse: getVerseCount(surah) },
    };
  });
}

/** Takes the first reading of a repeated word. A word without a timing extends to its verse's edge. */
export function getClipSpan({ verses, durationMs }, { first, last }) {
  const firstVerse = verses[first.verse - 1];
  const lastVerse = verses[last.verse - 1];
  const firstWord = firstVerse.words.find(({ position }) => position === first.position);
  const { startMs } = firstWord ?? firstVerse;
  const lastWord = lastVerse.words.find(
    (word) => word.position === last.position && word.startMs >= startMs,
  );
  return { startMs, endMs: Math.min((lastWord ?? lastVerse).endMs, durationMs) };
}
