import { recorder } from '../../../src/services/recorder';

let mockNativeRecorder;

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn(() => mockNativeRecorder) },
  requestRecordingPermissionsAsync: async () => ({ status: 'denied', granted: false }),
}));

const FILE_URI = 'file:///cache/Audio/recording.m4a';

/** Like Android's: `record` needs a prepared recorder, and a released one cannot be read. */
function installNativeRecorder() {
  let state = 'idle';
  mockNativeRecorder = {
    prepareToRecordAsync: jest.fn(async () => {
      state = 'prepared';
    }),
    record() {
      if (state === 'prepared') state = 'recording';
    },
    pause() {
      state = 'paused';
    },
    async stop() {
      state = 'idle';
    },
    release: jest.fn(() => {
      state = 'released';
    }),
    getStatus: () => ({ durationMillis: 1200, ...(state === 'recording' && { metering: -12 }) }),
    get uri() {
      if (state === 'released')
        throw new Error('Cannot use shared object that was already released');
      return FILE_URI;
    },
  };
  return mockNativeRecorder;
}

test('asks the native constructor for AAC in M4A', async () => {
  installNativeRecorder();
  await recorder.startCapture();
  const { AudioRecorder } = jest.requireMock('expo-audio').AudioModule;
  expect(AudioRecorder.mock.lastCall[0]).toMatchObject({ extension: '.m4a', outputFormat: 'aac ' });
});

test('reports the duration and the level', async () => {
  installNativeRecorder();
  const capture = await recorder.startCapture();
  expect(capture.getStatus()).toEqual({ durationMs: 1200, levelDb: -12 });
});

test('reports silence while the system has paused the capture', async () => {
  const nativeRecorder = installNativeRecorder();
  const capture = await recorder.startCapture();
  nativeRecorder.pause();
  expect(capture.getStatus().levelDb).toBe(-Infinity);
});

test('gives the file before it releases the recorder', async () => {
  const { release } = installNativeRecorder();
  const capture = await recorder.startCapture();
  expect(await capture.finishCapture()).toBe(FILE_URI);
  expect(release).toHaveBeenCalled();
});

test('releases a recorder that fails to prepare', async () => {
  const { prepareToRecordAsync, release } = installNativeRecorder();
  prepareToRecordAsync.mockRejectedValue(new Error('Failed to prepare recorder'));
  await expect(recorder.startCapture()).rejects.toThrow('Failed to prepare recorder');
  expect(release).toHaveBeenCalled();
});

test('resolves to false when the permission is denied', async () => {
  expect(await recorder.requestPermission()).toBe(false);
});
