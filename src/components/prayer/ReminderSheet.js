import { MAX_REMINDER_OFFSET_MINUTES } from '@rehal/domain/reminders';
import { addMinutes } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { useOffsetFormatter } from '../../hooks/reminders/useOffsetFormatter';
import { usePrayerReminder } from '../../hooks/reminders/usePrayerReminder';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, Chip, ChipGroup, Sheet, Stepper, SwitchRow } from '../kit';
import { NotificationsDeniedNotice } from './NotificationsDeniedNotice';
import { PRAYER_ICONS } from './prayerIcons';

const PRESET_OFFSET_MINUTES = [-30, -20, -10, 0, 10];

export function ReminderSheet({ prayerKey, time, tz, isOpen, onClose }) {
  const { t } = useTranslation('prayer');
  const { formatTime } = useFormatters();
  const formatOffset = useOffsetFormatter();
  const { isOn, isDisabled, offsetMin, setIsOn, setOffsetMin } = usePrayerReminder(prayerKey);
  const prayer = t(`names.${prayerKey}`);
  return (
    <Sheet
      title={t('reminder.title', { prayer })}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <NotificationsDeniedNotice />
      <SwitchRow
        icon={PRAYER_ICONS[prayerKey]}
        title={t('reminder.remindAt', { time: formatTime(addMinutes(time, offsetMin), tz) })}
        subtitle={t('prayerAt', { prayer, time: formatTime(time, tz) })}
        value={isOn}
        isDisabled={isDisabled}
        onChange={setIsOn}
      />
      <Stepper
        label={t('reminder.offset')}
        value={offsetMin}
        valueText={formatOffset(offsetMin)}
        min={-MAX_REMINDER_OFFSET_MINUTES}
        max={MAX_REMINDER_OFFSET_MINUTES}
        onChange={setOffsetMin}
      />
      <ChipGroup>
        {PRESET_OFFSET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatOffset(minutes)}
            isSelected={minutes === offsetMin}
            onPress={() => setOffsetMin(minutes)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
