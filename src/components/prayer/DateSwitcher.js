import { shiftDate } from '@rehal/domain/prayer/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, Icon, IconButton, Row, Touchable } from '../kit';
import { CalendarSheet } from './CalendarSheet';
import { HijriDateText } from './HijriDateText';

export function DateSwitcher({ date, today, onChange }) {
  const { t } = useTranslation('prayer');
  const { formatDate } = useFormatters();
  const hasLargeText = useHasLargeText();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selectDate = useSelectionFeedback((newDate) => {
    setIsCalendarOpen(false);
    onChange(newDate);
  });

  return (
    <Row style={styles.switcher}>
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousDay')}
        onPress={() => selectDate(shiftDate(date, { days: -1 }))}
      />
      <Touchable
        aria-live="polite"
        accessibilityHint={t('calendar.title')}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.date}
      >
        <Row gap="xs">
          <AppText isCentered variant="bodyStrong" style={styles.dateText}>
            {formatDate(date, hasLargeText ? 'short' : 'long', 'UTC')}
          </AppText>
          <Icon name="chevron-down" size="tiny" color="mutedText" />
        </Row>
        <HijriDateText date={date} />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextDay')}
        onPress={() => selectDate(shiftDate(date, { days: 1 }))}
      />
      <CalendarSheet
        date={date}
        today={today}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        onSelect={selectDate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
  date: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  dateText: { flexShrink: 1 },
});
