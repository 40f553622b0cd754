import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../kit';

export function PayoutAccountRow({ tutor }) {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="wallet-outline"
      title={t('profile.payoutAccount')}
      subtitle={tutor.payoutAccountId || t('profile.payoutAccountMissing')}
      onPress={() => navigate('TutorProfileEditor', { section: 'prices' })}
    />
  );
}
