import { setImmediate as flushPromises } from 'node:timers/promises';

const NOTICE = { title: 'Live lesson', body: 'Tap to return.' };
// ServiceInfo.FOREGROUND_SERVICE_TYPE_MICROPHONE in the Android SDK.
const MICROPHONE_SERVICE_TYPE = 128;

/** The library's own JavaScript runs, with its validation. Only its native module is replaced. */
function loadService(platformName) {
  jest.resetModules();
  const { Platform, TurboModuleRegistry } = require('react-native');
  Platform.OS = platformName;
  const nativeModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
  };
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) =>
      name === 'NotifeeApiModule' ? nativeModule : getEnforcing(name),
    );
  return { nativeModule, ...require('../../../src/services/call/foregroundService') };
}

test('starts a microphone foreground service on Android', async () => {
  const { keepAliveInBackground, nativeModule } = loadService('android');
  keepAliveInBackground(NOTICE);
  await flushPromises();
  expect(nativeModule.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [MICROPHONE_SERVICE_TYPE],
  });
});

test('an immediate stop waits for the start', async () => {
  const { keepAliveInBackground, nativeModule } = loadService('android');
  const stopService = keepAliveInBackground(NOTICE);
  stopService();
  await flushPromises();
  const [startOrder] = nativeModule.displayNotification.mock.invocationCallOrder;
  const [stopOrder] = nativeModule.stopForegroundService.mock.invocationCallOrder;
  expect(stopOrder).toBeGreaterThan(startOrder);
});

test('never evaluates the library on iOS, where it is not linked', async () => {
  const evaluateLibrary = jest.fn();
  jest.doMock('react-native-notify-kit', evaluateLibrary);
  const stopService = loadService('ios').keepAliveInBackground(NOTICE);
  stopService();
  await flushPromises();
  jest.dontMock('react-native-notify-kit');
  expect(evaluateLibrary).not.toHaveBeenCalled();
});
