import { SECOND_MS } from '@rehal/domain/time';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Android 12 introduced the permission for exact alarms.
const EXACT_ALARM_API_LEVEL = 31;
// iOS drops the fraction of a second, and rejects a date that has passed when the call arrives.
const MIN_SCHEDULING_LEAD_MS = 2 * SECOND_MS;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function parsePermission({ status, granted, canAskAgain, ios }) {
  const isProvisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (status === 'granted' || isProvisional) return 'granted';
  // Android 13 reports "denied" before the first prompt. It sets `granted` beside "denied" when the
  // app holds the permission but its notifications are switched off, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Creates or renames the Android channels in `{ channelId: name }`. */
async function setChannels(namesById) {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(namesById)) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { name, importance });
  }
}

/** Replaces the pending notification that has the same `id`. */
async function scheduleNotification({ id, fireAt, channelId, title, body, data }) {
  if (fireAt - Date.now() < MIN_SCHEDULING_LEAD_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
  });
}

/** Calls `listener(data)` for each tap, including the one that launched the app. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const notifications = {
  /** Both resolve to "granted", "undetermined", or "denied" once no prompt can be shown. */
  getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => parsePermission(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  hasExactAlarmSetting: () =>
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL,
  openExactAlarmSettings: () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    }),
  setChannels,
  scheduleNotification,
  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
  subscribeToTaps,
};
