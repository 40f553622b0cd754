import { CHECKOUT_RETURN_URL } from '@rehal/domain/marketplace/payments';
import { ApiError } from '../../errors.js';
import { findRecord } from '../../queries.js';
import { expireBooking } from './bookingStates.js';
import { listDetailedLessons } from './lessons.js';
import { runPaymentOperation, settlePayments } from './paymentOperations.js';

const CAPTURE_ERRORS = {
  declined: { status: 402, code: 'payment_declined' },
  incomplete: { status: 402, code: 'payment_incomplete' },
  pending: { status: 503, code: 'payment_pending' },
};

export function createPaymentsUnavailableError() {
  return new ApiError(503, 'payments_unavailable', 'no payment processor is available');
}

function createHoldExpiredError(bookingId) {
  return new ApiError(409, 'hold_expired', `the hold of booking ${bookingId} has ended`);
}

function createCaptureError(bookingId, captureStatus) {
  const { status, code } = CAPTURE_ERRORS[captureStatus];
  return new ApiError(status, code, `the payment of booking ${bookingId} is ${captureStatus}`);
}

function findOwnBooking({ database }, studentId, bookingId, transaction) {
  return findRecord(database.models.Booking, bookingId, { where: { studentId }, transaction });
}

async function loadBookingDetails(context, bookingId) {
  const lessons = await listDetailedLessons(context, { bookingId });
  return { booking: lessons[0].booking, lessons };
}

export async function getOwnBookingDetails(context, studentId, bookingId) {
  const { id } = await findOwnBooking(context, studentId, bookingId);
  return loadBookingDetails(context, id);
}

/** Creates the booking's payment. When the processor fails, the slots are released. */
export async function openCheckout(context, booking) {
  const { database, paymentService, logger } = context;
  const { id, amountMinor, currency } = booking;
  try {
    const { paymentId, checkoutUrl } = await paymentService.createPayment({
      bookingId: id,
      amountMinor,
      currency,
      returnUrl: CHECKOUT_RETURN_URL,
      idempotencyKey: id,
    });
    const where = { id, state: 'pending_payment' };
    await database.runTransaction((transaction) =>
      database.models.Booking.update({ paymentId, checkoutUrl }, { where, transaction }),
    );
    booking.set({ paymentId, checkoutUrl });
  } catch (error) {
    logger.error({ err: error, bookingId: id }, 'payment was not created');
    await database.runTransaction(async (transaction) => {
      await expireBooking(context, id, transaction);
      // A retry with the same key must start a new booking.
      await booking.update({ idempotencyKey: null }, { transaction });
    });
    throw createPaymentsUnavailableError();
  }
}

/** Returns the booking's one pending capture, or null when the booking is already confirmed. */
async function requestCapture(context, studentId, bookingId, transaction) {
  const { PaymentOperation } = context.database.models;
  const now = context.clock.getNow();
  const booking = await findOwnBooking(context, studentId, bookingId, transaction);
  if (booking.state === 'confirmed') return null;
  if (booking.state === 'expired' || booking.expiresAt <= now) {
    throw createHoldExpiredError(bookingId);
  }
  if (!booking.paymentId) throw createCaptureError(bookingId, 'incomplete');
  const [capture] = await PaymentOperation.findOrBuild({
    where: { bookingId, kind: 'capture', status: 'pending' },
    defaults: { amountMinor: booking.amountMinor, nextAttemptAt: now },
    transaction,
  });
  await capture.save({ transaction });
  return capture.reload({ include: 'booking', transaction });
}

/** Money is captured only from here, so a payment that is never confirmed is never charged. */
export async function confirmBooking(context, studentId, bookingId) {
  const capture = await context.database.runTransaction((transaction) =>
    requestCapture(context, studentId, bookingId, transaction),
  );
  const captureStatus = capture && (await runPaymentOperation(context, capture));
  const details = await loadBookingDetails(context, bookingId);
  if (details.booking.state === 'confirmed') return details;
  if (details.booking.state === 'expired') {
    await settlePayments(context, { bookingId });
    throw createHoldExpiredError(bookingId);
  }
  throw createCaptureError(bookingId, captureStatus);
}
