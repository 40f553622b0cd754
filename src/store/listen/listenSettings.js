import { createAccountStore, createDeviceStore } from '../persistence';

export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 2];
// The pause to recite back, as a multiple of the verse's duration. 0 turns it off.
export const PAUSE_RATIOS = [0, 1, 1.5, 2];

export const useListenSettingsStore = createDeviceStore('listenSettings', {
  speed: 1,
  pauseRatio: 0,
  continuesToNextSurah: false,
});

export const useLastPlayedStore = createAccountStore('lastPlayed', { verseKey: null });
