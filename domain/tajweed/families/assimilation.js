import { isInSameWord, isSakin } from '../letterStates.js';
import { NASAL_LETTERS } from './ghunnah.js';

// Each maps a sakin letter to the letters that it merges into.
const SAME_POINT_PAIRS = {
  ta: ['dal', 'tta'],
  dal: ['ta'],
  tta: ['ta'],
  tha: ['dhal'],
  dhal: ['zza'],
  ba: ['mim'],
};
const NEAR_POINT_PAIRS = { lam: ['ra'], qaf: ['kaf'] };

/** Inside a word, only the lam of the article is written bare before a shaddah. */
function isMergedArticleLam(letter) {
  return letter.id === 'lam' && isInSameWord(letter, letter.next) && letter.next.hasShaddah;
}

function classifyMerge(letter) {
  const { id, next } = letter;
  if (next.isLamOfAllah) return { ruleId: 'idgham_mutamathilayn', cause: 'name_of_allah' };
  if (isMergedArticleLam(letter)) return { ruleId: 'lam_shamsiyyah', cause: 'sun_letter' };
  if (id === next.id) return { ruleId: 'idgham_mutamathilayn', cause: 'sakin' };
  if (SAME_POINT_PAIRS[id]?.includes(next.id)) {
    // A strong letter keeps its heaviness when it merges into a weak one.
    return { ruleId: 'idgham_mutajanisayn', cause: id === 'tta' ? 'incomplete' : 'sakin' };
  }
  if (NEAR_POINT_PAIRS[id]?.includes(next.id)) {
    return { ruleId: 'idgham_mutaqaribayn', cause: 'sakin' };
  }
  return null;
}

/** A sakin letter merges into the same letter, or into certain letters made at or near its point. */
export function findAssimilationRule(letter) {
  if (!letter.next || !isSakin(letter) || letter.hasSaktah) return null;
  // Nun sakinah and mim sakinah have families of their own.
  if (NASAL_LETTERS.includes(letter.id)) return null;
  const merge = classifyMerge(letter);
  return merge && { ...merge, trigger: letter.next };
}
