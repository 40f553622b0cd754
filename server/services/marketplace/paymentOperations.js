import { Op } from 'sequelize';
import { scheduleRetry } from '../retries.js';
import { markBookingConfirmed } from './bookingStates.js';
import { appendToLedger, requestRefund } from './ledger.js';
import { notifyParticipants } from './lessonNotices.js';
import { listDetailedLessons } from './lessons.js';

const BATCH_SIZE = 10;

async function recordCapture(context, { bookingId, booking }, transaction) {
  await booking.update({ paidAt: context.clock.getNow() }, { transaction });
  const bookedLessons = await markBookingConfirmed(context, bookingId, transaction);
  const lessons = bookedLessons ?? (await listDetailedLessons(context, { bookingId }, transaction));
  for (const lesson of lessons) {
    await appendToLedger(context, lesson, { charge: lesson.priceMinor }, transaction);
    // The hold ended while the processor was capturing, so the slot may be someone else's.
    if (!bookedLessons) await requestRefund(context, lesson, transaction);
  }
}

async function recordRefund(context, { lessonId, amountMinor }, transaction) {
  const [lesson] = await listDetailedLessons(context, { id: lessonId }, transaction);
  await lesson.update({ refundedAt: context.clock.getNow() }, { transaction });
  await appendToLedger(context, lesson, { refund: amountMinor }, transaction);
  const values = { amount: { amountMinor, currency: lesson.currency } };
  await notifyParticipants(context, lesson, { kind: 'lessonRefunded', values }, transaction);
}

/** Returns the status in the processor's reply, or "pending" when there was none. */
async function callProcessor({ paymentService, logger }, { id, kind, booking, amountMinor }) {
  const request = { paymentId: booking.paymentId, idempotencyKey: id };
  try {
    const reply =
      kind === 'capture'
        ? await paymentService.capturePayment(request)
        : await paymentService.refundPayment({ ...request, amountMinor });
    return reply.status;
  } catch (error) {
    logger.error({ err: error, operationId: id, kind }, 'payment operation failed');
    return 'pending';
  }
}

/**
 * Sends `operation`, which has its `booking` loaded, and returns its new status. Concurrent calls
 * are safe: the processor deduplicates by key, and only the first reply is recorded.
 */
export async function runPaymentOperation(context, operation) {
  const { database, clock } = context;
  const status = await callProcessor(context, operation);
  const changes =
    status === 'pending'
      ? scheduleRetry(operation, clock.getNow())
      : { status, nextAttemptAt: null };
  await database.runTransaction(async (transaction) => {
    const [updatedCount] = await database.models.PaymentOperation.update(changes, {
      where: { id: operation.id, status: 'pending' },
      transaction,
    });
    if (updatedCount === 0) return;
    if (status === 'captured') await recordCapture(context, operation, transaction);
    if (status === 'refunded') await recordRefund(context, operation, transaction);
  });
  return status;
}

/** Runs the due captures and refunds that match `where`, until none is left or none gets a reply. */
export async function settlePayments(context, where = {}) {
  let statuses;
  do {
    const operations = await context.database.models.PaymentOperation.findAll({
      where: { ...where, nextAttemptAt: { [Op.lte]: context.clock.getNow() } },
      include: 'booking',
      order: ['nextAttemptAt'],
      limit: BATCH_SIZE,
    });
    statuses = await Promise.all(
      operations.map((operation) => runPaymentOperation(context, operation)),
    );
  } while (statuses.some((status) => status !== 'pending'));
}
