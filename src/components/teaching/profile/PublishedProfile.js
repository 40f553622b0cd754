import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDashboardQuery } from '../../../api/teaching';
import { setPrefersTeaching } from '../../../store/learnTab';
import { Button, Header, ListCard, QueryView, Screen, Section } from '../../kit';
import { BookingStatusHeading } from '../../lessons/BookingStatusHeading';
import { CertificateRow } from './CertificateRow';
import { PayoutAccountRow } from './PayoutAccountRow';
import { PhotoRow } from './PhotoRow';

export function PublishedProfile() {
  const { t } = useTranslation('teaching');
  const navigation = useNavigation();
  const query = useDashboardQuery();

  function openTeachingHome() {
    setPrefersTeaching(true);
    navigation.popTo('Home', { screen: 'Learn' });
  }

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('published.action')} onPress={openTeachingHome} />}
    >
      <BookingStatusHeading
        icon="checkmark"
        title={t('published.title')}
        message={t('published.message')}
      />
      <QueryView query={query}>
        {({ tutor }) => (
          <Section title={t('today.checklist')}>
            <ListCard>
              <CertificateRow tutor={tutor} />
              <PayoutAccountRow tutor={tutor} />
              <PhotoRow tutor={tutor} />
            </ListCard>
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
