import { useTokenStore } from '../store/session';
import { showTranslatedToast } from '../store/toast';
import { DEFAULT_LANE, rejectUpload, removeWrite, useWriteQueueStore } from '../store/writeQueue';
import { showErrorToast } from '../utils/errorMessages';
import { isTransientError } from './ApiError';

function getNextWrite(lane) {
  if (!useTokenStore.getState().token) return undefined;
  return useWriteQueueStore
    .getState()
    .writes.find((write) => (write.lane ?? DEFAULT_LANE) === lane);
}

/** Returns false when `write` stays in the queue. */
async function sendWrite({ api, files, queryClient }, write) {
  let errorCode = null;
  try {
    await api.sendRequest(write);
  } catch (error) {
    if (isTransientError(error) || error.status === 401) return false;
    // A rejected write is reported and leaves the queue, so that it never blocks the ones behind it.
    if (write.file) showTranslatedToast('homework:uploadRejected');
    else showErrorToast(error);
    errorCode = error.code ?? 'unknown';
  }
  const staleQueryKeys = write.staleQueryKeys ?? [];
  await Promise.all(staleQueryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

  if (write.file && errorCode) {
    rejectUpload(write.id, errorCode);
  } else {
    removeWrite(write.id);
    if (write.file) await files.removeFile(write.file.path).catch(showErrorToast);
  }
  return true;
}

/** Sends the writes of `lane` in order until none is left or the server cannot be reached. */
export async function sendQueuedWrites(clients, lane = DEFAULT_LANE) {
  let write = getNextWrite(lane);
  while (write && (await sendWrite(clients, write))) write = getNextWrite(lane);
}
