import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScheduleLabels } from '../../../hooks/teaching/useScheduleLabels';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { AppText, Row, SegmentedControl } from '../../kit';
import { SlotButton } from '../../tutors/SlotButton';

const HOUR_STARTS = Array.from(
  { length: MINUTES_PER_DAY / MINUTES_PER_HOUR },
  (_, hour) => hour * MINUTES_PER_HOUR,
);
const MINUTE_OFFSETS = [0, 15, 30, 45];

/** `value` is in minutes after midnight. */
export function TimePicker({ value, onChange }) {
  const { t } = useTranslation('teaching');
  const { formatMinuteOfDay } = useScheduleLabels();
  const hasLargeText = useHasLargeText();
  const selectedHourStart = value - (value % MINUTES_PER_HOUR);
  const quarterOptions = MINUTE_OFFSETS.map((offset) => ({
    value: selectedHourStart + offset,
    label: formatMinuteOfDay(selectedHourStart + offset),
  }));
  return (
    <>
      <Row isWrapping role="radiogroup" aria-label={t('hours.hour')} gap="xs">
        {HOUR_STARTS.map((hourStart) => {
          const isSelected = hourStart === selectedHourStart;
          return (
            <SlotButton
              key={hourStart}
              isSelected={isSelected}
              onPress={() => onChange(hourStart)}
              style={hasLargeText ? styles.wideHour : styles.hour}
            >
              <AppText
                isCentered
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'primary' : 'text'}
              >
                {formatMinuteOfDay(hourStart)}
              </AppText>
            </SlotButton>
          );
        })}
      </Row>
      <SegmentedControl
        label={t('hours.minutes')}
        options={quarterOptions}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Four columns, or fewer with large text.
  hour: { flexGrow: 1, flexBasis: '23%' },
  wideHour: { flexGrow: 1, minWidth: '30%' },
});
