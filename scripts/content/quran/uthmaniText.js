import { listVerseKeys, parseVerseKey, QURAN_RANGE } from '@rehal/domain/verseKeys';
import { readPackageJson } from '../packageFiles.js';
import { mergeTokens, splitToken } from './wordBoundaries.js';

// The ornament that opens a quarter of a hizb. It is displayed, but it is not a word.
const QUARTER_MARK = '\u06de';
const SPACE_PATTERN = /[ \u00a0]/;

/** Returns `{ verseKey, surah, verse, text, quarterMark, words }` for every verse, in order. */
export function readUthmaniVerses() {
  const texts = readPackageJson('@ghoran/text/json/quran-text-hafs.json');
  return listVerseKeys(QURAN_RANGE).map((verseKey, index) => {
    const tokens = texts[index].split(SPACE_PATTERN);
    const wordTokens = tokens.filter((token) => token !== QUARTER_MARK);
    return {
      verseKey,
      ...parseVerseKey(verseKey),
      text: texts[index],
      quarterMark: tokens[0] === QUARTER_MARK ? tokens[0] : null,
      words: splitToken(mergeTokens(wordTokens, verseKey), verseKey),
    };
  });
}
