import { getVerseCount, parseVerseKey } from '../verseKeys.js';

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
