// The disjoined letters that open 29 surahs are recited by their names.

// Each sound of a name is a letter id and its vowel, if it has one.
const LETTER_NAMES = {
  alif: [['hamzah', 'fathah'], ['lam', 'kasrah'], ['fa']],
  lam: [['lam', 'fathah'], ['alif'], ['mim']],
  mim: [['mim', 'kasrah'], ['ya'], ['mim']],
  sad: [['sad', 'fathah'], ['alif'], ['dal']],
  kaf: [['kaf', 'fathah'], ['alif'], ['fa']],
  ayn: [['ayn', 'fathah'], ['ya'], ['nun']],
  sin: [['sin', 'kasrah'], ['ya'], ['nun']],
  qaf: [['qaf', 'fathah'], ['alif'], ['fa']],
  nun: [['nun', 'dammah'], ['waw'], ['nun']],
  hha: [['hha', 'fathah'], ['alif']],
  ya: [['ya', 'fathah'], ['alif']],
  tta: [['tta', 'fathah'], ['alif']],
  ha: [['ha', 'fathah'], ['alif']],
  ra: [['ra', 'fathah'], ['alif']],
};

/** No other word is written without a vowel. */
export function isOpeningWord(letters) {
  return letters.every((letter) => !letter.vowel);
}

/** Each sound keeps the offsets of the written letter. */
export function spellLetterName(letter) {
  return LETTER_NAMES[letter.id].map(([id, vowel = null]) => ({
    ...letter,
    id,
    vowel,
    isInOpening: true,
  }));
}
