import i18next, { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useLessonRemindersStore } from '../../store/lessonReminders';
import {
  useNotificationPermissionStore,
  useNotificationSettingsStore,
} from '../../store/notificationSettings';
import { usePrayerSettingsStore } from '../../store/prayerSettings';
import { showToast } from '../../store/toast';
import { rescheduleReminders } from '../../utils/reminders/rescheduleReminders';

/** Reschedules at launch and whenever an input of the plan may have changed. */
export function useReminderScheduler() {
  const services = useServices();

  useEffect(() => {
    function handleChange() {
      rescheduleReminders(services).catch(() => showToast(t('prayer:notifications.failed')));
    }

    handleChange();
    i18next.on('languageChanged', handleChange);
    // The zone, the clock format and the permissions change while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleChange();
    });
    const unsubscribeFunctions = [
      usePrayerSettingsStore.subscribe(handleChange),
      useLessonRemindersStore.subscribe(handleChange),
      useNotificationSettingsStore.subscribe(handleChange),
      useNotificationPermissionStore.subscribe((state, previousState) => {
        if (state.permission !== previousState.permission) handleChange();
      }),
    ];
    return () => {
      i18next.off('languageChanged', handleChange);
      appStateSubscription.remove();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }, [services]);
}
