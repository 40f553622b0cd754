import { useTranslation } from 'react-i18next';
import { useUnitsQuery } from '../../../data/courses';
import { useLearnerNavigation } from '../../../hooks/homework/useLearnerNavigation';
import { Button, EmptyState, QueryView } from '../../kit';
import { KIND_ICONS } from '../kindIcons';
import { CompletionButton } from './CompletionButton';
import { TaskLayout } from './TaskLayout';

export function UnitTask({ assignment }) {
  const { t } = useTranslation('homework');
  const { learnerId, unitId } = assignment;
  const navigateAsLearner = useLearnerNavigation(learnerId);
  const footer = (
    <>
      <Button
        label={t('task.openUnit')}
        onPress={() => navigateAsLearner('CourseUnit', { unitId })}
      />
      <CompletionButton assignment={assignment} />
    </>
  );
  return (
    <TaskLayout isScrollable assignment={assignment} footer={footer}>
      <QueryView query={useUnitsQuery()}>
        {(units) => (
          <EmptyState
            {...KIND_ICONS.unit}
            title={units[unitId].title}
            message={units[unitId].summary}
          />
        )}
      </QueryView>
    </TaskLayout>
  );
}
