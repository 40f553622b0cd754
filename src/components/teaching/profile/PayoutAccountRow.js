import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../utils/joinDetails';
import { ListRow } from '../../kit';

export function PayoutAccountRow({ tutor }) {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  // Without isolation, right-to-left text reverses the groups of an account number.
  const isolatedAccountId = joinDetails([tutor.payoutAccountId]);
  return (
    <ListRow
      icon="wallet-outline"
      title={t('profile.payoutAccount')}
      subtitle={isolatedAccountId || t('profile.payoutAccountMissing')}
      onPress={() => navigate('TutorProfileEditor', { section: 'prices' })}
    />
  );
}
