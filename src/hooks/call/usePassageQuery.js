import {
  compareVerseKeys,
  getNextVerseKey,
  getSurahRange,
  parseVerseKey,
} from '@rehal/domain/verseKeys';
import { keepPreviousData } from '@tanstack/react-query';
import { getDivisionNumber, getDivisionRange } from '../../data/divisions';
import { useVersesQuery } from '../../data/verses';

/** A passage is the part of one surah on one page, so its size does not grow with the surah. */
function getPassageRange(verseKey) {
  const page = getDivisionRange('page', getDivisionNumber('page', verseKey));
  const surah = getSurahRange(parseVerseKey(verseKey).surah);
  const bounds = [page, surah].flatMap((range) => [range.firstVerseKey, range.lastVerseKey]);
  // Both ranges contain `verseKey`, so the two middle bounds are their intersection.
  const [, firstVerseKey, lastVerseKey] = bounds.sort(compareVerseKeys);
  return { firstVerseKey, lastVerseKey };
}

/** `data` has the verses of the passage that contains `verseKey`. The next passage is preloaded. */
export function usePassageQuery(verseKey) {
  const range = getPassageRange(verseKey);
  const query = useVersesQuery(range, { placeholderData: keepPreviousData });
  const nextRange = getPassageRange(getNextVerseKey(range.lastVerseKey) ?? verseKey);
  useVersesQuery(nextRange, { notifyOnChangeProps: [] });
  return query;
}
