import { addMinutes } from '@rehal/domain/time';

const FIRST_DELAY_MINUTES = 0.25;
const MAX_DELAY_MINUTES = 60;

/** Returns the new values of a row whose attempt failed at `now`. The delay doubles each time. */
export function scheduleRetry({ attemptCount }, now) {
  const delayMinutes = Math.min(FIRST_DELAY_MINUTES * 2 ** attemptCount, MAX_DELAY_MINUTES);
  return { attemptCount: attemptCount + 1, nextAttemptAt: addMinutes(now, delayMinutes) };
}
