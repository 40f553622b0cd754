import { formatUtcOffset } from '@rehal/domain/prayer/calendar';
import { MINUTE_MS } from '@rehal/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useZoneCityName } from '../../data/cities';
import { useFormatters } from '../../hooks/useFormatters';
import { useDeviceNow } from '../../hooks/useNow';
import { useServices } from '../../services/ServicesContext';
import { AppText, Column, ListCard, ListRow, SearchField, Sheet } from '../kit';
import { CityList } from './CityList';

function ZoneClock({ tz, nowMs }) {
  const { formatTime } = useFormatters();
  return (
    <Column style={styles.clock}>
      <AppText variant="bodyStrong">{formatTime(nowMs, tz)}</AppText>
      <AppText variant="caption" color="mutedText">
        {formatUtcOffset(nowMs, tz)}
      </AppText>
    </Column>
  );
}

function ZoneSearch({ onSelect }) {
  const { t } = useTranslation('prayer');
  const phoneTz = useServices().locale.getTimeZone();
  const phoneCityName = useZoneCityName(phoneTz);
  const nowMs = useDeviceNow(MINUTE_MS);
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        placeholder={t('location.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText === '' && (
        <ListCard>
          <ListRow
            icon="phone-portrait-outline"
            title={t('timeZone.phone')}
            subtitle={phoneCityName}
            trailing={<ZoneClock tz={phoneTz} nowMs={nowMs} />}
            onPress={() => onSelect(phoneTz)}
          />
        </ListCard>
      )}
      <CityList
        searchText={searchText}
        renderTrailing={({ tz }) => <ZoneClock tz={tz} nowMs={nowMs} />}
        onSelect={({ tz }) => onSelect(tz)}
      />
    </>
  );
}

/** Finds a zone by city. A choice calls `onSelect(tz)` with its IANA name, and then `onClose`. */
export function TimeZonePickerSheet({ isOpen, onClose, onSelect }) {
  const { t } = useTranslation('prayer');

  function handleSelect(tz) {
    Keyboard.dismiss();
    onSelect(tz);
    onClose();
  }

  return (
    <Sheet isTall title={t('timeZone.title')} isOpen={isOpen} onClose={onClose}>
      <ZoneSearch onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'flex-end' },
});
