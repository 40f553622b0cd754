import { Platform } from 'react-native';

const CHANNEL_ID = 'live-lesson';
// The drawable that the expo-notifications plugin generates.
const ICON_NAME = 'notification_icon';

// Keeps a stop behind its start, and the next start behind that stop.
let operationQueue = Promise.resolve();

/**
 * package.json excludes this library from the iOS build, where it would take over the notification
 * delegate of expo-notifications. The "audio" background mode keeps a call alive there.
 */
function loadNotifyKit() {
  return require('react-native-notify-kit');
}

function enqueueOperation(runOperation) {
  // Android can refuse the service. The call then continues while the app is in the foreground.
  operationQueue = operationQueue.then(runOperation).catch(() => {});
}

async function startService({ title, body }, stopped) {
  const { default: notifyKit, AndroidForegroundServiceType, AndroidImportance } = loadNotifyKit();
  notifyKit.registerForegroundService(() => stopped);
  // A press only has to open the app, but the library requires a handler.
  notifyKit.onBackgroundEvent(async () => {});
  await notifyKit.createChannel({ id: CHANNEL_ID, name: title, importance: AndroidImportance.LOW });
  await notifyKit.displayNotification({
    id: CHANNEL_ID,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: ICON_NAME,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
    },
  });
}

/**
 * Keeps Android from silencing the microphone in the background. `notice` is `{ title, body }`.
 * Call it in the foreground, with the microphone permission granted. Returns the stop function.
 */
export function keepAliveInBackground(notice) {
  if (Platform.OS !== 'android') return () => {};
  let finishTask;
  const stopped = new Promise((resolve) => {
    finishTask = resolve;
  });
  enqueueOperation(() => startService(notice, stopped));
  return () =>
    enqueueOperation(() => {
      finishTask();
      return loadNotifyKit().default.stopForegroundService();
    });
}
