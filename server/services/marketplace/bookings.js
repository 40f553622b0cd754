import { createHash } from 'node:crypto';
import { PAYMENT_TIMEOUT_MINUTES } from '@rehal/domain/marketplace/lessons';
import { calculatePlatformFee } from '@rehal/domain/marketplace/payments';
import { addMinutes } from '@rehal/domain/time';
import { ApiError } from '../../errors.js';
import { assertBookingAllowed } from './bookingChecks.js';
import { createBookingDraft } from './bookingDraft.js';
import { markBookingConfirmed } from './bookingStates.js';
import { createPaymentsUnavailableError, openCheckout } from './checkout.js';
import { listDetailedLessons } from './lessons.js';
import { indexNewLessons, updateSlotIndex } from './slotIndex.js';

async function findReplayedBooking({ database }, { studentId, idempotencyKey, requestHash }) {
  if (!idempotencyKey) return null;
  const booking = await database.models.Booking.findOne({ where: { studentId, idempotencyKey } });
  if (booking && booking.requestHash !== requestHash) {
    throw new ApiError(422, 'idempotency_key_reused', 'Idempotency-Key was sent with another body');
  }
  return booking;
}

async function insertHold({ database, clock, settings }, draft, transaction) {
  const { profile, tutor, student, studentId, learner, priceMinor, weekCount } = draft;
  const createdAt = clock.getNow();
  const { currency } = profile;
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
  const lessonRows = draft.starts.map((startAt) => ({
    ...sharedValues,
    bookingId: booking.id,
    tutorId: draft.tutorId,
    learnerId: learner.id,
    startAt,
    durationMin: draft.durationMin,
    priceMinor,
    feeMinor: calculatePlatformFee(priceMinor, settings.platformFeePercent),
    isTrial: draft.isTrial,
    speciality: draft.speciality,
    goalNote: draft.goalNote || null,
  }));
  const lessons = await database.models.Lesson.bulkCreate(lessonRows, { transaction });
  // The associations of the withDetails scope are all at hand, which saves its query.
  const details = { booking, tutor, tutorProfile: profile, student, learner };
  return lessons.map((lesson) => Object.assign(lesson, details));
}

/** Returns the new lessons with their details. */
async function reserveSlots(context, request, transaction) {
  const draft = await createBookingDraft(context, request, transaction);
  await assertBookingAllowed(context, draft, transaction);
  const isFree = draft.priceMinor === 0;
  if (!isFree && !context.paymentService) throw createPaymentsUnavailableError();

  const lessons = await insertHold(context, draft, transaction);
  // A student who also teaches loses open slots too.
  if (request.student.isTutor) await updateSlotIndex(context, lessons[0], transaction);
  else await indexNewLessons(context, draft, lessons, transaction);
  return isFree ? markBookingConfirmed(context, lessons[0].bookingId, transaction) : lessons;
}

async function reserveOrReplay(context, request) {
  try {
    return await context.database.runTransaction((transaction) =>
      reserveSlots(context, request, transaction),
    );
  } catch (error) {
    // A replayed request always fails, at the latest on the unique index of its key.
    const booking = await findReplayedBooking(context, request);
    if (!booking) throw error;
    return listDetailedLessons(context, { bookingId: booking.id });
  }
}

/** Holds the slot of every week or of none. A free booking is confirmed at once. */
export async function createBooking(context, student, input, idempotencyKey) {
  const requestHash = createHash('sha256').update(JSON.stringify(input)).digest('base64url');
  const request = { ...input, student, studentId: student.id, idempotencyKey, requestHash };
  const lessons = await reserveOrReplay(context, request);
  const [{ booking }] = lessons;
  if (booking.state === 'pending_payment' && !booking.checkoutUrl) {
    await openCheckout(context, booking);
  }
  return { booking, lessons };
}
