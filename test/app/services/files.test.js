import { createHash } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { files } from '../../../src/services/files';

jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  const { CryptoDigestAlgorithm } = jest.requireActual('expo-crypto');
  return { CryptoDigestAlgorithm, randomUUID, digest: (name, data) => subtle.digest(name, data) };
});

const PACK_URL = 'https://rehal.example/pack.db';
// The library's in-memory file system "downloads" this text.
const PACK_CONTENTS = `mock:${PACK_URL}`;
const PACK_PATH = 'packs/pack.db';

afterEach(() => files.removeDirectory('packs'));

test('replaces an existing file', async () => {
  await files.writeText(PACK_PATH, 'first');
  await files.writeText(PACK_PATH, 'second');
  expect(await files.readText(PACK_PATH)).toBe('second');
});

test('stores a download whose checksum matches', async () => {
  const sha256 = createHash('sha256').update(PACK_CONTENTS).digest('hex');
  await files.downloadFile(PACK_URL, PACK_PATH, { sha256 });
  expect(await files.findFile(PACK_PATH)).toMatchObject({ size: PACK_CONTENTS.length });
});

test('keeps the previous file when the checksum differs', async () => {
  await files.writeText(PACK_PATH, 'previous');
  const download = files.downloadFile(PACK_URL, PACK_PATH, { sha256: '0'.repeat(64) });
  await expect(download).rejects.toMatchObject({ code: 'checksum_mismatch' });
  expect(await files.readText(PACK_PATH)).toBe('previous');
});

test('removes the partial file that a failed download leaves on Android', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, file) => {
    file.write('partial');
    throw new Error('connection reset');
  });
  await expect(files.downloadFile(PACK_URL, PACK_PATH)).rejects.toThrow('connection reset');
  expect(Paths.cache.list()).toEqual([]);
});

test('reports a full disk and keeps the previous file', async () => {
  await files.writeText(PACK_PATH, 'previous');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('write failed: ENOSPC'));
  await expect(files.downloadFile(PACK_URL, PACK_PATH)).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(await files.readText(PACK_PATH)).toBe('previous');
});

test('opens an upload as a File, which expo/fetch accepts as a form part', async () => {
  await files.writeText(PACK_PATH, 'contents');
  expect(await files.openUploadFile({ path: PACK_PATH })).toBeInstanceOf(File);
});

test('removing an absent file succeeds', async () => {
  await expect(files.removeFile(PACK_PATH)).resolves.toBeUndefined();
});
