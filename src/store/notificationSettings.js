import { DEFAULT_LESSON_LEAD_MINUTES } from '@rehal/domain/reminders';
import { create } from 'zustand';
import { createDeviceStore } from './persistence';

export const useNotificationSettingsStore = createDeviceStore('notificationSettings', {
  lessonLeadMinutes: DEFAULT_LESSON_LEAD_MINUTES,
  // expo-notifications cannot read whether Android allows exact alarms.
  hasOpenedExactAlarmSettings: false,
});

/** `permission` is "undetermined", "granted" or "denied", as last read from the system. */
export const useNotificationPermissionStore = create(() => ({ permission: 'undetermined' }));

export function setLessonLeadEnabled(leadMin, isEnabled) {
  useNotificationSettingsStore.setState(({ lessonLeadMinutes }) => {
    const otherLeadMinutes = lessonLeadMinutes.filter((minutes) => minutes !== leadMin);
    return { lessonLeadMinutes: isEnabled ? [...otherLeadMinutes, leadMin] : otherLeadMinutes };
  });
}
