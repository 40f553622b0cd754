// Every `path` is relative to the app's document directory, whose absolute location changes
// between iOS updates. Store paths, never URIs.
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { assertChecksum } from '../utils/checksum';

// The platforms have no common error for a full disk, so a failure below this limit counts as one.
const MIN_FREE_BYTE_COUNT = 50_000_000;

export function getFile(path) {
  return new File(Paths.document, path);
}

/** `path` appears only once `writeContents(temporaryFile)` has succeeded. */
export async function writeAtomically(path, writeContents) {
  const temporaryName = randomUUID();
  try {
    const temporaryFile = new File(Paths.cache, temporaryName);
    await writeContents(temporaryFile);
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
  } catch (error) {
    if (Paths.availableDiskSpace >= MIN_FREE_BYTE_COUNT) throw error;
    throw Object.assign(new Error(`no space for ${path}: ${error.message}`), {
      code: 'storage_full',
    });
  } finally {
    // `move` changes the URI of its File, so a new instance refers to the temporary location.
    const partialFile = new File(Paths.cache, temporaryName);
    if (partialFile.exists) partialFile.delete();
  }
}

export const files = {
  /** Returns `{ uri, size }`, with `size` in bytes, or null when there is no such file. */
  async findFile(path) {
    const file = getFile(path);
    return file.exists ? { uri: file.uri, size: file.size } : null;
  },

  readText: (path) => getFile(path).text(),
  writeText: (path, text) => writeAtomically(path, (file) => file.write(text)),
  /** Copies a picked or recorded file, whose URI is temporary. */
  importFile: (uri, path) => writeAtomically(path, (file) => new File(uri).copy(file)),

  /** `options` is `{ sha256, headers, signal, onProgress({ bytesWritten, totalBytes }) }`. */
  downloadFile: (url, path, { sha256, ...options } = {}) =>
    writeAtomically(path, async (file) => {
      await File.downloadFileAsync(url, file, options);
      if (sha256)
        assertChecksum(await digest(CryptoDigestAlgorithm.SHA256, await file.bytes()), sha256);
    }),

  /** Returns the value for a FormData part. expo/fetch rejects `{ uri, name, type }` objects. */
  async openUploadFile({ uri, path }) {
    const file = path ? getFile(path) : new File(uri);
    if (!file.exists) throw new Error(`upload file does not exist: ${file.uri}`);
    return file;
  },

  async removeFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
