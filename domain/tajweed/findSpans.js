import { findAssimilationRule } from './families/assimilation.js';
import { findGhunnahRule } from './families/ghunnah.js';
import { findHamzatWaslRule } from './families/hamzatWasl.js';
import { findMaddRule } from './families/madd.js';
import { findMimSakinahRule } from './families/mimSakinah.js';
import { findNunSakinahRule } from './families/nunSakinah.js';
import { findQalqalahRule } from './families/qalqalah.js';
import { findTafkhimRule } from './families/tafkhim.js';
import { listRecitedLetters } from './recitedLetters.js';

// A letter's own sound comes before the rule of its tanwin.
const RULE_FINDERS = [
  findHamzatWaslRule,
  findTafkhimRule,
  findGhunnahRule,
  findQalqalahRule,
  findAssimilationRule,
  findMaddRule,
  findMimSakinahRule,
  findNunSakinahRule,
];

function listLetterRules(letter) {
  if (letter.silenceCause) return [{ ruleId: 'silent_letter', cause: letter.silenceCause }];
  return RULE_FINDERS.map((findRule) => findRule(letter)).filter(Boolean);
}

/**
 * Finds every rule in `{ surah, verse, words }`, where `words` are Uthmani texts. Returns
 * `{ ruleId, cause, letter, trigger }` in reading order. `letter` carries the rule, and `trigger`,
 * if there is one, is the following letter that brings it about.
 */
export function findSpans(verse) {
  return listRecitedLetters(verse).flatMap((letter) =>
    listLetterRules(letter).map(({ ruleId, cause, trigger }) => ({
      ruleId,
      cause,
      letter,
      trigger,
    })),
  );
}
