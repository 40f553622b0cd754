import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { startDevServer } from '../../dev/api/startDevServer.js';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';

async function connectToDevServer(testContext) {
  const dataDirectory = await createTemporaryDirectory();
  const server = await startDevServer({ dataDirectory, shouldSeed: false });
  testContext.after(async () => {
    await server.stopServer();
    await removeDirectory(dataDirectory);
  });
  return supertest(server.url);
}

test('delivers the sign-in code over SMTP to the development mailbox', async (t) => {
  const client = await connectToDevServer(t);
  await client.post('/api/auth/request-code').send({ email: 'amina@example.com' }).expect(204);
  const { body } = await client.get('/dev/emails?to=amina@example.com');
  assert.match(body.emails[0].text, /code is \d{6}\./);
});

test('sets the server clock', async (t) => {
  const client = await connectToDevServer(t);
  await client.post('/dev/clock').send({ now: '2030-01-01T00:00:00Z' }).expect(200);
  const { headers } = await client.get('/api/health');
  assert.match(headers['x-server-time'], /^2030-01-01T00:00/);
});

test('the production app has no development routes', async (t) => {
  const server = await startTestServer(t);
  assert.equal((await supertest(server.url).get('/dev/emails')).status, 404);
});
