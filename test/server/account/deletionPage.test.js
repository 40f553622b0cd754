import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { readSignInCode } from '../../support/apiClient.js';
import { startWithLesson } from '../../support/marketplaceServer.js';
import { startTestServer } from '../../support/testServer.js';

const TOKEN_PATTERN = /name="token" type="hidden" value="([^"]+)"/;

function submitForm(server, step, fields) {
  return supertest(server.url).post(`/delete-account/${step}`).type('form').send(fields);
}

async function openReviewPage(server, email) {
  await submitForm(server, 'code', { email }).expect(200);
  return submitForm(server, 'review', { email, code: readSignInCode(server.mailbox, email) });
}

async function requestDeletionToken(server, email) {
  return TOKEN_PATTERN.exec((await openReviewPage(server, email)).text)[1];
}

test("the page follows the browser's language", async (t) => {
  const server = await startTestServer(t);
  const { text } = await supertest(server.url)
    .get('/delete-account')
    .set('Accept-Language', 'ar-EG');
  assert.match(text, /<html lang="ar" dir="rtl">/);
});

test('the review shows the refund and deletes nothing', async (t) => {
  const { server, student } = await startWithLesson(t);
  assert.match((await openReviewPage(server, student.user.email)).text, /You get US\$8\.00 back/);
  await student.api.get('/me').expect(200);
});

test('a name is shown as text', async (t) => {
  const { server, student } = await startWithLesson(t, { displayName: '<b>Fatima' });
  assert.match((await openReviewPage(server, student.user.email)).text, /&lt;b&gt;Fatima/);
});

test('confirming deletes the account', async (t) => {
  const { server, student } = await startWithLesson(t);
  const token = await requestDeletionToken(server, student.user.email);
  await submitForm(server, 'done', { token }).expect(200, /has been deleted/);
  await student.api.get('/me').expect(401);
});

test('an expired, missing or invalid token deletes nothing', async (t) => {
  const { server, student } = await startWithLesson(t);
  const expiredToken = await requestDeletionToken(server, student.user.email);
  await server.advanceClock(11);
  for (const fields of [{ token: expiredToken }, {}, { token: student.user.id }]) {
    await submitForm(server, 'done', fields).expect(400, /no longer works/);
  }
  await student.api.get('/me').expect(200);
});

test('a mistyped code can be typed again', async (t) => {
  const server = await startTestServer(t);
  const fields = { email: 'amina@example.com', code: '12' };
  await submitForm(server, 'review', fields).expect(400, /not right.*name="code"/s);
});

test('an unknown email creates no account', async (t) => {
  const server = await startTestServer(t);
  assert.match((await openReviewPage(server, 'nobody@example.com')).text, /There is no account/);
  assert.equal(await server.models.User.count(), 0);
});

test('the forms are rate limited by address', async (t) => {
  const server = await startTestServer(t, { settings: { signInRequestsPerMinute: 1 } });
  await submitForm(server, 'code', { email: 'first@example.com' }).expect(200);
  await submitForm(server, 'code', { email: 'second@example.com' }).expect(429, /Too many tries/);
});
