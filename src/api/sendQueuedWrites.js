import { useTokenStore } from '../store/session';
import { removeWrite, useWriteQueueStore } from '../store/writeQueue';
import { showErrorToast } from '../utils/errorMessages';
import { isTransientError } from './ApiError';

function getNextWrite() {
  return useTokenStore.getState().token ? useWriteQueueStore.getState().writes[0] : undefined;
}

/** Returns false when `write` must stay in the queue. */
async function sendWrite({ api, queryClient }, write) {
  try {
    await api.sendRequest(write);
  } catch (error) {
    if (isTransientError(error) || error.status === 401) return false;
    // A rejected write is reported and removed, so that it never blocks the ones behind it.
    showErrorToast(error);
  }
  const staleQueryKeys = write.staleQueryKeys ?? [];
  await Promise.all(staleQueryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  return true;
}

/** Sends writes in order until the queue is empty or the server cannot be reached. */
export async function sendQueuedWrites(clients) {
  let write = getNextWrite();
  while (write && (await sendWrite(clients, write))) {
    removeWrite(write.id);
    write = getNextWrite();
  }
}
