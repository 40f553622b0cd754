export function useReminderEffects() {}
