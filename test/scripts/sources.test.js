import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { createSourceReader } from '../../scripts/content/sources.js';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory.js';

// The SHA-256 of "abc", from FIPS 180-2.
const SOURCE = {
  path: 'text.json',
  sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
};

async function createReader(testContext, handleRequest) {
  const mirrorDirectory = await createTemporaryDirectory();
  const requestHandler = testContext.mock.fn(handleRequest);
  const server = createServer(requestHandler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  testContext.after(() => {
    server.close().closeAllConnections();
    return removeDirectory(mirrorDirectory);
  });
  const reader = createSourceReader({
    mirrorDirectory,
    cacheDirectory: path.join(mirrorDirectory, 'cache'),
    baseUrl: `http://127.0.0.1:${server.address().port}`,
  });
  return { ...reader, mirrorDirectory, getRequestCount: () => requestHandler.mock.callCount() };
}

test('downloads a source once and then reads it from the cache', async (t) => {
  const reader = await createReader(t, (request, response) => response.end('abc'));
  await reader.readSource(SOURCE);
  assert.equal(String(await reader.readSource(SOURCE)), 'abc');
  assert.equal(reader.getRequestCount(), 1);
});

test('prefers the mirror to the URL', async (t) => {
  const reader = await createReader(t, (request, response) => response.end('abc'));
  await writeFile(path.join(reader.mirrorDirectory, SOURCE.path), 'abc');
  assert.equal(String(await reader.readSource(SOURCE)), 'abc');
  assert.equal(reader.getRequestCount(), 0);
});

test('ignores a mirror file with the wrong checksum', async (t) => {
  const reader = await createReader(t, (request, response) => response.end('abc'));
  await writeFile(path.join(reader.mirrorDirectory, SOURCE.path), 'altered');
  assert.equal(String(await reader.readSource(SOURCE)), 'abc');
});

test('reports a download with the wrong checksum', async (t) => {
  const reader = await createReader(t, (request, response) => response.end('altered'));
  assert.equal(await reader.readSource(SOURCE), null);
  assert.match(reader.failures[0].reason, /SHA-256/);
});

test('makes no further request after a connection failure', async (t) => {
  const reader = await createReader(t, (request) => request.socket.destroy());
  await reader.readSource(SOURCE);
  await reader.readSource(SOURCE);
  assert.equal(reader.getRequestCount(), 1);
});
