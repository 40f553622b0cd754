import { isSakin } from '../letterStates.js';
import { findAssimilationRule } from './assimilation.js';

const QALQALAH_LETTERS = ['qaf', 'tta', 'ba', 'jim', 'dal'];

/** The five letters echo when they are sakin, unless they merge into the next letter. */
export function findQalqalahRule(letter) {
  if (!QALQALAH_LETTERS.includes(letter.id) || !isSakin(letter)) return null;
  if (findAssimilationRule(letter)) return null;
  if (letter.isInOpening) return { ruleId: 'qalqalah', cause: 'letter_name_end' };
  return { ruleId: 'qalqalah', cause: letter.isStoppedOn ? 'stop' : 'sukun' };
}
