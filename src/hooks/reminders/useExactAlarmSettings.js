import { useServices } from '../../services/ServicesContext';
import { useNotificationSettingsStore } from '../../store/notificationSettings';
import { showErrorToast } from '../../utils/errorMessages';

/** Android's "Alarms & reminders" screen. Returning from it reschedules, as every return does. */
export function useExactAlarmSettings() {
  const { notifications } = useServices();
  const hasOpened = useNotificationSettingsStore((state) => state.hasOpenedExactAlarmSettings);

  function openSettings() {
    useNotificationSettingsStore.setState({ hasOpenedExactAlarmSettings: true });
    notifications.openExactAlarmSettings().catch(showErrorToast);
  }

  return { isAvailable: notifications.hasExactAlarmSetting(), hasOpened, openSettings };
}
