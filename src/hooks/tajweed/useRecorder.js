import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createRecordingController } from '../../audio/recordingController';
import { useServices } from '../../services/ServicesContext';

/**
 * Records the microphone, and shows its own errors. Returns `startRecording`, `stopRecording`,
 * `discardRecording` and:
 * - `status`: "idle", "busy" (starting or stopping) or "recording"
 * - `durationMs` and `levels` (recent loudness, from 0 to 1) of the recording in progress
 * - `recording`: the last finished `{ uri, durationMs }`, or null
 * - `isPermissionDenied`
 *
 * Recording also finishes at `maxDurationMs`, when another sound starts, and when the app goes to the
 * background. The file is deleted when it is replaced or the caller unmounts, so copy it with
 * `files.importFile` to keep it.
 */
export function useRecorder({ maxDurationMs }) {
  const services = useServices();
  const { store, attachOwner, actions } = useMemo(
    () => createRecordingController(services, maxDurationMs),
    [services, maxDurationMs],
  );
  useEffect(() => attachOwner(), [attachOwner]);
  return { ...useStore(store), ...actions, maxDurationMs };
}
