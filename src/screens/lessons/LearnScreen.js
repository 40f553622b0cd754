import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/kit';

export function LearnScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Learn')} />} />;
}
