// A verse key is "surah:verse" and a word key is "surah:verse:position". Every number is 1-based.

// Verses per surah in the Kufan count, which the riwayah of Hafs uses.
const VERSE_COUNTS = [
  7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98, 135, 112,
  78, 118, 64, 77, 227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85, 54, 53, 89, 59, 37,
  35, 38, 29, 18, 45, 60, 49, 62, 55, 78, 96, 29, 22, 24, 13, 14, 11, 11, 18, 12, 12, 30, 52, 52,
  44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42, 29, 19, 36, 25, 22, 17, 19, 26, 30, 20, 15, 21, 11, 8,
  8, 19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
];
const VERSE_KEY_PATTERN = /^([1-9]\d{0,2}):([1-9]\d{0,2})$/;
const WORD_KEY_PATTERN = /^(\d+:\d+):([1-9]\d{0,2})$/;
// The word count of 2:282, the longest verse.
const MAX_WORD_POSITION = 128;

export const SURAH_COUNT = VERSE_COUNTS.length;
export const SURAH_NUMBERS = VERSE_COUNTS.map((_, index) => index + 1);
export const QURAN_RANGE = { firstVerseKey: '1:1', lastVerseKey: '114:6' };
export const BASMALA_VERSE_KEY = '1:1';

/** Surah 9 has no basmala, and in surah 1 it is the first verse. */
export function hasOpeningBasmala(surah) {
  return surah !== 1 && surah !== 9;
}

/** Returns 0 when `surah` is not a surah number. */
export function getVerseCount(surah) {
  return VERSE_COUNTS[surah - 1] ?? 0;
}

export function formatVerseKey({ surah, verse }) {
  return `${surah}:${verse}`;
}

export function formatWordKey({ surah, verse, position }) {
  return `${surah}:${verse}:${position}`;
}

export function isVerseKey(value) {
  const match = typeof value === 'string' && VERSE_KEY_PATTERN.exec(value);
  return Boolean(match) && Number(match[2]) <= getVerseCount(Number(match[1]));
}

/** Checks `position` against the longest verse only; per-verse word counts are in the database. */
export function isWordKey(value) {
  const match = typeof value === 'string' && WORD_KEY_PATTERN.exec(value);
  return Boolean(match) && isVerseKey(match[1]) && Number(match[2]) <= MAX_WORD_POSITION;
}

export function parseVerseKey(verseKey) {
  if (!isVerseKey(verseKey)) {
    throw new RangeError(`verseKey must be an existing "surah:verse"; received ${verseKey}`);
  }
  const [surah, verse] = verseKey.split(':').map(Number);
  return { surah, verse };
}

export function parseWordKey(wordKey) {
  if (!isWordKey(wordKey)) {
    throw new RangeError(`wordKey must be an existing "surah:verse:position"; received ${wordKey}`);
  }
  const [surah, verse, position] = wordKey.split(':').map(Number);
  return { surah, verse, position };
}

export function getVerseKeyOfWord(wordKey) {
  return formatVerseKey(parseWordKey(wordKey));
}

export function getFirstWordKey(verseKey) {
  return formatWordKey({ ...parseVerseKey(verseKey), position: 1 });
}

export function compareVerseKeys(firstKey, secondKey) {
  const first = parseVerseKey(firstKey);
  const second = parseVerseKey(secondKey);
  return first.surah - second.surah || first.verse - second.verse;
}

export function compareWordKeys(firstKey, secondKey) {
  const first = parseWordKey(firstKey);
  const second = parseWordKey(secondKey);
  return (
    first.surah - second.surah || first.verse - second.verse || first.position - second.position
  );
}

/** Returns null after 114:6. */
export function getNextVerseKey(verseKey) {
  const { surah, verse } = parseVerseKey(verseKey);
  if (verse < getVerseCount(surah)) return formatVerseKey({ surah, verse: verse + 1 });
  return surah < SURAH_COUNT ? formatVerseKey({ surah: surah + 1, verse: 1 }) : null;
}

/** Returns null before 1:1. */
export function getPreviousVerseKey(verseKey) {
  const { surah, verse } = parseVerseKey(verseKey);
  if (verse > 1) return formatVerseKey({ surah, verse: verse - 1 });
  return surah > 1 ? getSurahRange(surah - 1).lastVerseKey : null;
}

export function getSurahRange(surah) {
  return {
    firstVerseKey: formatVerseKey({ surah, verse: 1 }),
    lastVerseKey: formatVerseKey({ surah, verse: getVerseCount(surah) }),
  };
}

/** Both ends of a range are inclusive. */
export function isVerseInRange(verseKey, { firstVerseKey, lastVerseKey }) {
  return (
    compareVerseKeys(firstVerseKey, verseKey) <= 0 && compareVerseKeys(verseKey, lastVerseKey) <= 0
  );
}

export function listVerseKeys({ firstVerseKey, lastVerseKey }) {
  const verseKeys = [];
  let verseKey = firstVerseKey;
  while (verseKey && compareVerseKeys(verseKey, lastVerseKey) <= 0) {
    verseKeys.push(verseKey);
    verseKey = getNextVerseKey(verseKey);
  }
  return verseKeys;
}

/** `range` may be null. An end that would precede the start moves to the end of its surah. */
export function setRangeStart(range, firstVerseKey) {
  const keepsEnd = range && compareVerseKeys(firstVerseKey, range.lastVerseKey) <= 0;
  const { lastVerseKey } = keepsEnd ? range : getSurahRange(parseVerseKey(firstVerseKey).surah);
  return { firstVerseKey, lastVerseKey };
}

/** `range` may be null. A start that would follow the end moves to the start of its surah. */
export function setRangeEnd(range, lastVerseKey) {
  const keepsStart = range && compareVerseKeys(range.firstVerseKey, lastVerseKey) <= 0;
  const { firstVerseKey } = keepsStart ? range : getSurahRange(parseVerseKey(lastVerseKey).surah);
  return { firstVerseKey, lastVerseKey };
}
