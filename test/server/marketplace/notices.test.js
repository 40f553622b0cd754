import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { APP_LANGUAGE_CODES } from '@rehal/domain/languages';
import { MINUTE_MS } from '@rehal/domain/time';
import { completeLesson } from '../../../server/services/marketplace/lessonCompletion.js';
import {
  bookLesson,
  getStartAfterHours,
  openThread,
  reportProblem,
  sendMessage,
  signInAdministrator,
  TUTOR_PROFILE,
} from '../../support/marketplace.js';
import { startMarketplace, startWithLesson } from '../../support/marketplaceServer.js';
import { uploadCertificate } from '../../support/teachingSteps.js';

/** Oldest first, without the sign-in email. Waits for delivery, but runs no job. */
async function listNoticeEmails(server, { user }) {
  await server.context.database.runAfterWrites(() => {});
  return server.mailbox.listEmails(user.email).reverse().slice(1);
}

test('both people hear of a booking, a change, a cancellation and a refund', async (t) => {
  const { server, tutor, student, lesson } = await startWithLesson(t);
  await student.api
    .post(`/lessons/${lesson.id}/reschedule`)
    .send({ startAt: getStartAfterHours(server, 72) });
  await student.api.post(`/lessons/${lesson.id}/cancel`);
  for (const person of [student, tutor]) {
    assert.equal((await listNoticeEmails(server, person)).length, 4);
    const notifications = server.context.pushService.listNotifications(person.user.id);
    assert.deepEqual(
      notifications.map(({ data }) => data.kind),
      ['lessonRefunded', 'lessonCancelled', 'lessonRescheduled', 'lessonBooked'],
    );
  }
});

test("an email is in its recipient's language and zone", async (t) => {
  const { server, tutor, student } = await startWithLesson(t, {
    appLang: 'fr',
    tz: 'Africa/Cairo',
  });
  assert.match(
    (await listNoticeEmails(server, tutor))[0].text,
    /est confirmée\.\s+mercredi 3 mars.*10:00 \(heure.+Égypte\)/,
  );
  assert.match(
    (await listNoticeEmails(server, student))[0].text,
    /Wednesday,? 3 March.*08:00 \(UTC\)/,
  );
});

test('a failed email does not fail the booking and is sent once later', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  server.mailbox.isOffline = true;
  await bookLesson(server, student, tutor);
  assert.deepEqual(await listNoticeEmails(server, student), []);
  server.mailbox.isOffline = false;
  await server.advanceClock(1);
  await server.advanceClock(60);
  assert.equal((await listNoticeEmails(server, student)).length, 1);
});

test('two unread messages', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  const thread = await openThread(student, tutor);
  await sendMessage(student, thread, 'Hello');
  await sendMessage(student, thread, 'Are you free?');
  const emails = await listNoticeEmails(server, tutor);

  await t.test('cause one email', () => assert.equal(emails.length, 1));

  await t.test('cause a push notification each', () => {
    assert.equal(server.context.pushService.listNotifications(tutor.user.id).length, 2);
  });
});

test('an absent student is told the deadline for reporting a problem', async (t) => {
  const { server, student, lesson } = await startWithLesson(t);
  const attendance = { tutorFirstJoinedAt: lesson.startAt, tutorPresentMs: 30 * MINUTE_MS };
  await server.context.database.runTransaction((transaction) =>
    completeLesson(server.context, { lessonId: lesson.id, attendance }, transaction),
  );
  const emails = await listNoticeEmails(server, student);
  assert.match(emails.at(-1).text, /report a problem by Saturday,? 6 March.*08:30/);
});

test('an administrator is emailed about a problem report', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  const administrator = await signInAdministrator(server);
  await reportProblem(student, { userId: tutor.user.id }).expect(201);
  const emails = await listNoticeEmails(server, administrator);
  assert.deepEqual(
    emails.map(({ subject }) => subject),
    ['A problem report is waiting'],
  );
});

test('an administrator is emailed once about a certificate that is uploaded twice', async (t) => {
  const { server, tutor } = await startMarketplace(t);
  const administrator = await signInAdministrator(server);
  await uploadCertificate(tutor);
  await uploadCertificate(tutor);
  const emails = await listNoticeEmails(server, administrator);
  assert.deepEqual(
    emails.map(({ subject }) => subject),
    ['A certificate is waiting for review'],
  );
});

for (const [fieldName, changeField] of Object.entries({
  name: ({ api }) => api.patch('/me').send({ displayName: 'Huda Salem' }),
  gender: ({ api }) => api.put('/me/tutor-profile').send({ ...TUTOR_PROFILE, gender: 'male' }),
})) {
  test(`an administrator is emailed when a verified tutor's ${fieldName} changes`, async (t) => {
    const { server, tutor } = await startMarketplace(t);
    await uploadCertificate(tutor);
    const administrator = await signInAdministrator(server);
    await administrator.api
      .post(`/admin/tutors/${tutor.user.id}/verification`)
      .send({ isApproved: true })
      .expect(200);
    await changeField(tutor).expect(200);
    const emails = await listNoticeEmails(server, administrator);
    assert.deepEqual(
      emails.map(({ subject }) => subject),
      ['A certificate is waiting for review'],
    );
  });
}

test('a device token belongs to the account that registered it last', async (t) => {
  const { server, tutor, student } = await startMarketplace(t);
  for (const { api } of [tutor, student])
    await api.put('/me/device-token').send({ token: 'abc', platform: 'ios' });
  const tokens = await server.models.DeviceToken.findAll();
  assert.deepEqual(
    tokens.map(({ userId }) => userId),
    [student.user.id],
  );
});

test('signing out deletes the device token', async (t) => {
  const { server, student } = await startMarketplace(t);
  await student.api.put('/me/device-token').send({ token: 'abc', platform: 'android' }).expect(204);
  await student.api.post('/auth/sign-out').expect(204);
  assert.equal(await server.models.DeviceToken.count(), 0);
});

test('every language has the same notice keys and placeholders', () => {
  const listTokens = (language) =>
    readFileSync(`server/locales/${language}/marketplace.json`, 'utf8')
      .match(/"\w+":|{{\w+}}/g)
      .sort();
  for (const language of APP_LANGUAGE_CODES)
    assert.deepEqual(listTokens(language), listTokens('en'), language);
});
