import { getEpochMs, SECOND_MS } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServerNow } from '../../hooks/useNow';
import { createStyleHook, PALETTES } from '../../theme';
import { formatTimer } from '../../utils/formatters';
import { StagePill } from './StagePill';

const BAR_HEIGHTS = [5, 8, 11];
// The stage is dark in every theme.
const QUALITY_MARKS = {
  good: { barCount: 3, color: PALETTES.night.primary },
  fair: { barCount: 2, color: PALETTES.night.warning },
  poor: { barCount: 1, color: PALETTES.night.danger },
};

function QualityBars({ quality }) {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const { barCount, color } = QUALITY_MARKS[quality];
  return (
    <View accessible role="img" aria-label={t(`quality.${quality}`)} style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, { height }, index < barCount && { backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

function getCountdown({ startAt, endAt }, nowMs) {
  const untilStartMs = getEpochMs(startAt) - nowMs;
  const untilEndMs = getEpochMs(endAt) - nowMs;
  if (untilStartMs > 0) return { key: 'untilStart', durationMs: untilStartMs };
  return { key: untilEndMs > 0 ? 'left' : 'over', durationMs: Math.abs(untilEndMs) };
}

/** The connection quality, and the time left or the loss of signalling while media still flows. */
export function CallStatusPill({ call, lesson, style }) {
  const { t } = useTranslation('call');
  const quality = useStore(call.store, (state) => state.isMediaConnected && state.quality);
  const isMediaOnly = useStore(
    call.store,
    (state) => state.isMediaConnected && !state.isSignallingConnected,
  );
  const { key, durationMs } = getCountdown(lesson, useServerNow(SECOND_MS));
  const countdownText = t(`time.${key}`, { time: formatTimer(durationMs) });
  return (
    <StagePill text={isMediaOnly ? t('remote.reconnecting') : countdownText} style={style}>
      {quality && <QualityBars quality={quality} />}
    </StagePill>
  );
}

const useStyles = createStyleHook((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3, borderRadius: 1, backgroundColor: colors.strongBorder },
}));
