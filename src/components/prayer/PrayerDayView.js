import { POLAR_FALLBACK_DEGREES } from '@rehal/domain/prayer/solarTimes';
import { isIshaAfterMidnight } from '@rehal/domain/prayerTimes';
import { hasPrayerReminders } from '@rehal/domain/reminders';
import { useTranslation } from 'react-i18next';
import { useNextPrayer, usePrayerDay, useToday } from '../../hooks/prayer/usePrayerTimes';
import { Notice } from '../kit';
import { CalculationSummary } from './CalculationSummary';
import { DateSwitcher } from './DateSwitcher';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { NotificationsDeniedNotice } from './NotificationsDeniedNotice';
import { PrayerHero } from './PrayerHero';
import { PrayerTimetable } from './PrayerTimetable';

/** A null `selectedDate` stands for today, so the timetable moves on at midnight. */
export function PrayerDayView({ settings, selectedDate, onSelectDate }) {
  const { t } = useTranslation('prayer');
  const today = useToday(settings.tz);
  const nextPrayer = useNextPrayer(settings);
  const day = usePrayerDay(settings, selectedDate ?? today);
  return (
    <>
      <PrayerHero settings={settings} nextPrayer={nextPrayer} />
      <NotificationsDeniedNotice />
      {hasPrayerReminders(settings) && <ExactAlarmNotice />}
      <DateSwitcher
        date={day.date}
        today={today}
        onChange={(date) => onSelectDate(date === today ? null : date)}
      />
      <PrayerTimetable day={day} tz={settings.tz} nextPrayer={nextPrayer} />
      {day.isPolar && (
        <Notice tone="accent" message={t('polarNotice', { degrees: POLAR_FALLBACK_DEGREES })} />
      )}
      {isIshaAfterMidnight(day) && <Notice tone="accent" message={t('lateIshaNotice')} />}
      <CalculationSummary settings={settings} />
    </>
  );
}
