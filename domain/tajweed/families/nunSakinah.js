import { isInSameWord, isSakin } from '../letterStates.js';

const THROAT_LETTERS = ['hamzah', 'ha', 'ayn', 'hha', 'ghayn', 'kha'];
const IDGHAM_WITH_GHUNNAH_LETTERS = ['ya', 'nun', 'mim', 'waw'];
const IDGHAM_WITHOUT_GHUNNAH_LETTERS = ['lam', 'ra'];

function isNunSakinah(letter) {
  return letter.id === 'nun' && isSakin(letter);
}

/** A nun never merges inside a word, nor does the opening letter of 68:1 into its waw. */
function isIdghamPrevented(nun) {
  return nun.isInOpening ? nun.next.id === 'waw' : isInSameWord(nun, nun.next);
}

function getRuleId(letter) {
  const nextId = letter.next.id;
  if (letter.hasSaktah || THROAT_LETTERS.includes(nextId)) return 'izhar';
  if (IDGHAM_WITH_GHUNNAH_LETTERS.includes(nextId)) {
    return isIdghamPrevented(letter) ? 'izhar_mutlaq' : 'idgham_ghunnah';
  }
  if (IDGHAM_WITHOUT_GHUNNAH_LETTERS.includes(nextId)) return 'idgham_no_ghunnah';
  return nextId === 'ba' ? 'iqlab' : 'ikhfa';
}

function getCause(letter) {
  if (letter.hasSaktah) return 'saktah';
  if (letter.isInOpening) return 'letter_name';
  return letter.hasTanwin ? 'tanwin' : 'sakin';
}

/** The letter after a nun sakinah or a tanwin decides how the "n" is read. */
export function findNunSakinahRule(letter) {
  if (!letter.hasTanwin && !isNunSakinah(letter)) return null;
  // Before hamzat al-wasl the "n" takes a kasrah, so it is no longer sakin.
  if (!letter.next || letter.next.id === 'wasl') return null;
  return { ruleId: getRuleId(letter), cause: getCause(letter), trigger: letter.next };
}
