import { planReminders } from '@rehal/domain/reminders';
import { applyLanguagePreference } from '../../i18n/languagePreference';
import { useLessonRemindersStore } from '../../store/lessonReminders';
import {
  useNotificationPermissionStore,
  useNotificationSettingsStore,
} from '../../store/notificationSettings';
import { resolvePrayerSettings, usePrayerSettingsStore } from '../../store/prayerSettings';
import { loadStoredData } from '../../store/session';
import { createReminderNotifications, getChannelNames } from './reminderNotifications';

let previousRun = Promise.resolve();
let queuedRun = null;

function planNotifications(locale) {
  const prayerSettings = resolvePrayerSettings(usePrayerSettingsStore.getState());
  const reminders = planReminders({
    nowMs: Date.now(),
    prayerSettings,
    lessons: useLessonRemindersStore.getState().lessons,
    lessonLeadMinutes: useNotificationSettingsStore.getState().lessonLeadMinutes,
  });
  return createReminderNotifications(reminders, prayerSettings, locale);
}

async function replaceScheduledNotifications({ notifications, locale }) {
  await notifications.setChannels(getChannelNames());
  const permission = await notifications.getPermission();
  useNotificationPermissionStore.setState({ permission });

  const plannedNotifications = permission === 'granted' ? planNotifications(locale) : [];
  const plannedIds = new Set(plannedNotifications.map(({ id }) => id));
  // Cancelling first keeps the pending count within the system's limit throughout.
  for (const id of await notifications.listScheduledIds()) {
    if (!plannedIds.has(id)) await notifications.cancelNotification(id);
  }
  // Unchanged ones are scheduled again: Android drops alarms on a force stop, and makes an alarm
  // exact only if the permission is held at this moment.
  for (const notification of plannedNotifications) {
    await notifications.scheduleNotification(notification);
  }
}

/** Makes the pending notifications match the stores. Calls made during a run share one more run. */
export function rescheduleReminders(services) {
  queuedRun ??= previousRun.then(() => {
    queuedRun = null;
    return replaceScheduledNotifications(services);
  });
  // The caller handles the failure, which must not prevent later runs.
  previousRun = queuedRun.catch(() => {});
  return queuedRun;
}

/** For the background task, which can run before the app has loaded its stores. */
export async function rescheduleStoredReminders(services) {
  await loadStoredData(services);
  await applyLanguagePreference(services);
  await rescheduleReminders(services);
}
