import { useServices } from '../services/ServicesContext';
import { enqueueWrite, useWriteQueueStore } from '../store/writeQueue';

/** POST requests to `path` that wait for a connection. `queuedPosts` are those not yet sent. */
export function useQueuedPosts(path, staleQueryKeys) {
  const { identifiers } = useServices();
  const writes = useWriteQueueStore((state) => state.writes);

  function enqueuePost(body) {
    const id = identifiers.createId();
    const headers = { 'Idempotency-Key': id };
    enqueueWrite({ id, method: 'POST', path, body, headers, staleQueryKeys });
  }

  return { queuedPosts: writes.filter((write) => write.path === path), enqueuePost };
}
