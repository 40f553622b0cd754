import { useTranslation } from 'react-i18next';
import { useCatalogQuery } from '../../api/audio';
import { EmptyState, Header, Screen, Section } from '../../components/kit';
import { DownloadAllButton } from '../../components/listen/DownloadAllButton';
import { RecitationDownloadList } from '../../components/listen/RecitationDownloadList';
import { useDownloadQueue } from '../../hooks/listen/useDownloadQueue';
import { useUnrequestedRecitations } from '../../hooks/listen/useUnrequestedRecitations';
import { useFileSizeFormatter } from '../../hooks/useFileSizeFormatter';
import { requestConfirmation } from '../../store/confirmation';
import { sumSizeBytes, useDownloadStore } from '../../store/listen/library';
import { useTransferStore } from '../../store/listen/transfers';

function TransferSection() {
  const { t } = useTranslation('listen');
  const { cancelDownload } = useDownloadQueue();
  const transfers = Object.values(useTransferStore((state) => state.transfers));
  return (
    <Section
      title={t('downloads.sections.transfers')}
      actionLabel={t('downloads.cancelAll')}
      onAction={() => transfers.forEach(cancelDownload)}
    >
      <RecitationDownloadList items={transfers} />
    </Section>
  );
}

function SavedSection({ downloads }) {
  const { t } = useTranslation('listen');
  const { deleteDownload } = useDownloadQueue();
  const size = useFileSizeFormatter()(sumSizeBytes(downloads));

  async function handleDeleteAll() {
    const isConfirmed = await requestConfirmation({
      title: t('downloads.deleteAllTitle'),
      message: t('download.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) downloads.forEach(deleteDownload);
  }

  return (
    <Section
      title={t('downloads.sections.saved', { size })}
      actionLabel={t('downloads.deleteAll')}
      onAction={handleDeleteAll}
    >
      <RecitationDownloadList
        items={[...downloads].sort((first, second) => first.surah - second.surah)}
      />
    </Section>
  );
}

export function AudioDownloadsScreen() {
  const { t } = useTranslation('listen');
  const { refetch } = useCatalogQuery();
  const downloads = useDownloadStore((state) => state.downloads);
  const hasTransfers = useTransferStore((state) => Object.keys(state.transfers).length > 0);
  const unrequestedItems = useUnrequestedRecitations();
  return (
    <Screen
      header={<Header title={t('downloads.title')} />}
      footer={unrequestedItems.length > 0 && <DownloadAllButton items={unrequestedItems} />}
      onRefresh={refetch}
    >
      {hasTransfers && <TransferSection />}
      {downloads.length > 0 && <SavedSection downloads={downloads} />}
      {!hasTransfers && downloads.length === 0 && (
        <EmptyState
          icon="download-outline"
          tone="audio"
          title={t('downloads.emptyTitle')}
          message={t('downloads.emptyMessage')}
        />
      )}
    </Screen>
  );
}
