import { QURAN_RANGE } from '@rehal/domain/verseKeys';
import { useCallCorrections } from '../../api/corrections';
import { useLearnerSummaryQuery } from '../../api/reports';
import { usePassageQuery } from './usePassageQuery';

/** Loads the passage and its corrections before the join, where they would delay the negotiation. */
export function useMushafPreload(lesson) {
  const { data: summary } = useLearnerSummaryQuery(lesson.learnerId);
  useCallCorrections(lesson);
  usePassageQuery(summary?.lastRange?.lastVerseKey ?? QURAN_RANGE.firstVerseKey);
}
