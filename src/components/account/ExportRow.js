import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../hooks/account/useDataExport';
import { ListRow } from '../kit';

export function ExportRow() {
  const { t } = useTranslation('account');
  const { mutate, isPending } = useDataExport();
  return (
    <ListRow
      icon="share-outline"
      tone="audio"
      title={t('export.title')}
      subtitle={t(isPending ? 'export.preparing' : 'export.subtitle')}
      isDisabled={isPending}
      onPress={() => mutate()}
    />
  );
}
