import { useTranslation } from 'react-i18next';
import { cancelPackDownload, installPack } from '../../api/packs';
import { usePackRemover } from '../../data/packDatabases';
import { useServices } from '../../services/ServicesContext';
import { useInstalledPacksStore, usePackDownloadsStore } from '../../store/packs';
import { showErrorToast } from '../../utils/errorMessages';
import { DownloadRow } from '../DownloadRow';
import { Badge, ListRow } from '../kit';

function getDownloadStatus(installedPack, download) {
  if (installedPack) return 'downloaded';
  if (!download) return 'available';
  return download.error ? 'failed' : 'downloading';
}

/** `catalog` is undefined while the server's list is unknown. `isRequired` prevents deletion. */
export function PackRow({ packId, catalog, isRequired, ...rowProps }) {
  const { t } = useTranslation('reader');
  const services = useServices();
  const removePack = usePackRemover();
  const installedPack = useInstalledPacksStore((packs) => packs[packId]);
  const download = usePackDownloadsStore((downloads) => downloads[packId]);
  const pack = installedPack ?? catalog?.find(({ id }) => id === packId);
  if (!pack)
    return (
      <ListRow {...rowProps} trailing={catalog && <Badge label={t('packs.notInstalled')} />} />
    );
  return (
    <DownloadRow
      {...rowProps}
      sizeBytes={pack.sizeBytes}
      status={getDownloadStatus(installedPack, download)}
      fraction={download?.fraction}
      error={download?.error}
      onDownload={() => installPack(services, packId)}
      onCancel={() => cancelPackDownload(packId)}
      onDelete={isRequired ? undefined : () => removePack(packId).catch(showErrorToast)}
    />
  );
}
