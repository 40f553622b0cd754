// A downloaded recitation is one directory with its recording and its timings.
import { getRecitationKey } from '../store/listen/library';
import { createAudioError } from './audioErrors';

function getDirectoryPath(item) {
  return `recitations/${getRecitationKey(item)}`;
}

function getMetadataPath(item) {
  return `${getDirectoryPath(item)}/recitation.json`;
}

/** Keeps the server's file name, because iOS selects a decoder by the extension. */
function getRecordingPath(item, { audioUrl }) {
  return `${getDirectoryPath(item)}/${audioUrl.split('/').at(-1)}`;
}

/** Returns the recitation with the `uri` of its recording, or null when either file is absent. */
export async function readRecitationFiles(files, item) {
  if (!(await files.findFile(getMetadataPath(item)))) return null;
  const recitation = JSON.parse(await files.readText(getMetadataPath(item)));
  const recording = await files.findFile(getRecordingPath(item, recitation));
  return recording && { ...recitation, uri: recording.uri };
}

/** `options` is `{ signal, onProgress }`. */
export async function saveRecitationFiles({ files, serverUrl }, item, recitation, options) {
  const recordingPath = getRecordingPath(item, recitation);
  await files.downloadFile(serverUrl + recitation.audioUrl, recordingPath, options);
  // A recording can exceed 100 MB, which is too large to hash in memory.
  const { size } = await files.findFile(recordingPath);
  if (size !== recitation.sizeBytes) {
    const message = `size must be ${recitation.sizeBytes} bytes; received ${size}`;
    throw createAudioError('checksum_mismatch', message);
  }
  await files.writeText(getMetadataPath(item), JSON.stringify(recitation));
}

export function removeRecitationFiles(files, item) {
  return files.removeDirectory(getDirectoryPath(item));
}
