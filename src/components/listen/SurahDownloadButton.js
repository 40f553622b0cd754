import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useDownloadQueue } from '../../hooks/listen/useDownloadQueue';
import { MIN_TARGET_SIZE, useTheme } from '../../theme';
import { IconButton } from '../kit';

const CENTER = MIN_TARGET_SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: 11, strokeWidth: 2.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const APPEARANCES = {
  download: { icon: 'arrow-down-circle-outline', color: 'mutedText' },
  cancel: { icon: 'stop', color: 'primary', size: 'tiny' },
  retry: { icon: 'refresh', color: 'danger' },
  manage: { icon: 'checkmark-circle', color: 'primary' },
};

function getActionName({ isDownloaded }, transfer) {
  if (isDownloaded) return 'manage';
  if (!transfer) return 'download';
  return transfer.status === 'failed' ? 'retry' : 'cancel';
}

function ProgressRing({ fraction }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} style={styles.ring}>
      <Circle {...RING} stroke={colors.border} />
      <Circle
        {...RING}
        stroke={colors.primary}
        strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
      />
    </Svg>
  );
}

export function SurahDownloadButton({ item, transfer, title }) {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const { startDownloads, cancelDownload } = useDownloadQueue();
  const actionName = getActionName(item, transfer);

  function handlePress() {
    if (actionName === 'manage') navigation.navigate('AudioDownloads');
    else if (actionName === 'cancel') cancelDownload(item);
    else startDownloads([item]);
  }

  return (
    <View>
      {actionName === 'cancel' && <ProgressRing fraction={transfer.fraction} />}
      <IconButton
        {...APPEARANCES[actionName]}
        label={t(`download.actions.${actionName}`, { title })}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A circle's stroke starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
