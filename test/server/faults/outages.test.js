import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailbox } from '../../../dev/api/mailbox.js';
import { createMailer } from '../../../server/mailer.js';
import { createProcessorClient, startProcessor } from '../../fakes/remoteProcessor.js';
import { startTcpProxy } from '../../support/faults/tcpProxy.js';
import {
  assertApiError,
  bookLesson,
  createBooking,
  findPayment,
  getLesson,
  payBooking,
  requestBooking,
} from '../../support/marketplace.js';
import { startMarketplace } from '../../support/marketplaceServer.js';

const RETRY_DELAY_MINUTES = 1;

/** The production mailer reaches an SMTP server through the proxy `smtp`. */
async function startWithSmtp(testContext) {
  const fixture = await startMarketplace(testContext);
  const { context } = fixture.server;
  const mailbox = await startMailbox();
  testContext.after(mailbox.stopMailbox);
  const smtp = await startTcpProxy(testContext, Number(new URL(mailbox.smtpUrl).port));
  context.mailer = createMailer({ ...context.settings, smtpUrl: `smtp://127.0.0.1:${smtp.port}` });
  return { ...fixture, mailbox, smtp };
}

/** The server reaches the payment processor through the proxy `processor`. */
async function startWithProcessor(testContext) {
  const fixture = await startMarketplace(testContext);
  const { context } = fixture.server;
  const processorPort = await startProcessor(testContext, context.paymentService);
  const processor = await startTcpProxy(testContext, processorPort);
  context.paymentService = { ...context.paymentService, ...createProcessorClient(processor.port) };
  return { ...fixture, processor };
}

test('a sign-in code', async (t) => {
  const { server, smtp } = await startWithSmtp(t);
  const requestCode = () =>
    server.guest.post('/auth/request-code').send({ email: 'a@example.com' });

  await t.test('is refused without SMTP', async () => {
    smtp.isOffline = true;
    await requestCode().expect(503);
  });

  await t.test('is sent once SMTP returns', async () => {
    smtp.isOffline = false;
    await requestCode().expect(204);
  });
});

test('a lesson booked without SMTP is announced once SMTP returns', async (t) => {
  const { server, tutor, student, mailbox, smtp } = await startWithSmtp(t);
  smtp.isOffline = true;
  await bookLesson(server, student, tutor);
  await server.runDueJobs();
  assert.equal(mailbox.listEmails().length, 0);

  smtp.isOffline = false;
  await server.advanceClock(RETRY_DELAY_MINUTES);
  const recipients = mailbox.listEmails().map(({ to }) => to);
  assert.deepEqual(recipients.sort(), [student.user.email, tutor.user.email].sort());
});

test('a booking refused without the processor leaves its slot free', async (t) => {
  const { server, tutor, student, processor } = await startWithProcessor(t);
  processor.isOffline = true;
  await assertApiError(requestBooking(server, student, tutor), 503, 'payments_unavailable');
  processor.isOffline = false;
  await requestBooking(server, student, tutor).expect(201);
});

test('a payment confirmed without the processor is captured once it returns', async (t) => {
  const { server, tutor, student, processor } = await startWithProcessor(t);
  const booking = await createBooking(server, student, tutor);
  processor.isOffline = true;
  await assertApiError(payBooking(server, student, booking), 503, 'payment_pending');

  processor.isOffline = false;
  await server.advanceClock(RETRY_DELAY_MINUTES);
  assert.equal((await getLesson(student, booking.lessons[0].id)).state, 'booked');
});

test('a lesson cancelled without the processor is refunded once it returns', async (t) => {
  const { server, tutor, student, processor } = await startWithProcessor(t);
  const lesson = await bookLesson(server, student, tutor);
  processor.isOffline = true;
  await student.api.post(`/lessons/${lesson.id}/cancel`).expect(200);
  assert.equal(findPayment(server, lesson.bookingId).refundedMinor, 0);

  processor.isOffline = false;
  await server.advanceClock(RETRY_DELAY_MINUTES);
  assert.equal(findPayment(server, lesson.bookingId).refundedMinor, lesson.priceMinor);
});
