import { useSelectedLearnerStore } from '../../store/selectedLearner';
import { useUser } from '../useSession';

/** The account holder's `learnerId` is the user's id, with a null `label`. A guest has neither. */
export function useSelectedLearner() {
  const user = useUser();
  const learner = useSelectedLearnerStore((state) => state.learner);
  return {
    learnerId: learner?.id ?? user?.id ?? null,
    label: learner?.label ?? null,
    isChild: learner?.isChild ?? false,
  };
}
