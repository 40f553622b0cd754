// The files service on IndexedDB: each path is the key of a Blob.
import { del, delMany, get, keys, set } from 'idb-keyval';
import { assertChecksum } from '../../src/utils/checksum';

export async function readBlob(path) {
  const blob = await get(path);
  if (!blob) throw new Error(`file does not exist: ${path}`);
  return blob;
}

async function fetchBlob(url, { headers, signal, onProgress } = {}) {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`download failed with status ${response.status}`);
  const totalBytes = Number(response.headers.get('Content-Length'));
  const chunks = [];
  let bytesWritten = 0;
  for await (const chunk of response.body) {
    chunks.push(chunk);
    bytesWritten += chunk.length;
    onProgress?.({ bytesWritten, totalBytes });
  }
  return new Blob(chunks, { type: response.headers.get('Content-Type') });
}

export const files = {
  async findFile(path) {
    const blob = await get(path);
    return blob ? { uri: URL.createObjectURL(blob), size: blob.size } : null;
  },

  readText: async (path) => (await readBlob(path)).text(),
  writeText: (path, text) => set(path, new Blob([text])),
  importFile: async (uri, path) => set(path, await fetchBlob(uri)),

  async downloadFile(url, path, { sha256, ...options } = {}) {
    const blob = await fetchBlob(url, options);
    if (sha256)
      assertChecksum(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()), sha256);
    await set(path, blob);
  },

  openUploadFile: ({ uri, path }) => (path ? readBlob(path) : fetchBlob(uri)),
  removeFile: (path) => del(path),
  removeDirectory: async (path) =>
    delMany((await keys()).filter((key) => key.startsWith(`${path}/`))),
};
