import { useAudioEngine } from './useAudioEngine';

/** The commands of the recitation player; see audio/playerControls.js. The object is stable. */
export function usePlayerControls() {
  return useAudioEngine().playerControls;
}
