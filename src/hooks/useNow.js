import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServerClockStore } from '../store/serverClock';

/** The phone's time in epoch milliseconds, updated every `intervalMs`. */
export function useDeviceNow(intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNowMs(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return nowMs;
}

/** The server's time, for every deadline that the server enforces. */
export function useServerNow(intervalMs) {
  return useDeviceNow(intervalMs) + useServerClockStore((state) => state.offsetMs);
}
