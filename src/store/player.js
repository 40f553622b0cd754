import { create } from 'zustand';

/**
 * What the recitation player highlights. It changes once per word, so every word on a screen can
 * subscribe. The position, which changes with every status, is in listen/playback.js.
 */
export const usePlayerStore = create(() => ({ verseKey: null, wordKey: null, isPlaying: false }));
