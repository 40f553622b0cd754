import Slider from '@react-native-community/slider';
import { hasCustomQueue, isPlayingWholeSurah } from '@rehal/domain/playback/selectors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlayback } from '../../hooks/listen/usePlayback';
import { usePlaybackStatusText } from '../../hooks/listen/usePlaybackStatusText';
import { usePlayerControls } from '../../hooks/listen/usePlayerControls';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { MIN_TARGET_SIZE, SPACING, useTheme } from '../../theme';
import { formatTimer } from '../../utils/formatters';
import { AppText, DirectionView, Row } from '../kit';

function formatElapsedTime(playback) {
  if (!playback.timeline || !isPlayingWholeSurah(playback)) return null;
  return `${formatTimer(playback.positionMs)} / ${formatTimer(playback.timeline.durationMs)}`;
}

/** "Verse 2 of 5" in a surah, and "Al-Falaq 2 · 1 of 3" in a range or a playlist. */
function usePositionText(index) {
  const { t } = useTranslation('listen');
  const { formatVerseRange } = useVerseLabels();
  const verseKeys = usePlayback((playback) => playback.verseKeys);
  const isCustomQueue = usePlayback(hasCustomQueue);
  const values = { number: index + 1, total: verseKeys.length };
  if (!isCustomQueue) return t('player.position', values);
  const verse = formatVerseRange({ firstVerseKey: verseKeys[index] });
  return t('player.queuePosition', { ...values, verse });
}

/** Moves through the queue by whole verses, so that playback never starts inside one. */
export function VerseSlider() {
  const { colors } = useTheme();
  const { moveToIndex } = usePlayerControls();
  const index = usePlayback((playback) => playback.index);
  const total = usePlayback((playback) => playback.verseKeys.length);
  const elapsedTime = usePlayback(formatElapsedTime);
  const statusText = usePlaybackStatusText();
  // `{ startIndex, index }` during a drag. The slider's `value` must not change until it ends.
  const [drag, setDrag] = useState(null);
  const positionText = usePositionText(drag?.index ?? index);

  function handleSlidingComplete(value) {
    setDrag(null);
    moveToIndex(Math.round(value));
  }

  return (
    <DirectionView direction="ltr">
      <Slider
        accessibilityLabel={positionText}
        tapToSeek
        disabled={total === 1}
        value={drag?.startIndex ?? index}
        maximumValue={Math.max(1, total - 1)}
        step={1}
        onSlidingStart={() => setDrag({ startIndex: index, index })}
        onValueChange={(value) =>
          setDrag((state) => state && { ...state, index: Math.round(value) })
        }
        onSlidingComplete={handleSlidingComplete}
        minimumTrackTintColor={colors.audio}
        maximumTrackTintColor={colors.strongBorder}
        thumbTintColor={colors.audio}
        style={styles.slider}
      />
      <Row isWrapping style={styles.labels}>
        <AppText variant="caption" color="mutedText">
          {positionText}
        </AppText>
        {statusText ? (
          <AppText variant="captionStrong" color="audio">
            {statusText}
          </AppText>
        ) : (
          <AppText variant="caption" color="mutedText" style={styles.time}>
            {elapsedTime}
          </AppText>
        )}
      </Row>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, marginVertical: -SPACING.sm },
  labels: { justifyContent: 'space-between' },
  time: { writingDirection: 'ltr', fontVariant: ['tabular-nums'] },
});
