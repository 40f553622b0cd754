import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { DeviceEventEmitter } from 'react-native';
import { haptics } from '../../../src/services/haptics';
import { identifiers } from '../../../src/services/identifiers';
import { keepAwake } from '../../../src/services/keepAwake';
import { locale } from '../../../src/services/locale';
import { network } from '../../../src/services/network';
import { sharing } from '../../../src/services/sharing';
import { splashScreen } from '../../../src/services/splashScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  // Older Android versions report Indonesian's `languageCode` as "in".
  getLocales: () => [{ languageTag: 'id-ID', languageCode: 'in' }],
  getCalendars: () => [{ timeZone: 'Asia/Jakarta', uses24hourClock: false }],
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) =>
    require('react-native').DeviceEventEmitter.addListener('networkState', listener),
}));

test('reads the language from the language tag', () => {
  expect(locale.listLanguageCodes()).toEqual(['id']);
});

test("follows the phone's 12-hour setting", () => {
  expect(locale.uses24HourClock()).toBe(false);
});

test('reports connection changes until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = network.subscribeToConnection(listener);
  DeviceEventEmitter.emit('networkState', { isConnected: false });
  unsubscribe();
  DeviceEventEmitter.emit('networkState', { isConnected: true });
  expect(listener.mock.calls).toEqual([[false]]);
});

test('omits the events in which Android repeats the connection state', () => {
  const listener = jest.fn();
  const unsubscribe = network.subscribeToConnection(listener);
  for (const isConnected of [true, true, false, true]) {
    DeviceEventEmitter.emit('networkState', { isConnected });
  }
  unsubscribe();
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('shares a file by the file URI that Android requires', async () => {
  await sharing.shareFile('export.json', 'application/json');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.*\/export\.json$/), {
    mimeType: 'application/json',
  });
});

test('copies text to the clipboard', async () => {
  await sharing.copyText('2:255');
  expect(setStringAsync).toHaveBeenCalledWith('2:255');
});

test('signals success with the success haptic', async () => {
  await haptics.signalSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('creates a different id on each call', () => {
  expect(identifiers.createId()).not.toBe(identifiers.createId());
});

test("hashes text as the server does, with FIPS 180's example", async () => {
  expect(await identifiers.hashText('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('keeps the splash screen until the app hides it', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
  splashScreen.hideSplashScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});

test('releases a wake lock by the tag that acquired it', async () => {
  await keepAwake.acquireWakeLock('reader');
  await keepAwake.releaseWakeLock('reader');
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('reader');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('reader');
});
