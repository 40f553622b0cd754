import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { createStyleHook, RADIUS, SPACING } from '../../../theme';
import { showErrorToast } from '../../../utils/errorMessages';
import { formatTimer } from '../../../utils/formatters';
import { AppText, Button, Column, DirectionView, Notice } from '../../kit';

// In points.
const BAR_HEIGHT_RANGE = { min: 3, max: 32 };

function LevelMeter({ recorder: { levels, durationMs, maxDurationMs } }) {
  const styles = useStyles();
  const { min, max } = BAR_HEIGHT_RANGE;
  return (
    <DirectionView direction="ltr" style={styles.meter}>
      <View aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: min + level * (max - min) }]} />
        ))}
      </View>
      <AppText role="timer" variant="captionStrong" color="danger" style={styles.timer}>
        {formatTimer(durationMs)} / {formatTimer(maxDurationMs)}
      </AppText>
    </DirectionView>
  );
}

/** The record and stop button, level meter and permission notice for a `useRecorder` result. */
export function RecorderControls({ recorder, recordLabel }) {
  const { t } = useTranslation('tajweed');
  const { openSettings } = useServices().recorder;
  if (recorder.status === 'recording') {
    return (
      <Column gap="sm">
        <LevelMeter recorder={recorder} />
        <Button
          variant="danger"
          icon="stop"
          label={t('recorder.stop')}
          onPress={recorder.stopRecording}
        />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {recorder.isPermissionDenied && (
        <Notice
          tone="warning"
          icon="mic-off"
          message={t('recorder.permissionDenied')}
          actionLabel={t('recorder.openSettings')}
          onAction={() => openSettings().catch(showErrorToast)}
        />
      )}
      <Button
        variant={recorder.recording ? 'outline' : 'primary'}
        icon="mic"
        label={recorder.recording ? t('recorder.recordAgain') : recordLabel}
        isLoading={recorder.status === 'busy'}
        onPress={recorder.startRecording}
      />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  meter: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerFill,
  },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: 3, borderRadius: RADIUS.full, backgroundColor: colors.danger },
  timer: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
}));
