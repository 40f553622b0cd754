import { applyCountryDefaults, DEFAULT_HIGH_LATITUDE_RULE } from '@rehal/domain/prayer/methods';
import { hasCorrections } from '@rehal/domain/prayerTimes';
import { t } from 'i18next';
import { createDeviceStore } from './persistence';
import { showToast } from './toast';

const DEFAULT_REMINDER = { on: false, offsetMin: 0 };

export const usePrayerSettingsStore = createDeviceStore('prayerSettings', {
  // See `createCityLocation` in domain/prayer/locations.js.
  location: null,
  // null follows the location's country.
  method: null,
  asrSchool: null,
  highLatitudeRule: DEFAULT_HIGH_LATITUDE_RULE,
  // Both are keyed by prayer key.
  corrections: {},
  reminders: {},
});

/** Returns the flat settings that the domain rules take, or null until a location is chosen. */
export function resolvePrayerSettings({ location, ...choices }) {
  return location && applyCountryDefaults({ ...location, ...choices });
}

export function getPrayerReminder({ reminders }, prayerKey) {
  return reminders[prayerKey] ?? DEFAULT_REMINDER;
}

export function updatePrayerSettings(changes) {
  usePrayerSettingsStore.setState(changes);
}

export function updatePrayerReminder(prayerKey, changes) {
  usePrayerSettingsStore.setState((state) => {
    const reminder = { ...getPrayerReminder(state, prayerKey), ...changes };
    return { reminders: { ...state.reminders, [prayerKey]: reminder } };
  });
}

export function setPrayerCorrection(prayerKey, minutes) {
  usePrayerSettingsStore.setState(({ corrections }) => ({
    corrections: { ...corrections, [prayerKey]: minutes },
  }));
}

export function clearPrayerCorrections() {
  const { corrections } = usePrayerSettingsStore.getState();
  if (!hasCorrections({ corrections })) return;
  updatePrayerSettings({ corrections: {} });
  showToast(t('prayer:corrections.cleared'), {
    label: t('undo'),
    onPress: () => updatePrayerSettings({ corrections }),
  });
}

export function setPrayerLocation(location) {
  const previousLocation = usePrayerSettingsStore.getState().location;
  // One mosque's corrections would make another city's times wrong.
  if (location.cityLabel !== previousLocation?.cityLabel) clearPrayerCorrections();
  updatePrayerSettings({ location });
}
