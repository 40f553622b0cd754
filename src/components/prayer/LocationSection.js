import { useNavigation } from '@react-navigation/native';
import { formatUtcOffset } from '@rehal/domain/prayer/calendar';
import { MINUTE_MS } from '@rehal/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useZoneCityName } from '../../data/cities';
import { useDeviceNow } from '../../hooks/useNow';
import { updatePrayerSettings, usePrayerSettingsStore } from '../../store/prayerSettings';
import { getLocationLabel } from '../../utils/locationLabels';
import { ListCard, ListRow } from '../kit';
import { TimeZonePickerSheet } from './TimeZonePickerSheet';

export function LocationSection() {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const location = usePrayerSettingsStore((state) => state.location);
  const city = useZoneCityName(location.tz);
  const offset = formatUtcOffset(useDeviceNow(MINUTE_MS), location.tz);
  const [isZonePickerOpen, setIsZonePickerOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="location-outline"
          title={t('location.title')}
          subtitle={getLocationLabel(location)}
          onPress={() => navigation.navigate('PrayerLocation')}
        />
        <ListRow
          icon="globe-outline"
          tone="audio"
          title={t('timeZone.title')}
          subtitle={t('zoneCaption', { city, offset })}
          onPress={() => setIsZonePickerOpen(true)}
        />
      </ListCard>
      <TimeZonePickerSheet
        isOpen={isZonePickerOpen}
        onClose={() => setIsZonePickerOpen(false)}
        onSelect={(tz) => updatePrayerSettings({ location: { ...location, tz } })}
      />
    </>
  );
}
