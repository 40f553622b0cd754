import { useNavigation } from '@react-navigation/native';
import { getQueueFraction, getVerseKey } from '@rehal/domain/playback/selectors';
import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { usePlaybackStatusText } from '../../hooks/listen/usePlaybackStatusText';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { usePlayingReciter, useReciterNameFormatter } from '../../hooks/listen/useReciters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { usePlayerStore } from '../../store/player';
import { createStyleHook, MIN_TARGET_SIZE, SPACING } from '../../theme';
import { joinLabels } from '../../utils/joinDetails';
import {
  AppText,
  DirectionView,
  FixedChrome,
  IconButton,
  ProgressBar,
  Row,
  Touchable,
} from '../kit';
import { PlaybackNotice } from './PlaybackNotice';
import { PlayPauseButton, TransportControls } from './TransportControls';

// The bar has whole percent steps, so finer changes need no render.
const FRACTION_DIGIT_COUNT = 2;

function QueueProgress() {
  const { t } = useTranslation('listen');
  const fraction = usePlayback((playback) =>
    Number(getQueueFraction(playback).toFixed(FRACTION_DIGIT_COUNT)),
  );
  return (
    <ProgressBar
      label={t('player.progress')}
      fraction={fraction}
      color="audio"
      trackColor="audioFill"
      style={useStyles().progress}
    />
  );
}

/** The reciter's name is shortened first, so that the repeat count stays readable. */
function Subtitle() {
  const styles = useStyles();
  const reciter = usePlayingReciter();
  const getReciterName = useReciterNameFormatter();
  const statusText = usePlaybackStatusText();
  return (
    <Row gap="xs" style={styles.subtitle}>
      {reciter && (
        <AppText variant="caption" color="mutedText" numberOfLines={1} style={styles.reciter}>
          {getReciterName(reciter)}
        </AppText>
      )}
      {statusText && (
        <AppText variant="caption" color="audio" numberOfLines={1} style={styles.status}>
          {`· ${statusText}`}
        </AppText>
      )}
    </Row>
  );
}

function PlayerBar({ verseKey }) {
  const { t } = useTranslation('listen');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const { getSurahName } = useVerseLabels();
  const { stopPlayback } = usePlayerControls();
  const isPlaying = usePlayerStore((state) => state.isPlaying);
  const { surah, verse } = parseVerseKey(verseKey);
  const openPlayer = () => navigation.navigate('Player');
  return (
    <View testID="mini-player" style={styles.player}>
      <DirectionView direction="ltr">
        <QueueProgress />
      </DirectionView>
      <PlaybackNotice style={styles.notice} />
      <Row style={styles.bar}>
        <Touchable accessibilityHint={t('player.open')} onPress={openPlayer} style={styles.summary}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {joinLabels([getSurahName(surah), verse])}
          </AppText>
          <Subtitle />
        </Touchable>
        {hasLargeText ? <PlayPauseButton /> : <TransportControls />}
        <IconButton
          icon={isPlaying ? 'chevron-up' : 'close'}
          color="mutedText"
          label={t(isPlaying ? 'player.open' : 'player.stop')}
          onPress={isPlaying ? openPlayer : stopPlayback}
        />
      </Row>
    </View>
  );
}

/** Renders nothing while the player is closed. */
export function MiniPlayer() {
  const verseKey = usePlayback(getVerseKey);
  if (!verseKey) return null;
  return (
    <FixedChrome>
      <PlayerBar verseKey={verseKey} />
    </FixedChrome>
  );
}

const useStyles = createStyleHook((colors) => ({
  player: { backgroundColor: colors.surface },
  progress: { height: 3, borderRadius: 0 },
  notice: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
  bar: { gap: 0, paddingVertical: SPACING.sm, paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  summary: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  subtitle: { overflow: 'hidden' },
  reciter: { flexShrink: 1 },
  status: { flexShrink: 0 },
}));
