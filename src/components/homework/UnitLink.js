import { useHomeworkLabels } from '../../hooks/homework/useHomeworkLabels';
import { useLearnerNavigation } from '../../hooks/homework/useLearnerNavigation';
import { ListRow } from '../kit';
import { KIND_ICONS } from './kindIcons';

export function UnitLink({ learnerId, unitId, title }) {
  const { getUnitTitle } = useHomeworkLabels();
  const navigateAsLearner = useLearnerNavigation(learnerId);
  return (
    <ListRow
      {...KIND_ICONS.unit}
      title={title}
      subtitle={getUnitTitle(unitId)}
      onPress={() => navigateAsLearner('CourseUnit', { unitId })}
    />
  );
}
