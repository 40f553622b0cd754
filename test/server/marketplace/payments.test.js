import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@rehal/domain/time';
import { injectPaymentFaults, PAYMENT_FAULTS } from '../../fakes/paymentFaults.js';
import {
  assertApiError,
  bookLesson,
  createBooking,
  createStudent,
  findPayment,
  getLesson,
  payBooking,
  requestBooking,
  submitCheckout,
} from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';

async function startWithHold(testContext, fields) {
  const { server, tutor, student } = await startMarketplace(testContext);
  const booking = await createBooking(server, student, tutor, fields);
  return { server, tutor, student, booking, lesson: booking.lessons[0] };
}

test('a declined lesson keeps its hold and its checkout address', async (t) => {
  const { server, student, booking } = await startWithHold(t);
  await assertApiError(payBooking(server, student, booking, 'decline'), 402, 'payment_declined');
  const [{ state, expiresAt, checkoutUrl }] = (await student.api.get('/lessons')).body.lessons;
  assert.deepEqual(
    [state, expiresAt, checkoutUrl],
    ['pending_payment', '2027-03-01T08:15:00.000Z', booking.checkoutUrl],
  );
});

test('a booking can be paid after a decline', async (t) => {
  const { server, student, booking } = await startWithHold(t);
  await payBooking(server, student, booking, 'decline');
  assert.equal((await payBooking(server, student, booking)).body.booking.state, 'confirmed');
});

test('refuses to confirm before the checkout page is submitted', async (t) => {
  const { student, booking } = await startWithHold(t);
  await assertApiError(
    student.api.post(`/bookings/${booking.id}/confirm`),
    402,
    'payment_incomplete',
  );
});

test('concurrent confirmations record one charge', async (t) => {
  const { server, student, booking } = await startWithHold(t);
  await Promise.all([1, 2, 3].map(() => payBooking(server, student, booking).expect(200)));
  assert.equal(await server.models.LedgerEntry.sum('amountMinor'), 800);
});

test('a hold expires after exactly 15 minutes', async (t) => {
  const { server, student, lesson } = await startWithHold(t);
  await server.advanceClock(14);
  assert.equal((await getLesson(student, lesson.id)).state, 'pending_payment');
  await server.advanceClock(1);
  assert.equal((await getLesson(student, lesson.id)).state, 'expired');
});

test('a payment that arrives after another student took the slot is not charged', async (t) => {
  const { server, tutor, student, booking, lesson } = await startWithHold(t);
  await server.advanceClock(15);
  const otherStudent = await createStudent(server);
  const otherLesson = await bookLesson(server, otherStudent, tutor, { startAt: lesson.startAt });
  await assertApiError(payBooking(server, student, booking), 409, 'hold_expired');
  assert.equal(findPayment(server, booking.id).capturedMinor, 0);
  assert.equal((await getLesson(otherStudent, otherLesson.id)).state, 'booked');
});

test('refuses a late payment before the job has expired the hold', async (t) => {
  const { server, student, booking } = await startWithHold(t);
  server.context.clock.setNow(booking.expiresAt);
  await assertApiError(payBooking(server, student, booking), 409, 'hold_expired');
});

test('an approved payment that is never confirmed is never charged', async (t) => {
  const { server, booking } = await startWithHold(t);
  submitCheckout(server, booking, 'approve');
  await server.advanceClock(60);
  assert.equal(findPayment(server, booking.id).capturedMinor, 0);
});

test('the job completes a capture whose reply was lost', async (t) => {
  const { server, student, booking, lesson } = await startWithHold(t);
  injectPaymentFaults(server).push(PAYMENT_FAULTS.lostReply);
  await assertApiError(payBooking(server, student, booking), 503, 'payment_pending');
  await server.advanceClock(1);
  assert.equal((await getLesson(student, lesson.id)).state, 'booked');
});

test('refunds money that is captured while the hold is being cancelled', async (t) => {
  const { server, student, booking, lesson } = await startWithHold(t, { weekCount: 2 });
  injectPaymentFaults(server).push(async (sendRequest) => {
    await student.api.post(`/lessons/${lesson.id}/cancel`);
    return sendRequest();
  });
  await assertApiError(payBooking(server, student, booking), 409, 'hold_expired');
  assert.equal(findPayment(server, booking.id).refundedMinor, 1600);
});

test('cancelling one unpaid lesson expires its whole booking', async (t) => {
  const { student, booking, lesson } = await startWithHold(t, { weekCount: 2 });
  await student.api.post(`/lessons/${lesson.id}/cancel`).expect(200);
  assert.equal((await getLesson(student, booking.lessons[1].id)).state, 'expired');
});

test('the tutor does not see an unpaid lesson', async (t) => {
  const { tutor, lesson } = await startWithHold(t);
  await tutor.api.get(`/lessons/${lesson.id}`).expect(404);
});

test('a booking can be retried with its key after the processor failed to create it', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  injectPaymentFaults(server).push(PAYMENT_FAULTS.lostRequest);
  const sendRequest = () => requestBooking(server, student, tutor).set('Idempotency-Key', 'key-1');
  await assertApiError(sendRequest(), 503, 'payments_unavailable');
  assert.equal((await sendRequest()).body.booking.state, 'pending_payment');
});

test('a failed refund does not fail the cancellation and is retried', async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  injectPaymentFaults(server).push(PAYMENT_FAULTS.lostRequest);
  const { body } = await student.api.post(`/lessons/${lesson.id}/cancel`).expect(200);
  assert.equal(body.lesson.receipt.refundedAt, null);
  await server.advanceClock(1);
  assert.equal(findPayment(server, lesson.bookingId).refundedMinor, 800);
});

test('a payment confirmed before an outage keeps its lesson after it', async (t) => {
  const { server, student, booking, lesson } = await startWithHold(t);
  injectPaymentFaults(server).push(PAYMENT_FAULTS.lostReply);
  await payBooking(server, student, booking);
  await server.advanceClock(60);
  assert.equal((await getLesson(student, lesson.id)).state, 'booked');
});

test('refuses a cancellation on obsolete terms', async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  await server.setClock(addMinutes(lesson.freeCancellationUntil, 1));

  for (const terms of [{ expectedState: 'pending_payment' }, { expectedRefundMinor: 800 }]) {
    await t.test(JSON.stringify(terms), async () => {
      const request = student.api.post(`/lessons/${lesson.id}/cancel`).send(terms);
      await assertApiError(request, 409, 'cancellation_terms_changed');
    });
  }
});
