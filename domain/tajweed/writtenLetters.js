// Decodes the spelling of one word. How the letters are recited is decided in recitedLetters.js.
import { LETTER_CHARACTERS } from './alphabet.js';
import { MARKS } from './marks.js';

const TA_MARBUTAH = 'ة';
const HAMZAH_ON_ALIF = 'أ';
const SMALL_LETTER_IDS = {
  [MARKS.smallAlif]: 'alif',
  [MARKS.smallWaw]: 'waw',
  [MARKS.smallYa]: 'ya',
};
const IDS_BY_CHARACTER = {
  ...Object.fromEntries(
    Object.entries(LETTER_CHARACTERS).map(([id, character]) => [character, id]),
  ),
  ...SMALL_LETTER_IDS,
  [TA_MARBUTAH]: 'ta',
  [HAMZAH_ON_ALIF]: 'hamzah',
  إ: 'hamzah',
  ؤ: 'hamzah',
  ئ: 'hamzah',
  ى: 'alif',
  ٱ: 'wasl',
};
// A character with one of these marks is only the seat of the letter that the mark stands for.
const IDS_BY_MARK = {
  [MARKS.hamzahAbove]: 'hamzah',
  [MARKS.hamzahBelow]: 'hamzah',
  [MARKS.yaAbove]: 'ya',
  [MARKS.nunAbove]: 'nun',
};
const TANWIN_VOWELS = {
  [MARKS.fathatan]: 'fathah',
  [MARKS.staggeredFathatan]: 'fathah',
  [MARKS.dammatan]: 'dammah',
  [MARKS.staggeredDammatan]: 'dammah',
  [MARKS.kasratan]: 'kasrah',
  [MARKS.staggeredKasratan]: 'kasrah',
};
const VOWELS = {
  ...TANWIN_VOWELS,
  [MARKS.fathah]: 'fathah',
  [MARKS.dammah]: 'dammah',
  [MARKS.kasrah]: 'kasrah',
  [MARKS.imalah]: 'imalah',
};

const LETTER_RANGES = '\u0621-\u064a\u0670\u0671\u06e5\u06e6';
// A letter and its marks. A small alif is a letter of its own, except on an alif maqsurah.
const LETTER_PATTERN = new RegExp(`(?:\u0649\u0670|[${LETTER_RANGES}])[^${LETTER_RANGES} ]*`, 'g');

function findMappedMark(text, valuesByMark) {
  return valuesByMark[[...text].find((character) => character in valuesByMark)] ?? null;
}

function decodeLetter(text, start) {
  const vowel = findMappedMark(text, VOWELS);
  // Before ba, a small mim replaces the second stroke of a tanwin.
  const hasSmallMim = text.includes(MARKS.mimAbove) || text.includes(MARKS.mimBelow);
  return {
    id: findMappedMark(text, IDS_BY_MARK) ?? IDS_BY_CHARACTER[text[0]],
    start,
    end: start + text.length,
    vowel,
    hasTanwin: Boolean(findMappedMark(text, TANWIN_VOWELS) || (vowel && hasSmallMim)),
    hasShaddah: text.includes(MARKS.shaddah),
    hasSukun: text.includes(MARKS.sukun),
    hasSaktah: text.includes(MARKS.sukun + MARKS.sinAbove),
    hasRoundZero: text.includes(MARKS.roundZero),
    hasOvalZero: text.includes(MARKS.ovalZero),
    isSmall: text[0] in SMALL_LETTER_IDS,
    isTaMarbutah: text[0] === TA_MARBUTAH,
  };
}

function decodeMatch({ 0: text, index }) {
  const letter = decodeLetter(text, index);
  switch (text) {
    case MARKS.tatweel:
      return [];
    // After lam, this pair stands for a hamzah and a long alif.
    case HAMZAH_ON_ALIF + MARKS.maddah:
      return [
        { ...letter, vowel: 'fathah' },
        { ...letter, id: 'alif' },
      ];
    // The eased hamzah of 41:44.
    case LETTER_CHARACTERS.alif + MARKS.filledDot:
      return [{ ...letter, id: 'hamzah', vowel: 'fathah' }];
    default:
      return [letter];
  }
}

/**
 * `id` is a key of LETTER_CHARACTERS, or "wasl" for hamzat al-wasl. `start` and `end` (exclusive)
 * are offsets into `wordText`.
 */
export function listWrittenLetters(wordText) {
  return [...wordText.matchAll(LETTER_PATTERN)].flatMap(decodeMatch);
}
