import { TAJWEED_RULES } from '../tajweed/rules.js';

// For a correction that names no rule.
const CATEGORY_UNIT_IDS = {
  makhraj: 'articulation-points',
  harakah: 'short-vowels',
  sifah: 'heavy-and-light',
  madd: 'madd',
  ghunnah: 'ghunnah',
  waqf: 'stopping',
};

/** Returns undefined for praise, a forgotten word and a hesitation, which no unit teaches. */
export function getCorrectionUnitId({ category, ruleId }) {
  return ruleId ? TAJWEED_RULES[ruleId].unitId : CATEGORY_UNIT_IDS[category];
}

/**
 * Groups `corrections` by rule, or by category when they name none. Returns `{ category, ruleId,
 * unitId, openCount, totalCount }` for each group: most open corrections first, then most in total.
 */
export function rankWeakPoints(corrections) {
  const weakPoints = new Map();
  for (const { category, ruleId, resolvedAt } of corrections) {
    const unitId = getCorrectionUnitId({ category, ruleId });
    if (!unitId) continue;
    // "ghunnah" is both a rule and a category, and the two form one group.
    const key = ruleId ?? category;
    const previous = weakPoints.get(key) ?? { ruleId: null, openCount: 0, totalCount: 0 };
    weakPoints.set(key, {
      category,
      ruleId: ruleId ?? previous.ruleId,
      unitId,
      openCount: previous.openCount + (resolvedAt ? 0 : 1),
      totalCount: previous.totalCount + 1,
    });
  }
  return [...weakPoints.values()].sort(
    (first, second) => second.openCount - first.openCount || second.totalCount - first.totalCount,
  );
}
