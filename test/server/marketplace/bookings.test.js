import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSession } from '../../../server/services/account/sessions.js';
import { createApiClient } from '../../support/apiClient.js';
import {
  assertApiError,
  bookLesson,
  createBooking,
  createStudent,
  createTutor,
  findPayment,
  listTutorSlots,
  payBooking,
  requestBooking,
} from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';
import { TEST_START_INSTANT } from '../../support/testServer.js';

// The start that requestBooking uses by default.
const START_AT = '2027-03-03T08:00:00.000Z';

test('ten students who request one slot at once get one hold and one payment', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  const students = await Promise.all(Array.from({ length: 10 }, () => createStudent(server)));
  const replies = await Promise.all(
    students.map((student) => requestBooking(server, student, tutor)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, ...Array(9).fill(409)]);
  assert.equal(server.context.paymentService.listPayments().length, 1);
});

test('the second student for a paid slot is refused and not charged', async (t) => {
  const { server, tutor } = await startWithLesson(t);
  const { body } = await requestBooking(server, await createStudent(server), tutor).expect(409);
  assert.deepEqual(body.error, { code: 'slot_unavailable', message: 'Slot no longer available' });
  assert.equal(server.context.paymentService.listPayments().length, 1);
});

test('every listed slot can be booked', async (t) => {
  const rules = [{ weekday: 3, startMin: 17 * 60, endMin: 18 * 60 }];
  const { server, tutor, student } = await startMarketplace(t, {
    availability: { tz: 'Africa/Cairo', rules },
  });
  const slots = await listTutorSlots(server, tutor, { durationMin: 45 });
  assert.equal(slots.length, 4);
  for (const startAt of slots) {
    const booking = await createBooking(server, student, tutor, { startAt, durationMin: 45 });
    await student.api.post(`/lessons/${booking.lessons[0].id}/cancel`).expect(200);
  }
});

test('refuses a start that is not listed', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  for (const startAt of ['2027-03-01T07:00:00Z', '2027-03-03T08:05:00Z', '2027-03-15T08:00:00Z']) {
    await assertApiError(
      requestBooking(server, student, tutor, { startAt, weekCount: 2 }),
      409,
      'slot_unavailable',
    );
  }
});

test('the reply to a new booking equals the stored booking', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  const booking = await createBooking(server, student, tutor, { learnerLabel: 'Maryam' });
  assert.deepEqual((await student.api.get(`/bookings/${booking.id}`)).body, { booking });
});

test('a user without a display name can book', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  const token = await server.context.database.runTransaction(async (transaction) => {
    const user = await server.models.User.create(
      { email: 'new@example.com', createdAt: TEST_START_INSTANT },
      { transaction },
    );
    return createSession(server.context, user.id, transaction);
  });
  const lesson = await bookLesson(server, { api: createApiClient(server.url, token) }, tutor);
  assert.equal(lesson.state, 'booked');
});

test('a learner cannot be with two tutors at once', async (t) => {
  const { server, student } = await startWithLesson(t);
  const request = requestBooking(server, student, await createTutor(server), {
    startAt: '2027-03-03T08:15:00Z',
  });
  await assertApiError(request, 409, 'slot_unavailable');
});

test('two learners of one account can have lessons at once', async (t) => {
  const { server, student } = await startWithLesson(t);
  await requestBooking(server, student, await createTutor(server), {
    learnerLabel: 'Yusuf',
  }).expect(201);
});

test("a learner's lessons are left out of another tutor's slots", async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  const { user } = await createTutor(server);
  const { body } = await student.api.get(`/tutors/${user.id}/slots?learnerId=${lesson.learnerId}`);
  assert.equal(body.slots.includes(START_AT), false);
});

test('a tutor who takes a lesson is not offered at that time', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  await bookLesson(server, tutor, await createTutor(server));
  assert.equal((await listTutorSlots(server, tutor)).includes(START_AT), false);
});

test('a tutor cannot book their own profile', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  await assertApiError(requestBooking(server, tutor, tutor), 403, 'own_profile');
});

test('the limit of five upcoming lessons counts unpaid ones', async (t) => {
  const { server, tutor, student } = await startWithLesson(t);
  await createBooking(server, student, tutor, { startAt: '2027-03-04T08:00:00Z', weekCount: 4 });
  const request = requestBooking(server, student, tutor, { startAt: '2027-03-05T08:00:00Z' });
  await assertApiError(request, 409, 'too_many_lessons');
});

