import { useNavigation } from '@react-navigation/native';
import { useLearnersQuery } from '../../api/learners';
import { selectLearner } from '../../store/selectedLearner';

/** Returns `openUnit(unitId)`. It selects the learner, for whom the unit then saves its progress. */
export function useOpenUnit(learnerId) {
  const { navigate } = useNavigation();
  const { data: learners } = useLearnersQuery();
  // A tutor's students are not among the tutor's own learners.
  const learner = learners?.find(({ id }) => id === learnerId);
  return (unitId) => {
    if (learner) selectLearner(learner.label ? learner : null);
    navigate('CourseUnit', { unitId });
  };
}
