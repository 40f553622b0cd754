import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/account/useSignOut';
import { ListCard, ListRow } from '../kit';
import { RouteRow } from './RouteRow';

export function LeaveAccountCard() {
  const { t } = useTranslation('account');
  const requestSignOut = useSignOut();
  return (
    <ListCard>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('signOut.action')}
        onPress={requestSignOut}
      />
      <RouteRow name="deletion" routeName="DeleteAccount" icon="trash-outline" tone="danger" />
    </ListCard>
  );
}
