import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { useFormatters } from '../../hooks/useFormatters';
import { useListenSettingsStore } from '../../store/listen/listenSettings';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, Icon, Row, Touchable } from '../kit';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
import { PlaybackOptionsSheet } from './PlaybackOptionsSheet';
import { formatRepeatCount } from './RepeatCountField';
import { RepeatSheet } from './RepeatSheet';

function ToolButton({ icon, label, isActive, ...touchableProps }) {
  const color = isActive ? 'audio' : 'mutedText';
  return (
    <Touchable style={styles.tool} {...touchableProps}>
      <Icon name={isActive ? icon : `${icon}-outline`} size="large" color={color} />
      <AppText isCentered variant="small" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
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
        icon="repeat"
        label={
          isRepeating
            ? `${t('repeat.title')} ×${formatRepeatCount(repeat.count)}`
            : t('repeat.title')
        }
        isActive={isRepeating}
        onPress={() => setOpenSheet('repeat')}
      />
      <ToolButton
        icon="speedometer"
        label={`${t('options.speed')} ${formatNumber(speed)}×`}
        isActive={speed !== 1}
        onPress={() => setOpenSheet('options')}
      />
      <ToolButton
        icon="chatbubble-ellipses"
        label={t('options.pauseButton')}
        isActive={pauseRatio > 0}
        onPress={() => setOpenSheet('options')}
      />
      <ToolButton
        icon="add-circle"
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
  toolbar: { alignItems: 'flex-start' },
  tool: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', paddingTop: SPACING.xs },
});
