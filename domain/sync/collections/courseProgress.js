import { UNIT_IDS } from '../../courses/catalog.js';
import { EXERCISE_COUNT, MAX_PAGE_INDEX } from '../../courses/progress.js';
import { createIntegerField } from '../../schemas/fields.js';
import { object } from '../../schemas/yup.js';

const KEY_PATTERN = /^(?:self|[0-9a-f-]{36})\/([a-z-]+)$/;

/** Opening a unit on a phone that has not synced yet must not undo its completion. */
function keepBestScore(winningValue, { bestScore }) {
  const isBetter = (bestScore ?? 0) > (winningValue.bestScore ?? 0);
  return isBetter ? { ...winningValue, bestScore } : winningValue;
}

/** The key is "<learner id or self>/<unit id>". */
export const COURSE_PROGRESS_COLLECTION = {
  name: 'courseProgress',
  isKey: (key) => UNIT_IDS.includes(KEY_PATTERN.exec(key)?.[1]),
  valueSchema: object({
    pageIndex: createIntegerField(0, MAX_PAGE_INDEX).required(),
    bestScore: createIntegerField(0, EXERCISE_COUNT).nullable().defined(),
  }),
  mergeValues: keepBestScore,
};
