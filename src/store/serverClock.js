import { createDeviceStore } from './persistence';

// A smaller difference is network latency, not clock error.
const OFFSET_TOLERANCE_MS = 2000;

export const useServerClockStore = createDeviceStore('serverClock', { offsetMs: 0 });

export function recordServerTime(serverTimeMs) {
  const offsetMs = serverTimeMs - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

export function getServerNowMs() {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
