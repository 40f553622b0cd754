import { useTranslation } from 'react-i18next';
import { useDownloadQueue } from '../../hooks/listen/useDownloadQueue';
import { useReciterNameFormatter } from '../../hooks/listen/useReciters';
import { useFileSizeFormatter } from '../../hooks/useFileSizeFormatter';
import { requestConfirmation } from '../../store/confirmation';
import { sumSizeBytes } from '../../store/listen/library';
import { Button } from '../kit';

/** `items` are recitations by one reciter. */
export function DownloadAllButton({ items }) {
  const { t } = useTranslation('listen');
  const { startDownloads } = useDownloadQueue();
  const reciter = useReciterNameFormatter()(items[0].reciter);
  const size = useFileSizeFormatter()(sumSizeBytes(items));

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('downloads.downloadAllTitle', { reciter }),
      message: t('downloads.downloadAllMessage', { size }),
      confirmLabel: t('downloads.confirm'),
    });
    if (isConfirmed) startDownloads(items);
  }

  return (
    <Button
      icon="download-outline"
      label={t('downloads.downloadAll', { size })}
      onPress={handlePress}
    />
  );
}
