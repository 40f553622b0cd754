import { useTranslation } from 'react-i18next';
import { Chip, EmptyState, IconButton, Screen, TabHeader } from '../../components/kit';
import { PrayerDayView } from '../../components/prayer/PrayerDayView';
import { usePrayerSettings } from '../../hooks/prayer/usePrayerSettings';
import { useSelectedDate } from '../../hooks/prayer/useSelectedDate';

export function PrayerScreen({ navigation }) {
  const { t } = useTranslation('prayer');
  const settings = usePrayerSettings();
  const [selectedDate, setSelectedDate] = useSelectedDate();

  const header = (
    <TabHeader title={t('common:tabs.Prayer')}>
      {selectedDate && (
        <Chip
          icon="today-outline"
          label={t('common:today')}
          onPress={() => setSelectedDate(null)}
        />
      )}
      {settings && (
        <IconButton
          icon="options-outline"
          label={t('settingsTitle')}
          onPress={() => navigation.navigate('PrayerSettings')}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {settings ? (
        <PrayerDayView
          settings={settings}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      ) : (
        <EmptyState
          icon="location-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          onAction={() => navigation.navigate('PrayerLocation')}
        />
      )}
    </Screen>
  );
}
