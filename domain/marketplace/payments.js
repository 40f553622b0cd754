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

/** The amount that an administrator can still refund: what was kept for a lesson that is over. */
export function calculateRefundableAmount({ state, priceMinor, refundedMinor }) {
  return ['completed', 'cancelled_student'].includes(state) ? priceMinor - refundedMinor : 0;
}
