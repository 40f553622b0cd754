import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeLibraryFile } from '../../../scripts/audio/reciters.js';
import { getLibraryDirectory } from '../../../server/services/audio/libraryPaths.js';
import { addRecitation } from '../../support/audioLibrary.js';
import { startTestServer } from '../../support/testServer.js';

const RECORDING_URL = '/audio/recitations/husary/112.mp3';

async function startServerWithRecitation(testContext) {
  const server = await startTestServer(testContext);
  await addRecitation(server, { reciterId: 'husary', name: 'Al-Husary', surah: 112 });
  return server;
}

async function listCatalogSurahs(server) {
  const { body } = await server.guest.get('/audio/catalog').expect(200);
  return body.reciters.flatMap(({ surahs }) => surahs.map(({ surah }) => surah));
}

function addWordClip({ context }) {
  const libraryDirectory = getLibraryDirectory(context.settings.dataDirectory);
  return writeLibraryFile(libraryDirectory, 'words/112/001_002.mp3', 'clip');
}

test('a server without a library has an empty catalog', async (t) => {
  const server = await startTestServer(t);
  const { body } = await server.guest.get('/audio/catalog').expect(200);
  assert.deepEqual(body, { reciters: [], wordClipSurahs: [] });
});

test('the catalog lists each recording with its size', async (t) => {
  const server = await startServerWithRecitation(t);
  const { body } = await server.guest.get('/audio/catalog').expect(200);
  const surahs = [{ surah: 112, sizeBytes: 10 }];
  assert.deepEqual(body.reciters, [
    { id: 'husary', name: 'Al-Husary', nameArabic: 'Al-Husary', surahs },
  ]);
});

test('the catalog omits a surah that lacks its recording or its timings', async (t) => {
  const server = await startServerWithRecitation(t);
  await addRecitation(server, { reciterId: 'husary', surah: 113, recording: null });
  await addRecitation(server, { reciterId: 'husary', surah: 114, timings: null });
  assert.deepEqual(await listCatalogSurahs(server), [112]);
});

test('the catalog shows an import within a minute, without a restart', async (t) => {
  const server = await startServerWithRecitation(t);
  await listCatalogSurahs(server);
  await addRecitation(server, { reciterId: 'husary', surah: 113 });
  await server.advanceClock(1);
  assert.deepEqual(await listCatalogSurahs(server), [112, 113]);
});

test('the catalog lists the surahs that have word clips', async (t) => {
  const server = await startTestServer(t);
  await addWordClip(server);
  const { body } = await server.guest.get('/audio/catalog').expect(200);
  assert.deepEqual(body.wordClipSurahs, [112]);
});

test('returns the timings and the address of a recitation', async (t) => {
  const server = await startServerWithRecitation(t);
  const { body } = await server.guest.get('/audio/recitations/husary/112').expect(200);
  assert.deepEqual(body.recitation, {
    reciterId: 'husary',
    surah: 112,
    audioUrl: `/api${RECORDING_URL}`,
    sizeBytes: 10,
    timings: [[1, 1, 0, 500]],
  });
});

test('returns recitation_missing for a surah that the reciter lacks', async (t) => {
  const server = await startServerWithRecitation(t);
  const { body } = await server.guest.get('/audio/recitations/husary/2').expect(404);
  assert.equal(body.error.code, 'recitation_missing');
});

test('answers a Range request with that part of the recording', async (t) => {
  const server = await startServerWithRecitation(t);
  const { body } = await server.guest
    .get(RECORDING_URL)
    .set('Range', 'bytes=2-5')
    .expect(206)
    .expect('Content-Type', 'audio/mpeg')
    .expect('Content-Range', 'bytes 2-5/10');
  assert.equal(body.toString(), '2345');
});

test('returns 416 for a range past the end', async (t) => {
  const server = await startServerWithRecitation(t);
  const response = await server.guest.get(RECORDING_URL).set('Range', 'bytes=50-');
  assert.equal(response.status, 416);
});

test('lets clients cache a recording', async (t) => {
  const server = await startServerWithRecitation(t);
  const { headers } = await server.guest.get(RECORDING_URL).expect(200);
  assert.equal(headers['cache-control'], 'public, max-age=86400');
});

test('serves a word clip', async (t) => {
  const server = await startTestServer(t);
  await addWordClip(server);
  const { body } = await server.guest.get('/audio/words/112/1/2.mp3').expect(200);
  assert.equal(body.toString(), 'clip');
});

test('the reply for an absent file names no path', async (t) => {
  const server = await startTestServer(t);
  const { body } = await server.guest.get('/audio/words/112/1/2.mp3').expect(404);
  assert.deepEqual(body.error, { code: 'not_found', message: 'not_found' });
});

for (const url of [
  '/audio/recitations/husary/115',
  '/audio/recitations/..%2F..%2Fuploads/1.mp3',
  '/audio/words/112/5/1.mp3',
]) {
  test(`returns 400 for ${url}`, async (t) => {
    const server = await startTestServer(t);
    assert.equal((await server.guest.get(url)).status, 400);
  });
}
