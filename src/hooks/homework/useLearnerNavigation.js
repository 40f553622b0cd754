import { useNavigation } from '@react-navigation/native';
import { useLearnersQuery } from '../../api/learners';
import { selectLearner } from '../../store/selectedLearner';

/** Returns a `navigate` that first selects the learner, for whom courses and Hifz save progress. */
export function useLearnerNavigation(learnerId) {
  const { navigate } = useNavigation();
  const { data: learners } = useLearnersQuery();
  // A tutor's students are not among the tutor's own learners.
  const learner = learners?.find(({ id }) => id === learnerId);
  return (routeName, params) => {
    if (learner) selectLearner(learner.label ? learner : null);
    navigate(routeName, params);
  };
}
