import { getTafsirPackId } from '@rehal/domain/packs';
import { useTranslation } from 'react-i18next';
import { installPack, usePackCatalogQuery } from '../../../api/packs';
import { useFileSizeFormatter } from '../../../hooks/useFileSizeFormatter';
import { useServices } from '../../../services/ServicesContext';
import { usePackDownloadsStore } from '../../../store/packs';
import { joinLabels } from '../../../utils/joinDetails';
import { EmptyState, ListCard, QueryView } from '../../kit';
import { PackRow } from '../PackRow';

const WORK_ICON = 'library-outline';

function DownloadOffer({ title, pack }) {
  const { t } = useTranslation('reader');
  const services = useServices();
  const formatFileSize = useFileSizeFormatter();
  return (
    <EmptyState
      icon={WORK_ICON}
      title={title}
      message={t('tafsir.downloadHint')}
      actionLabel={joinLabels([t('listen:downloads.confirm'), formatFileSize(pack.sizeBytes)])}
      onAction={() => installPack(services, pack.id)}
    />
  );
}

/** Offers a tafsir work that is not on the phone, and then shows its download. */
export function WorkDownload({ work: { id, title } }) {
  const packId = getTafsirPackId(id);
  const hasStarted = usePackDownloadsStore((downloads) => Boolean(downloads[packId]));

  function renderDownload(catalog) {
    const pack = catalog.find((entry) => entry.id === packId);
    if (pack && !hasStarted) return <DownloadOffer title={title} pack={pack} />;
    return (
      <ListCard>
        <PackRow icon={WORK_ICON} title={title} packId={packId} catalog={catalog} />
      </ListCard>
    );
  }

  return <QueryView query={usePackCatalogQuery()}>{renderDownload}</QueryView>;
}
