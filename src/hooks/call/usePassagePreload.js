import { QURAN_RANGE } from '@rehal/domain/verseKeys';
import { useLearnerSummaryQuery } from '../../api/reports';
import { usePassageQuery } from './usePassageQuery';

/** Opens the Quran database before the join, where it would delay the call's negotiation. */
export function usePassagePreload(learnerId) {
  const { data: summary } = useLearnerSummaryQuery(learnerId);
  usePassageQuery(summary?.lastRange?.lastVerseKey ?? QURAN_RANGE.firstVerseKey);
}
