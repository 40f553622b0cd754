import { useTranslation } from 'react-i18next';
import { usePrayerSettings } from '../../hooks/prayer/usePrayerSettings';
import { usePrayerDay, useToday } from '../../hooks/prayer/usePrayerTimes';
import { AppText, Section } from '../kit';
import { LocationPromptCard } from './LocationPromptCard';
import { PrayerTimetable } from './PrayerTimetable';

function TodayTimetable({ settings }) {
  const day = usePrayerDay(settings, useToday(settings.tz));
  return <PrayerTimetable day={day} tz={settings.tz} />;
}

export function PrayerReminderSection() {
  const { t } = useTranslation('prayer');
  const settings = usePrayerSettings();
  return (
    <Section title={t('notifications.prayers')}>
      {settings ? <TodayTimetable settings={settings} /> : <LocationPromptCard />}
      <AppText variant="caption" color="mutedText">
        {t('notifications.horizon')}
      </AppText>
    </Section>
  );
}
