import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/kit';
import { LetterExplorer } from '../../components/tajweed/study/LetterExplorer';
import { useStudySelection } from '../../hooks/tajweed/useStudySelection';

export function LetterChartScreen() {
  const { t } = useTranslation('courses');
  return (
    <Screen header={<Header title={t('chart.title')} subtitle={t('chart.description')} />}>
      <LetterExplorer details={['forms']} selection={useStudySelection()} />
    </Screen>
  );
}
