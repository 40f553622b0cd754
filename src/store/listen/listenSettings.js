import { createAccountStore, createDeviceStore } from '../persistence';

export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 2];
// The pause to recite back, as a multiple of the verse's duration.
export const PAUSE_RATIOS = { off: 0, short: 1, medium: 1.5, long: 2 };

export const useListenSettingsStore = createDeviceStore('listenSettings', {
  speed: 1,
  pauseRatio: 0,
  continuesToNextSurah: false,
});

export const useLastPlayedStore = createAccountStore('lastPlayed', { verseKey: null });
