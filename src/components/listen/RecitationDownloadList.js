import { memo } from 'react';
import { useDownloadQueue } from '../../hooks/listen/useDownloadQueue';
import { useReciterNameFormatter } from '../../hooks/listen/useReciters';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { getRecitationKey } from '../../store/listen/library';
import { DownloadRow, ListCard } from '../kit';
import { NumberStar } from '../quran/NumberStar';

const RecitationDownloadRow = memo(function RecitationDownloadRow({ item }) {
  const { reciter, surah, sizeBytes, status = 'downloaded', fraction, error } = item;
  const { startDownloads, cancelDownload, deleteDownload } = useDownloadQueue();
  const { getSurahName } = useVerseLabels();
  const getReciterName = useReciterNameFormatter();
  return (
    <DownloadRow
      leading={<NumberStar number={surah} />}
      title={getSurahName(surah)}
      subtitle={getReciterName(reciter)}
      sizeBytes={sizeBytes}
      status={status}
      fraction={fraction}
      error={error}
      onDownload={() => startDownloads([item])}
      onCancel={() => cancelDownload(item)}
      onDelete={() => deleteDownload(item)}
    />
  );
});

/** `items` are transfers or completed downloads. */
export function RecitationDownloadList({ items }) {
  return (
    <ListCard>
      {items.map((item) => (
        <RecitationDownloadRow key={getRecitationKey(item)} item={item} />
      ))}
    </ListCard>
  );
}
