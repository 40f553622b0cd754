import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFileSizeFormatter } from '../hooks/useFileSizeFormatter';
import { requestConfirmation } from '../store/confirmation';
import { MIN_TARGET_SIZE, SPACING } from '../theme';
import { joinLabels } from '../utils/joinDetails';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';
import { ProgressBar } from './ProgressBar';

const ACTIONS = {
  download: { icon: 'arrow-down-circle-outline', color: 'primary' },
  retry: { icon: 'refresh', color: 'primary' },
  cancel: { icon: 'close', color: 'mutedText' },
  delete: { icon: 'trash-outline', color: 'mutedText' },
};

function DownloadActions({ title, status, onDownload, onCancel, onDelete }) {
  const { t } = useTranslation('listen');

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('download.deleteTitle', { title }),
      message: t('download.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  function renderAction(name, onPress) {
    const label = t(`download.actions.${name}`, { title });
    return <IconButton {...ACTIONS[name]} label={label} onPress={() => onPress()} />;
  }

  if (status === 'available') return renderAction('download', onDownload);
  if (status === 'downloaded' && onDelete) return renderAction('delete', handleDelete);
  if (status === 'downloaded') return <Icon name="checkmark-circle" size="large" color="primary" />;
  return (
    <>
      {status === 'failed' && renderAction('retry', onDownload)}
      {renderAction('cancel', onCancel)}
    </>
  );
}

export function DownloadError({ error }) {
  const { t } = useTranslation('listen');
  return (
    <AppText role="alert" variant="caption" color="danger" style={styles.detail}>
      {t([`errors:${error?.code}`, `errors.${error?.code}`, 'download.failed'])}
    </AppText>
  );
}

/**
 * `status` is "available", "queued", "downloading", "failed" or "downloaded", and `fraction` is
 * from 0 to 1. `onDownload` also retries, `onCancel` also dismisses a failure, and the optional
 * `onDelete` is called after a confirmation.
 */
export function DownloadRow({
  subtitle,
  icon,
  leading,
  sizeBytes,
  fraction = 0,
  error,
  ...actionProps
}) {
  const { t } = useTranslation('listen');
  const formatFileSize = useFileSizeFormatter();
  const { title, status } = actionProps;
  const size = formatFileSize(sizeBytes);
  const statusTexts = {
    queued: t('download.queued'),
    downloading: t('download.progress', { received: formatFileSize(sizeBytes * fraction), size }),
  };
  const actions = (
    <Row style={styles.actions}>
      <DownloadActions {...actionProps} />
    </Row>
  );
  return (
    <Column>
      <ListRow
        title={title}
        subtitle={joinLabels([subtitle, statusTexts[status] ?? size])}
        icon={icon}
        leading={leading}
        trailing={actions}
      />
      {status === 'downloading' && (
        <ProgressBar label={title} fraction={fraction} style={styles.detail} />
      )}
      {status === 'failed' && <DownloadError error={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: MIN_TARGET_SIZE, justifyContent: 'center', gap: 0, marginEnd: -SPACING.sm },
  detail: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
});
