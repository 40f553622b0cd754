import { listMemorizationRanges } from '@rehal/domain/homework/assignments';
import { useTranslation } from 'react-i18next';
import { useLearnerNavigation } from '../../../hooks/homework/useLearnerNavigation';
import { Button } from '../../kit';
import { PassageTask } from './PassageTask';

/** Opens the Hifz practice, so that the memorized verses enter the learner's revision schedule. */
export function MemorizeTask({ assignment }) {
  const { t } = useTranslation('homework');
  const navigateAsLearner = useLearnerNavigation(assignment.learnerId);
  const openPractice = () =>
    navigateAsLearner('HifzPractice', { ranges: listMemorizationRanges(assignment.range) });
  return (
    <PassageTask
      assignment={assignment}
      startButton={<Button label={t('task.memorize')} onPress={openPractice} />}
    />
  );
}
