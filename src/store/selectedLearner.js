import { createAccountStore } from './persistence';

/** `learner` is `{ id, label, isChild }`, or null for the account holder or a guest. */
export const useSelectedLearnerStore = createAccountStore('selectedLearner', { learner: null });

export function selectLearner(learner) {
  useSelectedLearnerStore.setState({ learner });
}
