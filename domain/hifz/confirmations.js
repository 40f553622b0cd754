import { formatVerseKey, getVerseCount, isVerseInRange, parseVerseKey } from '../verseKeys.js';
import { MAX_RUN_LENGTH } from './runs.js';

/** Returns the Set of the verse numbers of `surah` that lie in one of the `confirmations`. */
export function getHeardVerses(confirmations, surah) {
  const verses = new Set();
  for (const { firstVerseKey, lastVerseKey } of confirmations) {
    const first = parseVerseKey(firstVerseKey);
    const last = parseVerseKey(lastVerseKey);
    if (surah < first.surah || surah > last.surah) continue;
    const firstVerse = surah === first.surah ? first.verse : 1;
    const lastVerse = surah === last.surah ? last.verse : getVerseCount(surah);
    for (let verse = firstVerse; verse <= lastVerse; verse += 1) verses.add(verse);
  }
  return verses;
}

/**
 * The passage of today's `streams` that contains `verseKey`, or else one run that ends at it.
 * `streams` is undefined for a learner with no plan.
 */
export function suggestHeardRange(verseKey, streams = {}) {
  const plannedRange = Object.values(streams)
    .flatMap(({ pendingRanges, doneRanges }) => [...pendingRanges, ...doneRanges])
    .find((range) => isVerseInRange(verseKey, range));
  if (plannedRange) return plannedRange;
  const { surah, verse } = parseVerseKey(verseKey);
  const firstVerse = Math.max(1, verse - MAX_RUN_LENGTH + 1);
  return { firstVerseKey: formatVerseKey({ surah, verse: firstVerse }), lastVerseKey: verseKey };
}
