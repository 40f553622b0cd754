import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSignInCode, signInUser } from '../../support/apiClient.js';
import { startTestServer } from '../../support/testServer.js';

const EMAIL = 'amina@example.com';

async function requestCode(server) {
  await server.guest.post('/auth/request-code').send({ email: EMAIL }).expect(204);
  return readSignInCode(server.mailbox, EMAIL);
}

function verifyCode(server, code, email = EMAIL) {
  return server.guest.post('/auth/verify-code').send({ email, code });
}

function submitWrongCodes(server, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(server, wrongCode)));
}

test('creates an account without a display name on the first sign-in', async (t) => {
  const server = await startTestServer(t);
  const { body } = await verifyCode(server, await requestCode(server)).expect(200);
  assert.equal(body.user.email, EMAIL);
  assert.equal(body.user.displayName, null);
});

test('returns the same account on a later sign-in', async (t) => {
  const server = await startTestServer(t);
  const first = await signInUser(server, EMAIL);
  const second = await signInUser(server, EMAIL);
  assert.equal(second.user.id, first.user.id);
});

test('accepts a padded mixed-case email and a spaced code in Arabic digits', async (t) => {
  const server = await startTestServer(t);
  const digits = [...(await requestCode(server))].map((digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).join('');
  const typedCode = `${digits.slice(0, 3)} ${digits.slice(3)}`;
  const { body } = await verifyCode(server, typedCode, ' Amina@Example.com ');
  assert.equal(body.user.email, EMAIL);
});

test('rejects a code that was already used', async (t) => {
  const server = await startTestServer(t);
  const code = await requestCode(server);
  await verifyCode(server, code).expect(200);
  assert.equal((await verifyCode(server, code)).body.error.code, 'code_expired');
});

for (const [minutes, expectedStatus] of [
  [9, 200],
  [10, 400],
]) {
  test(`returns ${expectedStatus} for a code that is ${minutes} minutes old`, async (t) => {
    const server = await startTestServer(t);
    const code = await requestCode(server);
    await server.advanceClock(minutes);
    assert.equal((await verifyCode(server, code)).status, expectedStatus);
  });
}

for (const [attemptCount, expectedStatus] of [
  [4, 200],
  [5, 400],
]) {
  test(`returns ${expectedStatus} for the code after ${attemptCount} wrong attempts`, async (t) => {
    const server = await startTestServer(t);
    const code = await requestCode(server);
    await submitWrongCodes(server, code, attemptCount);
    assert.equal((await verifyCode(server, code)).status, expectedStatus);
  });
}

test('returns 429 for the sixth unused code of one email', async (t) => {
  const server = await startTestServer(t);
  for (let index = 0; index < 5; index += 1) await requestCode(server);
  const { body } = await server.guest.post('/auth/request-code').send({ email: EMAIL }).expect(429);
  assert.equal(body.error.code, 'too_many_codes');
});

test('returns 429 when one address exceeds the sign-in rate limit', async (t) => {
  const server = await startTestServer(t, { settings: { signInRequestsPerMinute: 1 } });
  const { body } = await verifyCode(server, await requestCode(server)).expect(429);
  assert.equal(body.error.code, 'rate_limited');
});

test('returns 503 and stores no code when the mail server is offline', async (t) => {
  const server = await startTestServer(t);
  server.mailbox.isOffline = true;
  await server.guest.post('/auth/request-code').send({ email: EMAIL }).expect(503);
  assert.equal(await server.models.SignInCode.count(), 0);
});

test('writes the email in the requested language', async (t) => {
  const server = await startTestServer(t);
  await server.guest.post('/auth/request-code').send({ email: EMAIL, appLang: 'fr' });
  assert.match(server.mailbox.listEmails(EMAIL)[0].subject, /est votre code Rehal/);
});

test('rejects a stored code after the server secret changes', async (t) => {
  const server = await startTestServer(t);
  const code = await requestCode(server);
  server.context.settings.serverSecret = 'another-secret';
  assert.equal((await verifyCode(server, code)).body.error.code, 'code_incorrect');
});
