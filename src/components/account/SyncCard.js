import { useTranslation } from 'react-i18next';
import { useGuestMerge } from '../../hooks/account/useGuestMerge';
import { ListCard, ListRow } from '../kit';
import { SyncStatusRow } from './SyncStatusRow';

export function SyncCard() {
  const { t } = useTranslation('account');
  const { canMerge, offerMerge } = useGuestMerge();
  return (
    <ListCard>
      <SyncStatusRow />
      {canMerge && (
        <ListRow
          icon="cloud-upload-outline"
          tone="accent"
          title={t('merge.rowTitle')}
          subtitle={t('merge.confirm')}
          onPress={offerMerge}
        />
      )}
    </ListCard>
  );
}
