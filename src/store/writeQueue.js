import { createAccountStore } from './persistence';

// Lanes are sent independently, so a slow upload does not delay a lesson's corrections.
export const DEFAULT_LANE = 'default';
export const UPLOAD_LANE = 'upload';
export const WRITE_LANES = [DEFAULT_LANE, UPLOAD_LANE];

// `rejectedUploads` are the writes with a file that the server refused, each with its `errorCode`.
export const useWriteQueueStore = createAccountStore('writeQueue', {
  writes: [],
  rejectedUploads: [],
});

/**
 * Saves a request that is sent, in the order of its lane, as soon as the server can be reached. It
 * may be sent more than once, so its route must be idempotent.
 *
 * `write` is plain data: `{ id, method, path, body, file, lane, staleQueryKeys }`. `file` is an
 * optional `{ path }` in the files service, and is deleted once the server has it. `staleQueryKeys`
 * are refetched before the write leaves the queue.
 */
export function enqueueWrite(write) {
  useWriteQueueStore.setState(({ writes }) => ({ writes: [...writes, write] }));
}

function omitWrite(writes, writeId) {
  return writes.filter(({ id }) => id !== writeId);
}

export function removeWrite(writeId) {
  useWriteQueueStore.setState(({ writes, rejectedUploads }) => ({
    writes: omitWrite(writes, writeId),
    rejectedUploads: omitWrite(rejectedUploads, writeId),
  }));
}

/** Does nothing when the upload was removed, or the account changed, while it was being sent. */
export function rejectUpload(writeId, errorCode) {
  const { writes, rejectedUploads } = useWriteQueueStore.getState();
  const write = writes.find(({ id }) => id === writeId);
  if (!write) return;
  useWriteQueueStore.setState({
    writes: omitWrite(writes, writeId),
    rejectedUploads: [...rejectedUploads, { ...write, errorCode }],
  });
}

export function retryUpload(upload) {
  useWriteQueueStore.setState(({ writes, rejectedUploads }) => ({
    writes: [...omitWrite(writes, upload.id), { ...upload, errorCode: undefined }],
    rejectedUploads: omitWrite(rejectedUploads, upload.id),
  }));
}
