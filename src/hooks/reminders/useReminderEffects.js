import { useNotificationTaps } from './useNotificationTaps';
import { useReminderScheduler } from './useReminderScheduler';

export function useReminderEffects() {
  useReminderScheduler();
  useNotificationTaps();
}
