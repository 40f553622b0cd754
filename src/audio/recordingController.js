import { clampNumber } from '@rehal/domain/numbers';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { acquireAudioFocus } from '../store/listen/audioFocus';
import { showErrorToast } from '../utils/errorMessages';

const POLL_INTERVAL_MS = 100;
// Android leaves an unplayable file when a recording stops as soon as it has started.
const MIN_DURATION_MS = 400;
const SILENCE_DB = -50;
const WAKE_LOCK_TAG = 'recording';
const SILENT_LEVELS = Array(32).fill(0);

/** The state and actions behind `useRecorder`, which documents them. */
export function createRecordingController({ audio, keepAwake, recorder }, maxDurationMs) {
  const store = createStore(() => ({
    status: 'idle',
    durationMs: 0,
    levels: SILENT_LEVELS,
    recording: null,
    isPermissionDenied: false,
  }));
  let capture = null;
  let pollTimer = null;
  let isAttached = true;

  function replaceRecording(recording) {
    const previousRecording = store.getState().recording;
    store.setState({ recording });
    if (previousRecording) recorder.deleteRecording(previousRecording.uri);
  }

  async function returnToIdle() {
    await audio.setSessionMode('playback').catch(showErrorToast);
    store.setState({ status: 'idle' });
  }

  function pollCapture() {
    const { durationMs, levelDb } = capture.getStatus();
    const level = clampNumber(1 - levelDb / SILENCE_DB, 0, 1);
    store.setState(({ levels }) => ({ durationMs, levels: [...levels.slice(1), level] }));
    if (durationMs + POLL_INTERVAL_MS > maxDurationMs) stopRecording();
  }

  async function saveCapture() {
    const durationMs = Math.min(capture.getStatus().durationMs, maxDurationMs);
    const uri = await capture.finishCapture();
    if (isAttached && durationMs >= MIN_DURATION_MS) return replaceRecording({ uri, durationMs });
    recorder.deleteRecording(uri);
    if (isAttached) showErrorToast({ code: 'recording_too_short' });
  }

  async function stopRecording() {
    if (store.getState().status !== 'recording') return;
    clearInterval(pollTimer);
    keepAwake.releaseWakeLock(WAKE_LOCK_TAG);
    store.setState({ status: 'busy' });
    await saveCapture().catch(() => showErrorToast({ code: 'recording_failed' }));
    await returnToIdle();
  }

  async function beginCapture() {
    const isPermitted = await recorder.requestPermission();
    store.setState({ isPermissionDenied: !isPermitted });
    if (!isPermitted) return store.setState({ status: 'idle' });
    acquireAudioFocus(stopRecording);
    await audio.setSessionMode('recording');
    capture = await recorder.startCapture();
    keepAwake.acquireWakeLock(WAKE_LOCK_TAG);
    pollTimer = setInterval(pollCapture, POLL_INTERVAL_MS);
    store.setState({ status: 'recording', durationMs: 0, levels: SILENT_LEVELS });
    // The owner may have unmounted while the permission prompt was open.
    if (!isAttached) await stopRecording();
  }

  async function startRecording() {
    if (store.getState().status !== 'idle') return;
    store.setState({ status: 'busy' });
    try {
      await beginCapture();
    } catch {
      showErrorToast({ code: 'recording_failed' });
      await returnToIdle();
    }
  }

  // The system can end a background app at any time, and an unfinished M4A file is unplayable.
  function handleAppState(appState) {
    if (appState === 'background') stopRecording();
  }

  /** Returns the function that turns the microphone off and deletes the file. */
  function attachOwner() {
    isAttached = true;
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      subscription.remove();
      isAttached = false;
      stopRecording();
      replaceRecording(null);
    };
  }

  const discardRecording = () => replaceRecording(null);
  return { store, attachOwner, actions: { startRecording, stopRecording, discardRecording } };
}
