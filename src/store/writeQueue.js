import { createAccountStore } from './persistence';

export const useWriteQueueStore = createAccountStore('writeQueue', { writes: [] });

/**
 * Saves a request that is sent, in order, as soon as the server can be reached. It may be sent
 * more than once, so its route must be idempotent.
 *
 * `write` is plain data: `{ id, method, path, body, file, staleQueryKeys }`. `file` is an optional
 * `{ path }` in the files service. `staleQueryKeys` are refetched before the write leaves the queue.
 */
export function enqueueWrite(write) {
  useWriteQueueStore.setState(({ writes }) => ({ writes: [...writes, write] }));
}

export function removeWrite(writeId) {
  useWriteQueueStore.setState(({ writes }) => ({
    writes: writes.filter(({ id }) => id !== writeId),
  }));
}
