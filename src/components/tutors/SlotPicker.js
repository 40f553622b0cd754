import {
  findSlotAtSameTime,
  groupSlotsByDay,
  groupSlotsByTimeOfDay,
  listSpacedSlots,
} from '@rehal/domain/marketplace/slotCalendar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useZoneCityName } from '../../data/cities';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { getServerNowMs } from '../../store/serverClock';
import { SPACING } from '../../theme';
import { AppText, Button, Column, Icon, Notice, Row } from '../kit';
import { SlotButton } from './SlotButton';
import { SlotWeek } from './SlotWeek';

function TimeButton({ slot, tutor, isSelected, onPress }) {
  const { formatTime } = useFormatters();
  const tutorTimeLabel = useLessonLabels().formatOtherLocalTime(slot, tutor);
  const hasLargeText = useHasLargeText();
  const label = [formatTime(slot), tutorTimeLabel].filter(Boolean).join(', ');
  return (
    <View style={[styles.cell, hasLargeText && styles.wideCell]}>
      <SlotButton aria-label={label} isSelected={isSelected} onPress={onPress}>
        <AppText isCentered variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
          {formatTime(slot)}
        </AppText>
        {tutorTimeLabel && (
          <AppText isCentered variant="caption" color="mutedText" style={styles.tutorTime}>
            {formatTime(slot, tutor.tz)}
          </AppText>
        )}
      </SlotButton>
    </View>
  );
}

function ZoneCaption({ slot, tutor }) {
  const { t } = useTranslation('tutors');
  const { viewerTz } = useFormatters();
  const hasTwoTimes = useLessonLabels().formatOtherLocalTime(slot, tutor) !== null;
  const cities = { city: useZoneCityName(viewerTz), tutorCity: useZoneCityName(tutor.tz) };
  return (
    <Row gap="xs">
      <Icon name="globe-outline" size="small" color="primary" />
      <Column isFlexible>
        <AppText variant="caption" color="primary">
          {t(hasTwoTimes ? 'slots.bothZones' : 'zoneTime', cities)}
        </AppText>
      </Column>
    </Row>
  );
}

/**
 * `value` is one of `slots`, unless there are none. `tutor` is `{ name, tz }`. Choosing a day
 * selects its slot nearest to the time of day of `preferredStartAt`.
 */
export function SlotPicker({ slots, tutor, value, preferredStartAt = value, onChange }) {
  const { t } = useTranslation('tutors');
  const { viewerTz } = useFormatters();
  const [showsAllTimes, setShowsAllTimes] = useState(false);
  const days = useMemo(() => groupSlotsByDay(slots, getServerNowMs(), viewerTz), [slots, viewerTz]);
  if (slots.length === 0)
    return <Notice tone="neutral" icon="calendar-outline" message={t('slots.none')} />;

  const selectedDay = days.find((day) => day.slots.includes(value));
  const spacedSlots = listSpacedSlots(selectedDay.slots);
  const visibleSlots = selectedDay.slots.filter(
    (slot) => showsAllTimes || slot === value || spacedSlots.includes(slot),
  );
  return (
    <Column gap="sm">
      <SlotWeek
        days={days}
        selectedDay={selectedDay}
        onSelect={(day) => onChange(findSlotAtSameTime(day, preferredStartAt, viewerTz))}
      />
      <ZoneCaption slot={value} tutor={tutor} />
      {groupSlotsByTimeOfDay(visibleSlots, viewerTz).map((group) => (
        <Column key={group.timeOfDay}>
          <AppText variant="captionStrong" color="mutedText">
            {t(`timesOfDay.${group.timeOfDay}`)}
          </AppText>
          <View role="radiogroup" style={styles.grid}>
            {group.slots.map((slot) => (
              <TimeButton
                key={slot}
                slot={slot}
                tutor={tutor}
                isSelected={slot === value}
                onPress={() => onChange(slot)}
              />
            ))}
          </View>
        </Column>
      ))}
      {visibleSlots.length < selectedDay.slots.length && (
        <Button
          isCompact
          variant="text"
          label={t('slots.showAll')}
          onPress={() => setShowsAllTimes(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  wideCell: { width: '50%' },
  tutorTime: { marginTop: -SPACING.xs, fontSize: 12 },
});
