import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { MINUTES_PER_DAY } from '@rehal/domain/time';
import { signInUser } from '../../support/apiClient.js';
import { startTestServer } from '../../support/testServer.js';

const EMAIL = 'amina@example.com';

test('returns 401 without a token', async (t) => {
  const server = await startTestServer(t);
  const { body } = await server.guest.get('/me').expect(401);
  assert.equal(body.error.code, 'unauthorized');
});

test('signing out revokes only the current session', async (t) => {
  const server = await startTestServer(t);
  const phone = await signInUser(server, EMAIL);
  const tablet = await signInUser(server, EMAIL);
  await phone.api.post('/auth/sign-out').expect(204);
  assert.equal((await phone.api.get('/me')).status, 401);
  assert.equal((await tablet.api.get('/me')).status, 200);
});

test("a token's hash revokes its session and its device token", async (t) => {
  const server = await startTestServer(t);
  const { api, token } = await signInUser(server, EMAIL);
  await api.put('/me/device-token').send({ token: 'push-token', platform: 'ios' }).expect(204);
  await server.guest
    .post('/auth/revoke-session')
    .send({ tokenHash: hash('sha256', token) })
    .expect(204);
  assert.equal((await api.get('/me')).status, 401);
  assert.equal(await server.models.DeviceToken.count(), 0);
});

test('expires a session after 180 days', async (t) => {
  const server = await startTestServer(t);
  const { api } = await signInUser(server, EMAIL);
  await server.advanceClock(180 * MINUTES_PER_DAY);
  assert.equal((await api.get('/me')).status, 401);
});

test('does not store the session token', async (t) => {
  const server = await startTestServer(t);
  const { token } = await signInUser(server, EMAIL);
  assert.ok(!JSON.stringify(await server.models.Session.findAll()).includes(token));
});

test('normalizes whitespace in the display name', async (t) => {
  const server = await startTestServer(t);
  const { user } = await signInUser(server, EMAIL, { displayName: '  Amina \n Hassan ' });
  assert.equal(user.displayName, 'Amina Hassan');
});

test('ignores fields that a user may not change', async (t) => {
  const server = await startTestServer(t);
  const { user } = await signInUser(server, EMAIL, { email: 'admin@rehal.example', isTutor: true });
  assert.equal(user.email, EMAIL);
  assert.deepEqual(user.role, ['student']);
});

test('names the field when the time zone is unknown', async (t) => {
  const server = await startTestServer(t);
  const { api } = await signInUser(server, EMAIL);
  const { body } = await api.patch('/me').send({ tz: 'Mars/Olympus' }).expect(400);
  assert.deepEqual(body.error.fields, { tz: { code: 'invalid_time_zone' } });
});
