// A division is "page", "juz" or "hizb".
import { compareVerseKeys, getPreviousVerseKey, QURAN_RANGE } from '@rehal/domain/verseKeys';
import FIRST_VERSE_KEYS from '../../assets/generated/divisions.json';

export function getDivisionRange(division, number) {
  const nextVerseKey = FIRST_VERSE_KEYS[division][number];
  return {
    firstVerseKey: FIRST_VERSE_KEYS[division][number - 1],
    lastVerseKey: nextVerseKey ? getPreviousVerseKey(nextVerseKey) : QURAN_RANGE.lastVerseKey,
  };
}

/** Returns the number of the page, juz or hizb that contains `verseKey`, by binary search. */
export function getDivisionNumber(division, verseKey) {
  const firstVerseKeys = FIRST_VERSE_KEYS[division];
  let low = 1;
  let high = firstVerseKeys.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (compareVerseKeys(firstVerseKeys[middle - 1], verseKey) <= 0) low = middle;
    else high = middle - 1;
  }
  return low;
}
