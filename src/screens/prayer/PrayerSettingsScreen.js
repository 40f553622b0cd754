import { isHighLatitude } from '@rehal/domain/prayer/methods';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, Screen } from '../../components/kit';
import { AsrSchoolSection } from '../../components/prayer/AsrSchoolSection';
import { CalculationSection } from '../../components/prayer/CalculationSection';
import { HighLatitudeSection } from '../../components/prayer/HighLatitudeSection';
import { LocationPromptCard } from '../../components/prayer/LocationPromptCard';
import { LocationSection } from '../../components/prayer/LocationSection';
import { usePrayerSettings } from '../../hooks/prayer/usePrayerSettings';

export function PrayerSettingsScreen({ navigation }) {
  const { t } = useTranslation('prayer');
  const settings = usePrayerSettings();
  const header = (
    <Header title={t('settingsTitle')}>
      <IconButton
        icon="notifications-outline"
        label={t('notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      {settings ? (
        <>
          <LocationSection />
          <CalculationSection settings={settings} />
          <AsrSchoolSection settings={settings} />
          {isHighLatitude(settings.lat) && <HighLatitudeSection settings={settings} />}
        </>
      ) : (
        <LocationPromptCard />
      )}
    </Screen>
  );
}
