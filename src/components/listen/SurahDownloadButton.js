import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDownloadQueue } from '../../hooks/listen/useDownloadQueue';
import { MIN_TARGET_SIZE } from '../../theme';
import { Icon, IconButton, ProgressRing, Touchable } from '../kit';

const RING_SIZE = { diameter: 24, strokeWidth: 2.5 };

const APPEARANCES = {
  download: { icon: 'arrow-down-circle-outline', color: 'mutedText' },
  retry: { icon: 'refresh', color: 'danger' },
  manage: { icon: 'checkmark-circle', color: 'primary' },
};

function getActionName({ isDownloaded }, transfer) {
  if (isDownloaded) return 'manage';
  if (!transfer) return 'download';
  return transfer.status === 'failed' ? 'retry' : 'cancel';
}

export function SurahDownloadButton({ item, transfer, title }) {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const { startDownloads, cancelDownload } = useDownloadQueue();
  const actionName = getActionName(item, transfer);
  const label = t(`download.actions.${actionName}`, { title });

  if (actionName === 'cancel') {
    return (
      <Touchable aria-label={label} onPress={() => cancelDownload(item)} style={styles.cancel}>
        <ProgressRing label={title} fraction={transfer.fraction} trackColor="border" {...RING_SIZE}>
          <Icon name="stop" size="tiny" color="primary" />
        </ProgressRing>
      </Touchable>
    );
  }

  function handlePress() {
    if (actionName === 'manage') navigation.navigate('AudioDownloads');
    else startDownloads([item]);
  }

  return <IconButton {...APPEARANCES[actionName]} label={label} onPress={handlePress} />;
}

const styles = StyleSheet.create({
  cancel: { padding: (MIN_TARGET_SIZE - RING_SIZE.diameter) / 2 },
});
