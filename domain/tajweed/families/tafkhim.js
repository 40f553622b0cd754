import { DROPPED_YA_WORD_KEYS } from '../exceptions.js';
import { getPrecedingVowel, isInSameWord } from '../letterStates.js';
import { findAssimilationRule } from './assimilation.js';

const ISTILA_LETTERS = ['kha', 'sad', 'dad', 'ghayn', 'tta', 'qaf', 'zza'];
const HEAVY_VOWELS = ['fathah', 'dammah'];
// Both readings are transmitted, and the light one is the usual choice.
const EITHER_RA = { ruleId: 'tarqiq_ra', cause: 'either' };

function isFullyMerged(letter) {
  const merge = findAssimilationRule(letter);
  return merge !== null && merge.cause !== 'incomplete';
}

function getRaRuleId(vowel) {
  return HEAVY_VOWELS.includes(vowel) ? 'tafkhim_ra' : 'tarqiq_ra';
}

function getSakinRaRule(ra) {
  const { previous, next } = ra;
  if (ra.isStoppedOn && DROPPED_YA_WORD_KEYS.includes(ra.wordKey)) return EITHER_RA;
  if (previous.id === 'wasl') return { ruleId: 'tafkhim_ra', cause: 'after_wasl' };
  if (previous.id === 'ya' && !previous.vowel) return { ruleId: 'tarqiq_ra', cause: 'after_ya' };

  const vowel = getPrecedingVowel(ra);
  if (vowel === 'kasrah' && isInSameWord(ra, next) && ISTILA_LETTERS.includes(next.id)) {
    if (next.vowel === 'kasrah') return EITHER_RA;
    return { ruleId: 'tafkhim_ra', cause: 'before_heavy', trigger: next };
  }
  return { ruleId: getRaRuleId(vowel), cause: `after_${vowel}` };
}

/** A ra follows its own vowel or, when it has none, the sound before it. */
function getRaRule(ra) {
  return ra.vowel ? { ruleId: getRaRuleId(ra.vowel), cause: ra.vowel } : getSakinRaRule(ra);
}

/** The lam of the name of Allah follows the vowel before it. */
function getLamRule(lam) {
  const vowel = getPrecedingVowel(lam);
  const ruleId = HEAVY_VOWELS.includes(vowel) ? 'tafkhim_lam' : 'tarqiq_lam';
  return { ruleId, cause: `name_after_${vowel}` };
}

export function findTafkhimRule(letter) {
  if (isFullyMerged(letter)) return null;
  if (ISTILA_LETTERS.includes(letter.id)) return { ruleId: 'tafkhim_istila', cause: 'istila' };
  if (letter.id === 'ra') return getRaRule(letter);
  return letter.isLamOfAllah ? getLamRule(letter) : null;
}
