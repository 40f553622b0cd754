import { useTranslation } from 'react-i18next';
import { TopicList } from '../../components/account/TopicList';
import { Header, Screen } from '../../components/kit';

const TOPICS = [
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'server', icon: 'cloud-outline', tone: 'audio' },
  { name: 'people', icon: 'people-outline', tone: 'accent' },
  { name: 'never', icon: 'eye-off-outline', tone: 'rose' },
  { name: 'retention', icon: 'hourglass-outline', tone: 'neutral' },
];

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header title={t('rows.privacy.title')} />}>
      <TopicList keyPrefix="privacy" topics={TOPICS} />
    </Screen>
  );
}
