import { useEffect, useMemo } from 'react';
import { useAudioEngine } from './useAudioEngine';

/**
 * Plays short audio outside the recitation player, which pauses for it. Each play function resolves
 * to true when its clip played to the end, and to false when it was stopped, replaced or failed; it
 * shows its own error. The caller's clip stops when the caller unmounts.
 */
export function useClipPlayer() {
  const { clipPlayer } = useAudioEngine();
  const controls = useMemo(() => clipPlayer.createControls(), [clipPlayer]);
  useEffect(() => controls.stopClip, [controls]);
  return controls;
}
