// Uses the development server over HTTP alone, with the fewest fields that each route allows.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import supertest from 'supertest';
import { startDevServer } from '../../../dev/api/startDevServer.js';
import { createApiClient } from '../../support/apiClient.js';
import { assertApiError, getLesson, TUTOR_PROFILE } from '../../support/marketplace.js';
import { createTemporaryDirectory, removeDirectory } from '../../support/temporaryDirectory.js';

const THURSDAY_RULE = { weekday: 4, startMin: 1020, endMin: 1080 };
const START_AT = '2027-04-29T15:00:00.000Z';

const dataDirectory = await createTemporaryDirectory();
const { url, stopServer } = await startDevServer({ dataDirectory, shouldSeed: false });
const client = supertest(url);

function setClock(now) {
  return client.post('/dev/clock').send({ now }).expect(200);
}

async function readNewestEmail(to) {
  return (await client.get('/dev/emails').query({ to })).body.emails[0];
}

async function createUnnamedUser() {
  const email = `${randomUUID()}@example.com`;
  await client.post('/api/auth/request-code').send({ email }).expect(204);
  const [code] = /\d{6}/.exec((await readNewestEmail(email)).text);
  const { body } = await client.post('/api/auth/verify-code').send({ email, code }).expect(200);
  return { user: body.user, api: createApiClient(url, body.token) };
}

async function checkOutLesson(outcome) {
  const [tutor, student] = await Promise.all([createUnnamedUser(), createUnnamedUser()]);
  const availability = { tz: 'Africa/Cairo', rules: [THURSDAY_RULE] };
  await tutor.api.put('/me/tutor-profile').send(TUTOR_PROFILE).expect(200);
  await tutor.api.put('/me/availability').send(availability).expect(200);
  const fields = { tutorId: tutor.user.id, startAt: START_AT, durationMin: 30 };
  const { booking } = (await student.api.post('/bookings').send(fields).expect(201)).body;
  await supertest(booking.checkoutUrl).post('').send({ outcome }).expect(200);
  const confirmation = await student.api.post(`/bookings/${booking.id}/confirm`);
  return { tutor, student, booking, confirmation, lessonId: booking.lessons[0].id };
}

beforeEach(async () => {
  await setClock('2027-04-26T08:00:00Z');
});

after(async () => {
  await stopServer();
  await removeDirectory(dataDirectory);
});

test('a declined checkout cannot be confirmed', async () => {
  await assertApiError((await checkOutLesson('decline')).confirmation, 402, 'payment_declined');
});

test("the booking's email is in the mailbox right after the confirmation", async () => {
  const { tutor } = await checkOutLesson('approve');
  assert.match((await readNewestEmail(tutor.user.email)).text, /29 April/);
});

test('a cancellation without a body is refunded by the processor', async () => {
  const { student, booking, lessonId } = await checkOutLesson('approve');
  await student.api.post(`/lessons/${lessonId}/cancel`).expect(200);
  const { payments } = (await client.get('/dev/payments')).body;
  assert.deepEqual(payments.at(-1), {
    bookingId: booking.id,
    capturedMinor: 800,
    refundedMinor: 800,
  });
});

test('a jump of a year settles the lesson for a student who is still signed in', async () => {
  const { student, lessonId } = await checkOutLesson('approve');
  await setClock('2028-04-26T08:00:00Z');
  assert.equal((await getLesson(student, lessonId)).outcome, 'missed');
});

for (const [now, expectedSlot] of [
  ['2027-11-01T08:00:00Z', '2027-11-04T15:00:00.000Z'],
  ['2026-08-03T08:00:00Z', '2026-08-06T14:00:00.000Z'],
]) {
  test(`browsing finds the next slot after a jump to ${now}`, async () => {
    const { tutor } = await checkOutLesson('approve');
    await setClock(now);
    const { tutors } = (await client.get('/api/tutors')).body;
    assert.equal(tutors.find(({ id }) => id === tutor.user.id).nextSlotAt, expectedSlot);
  });
}
