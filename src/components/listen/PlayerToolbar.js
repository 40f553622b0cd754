import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { useFormatters } from '../../hooks/useFormatters';
import { useListenSettingsStore } from '../../store/listen/listenSettings';
import { SPACING } from '../../theme';
import { Row, ToolButton } from '../kit';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
import { PlaybackOptionsSheet } from './PlaybackOptionsSheet';
import { formatRepeatCount } from './RepeatCountField';
import { RepeatSheet } from './RepeatSheet';

function getSettingAppearance(icon, isActive) {
  return { icon: isActive ? icon : `${icon}-outline`, isActive, activeColor: 'audio' };
}

/** "×3", or "20×3" for a range whose verses each play 20 times. */
function formatRepeat({ mode, count, verseCount }) {
  const prefix = mode === 'range' && verseCount > 1 ? formatRepeatCount(verseCount) : '';
  return `${prefix}×${formatRepeatCount(count)}`;
}

/** The full player's row of settings, with their sheets. */
export function PlayerToolbar({ verseKey }) {
  const { t } = useTranslation('listen');
  const { formatNumber } = useFormatters();
  const { speed, pauseRatio } = useListenSettingsStore();
  const repeat = usePlayback((playback) => playback.repeat);
  const [openSheet, setOpenSheet] = useState(null);
  // The recitation moves on while the sheet is open, so the verse is fixed when it opens.
  const [verseKeyToAdd, setVerseKeyToAdd] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isRepeating = repeat.mode !== 'off';

  function openPlaylistSheet() {
    setVerseKeyToAdd(verseKey);
    setOpenSheet('playlist');
  }

  return (
    <Row gap="xs" style={styles.toolbar}>
      <ToolButton
        {...getSettingAppearance('repeat', isRepeating)}
        label={isRepeating ? `${t('repeat.title')} ${formatRepeat(repeat)}` : t('repeat.title')}
        onPress={() => setOpenSheet('repeat')}
      />
      <ToolButton
        {...getSettingAppearance('speedometer', speed !== 1)}
        label={`${t('options.speed')} ${formatNumber(speed)}×`}
        onPress={() => setOpenSheet('options')}
      />
      <ToolButton
        {...getSettingAppearance('chatbubble-ellipses', pauseRatio > 0)}
        label={t('options.pauseButton')}
        onPress={() => setOpenSheet('options')}
      />
      <ToolButton
        icon="add-circle-outline"
        label={t('playlists.button')}
        aria-label={t('playlists.addTo')}
        onPress={openPlaylistSheet}
      />
      <RepeatSheet isOpen={openSheet === 'repeat'} onClose={closeSheet} />
      <PlaybackOptionsSheet isOpen={openSheet === 'options'} onClose={closeSheet} />
      <AddToPlaylistSheet
        verseKey={verseKeyToAdd}
        isOpen={openSheet === 'playlist'}
        onClose={closeSheet}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
