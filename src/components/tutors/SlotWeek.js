import { DAYS_PER_WEEK } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MAX_FONT_SCALE, SPACING } from '../../theme';
import { AppText, Column, IconButton, Row } from '../kit';
import { SlotButton } from './SlotButton';

// Seven days fit one row of a narrow phone only at this text scale or less.
const MAX_DAY_FONT_SCALE = 1.2;

function DayButton({ day, isSelected, onPress }) {
  const { formatDate } = useFormatters();
  const hasLargeText = useHasLargeText();
  const textProps = {
    isCentered: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: hasLargeText ? MAX_FONT_SCALE : MAX_DAY_FONT_SCALE,
  };
  return (
    <SlotButton
      aria-label={formatDate(day.dayStartMs, 'long')}
      isSelected={isSelected}
      isDisabled={day.slots.length === 0}
      onPress={onPress}
      style={[styles.day, hasLargeText && styles.wideDay]}
    >
      <AppText
        variant="small"
        style={styles.weekday}
        color={isSelected ? 'primary' : 'mutedText'}
        {...textProps}
      >
        {formatDate(day.dayStartMs, 'shortWeekday')}
      </AppText>
      <AppText variant="header" color={isSelected ? 'primary' : 'text'} {...textProps}>
        {formatDate(day.dayStartMs, 'day')}
      </AppText>
    </SlotButton>
  );
}

/** The seven of `days` that include `selectedDay`. Its arrows skip a week that has no slots. */
export function SlotWeek({ days, selectedDay, onSelect }) {
  const { t } = useTranslation('tutors');
  const { formatDate } = useFormatters();
  const startIndex = Math.floor(days.indexOf(selectedDay) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const endIndex = startIndex + DAYS_PER_WEEK;
  const weekDays = days.slice(startIndex, endIndex);
  const hasSlots = (day) => day.slots.length > 0;
  const formatDay = (day) => formatDate(day.dayStartMs, 'dayMonth');

  function renderArrow(icon, labelKey, targetDay) {
    return (
      <IconButton
        icon={icon}
        size="medium"
        color="primary"
        label={t(labelKey)}
        isDisabled={!targetDay}
        onPress={() => onSelect(targetDay)}
      />
    );
  }

  return (
    <Column>
      <Row style={styles.heading}>
        <Column isFlexible>
          <AppText role="heading" variant="bodyStrong">
            {formatDay(weekDays[0])} – {formatDay(weekDays.at(-1))}
          </AppText>
        </Column>
        {renderArrow(
          'chevron-back',
          'slots.previousWeek',
          days.slice(0, startIndex).findLast(hasSlots),
        )}
        {renderArrow('chevron-forward', 'slots.nextWeek', days.slice(endIndex).find(hasSlots))}
      </Row>
      <Row isWrapping role="radiogroup" style={styles.days}>
        {weekDays.map((day) => (
          <DayButton
            key={day.dayStartMs}
            day={day}
            isSelected={day === selectedDay}
            onPress={() => onSelect(day)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 0, marginTop: -SPACING.sm },
  days: { gap: 3 },
  weekday: { fontSize: 11 },
  day: { flex: 1, minHeight: 56 },
  wideDay: { minWidth: '30%', maxWidth: '33%' },
});
