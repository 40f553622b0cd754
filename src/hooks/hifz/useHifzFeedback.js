import { useEffect } from 'react';
import { useHifzFeedbackQuery } from '../../api/hifz';
import { saveHifzFeedback, useHifzFeedbackStore } from '../../store/hifzFeedback';
import { useSelectedLearner } from '../lessons/useSelectedLearner';
import { useIsSignedIn } from '../useSession';

const NO_FEEDBACK = { confirmations: [], correctedAtByVerseKey: {} };

/** What tutors have recorded for the selected learner. */
export function useHifzFeedback() {
  const { learnerId } = useSelectedLearner();
  return useHifzFeedbackStore((state) => state.feedbackByLearnerId[learnerId] ?? NO_FEEDBACK);
}

/** Keeps the stored feedback up to date. A failure is silent, because the last copy still applies. */
export function useHifzFeedbackRefresh() {
  const { learnerId } = useSelectedLearner();
  const { data } = useHifzFeedbackQuery(learnerId, { enabled: useIsSignedIn() });
  useEffect(() => {
    if (data) saveHifzFeedback(learnerId, data);
  }, [learnerId, data]);
}
