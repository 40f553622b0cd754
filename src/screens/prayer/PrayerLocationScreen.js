import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/kit';
import { LocationChooser } from '../../components/prayer/LocationChooser';
import { usePrayerSettingsStore } from '../../store/prayerSettings';
import { getLocationLabel } from '../../utils/locationLabels';

export function PrayerLocationScreen({ navigation }) {
  const { t } = useTranslation('prayer');
  const location = usePrayerSettingsStore((state) => state.location);
  const subtitle = location && getLocationLabel(location);
  return (
    <Screen header={<Header title={t('location.title')} subtitle={subtitle} />}>
      <LocationChooser onChosen={() => navigation.goBack()} />
    </Screen>
  );
}
