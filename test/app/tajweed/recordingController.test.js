import { AppState } from 'react-native';
import { createRecordingController } from '../../../src/audio/recordingController';
import { interruptAudio } from '../../../src/store/listen/audioFocus';
import { useToastStore } from '../../../src/store/toast';
import { createFakeServices } from '../support/fakeServices';

const MAX_DURATION_MS = 5000;

function createFakeRecorder() {
  let captureCount = 0;
  return {
    requestPermission: jest.fn(async () => true),
    deleteRecording: jest.fn(),
    startCapture: jest.fn(async () => {
      const startMs = Date.now();
      captureCount += 1;
      return {
        getStatus: () => ({ durationMs: Date.now() - startMs, levelDb: -25 }),
        finishCapture: async () => `file:///${captureCount}.m4a`,
      };
    }),
  };
}

function createController() {
  const services = createFakeServices({
    audio: { setSessionMode: jest.fn(async () => {}) },
    recorder: createFakeRecorder(),
  });
  const { store, attachOwner, actions } = createRecordingController(services, MAX_DURATION_MS);

  async function recordFor(durationMs) {
    await actions.startRecording();
    await jest.advanceTimersByTimeAsync(durationMs);
    await actions.stopRecording();
  }

  return {
    ...services,
    ...actions,
    recordFor,
    getState: store.getState,
    detachOwner: attachOwner(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('gives the file and its duration', async () => {
  const { recordFor, getState } = createController();
  await recordFor(2000);
  expect(getState().recording).toEqual({ uri: 'file:///1.m4a', durationMs: 2000 });
});

test('holds the recording session only while it records', async () => {
  const { recordFor, audio } = createController();
  await recordFor(2000);
  expect(audio.setSessionMode.mock.calls).toEqual([['recording'], ['playback']]);
});

test('reports the loudness from 0 to 1', async () => {
  const { recordFor, getState } = createController();
  await recordFor(1000);
  expect(getState().levels.at(-1)).toBe(0.5);
});

test('finishes by itself at maxDurationMs', async () => {
  const { startRecording, getState } = createController();
  await startRecording();
  await jest.advanceTimersByTimeAsync(2 * MAX_DURATION_MS);
  expect(getState()).toMatchObject({ status: 'idle', recording: { durationMs: MAX_DURATION_MS } });
});

test('keeps what was recorded when another sound starts', async () => {
  const { startRecording, getState } = createController();
  await startRecording();
  await jest.advanceTimersByTimeAsync(1000);
  interruptAudio();
  await jest.advanceTimersByTimeAsync(1000);
  expect(getState().recording.durationMs).toBe(1000);
});

test('keeps what was recorded when the app goes to the background', async () => {
  const { startRecording, getState } = createController();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  await startRecording();
  await jest.advanceTimersByTimeAsync(1000);
  handleAppState('background');
  await jest.advanceTimersByTimeAsync(1000);
  expect(getState().recording.durationMs).toBe(1000);
});

test('opens the microphone once for a double tap', async () => {
  const { startRecording, recorder } = createController();
  await Promise.all([startRecording(), startRecording()]);
  expect(recorder.startCapture).toHaveBeenCalledTimes(1);
});

test('deletes the file that a new recording replaces', async () => {
  const { recordFor, recorder } = createController();
  await recordFor(1000);
  await recordFor(1000);
  expect(recorder.deleteRecording.mock.calls).toEqual([['file:///1.m4a']]);
});

test('keeps the previous recording when the new one is too short', async () => {
  const { recordFor, getState } = createController();
  await recordFor(1000);
  await recordFor(100);
  expect(getState().recording.uri).toBe('file:///1.m4a');
});

test('reports a denied permission', async () => {
  const { startRecording, recorder, getState } = createController();
  recorder.requestPermission.mockResolvedValue(false);
  await startRecording();
  expect(getState()).toMatchObject({ status: 'idle', isPermissionDenied: true });
});

test('explains a microphone that fails to open', async () => {
  const { startRecording, recorder, getState } = createController();
  recorder.startCapture.mockRejectedValue(new Error('Failed to prepare recorder'));
  await startRecording();
  expect(getState().status).toBe('idle');
  expect(useToastStore.getState().toast.message).toMatch(/Couldn’t record/);
});

test('leaves no capture running when its owner unmounts during the permission prompt', async () => {
  const { startRecording, detachOwner, getState } = createController();
  const startPromise = startRecording();
  detachOwner();
  await startPromise;
  expect(getState()).toMatchObject({ status: 'idle', recording: null });
});
