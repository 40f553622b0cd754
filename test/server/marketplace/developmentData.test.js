import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canJoinLesson } from '@rehal/domain/marketplace/lessons';
import supertest from 'supertest';
import { startDevServer } from '../../../dev/api/startDevServer.js';
import { seedJoinableLesson, seedMarketplace } from '../../../dev/seed/marketplace.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { signInUser } from '../../support/apiClient.js';
import { createBooking, getStartAfterHours, listTutorSlots } from '../../support/marketplace.js';
import { createTemporaryDirectory, removeDirectory } from '../../support/temporaryDirectory.js';

test('the seeded development server', async (t) => {
  const dataDirectory = await createTemporaryDirectory();
  const server = await startDevServer({ dataDirectory, shouldSeed: false });
  t.after(() => server.stopServer().then(() => removeDirectory(dataDirectory)));
  await seedMarketplace(server.context);
  const parent = await signInUser(server, TEST_LOGINS.parent.email);
  const tutor = await signInUser(server, TEST_LOGINS.tutor.email);

  async function listJoinableLearners() {
    const { body } = await parent.api.get('/lessons?period=upcoming');
    return body.lessons
      .filter((lesson) => canJoinLesson(lesson, server.context.clock.getNow()))
      .map(({ learnerName }) => learnerName);
  }

  await t.test('has one joinable lesson however often it starts', async () => {
    await seedJoinableLesson(server.context);
    await seedJoinableLesson(server.context);
    assert.deepEqual(await listJoinableLearners(), ['Maryam']);
  });

  await t.test('has a new joinable lesson after a later start', async () => {
    await server.setClock(getStartAfterHours(server, 6));
    await seedJoinableLesson(server.context);
    assert.deepEqual(await listJoinableLearners(), ['Maryam']);
  });

  await t.test('takes a payment through the checkout page', async () => {
    const [startAt] = await listTutorSlots(server, tutor);
    const booking = await createBooking(server, parent, tutor, { startAt });
    await supertest(booking.checkoutUrl)
      .get('')
      .expect(200, /\$8\.00/);
    await supertest(booking.checkoutUrl).post('').send({ outcome: 'approve' }).expect(200);
    await parent.api.post(`/bookings/${booking.id}/confirm`).expect(200);
    const { body } = await supertest(server.url).get('/dev/payments');
    assert.deepEqual(body.payments.at(-1), {
      bookingId: booking.id,
      capturedMinor: 800,
      refundedMinor: 0,
    });
  });
});
