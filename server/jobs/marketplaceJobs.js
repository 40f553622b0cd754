import { expireUnpaidBookings } from '../services/marketplace/bookingStates.js';
import { completeOverdueLessons } from '../services/marketplace/lessonCompletion.js';
import { settlePayments } from '../services/marketplace/paymentOperations.js';
import { extendSlotIndex } from '../services/marketplace/slotIndex.js';
import { deliverDueNotices } from '../services/notices/outbox.js';

// In this order, one run also sends the refunds and the notices that its earlier jobs cause.
export const MARKETPLACE_JOBS = [
  // First, so that a payment confirmed in time keeps its hold after an outage.
  settlePayments,
  expireUnpaidBookings,
  completeOverdueLessons,
  settlePayments,
  extendSlotIndex,
  deliverDueNotices,
];
