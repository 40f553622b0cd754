/** Names what happens to a lesson's money when its participant with `role` deletes the account. */
export function getRefundOutcome({ lesson, role, refundMinor }) {
  if (lesson.state === 'pending_payment' || lesson.priceMinor === 0) return 'unpaid';
  if (role === 'tutor') return 'studentRefunded';
  return refundMinor > 0 ? 'refunded' : 'forfeited';
}
