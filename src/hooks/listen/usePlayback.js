import { useShallow } from 'zustand/shallow';
import { usePlaybackStore } from '../../store/listen/playback';

/**
 * Returns `selectValue(playback)`, or null while the player is closed. The state changes with every
 * status, so the result is compared shallowly.
 */
export function usePlayback(selectValue) {
  return usePlaybackStore(useShallow(({ playback }) => playback && selectValue(playback)));
}
