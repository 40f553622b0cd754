import { randomUUID } from 'node:crypto';
import { getLessonPrice } from '@rehal/domain/marketplace/tutors';
import { addMinutes, MINUTE_MS, MINUTES_PER_DAY } from '@rehal/domain/time';
import { buildLedgerEntries, splitLessonPrice } from '@rehal/server/services/marketplace/ledger.js';

const BOOKING_LEAD_MINUTES = 3 * MINUTES_PER_DAY;

function describeAttendance({ startAt, durationMin, rating }) {
  const durationMs = durationMin * MINUTE_MS;
  const completedAt = addMinutes(startAt, durationMin);
  return {
    state: 'completed',
    outcome: 'attended',
    tutorFirstJoinedAt: startAt,
    tutorPresentMs: durationMs,
    studentPresentMs: durationMs,
    mediaConnectedMs: durationMs,
    completedAt,
    ratedAt: rating ? completedAt : null,
  };
}

function buildLesson({ profile, learner, ...plan }, now) {
  return {
    id: randomUUID(),
    bookingId: randomUUID(),
    tutorId: profile.userId,
    tutor: { tz: profile.tz },
    studentId: learner.userId,
    learnerId: learner.id,
    priceMinor: getLessonPrice(profile, plan),
    feeMinor: 0,
    currency: profile.currency,
    createdAt: addMinutes(Math.min(plan.startAt, now), -BOOKING_LEAD_MINUTES),
    ...(plan.startAt < now ? describeAttendance(plan) : { state: 'booked' }),
    ...plan,
  };
}

/** The fake processor must know the payment, or it would refuse a later refund. */
async function chargeLesson({ paymentService }, { bookingId, priceMinor, currency, createdAt }) {
  const request = { bookingId, amountMinor: priceMinor, currency, idempotencyKey: bookingId };
  const { paymentId } = await paymentService.createPayment(request);
  paymentService.setCheckoutOutcome(paymentId, 'approve');
  await paymentService.capturePayment({ paymentId, idempotencyKey: randomUUID() });
  return { paymentId, paidAt: createdAt };
}

async function buildPaidBooking(context, lesson) {
  const { bookingId: id, studentId, priceMinor: amountMinor, currency, createdAt } = lesson;
  const payment = amountMinor > 0 && (await chargeLesson(context, lesson));
  return {
    id,
    studentId,
    state: 'confirmed',
    amountMinor,
    currency,
    lessonCount: 1,
    createdAt,
    ...payment,
  };
}

function listLedgerEntries(lesson) {
  const earnings = lesson.state === 'completed' && splitLessonPrice(lesson);
  return buildLedgerEntries(lesson, { charge: lesson.priceMinor, ...earnings }, lesson.createdAt);
}

/**
 * Inserts paid lessons without the checks and the notices of a booking. A plan is `{ profile,
 * learner, startAt, durationMin }` and any other lesson columns. A past lesson is attended.
 */
export async function insertLessons(context, plans, transaction) {
  const { Booking, LedgerEntry, Lesson } = context.database.models;
  const lessons = plans.map((plan) => buildLesson(plan, context.clock.getNow()));
  const bookings = await Promise.all(lessons.map((lesson) => buildPaidBooking(context, lesson)));
  await Booking.bulkCreate(bookings, { transaction });
  await Lesson.bulkCreate(lessons, { transaction });
  await LedgerEntry.bulkCreate(lessons.flatMap(listLedgerEntries), { transaction });
  return lessons;
}
