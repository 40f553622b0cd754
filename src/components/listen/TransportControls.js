import { hasNextVerse } from '@rehal/domain/playback/selectors';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { usePlaybackStore } from '../../store/listen/playback';
import { usePlayerStore } from '../../store/player';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { DirectionView, Icon, IconButton, Touchable } from '../kit';

const LARGE_BUTTON_SIZE = 68;

export function PlayPauseButton({ isLarge }) {
  const { t } = useTranslation('listen');
  const styles = useStyles();
  const { colors } = useTheme();
  const { togglePlayback } = usePlayerControls();
  const isPlaying = usePlayerStore((state) => state.isPlaying);
  const isWaiting = usePlaybackStore(
    ({ playback, isBuffering }) => isBuffering || playback?.phase === 'loading',
  );
  const action = isPlaying ? 'pause' : 'play';
  return (
    <Touchable
      aria-label={t(`player.${action}`)}
      onPress={togglePlayback}
      style={[styles.playButton, isLarge && styles.largePlayButton]}
    >
      {isPlaying && isWaiting ? (
        <ActivityIndicator aria-hidden color={colors.surface} />
      ) : (
        <Icon name={action} size={isLarge ? 'huge' : 'medium'} color="surface" />
      )}
    </Touchable>
  );
}

/** Previous verse, play and next verse. Media controls keep their order in every language. */
export function TransportControls({ isLarge }) {
  const { t } = useTranslation('listen');
  const styles = useStyles();
  const { skipToPreviousVerse, skipToNextVerse } = usePlayerControls();
  const canSkipForward = usePlayback(hasNextVerse);
  const size = isLarge ? 'large' : 'medium';
  return (
    <DirectionView direction="ltr" style={[styles.controls, isLarge && styles.largeControls]}>
      <IconButton
        icon="play-skip-back"
        size={size}
        label={t('player.previous')}
        onPress={skipToPreviousVerse}
      />
      <PlayPauseButton isLarge={isLarge} />
      <IconButton
        icon="play-skip-forward"
        size={size}
        label={t('player.next')}
        isDisabled={!canSkipForward}
        onPress={skipToNextVerse}
      />
    </DirectionView>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  largeControls: { justifyContent: 'center', gap: SPACING.xl },
  playButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.audio,
  },
  largePlayButton: { width: LARGE_BUTTON_SIZE, height: LARGE_BUTTON_SIZE },
}));
