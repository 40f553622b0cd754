import { listPrayerEvents } from '@rehal/domain/prayerTimes';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import { Card } from '../kit';
import { PrayerTimeRow } from './PrayerTimeRow';
import { ReminderSheet } from './ReminderSheet';

/** The nine times of `day`, each with its reminder. `nextPrayer` is optional. */
export function PrayerTimetable({ day, tz, nextPrayer }) {
  const { formatTime } = useFormatters();
  // The key outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ prayerKey: 'fajr', isOpen: false });
  return (
    <Card style={styles.card}>
      {listPrayerEvents([day]).map(({ prayerKey, time }) => (
        <PrayerTimeRow
          key={prayerKey}
          prayerKey={prayerKey}
          timeText={formatTime(time, tz)}
          isNext={day.date === nextPrayer?.date && prayerKey === nextPrayer.prayerKey}
          isEstimated={day.estimatedKeys.includes(prayerKey)}
          onPress={() => setSheet({ prayerKey, isOpen: true })}
        />
      ))}
      <ReminderSheet
        {...sheet}
        time={day.times[sheet.prayerKey]}
        tz={tz}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.xs },
});
