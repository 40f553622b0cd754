import {
  getPrayerReminder,
  updatePrayerReminder,
  usePrayerSettingsStore,
} from '../../store/prayerSettings';
import { useNotificationPermission } from './useNotificationPermission';

/** A reminder counts as on only while notifications are allowed. The saved choice is kept. */
export function usePrayerReminder(prayerKey) {
  const { on, offsetMin } = usePrayerSettingsStore((state) => getPrayerReminder(state, prayerKey));
  const { isGranted, isDenied, requestPermission } = useNotificationPermission();

  async function setIsOn(isOn) {
    if (isOn && !isGranted && !(await requestPermission())) return;
    updatePrayerReminder(prayerKey, { on: isOn });
  }

  return {
    isOn: on && isGranted,
    isDisabled: isDenied,
    offsetMin,
    setIsOn,
    setOffsetMin: (minutes) => updatePrayerReminder(prayerKey, { offsetMin: minutes }),
  };
}
