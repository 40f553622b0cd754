import { getHijriDate } from '@rehal/domain/prayer/calendar';
import { View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { createStyleHook, RADIUS } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CELL_HEIGHT = 48;
// Separates adjacent selected days.
const CELL_PADDING = 1;
const MAX_WEEK_COUNT = 6;
// Seven columns must fit side by side on a small phone.
const CELL_TEXT_PROPS = { isCentered: true, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function DayCell({ date, isSelected, isToday, onSelect, ...touchableProps }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={formatDate(date, 'full', 'UTC')}
      onPress={() => onSelect(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText {...CELL_TEXT_PROPS} variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {new Date(date).getUTCDate()}
      </AppText>
      <AppText {...CELL_TEXT_PROPS} variant="small" color={isSelected ? 'onPrimary' : 'accentText'}>
        {getHijriDate(date)?.day}
      </AppText>
    </Touchable>
  );
}

/** Each day shows its Gregorian number above its Hijri number. */
export function MonthGrid({ weeks, role = 'radio', selectedDates, today, minDate, onSelect }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const fullWeek = weeks.find((week) => week.every(Boolean));
  return (
    <>
      <View aria-hidden style={styles.week}>
        {fullWeek.map((date) => (
          <View key={date} style={styles.cell}>
            <AppText {...CELL_TEXT_PROPS} variant="small" color="mutedText">
              {formatDate(date, 'shortWeekday', 'UTC')}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date && (
                  <DayCell
                    date={date}
                    role={role}
                    isSelected={selectedDates.includes(date)}
                    isDisabled={minDate !== undefined && date < minDate}
                    isToday={date === today}
                    onSelect={onSelect}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  // A constant height keeps the month buttons under the user's finger.
  weeks: { minHeight: MAX_WEEK_COUNT * CELL_HEIGHT },
  week: { flexDirection: 'row' },
  cell: { flex: 1, padding: CELL_PADDING },
  day: {
    minHeight: CELL_HEIGHT - 2 * CELL_PADDING,
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  today: { backgroundColor: colors.selectedFill },
  selected: { backgroundColor: colors.primary },
}));
