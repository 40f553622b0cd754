import { DEFAULT_READER_PREFERENCES } from '@rehal/domain/readerPreferences';
import { createDeviceStore } from './persistence';

export const usePreferencesStore = createDeviceStore('preferences', {
  ...DEFAULT_READER_PREFERENCES,
  theme: 'system',
  hasCompletedOnboarding: false,
});

export function updatePreferences(changes) {
  usePreferencesStore.setState(changes);
}
