import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/kit';
import { MouthExplorer } from '../../components/tajweed/mouth/MouthExplorer';
import { useStudySelection } from '../../hooks/tajweed/useStudySelection';

export function ArticulationPointsScreen() {
  const { t } = useTranslation('courses');
  return (
    <Screen header={<Header title={t('mouth.title')} subtitle={t('mouth.hint')} />}>
      <MouthExplorer selection={useStudySelection()} />
    </Screen>
  );
}
