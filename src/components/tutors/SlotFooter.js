import { StyleSheet } from 'react-native';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText, Button, Column, Row } from '../kit';

/** The selected slot in both local times, beside the main action. `tutor` is `{ name, tz }`. */
export function SlotFooter({ startAt, tutor, ...buttonProps }) {
  const { formatDateTime, formatOtherLocalTime } = useLessonLabels();
  const tutorTimeLabel = formatOtherLocalTime(startAt, tutor);
  const hasLargeText = useHasLargeText();
  return (
    <Row isWrapping gap="md">
      <Column isFlexible aria-live="polite" style={styles.times}>
        <AppText variant="bodyStrong">{formatDateTime(startAt)}</AppText>
        {tutorTimeLabel && (
          <AppText variant="caption" color="mutedText">
            {tutorTimeLabel}
          </AppText>
        )}
      </Column>
      <Button style={hasLargeText && styles.fullWidth} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  times: { minWidth: '35%' },
  fullWidth: { width: '100%' },
});
