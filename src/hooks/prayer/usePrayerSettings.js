import { useMemo } from 'react';
import { resolvePrayerSettings, usePrayerSettingsStore } from '../../store/prayerSettings';

/** The settings that the domain rules take, or null until a location is chosen. */
export function usePrayerSettings() {
  const state = usePrayerSettingsStore();
  return useMemo(() => resolvePrayerSettings(state), [state]);
}
