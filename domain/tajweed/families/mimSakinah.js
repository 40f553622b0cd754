import { isSakin } from '../letterStates.js';

function getRuleId(nextLetter) {
  if (nextLetter.id === 'mim') return 'idgham_shafawi';
  return nextLetter.id === 'ba' ? 'ikhfa_shafawi' : 'izhar_shafawi';
}

/** A mim sakinah merges into mim, is hidden before ba, and is clear before every other letter. */
export function findMimSakinahRule(letter) {
  if (letter.id !== 'mim' || !isSakin(letter) || !letter.next) return null;
  const cause = letter.isInOpening ? 'letter_name' : 'sakin';
  return { ruleId: getRuleId(letter.next), cause, trigger: letter.next };
}
