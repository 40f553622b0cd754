import { NO_REPEAT } from '@rehal/domain/playback/repeat';
import { getHighlight } from '@rehal/domain/playback/selectors';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { usePlayerStore } from '../player';

export const usePlaybackStore = create(() => ({
  // A state of the playback machine, or null while the player is closed.
  playback: null,
  // Differs from the preference while another reciter substitutes for a missing surah.
  reciterId: null,
  // Chosen in the player; it applies to each new playback until the player is closed.
  defaultRepeat: NO_REPEAT,
  isBuffering: false,
  error: null,
}));

export function getPlayback() {
  return usePlaybackStore.getState().playback;
}

export function setPlayback(playback) {
  usePlaybackStore.setState({ playback });
  const highlight = playback
    ? { ...getHighlight(playback), isPlaying: playback.isPlaying }
    : usePlayerStore.getInitialState();
  if (!shallow(highlight, usePlayerStore.getState())) usePlayerStore.setState(highlight);
}
