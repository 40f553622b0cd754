import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { SURAH_NUMBERS } from '@rehal/domain/verseKeys';
import express from 'express';
import { importLibrary } from '../../scripts/audio/importLibrary.js';
import { parseImportOptions } from '../../scripts/audio/importOptions.js';
import { writeLibraryFile } from '../../scripts/audio/reciters.js';
import { scanCatalog } from '../../server/services/audio/library.js';
import { getLibraryDirectory } from '../../server/services/audio/libraryPaths.js';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory.js';

const RECORDING = '0123456789';
const RECORDING_PATH = 'reciters/husary/112.mp3';
const WORD_CLIP_FILES = { '112_001_002.mp3': 'clip' };
const ENVIRONMENT = { DATA_DIRECTORY: 'data' };

/** Serves `files` on loopback, behind `middleware`, and prepares an import from there. */
async function prepareImport(
  testContext,
  { files = { '112.mp3': RECORDING }, middleware = [] } = {},
) {
  const dataDirectory = await createTemporaryDirectory();
  const hostDirectory = path.join(dataDirectory, 'host');
  const libraryDirectory = getLibraryDirectory(dataDirectory);
  for (const [name, contents] of Object.entries(files)) {
    await writeLibraryFile(hostDirectory, name, contents);
  }
  const httpServer = express()
    .use('/', middleware, express.static(hostDirectory))
    .listen(0, '127.0.0.1');
  const responses = [];
  httpServer.on('request', (request, response) => responses.push(response));
  await once(httpServer, 'listening');
  testContext.after(async () => {
    httpServer.close().closeAllConnections();
    await removeDirectory(dataDirectory);
  });

  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const lines = [];
  const runImport = (overrides) =>
    importLibrary({
      libraryDirectory,
      reciters: [
        { id: 'husary', profile: { name: 'Al-Husary' }, audioUrlPattern: `${url}/{SSS}.mp3` },
      ],
      surahs: [112],
      wordUrlPattern: null,
      readSource: async () => JSON.stringify({ '112:1': [[1, 0, 500]] }),
      printLine: (line) => lines.push(line.trim()),
      ...overrides,
    });
  const readLibraryFile = (name) => readFile(path.join(libraryDirectory, name), 'utf8');
  return { url, dataDirectory, libraryDirectory, lines, responses, runImport, readLibraryFile };
}

async function writePartialFile({ libraryDirectory }, contents, validator) {
  await writeLibraryFile(libraryDirectory, `${RECORDING_PATH}.partial`, contents);
  await writeLibraryFile(libraryDirectory, `${RECORDING_PATH}.validator`, validator);
}

function importWordClips({ url, runImport }) {
  return runImport({ reciters: [], wordUrlPattern: `${url}/{SSS}_{VVV}_{WWW}.mp3` });
}

test('imports a recitation that the catalog then lists', async (t) => {
  const { dataDirectory, runImport } = await prepareImport(t);
  await runImport();
  const { reciters } = await scanCatalog({ settings: { dataDirectory } });
  assert.deepEqual(reciters[0].surahs, [{ surah: 112, sizeBytes: 10 }]);
});

test('prints its progress', async (t) => {
  const files = { '112.mp3': RECORDING, '113.mp3': RECORDING };
  const { lines, runImport } = await prepareImport(t, { files });
  await runImport({ surahs: [112, 113] });
  assert.deepEqual(lines.slice(1, 3), ['50% (1 of 2)', '100% (2 of 2)']);
});

test('a second run requests nothing', async (t) => {
  const { responses, runImport } = await prepareImport(t);
  await runImport();
  await runImport();
  assert.equal(responses.length, 1);
});

test('continues a partial file from its last byte', async (t) => {
  const setup = await prepareImport(t);
  const { headers } = await fetch(`${setup.url}/112.mp3`, { method: 'HEAD' });
  await writePartialFile(setup, 'abcd', headers.get('ETag'));
  await setup.runImport();
  assert.equal(await setup.readLibraryFile(RECORDING_PATH), 'abcd456789');
});

test('discards a partial file when the source has changed', async (t) => {
  const setup = await prepareImport(t);
  await writePartialFile(setup, 'abcd', '"outdated"');
  await setup.runImport();
  assert.equal(await setup.readLibraryFile(RECORDING_PATH), RECORDING);
});

test('installs no recording when the connection breaks during it', async (t) => {
  const dropConnection = (request, response) => {
    response
      .type('mp3')
      .set('Content-Length', '10')
      .write('0123', () => response.destroy());
  };
  const { libraryDirectory, runImport } = await prepareImport(t, { middleware: dropConnection });
  await runImport();
  assert.equal(existsSync(path.join(libraryDirectory, RECORDING_PATH)), false);
});

test('refuses an HTML page that arrives with status 200', async (t) => {
  const sendPortalPage = (request, response) => response.send('<p>Sign in to this network</p>');
  const { runImport } = await prepareImport(t, { middleware: sendPortalPage });
  assert.equal(await runImport(), false);
});

test('reports a surah that returns 404 and imports the others', async (t) => {
  const files = { '023.mp3': RECORDING, '025.mp3': RECORDING };
  const { url, lines, runImport } = await prepareImport(t, { files });
  await runImport({ surahs: [23, 24, 25] });
  assert.deepEqual(lines.slice(-2), [
    `Not found: ${url}/024.mp3`,
    '2 downloaded, 0 already present',
  ]);
});

test('stops early when the host keeps failing', async (t) => {
  const sendUnavailable = (request, response) => response.sendStatus(503);
  const { responses, runImport } = await prepareImport(t, { middleware: sendUnavailable });
  await runImport({ surahs: SURAH_NUMBERS });
  assert.ok(responses.length < 50, `sent ${responses.length} requests`);
});

test('stores a word clip by its verse and position', async (t) => {
  const setup = await prepareImport(t, { files: WORD_CLIP_FILES });
  await importWordClips(setup);
  assert.equal(await setup.readLibraryFile('words/112/001_002.mp3'), 'clip');
});

test('is complete although some word clips do not exist', async (t) => {
  assert.equal(await importWordClips(await prepareImport(t, { files: WORD_CLIP_FILES })), true);
});

test('is incomplete when no word clip exists', async (t) => {
  assert.equal(await importWordClips(await prepareImport(t)), false);
});

test('names a recording with a variable bit rate', async (t) => {
  const id3Tag = Buffer.concat([Buffer.from('ID3\x04\0\0\0\0\x01\0'), Buffer.alloc(128)]);
  const recording = Buffer.concat([id3Tag, Buffer.alloc(36), Buffer.from('Xing')]);
  const { lines, runImport } = await prepareImport(t, { files: { '112.mp3': recording } });
  await runImport();
  assert.match(lines.at(-1), /^Variable bit rate: .*112\.mp3$/);
});

test('reads surah numbers and ranges', () => {
  const { surahs } = parseImportOptions(['--surahs', ' 1, 112 - 114,113'], ENVIRONMENT);
  assert.deepEqual(surahs, [1, 112, 113, 114]);
});

for (const [option, value] of [
  ['--surahs', '110-115'],
  ['--reciters', 'unknown'],
]) {
  test(`refuses ${option} ${value}`, () => {
    const expectedMessage = new RegExp(`${option} .* received ${value}`);
    assert.throws(() => parseImportOptions([option, value], ENVIRONMENT), expectedMessage);
  });
}

test('requires DATA_DIRECTORY', () => {
  assert.throws(() => parseImportOptions([], {}), /DATA_DIRECTORY/);
});
