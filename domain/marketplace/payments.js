import { DateTime } from 'luxon';
import { getEpochMs, resolveZoneName } from '../time.js';
import { isCancellationFree } from './lessons.js';

// The processor's checkout page ends by opening this link.
export const CHECKOUT_RETURN_URL = 'rehal://checkout-return';

/** The amount that the student gets back when `role` cancels `lesson` at `now`. */
export function calculateRefundAmount(lesson, role, now) {
  if (lesson.state !== 'booked') return 0;
  return role === 'tutor' || isCancellationFree(lesson, now) ? lesson.priceMinor : 0;
}

export function calculatePlatformFee(priceMinor, feePercent) {
  return Math.round((priceMinor * feePercent) / 100);
}

/** Returns YYYY-MM in the tutor's zone. */
export function getEarningsMonth(instant, tz) {
  const dateTime = DateTime.fromMillis(getEpochMs(instant), { zone: resolveZoneName(tz) });
  return dateTime.toISODate().slice(0, 'YYYY-MM'.length);
}
