import Slider from '@react-native-community/slider';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordingPlayer } from '../../../hooks/listen/useRecordingPlayer';
import { useServices } from '../../../services/ServicesContext';
import {
  createStyleHook,
  MAX_CHROME_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '../../../theme';
import { formatTimer } from '../../../utils/formatters';
import { AppText, DirectionView, IconButton } from '../../kit';

/** Plays `{ uri, headers, durationMs }`. `ref` gets `{ positionMs, playFrom, pausePlayback }`. */
export function AudioBar({ ref, source, playLabel }) {
  const { t } = useTranslation('homework');
  const { colors } = useTheme();
  const styles = useStyles();
  const player = useRecordingPlayer(source);
  // `{ startMs, positionMs }` during a drag. The slider's `value` must not change until it ends.
  const [drag, setDrag] = useState(null);
  const isActive = player.isPlaying || player.isLoading;

  useImperativeHandle(ref, () => ({
    positionMs: Math.min(Math.round(player.positionMs), source.durationMs),
    playFrom(positionMs) {
      player.seekTo(positionMs);
      if (!isActive) player.togglePlayback();
    },
    pausePlayback() {
      if (isActive) player.togglePlayback();
    },
  }));

  function handleSlidingComplete(positionMs) {
    setDrag(null);
    player.seekTo(positionMs);
  }

  return (
    <DirectionView direction="ltr" style={styles.bar}>
      <IconButton
        icon={isActive ? 'pause' : 'play'}
        color="audio"
        label={isActive ? t('player.pause') : playLabel}
        onPress={player.togglePlayback}
      />
      <Slider
        accessibilityLabel={t('player.position')}
        tapToSeek
        value={drag?.startMs ?? player.positionMs}
        maximumValue={source.durationMs}
        onSlidingStart={() => setDrag({ startMs: player.positionMs })}
        onValueChange={(positionMs) => setDrag((state) => state && { ...state, positionMs })}
        onSlidingComplete={handleSlidingComplete}
        minimumTrackTintColor={colors.audio}
        maximumTrackTintColor={colors.strongBorder}
        thumbTintColor={colors.audio}
        style={styles.slider}
      />
      <AppText
        variant="captionStrong"
        color="audio"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.time}
      >
        {player.isLoading
          ? t('common:loading')
          : `${formatTimer(drag?.positionMs ?? player.positionMs)} / ${formatTimer(source.durationMs)}`}
      </AppText>
    </DirectionView>
  );
}

/** An AudioBar for the API's `{ path, durationMs }`. */
export function ServerAudioBar({ audio: { path, durationMs }, ...barProps }) {
  const { api } = useServices();
  const source = { uri: api.serverUrl + path, headers: api.getAuthHeaders(), durationMs };
  return <AudioBar source={source} {...barProps} />;
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.audioFill,
  },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
  time: {
    minWidth: 76,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    writingDirection: 'ltr',
  },
}));
