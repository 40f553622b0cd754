import { getEarningsMonth } from '@rehal/domain/marketplace/earnings';

/** `amountsByKind` maps an entry kind to its amount in minor units. Zero amounts are left out. */
export function buildLedgerEntries(lesson, amountsByKind, createdAt) {
  const { id: lessonId, tutorId, currency } = lesson;
  const month = getEarningsMonth(lesson.startAt, lesson.tutor.tz);
  const sharedValues = { lessonId, tutorId, currency, month, createdAt };
  return Object.entries(amountsByKind)
    .filter(([, amountMinor]) => amountMinor !== 0)
    .map(([kind, amountMinor]) => ({ ...sharedValues, kind, amountMinor }));
}

export function appendToLedger({ database, clock }, lesson, amountsByKind, transaction) {
  const entries = buildLedgerEntries(lesson, amountsByKind, clock.getNow());
  return database.models.LedgerEntry.bulkCreate(entries, { transaction });
}

export function splitLessonPrice({ priceMinor, feeMinor }) {
  return { earning: priceMinor - feeMinor, fee: feeMinor };
}

export function recordEarning(context, lesson, transaction) {
  return appendToLedger(context, lesson, splitLessonPrice(lesson), transaction);
}

async function reverseEarning(context, lesson, transaction) {
  const where = { lessonId: lesson.id, kind: ['earning', 'fee'] };
  const entries = await context.database.models.LedgerEntry.findAll({ where, transaction });
  const reversals = Object.fromEntries(entries.map((entry) => [entry.kind, -entry.amountMinor]));
  await appendToLedger(context, lesson, reversals, transaction);
}

/**
 * Decides a full refund of a paid lesson, and takes back what the tutor earned from it. The
 * processor is called after the transaction, by `settlePayments`.
 */
export async function requestRefund(context, lesson, transaction) {
  const { id: lessonId, bookingId, priceMinor: amountMinor } = lesson;
  if (amountMinor === 0) return;
  await reverseEarning(context, lesson, transaction);
  await lesson.update({ refundedMinor: amountMinor }, { transaction });
  await context.database.models.PaymentOperation.create(
    { kind: 'refund', bookingId, lessonId, amountMinor, nextAttemptAt: context.clock.getNow() },
    { transaction },
  );
}
