import { removeNotificationBanners, showNotificationBanner } from './notificationBanner';
import { NOTIFICATION_PERMISSION_KEY, SCHEDULED_NOTIFICATIONS_KEY } from './storedNotifications';

const DELIVERY_INTERVAL_MS = 1000;
const tapListeners = new Set();

function readSchedule() {
  return JSON.parse(localStorage.getItem(SCHEDULED_NOTIFICATIONS_KEY)) ?? [];
}

function writeSchedule(schedule) {
  localStorage.setItem(SCHEDULED_NOTIFICATIONS_KEY, JSON.stringify(schedule));
}

function removeFromSchedule(id) {
  writeSchedule(readSchedule().filter((notification) => notification.id !== id));
}

function deliverDueNotifications() {
  const dueNotifications = readSchedule().filter(({ fireAt }) => new Date(fireAt) <= Date.now());
  for (const notification of dueNotifications) {
    removeFromSchedule(notification.id);
    showNotificationBanner(notification, () => {
      for (const listener of tapListeners) listener(notification.data);
    });
  }
}

// Delivery runs only in a page that shows the app, and not in the desktop page around it.
function subscribeToTaps(listener) {
  const timer = setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);
  tapListeners.add(listener);
  return () => {
    clearInterval(timer);
    tapListeners.delete(listener);
  };
}

async function getPermission() {
  return localStorage.getItem(NOTIFICATION_PERMISSION_KEY) ?? 'undetermined';
}

/** Simulates a user who accepts the prompt. */
async function requestPermission() {
  if ((await getPermission()) === 'undetermined') {
    localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
  }
  return getPermission();
}

/** Simulates a user who allows notifications in the system settings and returns to the app. */
async function openSettings() {
  localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
  document.dispatchEvent(new Event('visibilitychange'));
}

export const notifications = {
  getPermission,
  requestPermission,
  openSettings,
  hasExactAlarmSetting: () => false,
  setChannels: async () => {},
  async scheduleNotification(notification) {
    removeFromSchedule(notification.id);
    writeSchedule([...readSchedule(), notification]);
  },
  listScheduledIds: async () => readSchedule().map(({ id }) => id),
  cancelNotification: async (id) => removeFromSchedule(id),
  dismissDeliveredNotifications: async () => removeNotificationBanners(),
  subscribeToTaps,
};
