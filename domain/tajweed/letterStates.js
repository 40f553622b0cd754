// Predicates on the letters of recitedLetters.js that several rule families share.

const VOWELS_BY_MADD_LETTER = { waw: 'dammah', ya: 'kasrah' };

export function isInSameWord(letter, otherLetter) {
  return letter.position === otherLetter?.position;
}

export function isWordEnd(letter) {
  return !isInSameWord(letter, letter.next);
}

/** Alif, waw without a vowel after dammah, or ya without a vowel after kasrah. */
export function isMaddLetter({ id, vowel, hasShaddah, previous }) {
  if (id === 'alif') return true;
  if (vowel || hasShaddah) return false;
  return id in VOWELS_BY_MADD_LETTER && previous.vowel === VOWELS_BY_MADD_LETTER[id];
}

/** A consonant that is recited without a vowel, whether or not a sukun is written on it. */
export function isSakin(letter) {
  return !letter.vowel && letter.id !== 'wasl' && !isMaddLetter(letter);
}

/** The last vowel that is heard before `letter`. A tanwin joins on to it with a kasrah. */
export function getPrecedingVowel({ previous }) {
  if (previous.hasTanwin) return 'kasrah';
  return previous.vowel ?? getPrecedingVowel(previous);
}
