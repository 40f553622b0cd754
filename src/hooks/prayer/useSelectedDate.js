import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * State for the browsed date, where null is today. It resets when the app is left, so that
 * someone who returns for a quick look never reads another day's times.
 */
export function useSelectedDate() {
  const [selectedDate, setSelectedDate] = useState(null);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setSelectedDate(null);
    });
    return () => subscription.remove();
  }, []);
  return [selectedDate, setSelectedDate];
}
