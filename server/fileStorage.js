import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

// A file key is "<owner's user id>/<random name>", so one directory holds all of a user's uploads.
export const UPLOAD_DIRECTORY_NAME = 'uploads';

function getUploadDirectory({ settings }) {
  return path.join(settings.dataDirectory, UPLOAD_DIRECTORY_NAME);
}

/** `fileKey` can also be a user id, which deletes every file that the user uploaded. */
export function deleteStoredFile(context, fileKey) {
  return rm(path.join(getUploadDirectory(context), fileKey), { recursive: true, force: true });
}

/**
 * Writes the file, then returns the result of `saveRecord(fileKey, transaction)`, which stores the
 * key. When that throws, the file is deleted.
 */
export async function storeFile(context, { ownerId, buffer, extension }, saveRecord) {
  const fileKey = `${ownerId}/${randomUUID()}.${extension}`;
  const filePath = path.join(getUploadDirectory(context), fileKey);
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(filePath, buffer, { flush: true });
    return await context.database.runTransaction((transaction) => saveRecord(fileKey, transaction));
  } catch (error) {
    await deleteStoredFile(context, fileKey);
    throw error;
  }
}

/** Supports range requests. With `name`, the reply is an attachment. */
export function sendStoredFile(context, response, { fileKey, mimeType, name }) {
  if (name) response.attachment(name);
  response
    .type(mimeType)
    .sendFile(fileKey, { root: getUploadDirectory(context), cacheControl: false });
}
