import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../../../src/services/notifications';

jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const NOTIFICATION = { id: 'prayer/2027-01-09/fajr', channelId: 'prayer', title: 'Fajr' };

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios', '18.0');
});

test.each([
  ['iOS before the prompt', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['iOS provisional', { status: 'undetermined', canAskAgain: true, ios: { status: 3 } }, 'granted'],
  ['an accepted prompt', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['Android 13 before the prompt', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['Android 13 switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission for %s', async (title, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('schedules with a typed date trigger, without which it would fire at once', async () => {
  const fireAt = new Date(Date.now() + 60_000);
  await notifications.scheduleNotification({ ...NOTIFICATION, fireAt });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: NOTIFICATION.id,
    content: { title: 'Fajr', sound: true },
    trigger: { type: 'date', date: fireAt, channelId: 'prayer' },
  });
});

test('skips a date that has just passed, which iOS would reject', async () => {
  await notifications.scheduleNotification({ ...NOTIFICATION, fireAt: new Date() });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('shows a notification while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('delivers the tap that launched the app once', () => {
  let lastResponse = { notification: { request: { content: { data: { lessonId: 'first' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[{ lessonId: 'first' }]]);
});

test('creates high-importance channels on Android', async () => {
  setPlatform('android', 34);
  await notifications.setChannels({ prayer: 'Prayer reminders' });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('prayer', {
    name: 'Prayer reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test.each([
  ['android', 31, true],
  ['android', 30, false],
  ['ios', '31.0', false],
])('on %s %s, hasExactAlarmSetting is %s', (name, version, expected) => {
  setPlatform(name, version);
  expect(notifications.hasExactAlarmSetting()).toBe(expected);
});

test("opens the app's own exact-alarm setting", () => {
  notifications.openExactAlarmSettings();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.rehal.mobile',
  });
});

test('clears the notification tray', async () => {
  await notifications.dismissDeliveredNotifications();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
