import { listSpans } from './tajweedSpans';
import { useContentQuery } from './useContentQuery';
import { QURAN_DATABASE } from './verses';

/** Gives the set of the keys of the words in `range` that have the rule `ruleId`, which may be null. */
export function useFocusWordsQuery(range, ruleId) {
  return useContentQuery(QURAN_DATABASE, ['focusWords', range, ruleId], async (database) => {
    const spans = ruleId ? await listSpans(database, range) : [];
    return new Set(spans.filter((span) => span.ruleId === ruleId).map(({ wordKey }) => wordKey));
  });
}
