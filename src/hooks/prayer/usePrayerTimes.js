import { getLocalDate } from '@rehal/domain/prayer/calendar';
import { findNextPrayer, listPrayerDays } from '@rehal/domain/prayerTimes';
import { MINUTE_MS, SECOND_MS } from '@rehal/domain/time';
import { useMemo } from 'react';
import { useDeviceNow } from '../useNow';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

// Prayer times are whole minutes, so nothing is recalculated within a minute.
function useMinuteStartMs() {
  return Math.floor(useDeviceNow(CLOCK_INTERVAL_MS) / MINUTE_MS) * MINUTE_MS;
}

/** Today in `tz`, as YYYY-MM-DD. */
export function useToday(tz) {
  const nowMs = useMinuteStartMs();
  return useMemo(() => getLocalDate(nowMs, tz), [nowMs, tz]);
}

export function usePrayerDay(settings, date) {
  return useMemo(() => listPrayerDays(settings, date, 1)[0], [settings, date]);
}

/** Returns `{ date, prayerKey, time, remainingMinutes }`. */
export function useNextPrayer(settings) {
  const nowMs = useMinuteStartMs();
  return useMemo(() => {
    const nextPrayer = findNextPrayer(settings, nowMs);
    return { ...nextPrayer, remainingMinutes: (nextPrayer.time - nowMs) / MINUTE_MS };
  }, [settings, nowMs]);
}
