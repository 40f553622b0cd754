import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createRecordingPlayer } from '../../audio/recordingPlayer';
import { useServices } from '../../services/ServicesContext';

/**
 * Plays the recording at `{ uri, headers }`, and shows its own errors. Returns `{ isPlaying,
 * isLoading, positionMs, durationMs, togglePlayback, seekTo }`. `durationMs` is 0 until the first play.
 */
export function useRecordingPlayer({ uri, headers }) {
  const services = useServices();
  // Callers build `headers` anew on every render, so the source is compared by value.
  const sourceJson = JSON.stringify({ uri, headers });
  const { store, releasePlayer, togglePlayback, seekTo } = useMemo(
    () => createRecordingPlayer(services, JSON.parse(sourceJson)),
    [services, sourceJson],
  );
  useEffect(() => releasePlayer, [releasePlayer]);
  return { ...useStore(store), togglePlayback, seekTo };
}
