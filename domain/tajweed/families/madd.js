import { isMaddLetter, isSakin, isWordEnd } from '../letterStates.js';

const LIN_LETTERS = ['waw', 'ya'];
const JOINED_PARTICLE_LETTERS = ['ya', 'ha'];

function isLinLetter(letter) {
  return LIN_LETTERS.includes(letter.id) && isSakin(letter) && letter.previous.vowel === 'fathah';
}

/** The small waw or ya that lengthens the pronoun ha. */
function isSilah(letter) {
  return letter.isSmall && letter.previous.id === 'ha' && isWordEnd(letter);
}

/** The ya of calling and the ha of attention are words of their own, written joined to the next. */
function isJoinedParticle(letter) {
  return letter.isSmall && JOINED_PARTICLE_LETTERS.includes(letter.previous.id);
}

function findOpeningMadd(letter) {
  if (isLinLetter(letter)) return { ruleId: 'madd_lazim', cause: 'opening_ayn' };
  if (!isMaddLetter(letter)) return null;
  return letter.next && isSakin(letter.next)
    ? { ruleId: 'madd_lazim', cause: 'opening_long' }
    : { ruleId: 'madd_tabii', cause: 'opening_short' };
}

function findLinMadd({ next }) {
  return next?.isStoppedOn ? { ruleId: 'madd_lin', cause: 'before_stop', trigger: next } : null;
}

function findLazimMadd(letter) {
  if (isWordEnd(letter)) return null;
  const trigger = letter.next;
  if (trigger.hasShaddah) return { ruleId: 'madd_lazim', cause: 'before_shaddah', trigger };
  return trigger.hasSukun ? { ruleId: 'madd_lazim', cause: 'before_sukun', trigger } : null;
}

function findMaddBeforeHamzah(letter) {
  const trigger = letter.next;
  if (trigger?.id !== 'hamzah') return null;
  if (isSilah(letter)) return { ruleId: 'madd_silah', cause: 'before_hamzah', trigger };
  if (isWordEnd(letter)) return { ruleId: 'madd_munfasil', cause: 'next_word_hamzah', trigger };
  if (isJoinedParticle(letter)) return { ruleId: 'madd_munfasil', cause: 'particle', trigger };
  return { ruleId: 'madd_muttasil', cause: 'same_word_hamzah', trigger };
}

function findAridMadd({ next }) {
  return next?.isStoppedOn ? { ruleId: 'madd_arid', cause: 'before_stop', trigger: next } : null;
}

function getTwoCountMadd(letter) {
  if (letter.replacesTanwin) return { ruleId: 'madd_iwad', cause: 'tanwin_at_stop' };
  if (isSilah(letter)) return { ruleId: 'madd_silah', cause: 'pronoun' };
  if (letter.previous.id === 'hamzah') return { ruleId: 'madd_badal', cause: 'after_hamzah' };
  return { ruleId: 'madd_tabii', cause: letter.isUnwritten ? 'unwritten' : 'plain' };
}

/** Where a letter has two causes, the stronger one applies, so they are tried in that order. */
export function findMaddRule(letter) {
  if (letter.isInOpening) return findOpeningMadd(letter);
  if (isLinLetter(letter)) return findLinMadd(letter);
  if (!isMaddLetter(letter)) return null;
  return (
    findLazimMadd(letter) ??
    findMaddBeforeHamzah(letter) ??
    findAridMadd(letter) ??
    getTwoCountMadd(letter)
  );
}
