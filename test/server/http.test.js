import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { signInUser } from '../support/apiClient.js';
import { startTestServer } from '../support/testServer.js';

test('sets security headers', async (t) => {
  const server = await startTestServer(t);
  const { headers } = await server.guest.get('/health').expect(200);
  assert.equal(headers['x-content-type-options'], 'nosniff');
});

test('returns a JSON error for an unknown route', async (t) => {
  const server = await startTestServer(t);
  const { body } = await server.guest.get('/unknown').expect(404);
  assert.equal(body.error.code, 'not_found');
});

const MALFORMED_BODIES = [
  '{"email":',
  '[]',
  '{"constructor":1}',
  '{"email":{"toString":1}}',
  '{"email":["amina@example.com"]}',
];

for (const malformedBody of MALFORMED_BODIES) {
  test(`returns 400 for the body ${malformedBody}`, async (t) => {
    const server = await startTestServer(t);
    const response = await server.guest.post('/auth/request-code').type('json').send(malformedBody);
    assert.equal(response.status, 400);
  });
}

test('returns 413 for a body over the size limit', async (t) => {
  const server = await startTestServer(t);
  const email = 'a'.repeat(300_000);
  const { body } = await server.guest.post('/auth/request-code').send({ email }).expect(413);
  assert.equal(body.error.code, 'payload_too_large');
});

test('returns 400 for an array of 80,000 invalid elements', async (t) => {
  const { api } = await signInUser(await startTestServer(t), 'amina@example.com');
  const rules = Array(80_000).fill({});
  await api.put('/me/availability').send({ tz: 'UTC', rules }).expect(400);
});

test('logs a request without its token, email or query string', async (t) => {
  const server = await startTestServer(t);
  const { api, token } = await signInUser(server, 'amina@example.com');
  await api.get('/me?search=maryam');
  const log = server.logLines.join('');
  assert.match(log, /"path":"\/api\/me"/);
  assert.doesNotMatch(log, new RegExp(`${token}|amina|maryam`));
});

test('the production server exits and names each missing setting', () => {
  const { status, stderr } = spawnSync(process.execPath, ['server/index.js'], { env: {} });
  assert.equal(status, 1);
  for (const name of ['SMTP_URL', 'TURN_URLS', 'TURN_SECRET', 'ADMIN_EMAILS', 'SERVER_SECRET']) {
    assert.match(String(stderr), new RegExp(name));
  }
});
