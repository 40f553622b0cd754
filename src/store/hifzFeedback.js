import { createAccountStore } from './persistence';

/** The last feedback that the server sent for each learner, so that it also applies offline. */
export const useHifzFeedbackStore = createAccountStore('hifzFeedback', { feedbackByLearnerId: {} });

export function saveHifzFeedback(learnerId, feedback) {
  useHifzFeedbackStore.setState(({ feedbackByLearnerId }) => ({
    feedbackByLearnerId: { ...feedbackByLearnerId, [learnerId]: feedback },
  }));
}
