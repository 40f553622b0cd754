import { createHash } from 'node:crypto';
import { PAYMENT_TIMEOUT_MINUTES } from '@rehal/domain/marketplace/lessons';
import { calculatePlatformFee } from '@rehal/domain/marketplace/payments';
import { getLessonPrice } from '@rehal/domain/marketplace/tutors';
import { listWeeklyStarts } from '@rehal/domain/marketplace/weeklyRepeats';
import { addMinutes } from '@rehal/domain/time';
import { ApiError } from '../../errors.js';
import { findRecord } from '../../queries.js';
import { assertBookingAllowed } from './bookingChecks.js';
import { markBookingConfirmed } from './bookingStates.js';
import { createPaymentsUnavailableError, loadBookingDetails, openCheckout } from './checkout.js';
import { findOrCreateLearner, findOwnLearner } from './learners.js';
import { updateSlotIndex } from './slotIndex.js';

async function findReplayedBooking({ database }, request, transaction) {
  const { studentId, idempotencyKey, requestHash } = request;
  if (!idempotencyKey) return null;
  const where = { studentId, idempotencyKey };
  const booking = await database.models.Booking.findOne({ where, transaction });
  if (booking && booking.requestHash !== requestHash) {
    throw new ApiError(422, 'idempotency_key_reused', 'Idempotency-Key was sent with another body');
  }
  return booking;
}

function resolveLearner(context, { studentId, learnerId, learnerLabel, isChild }, transaction) {
  return learnerLabel && !learnerId
    ? findOrCreateLearner(context, studentId, { label: learnerLabel, isChild }, transaction)
    : findOwnLearner(context, studentId, learnerId ?? studentId, transaction);
}

async function createDraft(context, request, transaction) {
  const { TutorProfile } = context.database.models;
  const profile = await findRecord(TutorProfile, request.tutorId, { transaction });
  return {
    ...request,
    profile,
    learner: await resolveLearner(context, request, transaction),
    starts: listWeeklyStarts({ ...request, tutorTz: profile.tz }),
    priceMinor: getLessonPrice(profile, request),
  };
}

async function insertHold({ database, clock, settings }, draft, transaction) {
  const { studentId, priceMinor, weekCount } = draft;
  const createdAt = clock.getNow();
  const { currency } = draft.profile;
  const sharedValues = { studentId, state: 'pending_payment', currency, createdAt };
  const booking = await database.models.Booking.create(
    {
      ...sharedValues,
      amountMinor: priceMinor * weekCount,
      lessonCount: weekCount,
      idempotencyKey: draft.idempotencyKey,
      requestHash: draft.requestHash,
      expiresAt: addMinutes(createdAt, PAYMENT_TIMEOUT_MINUTES),
    },
    { transaction },
  );
  const lessons = draft.starts.map((startAt) => ({
    ...sharedValues,
    bookingId: booking.id,
    tutorId: draft.tutorId,
    learnerId: draft.learner.id,
    startAt,
    durationMin: draft.durationMin,
    priceMinor,
    feeMinor: calculatePlatformFee(priceMinor, settings.platformFeePercent),
    isTrial: draft.isTrial,
    speciality: draft.speciality,
    goalNote: draft.goalNote || null,
  }));
  await database.models.Lesson.bulkCreate(lessons, { transaction });
  return { booking, lessons };
}

async function reserveSlots(context, request, transaction) {
  const draft = await createDraft(context, request, transaction);
  await assertBookingAllowed(context, draft, transaction);
  const isFree = draft.priceMinor === 0;
  if (!isFree && !context.paymentService) throw createPaymentsUnavailableError();

  const { booking, lessons } = await insertHold(context, draft, transaction);
  await updateSlotIndex(context, lessons[0], transaction);
  if (!isFree) return booking;
  await markBookingConfirmed(context, booking.id, transaction);
  return booking.reload({ transaction });
}

/** Holds the slot of every week or of none. A free booking is confirmed at once. */
export async function createBooking(context, studentId, input, idempotencyKey) {
  const requestHash = createHash('sha256').update(JSON.stringify(input)).digest('base64url');
  const request = { ...input, studentId, idempotencyKey, requestHash };
  const booking = await context.database.runTransaction(
    async (transaction) =>
      (await findReplayedBooking(context, request, transaction)) ??
      reserveSlots(context, request, transaction),
  );
  if (booking.state === 'pending_payment' && !booking.checkoutUrl) {
    await openCheckout(context, booking);
  }
  return loadBookingDetails(context, booking.id);
}
