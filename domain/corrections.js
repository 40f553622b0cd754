import { getVerseKeyOfWord, isVerseInRange } from './verseKeys.js';

// "major" is lahn jali, which changes the word. "minor" is lahn khafi, a missed refinement.
export const SEVERITIES = ['major', 'minor'];

const DEFAULT_SEVERITIES = {
  makhraj: 'major',
  harakah: 'major',
  sifah: 'minor',
  madd: 'minor',
  ghunnah: 'minor',
  waqf: 'minor',
};
const RATE_WORD_COUNT = 100;
// Ascending priority, for a word with several corrections.
const HIGHLIGHTS = ['praise', 'minor', 'major'];

export const RECITATION_CATEGORIES = Object.keys(DEFAULT_SEVERITIES);
// The last two have no severity and are counted separately.
export const MISTAKE_CATEGORIES = [...RECITATION_CATEGORIES, 'memorization', 'hesitation'];
export const PRAISE_CATEGORY = 'praise';
export const CORRECTION_CATEGORIES = [...MISTAKE_CATEGORIES, PRAISE_CATEGORY];

/** Returns null for a category that has no severity. */
export function getDefaultSeverity({ category, ruleId }) {
  // Dropping a natural madd removes a letter from the word.
  if (ruleId === 'madd_tabii') return 'major';
  return DEFAULT_SEVERITIES[category] ?? null;
}

export function isMistake({ category }) {
  return category !== PRAISE_CATEGORY;
}

export function isOpenCorrection(correction) {
  return isMistake(correction) && !correction.resolvedAt;
}

/** Returns "major", "minor" or "praise", or undefined for a resolved correction. */
export function getCorrectionHighlight(correction) {
  if (correction.resolvedAt) return undefined;
  if (!isMistake(correction)) return 'praise';
  return correction.severity ?? (correction.category === 'memorization' ? 'major' : 'minor');
}

/** Maps the key of each corrected word to its highest-priority highlight. */
export function mapWordHighlights(corrections) {
  const entries = HIGHLIGHTS.flatMap((highlight) =>
    corrections
      .filter((correction) => getCorrectionHighlight(correction) === highlight)
      .map(({ wordKey }) => [wordKey, highlight]),
  );
  return Object.fromEntries(entries);
}

/**
 * `change` is `{ saved }` with a whole correction, `{ updated }` with an id and the changed fields,
 * or `{ removedId }`. Applying a change twice gives the same list as applying it once.
 */
export function applyCorrectionChange(corrections, { saved, updated, removedId }) {
  if (removedId) return corrections.filter(({ id }) => id !== removedId);
  if (saved && !corrections.some(({ id }) => id === saved.id)) return [...corrections, saved];
  const fields = saved ?? updated;
  return corrections.map((item) => (item.id === fields.id ? { ...item, ...fields } : item));
}

/** Maps each mistake category to its number of corrections inside the verse range `range`. */
export function countByCategory(corrections, range) {
  const counts = Object.fromEntries(MISTAKE_CATEGORIES.map((category) => [category, 0]));
  for (const { category, wordKey } of corrections.filter(isMistake)) {
    if (isVerseInRange(getVerseKeyOfWord(wordKey), range)) counts[category] += 1;
  }
  return counts;
}

/** Each of `lessons` has `counts`, from `countByCategory`. */
export function sumCorrectionCounts(lessons, categories) {
  return lessons
    .flatMap(({ counts }) => categories.map((category) => counts[category]))
    .reduce((sum, count) => sum + count, 0);
}

/** Corrections in `categories` per 100 recited words. */
export function calculateCorrectionRate(lesson, categories) {
  return (sumCorrectionCounts([lesson], categories) * RATE_WORD_COUNT) / lesson.wordCount;
}
