import { createCityLocation } from '@rehal/domain/prayer/locations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { setPrayerLocation } from '../../store/prayerSettings';
import { Button, SearchField } from '../kit';
import { CityList } from './CityList';
import { CoordinatesSheet } from './CoordinatesSheet';
import { DeviceLocationButton } from './DeviceLocationButton';

/** Saves the phone's location, a city or typed coordinates, and then calls `onChosen`. */
export function LocationChooser({ onChosen }) {
  const { t } = useTranslation('prayer');
  const { locale } = useServices();
  const [searchText, setSearchText] = useState('');
  const [isCoordinatesOpen, setIsCoordinatesOpen] = useState(false);

  function saveLocation(location) {
    setPrayerLocation(location);
    Keyboard.dismiss();
    onChosen();
  }

  return (
    <>
      <SearchField
        placeholder={t('location.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText === '' && <DeviceLocationButton onLocate={saveLocation} />}
      <CityList
        searchText={searchText}
        suggestionTz={locale.getTimeZone()}
        onSelect={(city) => saveLocation(createCityLocation(city))}
      />
      <Button
        variant="text"
        icon="keypad-outline"
        label={t('coordinates.title')}
        onPress={() => setIsCoordinatesOpen(true)}
      />
      <CoordinatesSheet
        isOpen={isCoordinatesOpen}
        onClose={() => setIsCoordinatesOpen(false)}
        onLocate={saveLocation}
      />
    </>
  );
}
