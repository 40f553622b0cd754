import { getSurahRange, listVerseKeys, parseVerseKey } from '@rehal/domain/verseKeys';
import { MERGED_TOKEN_POSITIONS } from '../content/quran/wordBoundaries.js';

/** The source times the two tokens of a merged word separately; they become one entry. */
function convertVerseTimings(verseKey, tokenTimings) {
  const { verse } = parseVerseKey(verseKey);
  const mergedPosition = MERGED_TOKEN_POSITIONS[verseKey] ?? Infinity;
  const words = [];
  for (const [tokenPosition, startMs, endMs] of tokenTimings) {
    const position = tokenPosition > mergedPosition ? tokenPosition - 1 : tokenPosition;
    const isSecondToken = tokenPosition === mergedPosition + 1;
    if (isSecondToken && words.at(-1)?.position === position) words.at(-1).endMs = endMs;
    else words.push({ position, startMs, endMs });
  }
  return words.map(({ position, startMs, endMs }) => [verse, position, startMs, endMs]);
}

/**
 * `sourceTimings` is `{ [verseKey]: [[tokenPosition, startMs, endMs]] }`. Returns one surah's
 * `[[verse, position, startMs, endMs]]`.
 */
export function convertSurahTimings(sourceTimings, surah) {
  return listVerseKeys(getSurahRange(surah)).flatMap((verseKey) =>
    convertVerseTimings(verseKey, sourceTimings[verseKey] ?? []),
  );
}
