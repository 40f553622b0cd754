import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/account/useSyncStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerNow } from '../../hooks/useNow';
import { retrySync } from '../../store/sync';
import { getErrorMessage } from '../../utils/errorMessages';
import { Icon, ListRow } from '../kit';

const APPEARANCES = {
  synced: { icon: 'cloud-done-outline', tone: 'primary' },
  syncing: { icon: 'sync-outline', tone: 'audio' },
  failed: { icon: 'cloud-offline-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  expired: { icon: 'key-outline', tone: 'warning' },
};

function useSubtitle({ name, waitingCount, rejectedCount, syncedAtMs }) {
  const { t } = useTranslation('account');
  const { formatRelativeDay, formatTime } = useFormatters();
  const nowMs = useServerNow(MINUTE_MS);
  if (name === 'rejected') return t('sync.rejectedCount', { count: rejectedCount });
  if (waitingCount > 0) return t('sync.waitingCount', { count: waitingCount });
  if (syncedAtMs === null) return null;
  return t('sync.lastSynced', {
    day: formatRelativeDay(syncedAtMs, nowMs),
    time: formatTime(syncedAtMs),
  });
}

export function SyncStatusRow() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const status = useSyncStatus();
  const subtitle = useSubtitle(status);
  const isExpired = status.name === 'expired';
  return (
    <ListRow
      {...APPEARANCES[status.name]}
      aria-live="polite"
      title={status.name === 'failed' ? getErrorMessage(status.error) : t(`sync.${status.name}`)}
      subtitle={subtitle}
      trailing={isExpired ? null : <Icon name="refresh" color="mutedText" />}
      onPress={isExpired ? () => navigation.navigate('SignIn') : retrySync}
    />
  );
}
