import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAdminSummaryQuery } from '../../api/admin';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useIsSignedIn, useUser } from '../../hooks/useSession';
import { ListCard } from '../kit';
import { QueueRow } from './QueueRow';

function AdminRow() {
  const { t } = useTranslation('admin');
  const { navigate } = useNavigation();
  const { data, refetch } = useAdminSummaryQuery();
  useRefetchOnFocus(refetch);
  return (
    <QueueRow
      icon="shield-checkmark-outline"
      title={t('title')}
      subtitle={t('hint')}
      count={data && data.pendingTutorCount + data.openReportCount}
      onPress={() => navigate('Admin')}
    />
  );
}

/** Renders nothing unless the user is an administrator. */
export function AdminCard() {
  const user = useUser();
  if (!useIsSignedIn() || !user.isAdmin) return null;
  return (
    <ListCard>
      <AdminRow />
    </ListCard>
  );
}
