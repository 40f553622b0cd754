import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, ProgressBar, Screen } from '../../kit';
import { StepButtons } from '../StepButtons';
import { CorrectionPractice } from './CorrectionPractice';

/** Steps through `corrections`, as a whole screen. */
export function PracticeSession({ corrections }) {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const correction = corrections[index];
  const total = corrections.length;

  if (!correction) {
    return (
      <Screen
        header={<Header title={t('practice.title')} />}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="checkmark-done"
          title={t('practice.finishedTitle')}
          message={t(total > 0 ? 'practice.finishedMessage' : 'reports:progress.nothingOpen')}
        />
      </Screen>
    );
  }

  const position = t('reports:report.wordPosition', { number: index + 1, total });
  const footer = (
    <StepButtons index={index} stepCount={total} onChange={setIndex}>
      <Button variant="tonal" label={t('practice.finish')} onPress={() => setIndex(total)} />
    </StepButtons>
  );
  return (
    <Screen
      key={correction.id}
      header={<Header title={t('practice.title')} subtitle={position} />}
      footer={footer}
    >
      <ProgressBar label={position} fraction={(index + 1) / total} />
      <CorrectionPractice correction={correction} />
    </Screen>
  );
}
