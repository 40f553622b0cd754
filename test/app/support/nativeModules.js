// The native sides that the production entry needs beyond jest-expo's own mocks.
jest.mock('expo-asset', () => ({
  Asset: {
    // The file system is in memory, so the "downloaded" file holds the path of the real one.
    fromModule(assetPath) {
      const { File, Paths } = require('expo-file-system');
      const { name } = require('node:path').parse(assetPath);
      const file = new File(Paths.cache, name);
      return {
        name,
        hash: name,
        localUri: file.uri,
        downloadAsync: async () => file.write(assetPath),
      };
    },
  },
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name, options, directory) {
    const { File } = require('expo-file-system');
    const { databases } = require('./fakeServices').createFakeServices();
    const { getRows } = await databases.openBundledDatabase(new File(directory, name).textSync());
    return { getAllAsync: getRows };
  },
}));
jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  ...require('../../fakes/fakeExpoAudio'),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
    requestMicrophonePermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  dismissAllNotificationsAsync: async () => {},
  getAllScheduledNotificationsAsync: async () => [],
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'device-token' }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  requestPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  scheduleNotificationAsync: async () => {},
  setNotificationChannelAsync: async () => {},
  setNotificationHandler() {},
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({
  start() {},
  stop() {},
  setForceSpeakerphoneOn() {},
}));
jest.mock('react-native-webrtc', () => ({ mediaDevices: {}, RTCView: 'RTCView' }));
