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
  const isOn = on && isGranted;

  async function setIsOn(shouldBeOn) {
    if (shouldBeOn && !isGranted && !(await requestPermission())) return;
    updatePrayerReminder(prayerKey, { on: shouldBeOn });
  }

  /** Choosing a time also turns the reminder on. */
  function setOffsetMin(minutes) {
    updatePrayerReminder(prayerKey, { offsetMin: minutes });
    if (!isOn && !isDenied) setIsOn(true);
  }

  return {
    isOn,
    isDisabled: isDenied,
    offsetMin,
    setIsOn,
    setOffsetMin,
  };
}
