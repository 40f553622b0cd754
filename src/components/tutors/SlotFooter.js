import { StyleSheet } from 'react-native';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { AppText, Button, Column, Row } from '../kit';

/** The selected slot in both local times, beside the main action. `tutor` is `{ name, tz }`. */
export function SlotFooter({ startAt, tutor, ...buttonProps }) {
  const { formatDateTime, formatOtherLocalTime } = useLessonLabels();
  const tutorTimeLabel = formatOtherLocalTime(startAt, tutor);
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
      <Button {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text, the button wraps onto its own line.
  times: { minWidth: '35%' },
});