test('weekly repeats are paid in one checkout', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  const booking = await createBooking(server, student, tutor, { weekCount: 2 });
  const { body } = await payBooking(server, student, booking);
  assert.deepEqual(
    body.booking.lessons.map(({ state, startAt }) => [state, startAt]),
    [
      ['booked', START_AT],
      ['booked', '2027-03-10T08:00:00.000Z'],
    ],
  );
  assert.equal(findPayment(server, booking.id).capturedMinor, 1600);
});

test('no week is held when one week is unavailable', async (t) => {
  const { server, tutor, student } = await startMarketplace(t, {
    availability: { blockedDates: ['2027-03-24'] },
  });
  await assertApiError(
    requestBooking(server, student, tutor, { weekCount: 4 }),
    409,
    'slot_unavailable',
  );
  assert.equal(await server.models.Lesson.count(), 0);
});

test('a free lesson is booked without a processor', async (t) => {
  const { server, tutor, student } = await startMarketplace(t, {
    profile: { rate30Minor: 0 },
    serverOptions: { paymentService: null },
  });
  const booking = await createBooking(server, student, tutor);
  assert.deepEqual([booking.checkoutUrl, booking.lessons[0].state], [null, 'booked']);
});

test('a paid lesson is refused without a processor', async (t) => {
  const { server, tutor, student } = await startMarketplace(t, {
    serverOptions: { paymentService: null },
  });
  await assertApiError(requestBooking(server, student, tutor), 503, 'payments_unavailable');
});

test('a trial is free once per account', async (t) => {
  const { server, tutor, student } = await startMarketplace(t, { profile: { offersTrial: true } });
  assert.equal((await createBooking(server, student, tutor, { isTrial: true })).amountMinor, 0);
  const fields = { isTrial: true, learnerLabel: 'Yusuf', startAt: '2027-03-04T08:00:00Z' };
  await assertApiError(requestBooking(server, student, tutor, fields), 409, 'trial_unavailable');
});

test('a trial is a single 30-minute lesson', async (t) => {
  const { server, tutor, student } = await startMarketplace(t, { profile: { offersTrial: true } });
  for (const fields of [{ durationMin: 60 }, { weekCount: 2 }]) {
    await assertApiError(
      requestBooking(server, student, tutor, { ...fields, isTrial: true }),
      409,
      'trial_unavailable',
    );
  }
});

test('an unverified tutor can teach an adult but not a child', async (t) => {
  const { server, tutor, student } = await startMarketplace(t, { isVerified: false });
  await assertApiError(
    requestBooking(server, student, tutor, { learnerLabel: 'Maryam' }),
    403,
    'tutor_not_verified',
  );
  await requestBooking(server, student, tutor, { learnerLabel: 'Mum', isChild: false }).expect(201);
});

test('isChild in a booking does not make a saved child an adult', async (t) => {
  const { server, tutor, student } = await startMarketplace(t, { isVerified: false });
  await student.api.post('/me/learners').send({ label: 'Maryam' });
  const request = requestBooking(server, student, tutor, {
    learnerLabel: 'maryam',
    isChild: false,
  });
  await assertApiError(request, 403, 'tutor_not_verified');
});

test('concurrent requests with one Idempotency-Key return one booking', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  const sendRequest = () =>
    requestBooking(server, student, tutor).set('Idempotency-Key', 'key-1').expect(201);
  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
  assert.deepEqual(second.body, first.body);
});

test('refuses an Idempotency-Key that was sent with another body', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  await requestBooking(server, student, tutor).set('Idempotency-Key', 'key-1');
  const request = requestBooking(server, student, tutor, { startAt: '2027-03-04T08:00:00Z' });
  await assertApiError(request.set('Idempotency-Key', 'key-1'), 422, 'idempotency_key_reused');
});

test('stores a goal note as text', async (t) => {
  const goalNote = `Sura 'Abasa"; -- costs $1 $$ :userIds ? <b>`;
  const { lesson } = await startWithLesson(t, { bookingFields: { goalNote } });
  assert.equal(lesson.goalNote, goalNote);
});
