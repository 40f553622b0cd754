// The signs that the reading course teaches, and the practice syllables that they make.
import { LETTER_CHARACTERS } from '../tajweed/alphabet.js';
import { MARKS } from '../tajweed/marks.js';
import { listWrittenLetters } from '../tajweed/writtenLetters.js';

/** The sign id of a letter by itself. */
export const NO_SIGN = 'none';

const { alif, waw, ya } = LETTER_CHARACTERS;
const { fathah, kasrah, dammah, sukun } = MARKS;
const LEADING_SYLLABLE = `أ${fathah}`;

// "_" stands for the letter in `spelling`, and for its sound in `sound`.
const SYLLABLE_TEMPLATES = {
  fathah: { spelling: `_${fathah}`, sound: '_a' },
  kasrah: { spelling: `_${kasrah}`, sound: '_i', hamzah: 'إ' },
  dammah: { spelling: `_${dammah}`, sound: '_u' },
  fathatan: { spelling: `_${MARKS.fathatan}${alif}`, sound: '_an', hamzah: 'ء' },
  kasratan: { spelling: `_${MARKS.kasratan}`, sound: '_in', hamzah: 'ء' },
  dammatan: { spelling: `_${MARKS.dammatan}`, sound: '_un', hamzah: 'ء' },
  smallAlif: { spelling: `_${fathah}${MARKS.smallAlif}`, sound: '_aa', hamzah: 'ء' },
  longAlif: { spelling: `_${fathah}${alif}`, sound: '_aa', hamzah: 'ء' },
  longYa: { spelling: `_${kasrah}${ya}`, sound: '_ii', hamzah: 'إ' },
  longWaw: { spelling: `_${dammah}${waw}`, sound: '_uu' },
  softYa: { spelling: `_${fathah}${ya}${sukun}`, sound: '_ay' },
  softWaw: { spelling: `_${fathah}${waw}${sukun}`, sound: '_aw' },
  sukun: { spelling: `${LEADING_SYLLABLE}_${sukun}`, sound: 'a_' },
  shaddah: { spelling: `${LEADING_SYLLABLE}_${MARKS.shaddah}${fathah}`, sound: 'a__a' },
};

const CONSONANT_SOUNDS = {
  ba: 'b',
  ta: 't',
  tha: 'th',
  jim: 'j',
  hha: 'ḥ',
  kha: 'kh',
  dal: 'd',
  dhal: 'dh',
  ra: 'r',
  zay: 'z',
  sin: 's',
  shin: 'sh',
  sad: 'ṣ',
  dad: 'ḍ',
  tta: 'ṭ',
  zza: 'ẓ',
  ayn: '‘',
  ghayn: 'gh',
  fa: 'f',
  qaf: 'q',
  kaf: 'k',
  lam: 'l',
  mim: 'm',
  nun: 'n',
  ha: 'h',
  waw: 'w',
  ya: 'y',
  hamzah: '’',
};

const TANWIN_SIGNS = { fathah: 'fathatan', kasrah: 'kasratan', dammah: 'dammatan' };
// By a letter's vowel and the vowelless letter after it.
const VOWEL_LETTER_SIGNS = {
  fathah: { alif: 'longAlif', ya: 'softYa', waw: 'softWaw' },
  kasrah: { ya: 'longYa' },
  dammah: { waw: 'longWaw' },
};
const SMALL_LETTER_SIGNS = { alif: 'smallAlif', ya: 'smallYa', waw: 'smallWaw' };

/** Returns the syllable's Arabic `text` and its `sound` in Latin letters. */
export function spellSyllable(letterId, signId) {
  const { spelling, sound, hamzah = 'أ' } = SYLLABLE_TEMPLATES[signId];
  return {
    text: spelling.replace('_', letterId === 'hamzah' ? hamzah : LETTER_CHARACTERS[letterId]),
    sound: sound.replaceAll('_', CONSONANT_SOUNDS[letterId]),
  };
}

function findVowelLetterSign([letter, next, afterNext]) {
  if (!letter.vowel || letter.hasTanwin || !next || next.vowel) return null;
  const isNextSilent = next.hasRoundZero || next.hasOvalZero || afterNext?.isSmall;
  if (isNextSilent) return null;
  return (next.isSmall ? SMALL_LETTER_SIGNS : VOWEL_LETTER_SIGNS[letter.vowel])?.[next.id];
}

/** Returns the letters of writtenLetters.js, each with the `signIds` that it is read with. */
export function listLetterSigns(wordText) {
  return listWrittenLetters(wordText).map((letter, index, letters) => {
    const vowelLetterSign = findVowelLetterSign(letters.slice(index));
    const signIds = [
      letter.hasTanwin ? TANWIN_SIGNS[letter.vowel] : letter.vowel,
      vowelLetterSign,
      letter.hasSukun && 'sukun',
      letter.hasShaddah && 'shaddah',
    ].filter(Boolean);
    return { ...letter, signIds, syllableEnd: (vowelLetterSign ? letters[index + 1] : letter).end };
  });
}

export function hasSign(wordText, signId) {
  return listLetterSigns(wordText).some(({ signIds }) => signIds.includes(signId));
}
