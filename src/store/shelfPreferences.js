import { createDeviceStore } from './persistence';

// In points.
export const ARTICLE_FONT_SIZE_RANGE = { min: 14, max: 26 };

export const useShelfPreferencesStore = createDeviceStore('shelfPreferences', { fontSize: 17 });

export function setArticleFontSize(fontSize) {
  useShelfPreferencesStore.setState({ fontSize });
}
