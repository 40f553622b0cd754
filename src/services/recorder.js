import { AudioModule, RecordingPresets, requestRecordingPermissionsAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

// AAC in M4A, which both platforms play. One voice at this rate is under 5 MB for ten minutes.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  // The native constructor reads the codec from the top level.
  ...RecordingPresets.HIGH_QUALITY[Platform.OS],
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Resolves to `{ getStatus(), finishCapture() }` once the microphone is live. */
async function startCapture() {
  const nativeRecorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await nativeRecorder.prepareToRecordAsync();
    nativeRecorder.record();
  } catch (error) {
    nativeRecorder.release();
    throw error;
  }

  return {
    /** `levelDb` is 0 at full scale. The system pauses a capture while the app is in the background. */
    getStatus() {
      const { durationMillis, metering = -Infinity } = nativeRecorder.getStatus();
      return { durationMs: durationMillis, levelDb: metering };
    },

    /** Resolves to the URI of a temporary file. */
    async finishCapture() {
      try {
        await nativeRecorder.stop();
        return nativeRecorder.uri;
      } finally {
        nativeRecorder.release();
      }
    },
  };
}

export const recorder = {
  startCapture,
  /** Resolves to whether the app may use the microphone. */
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),

  deleteRecording(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
