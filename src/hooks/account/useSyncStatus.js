import { useRecordStore } from '../../store/records';
import {
  selectRejectedEntries,
  selectUnsentEntries,
  useLastSyncStore,
  useSyncProgressStore,
} from '../../store/sync';
import { useWriteQueueStore } from '../../store/writeQueue';
import { useIsSignedIn } from '../useSession';

function getStatusName({ isSignedIn, isSyncing, error, waitingCount, rejectedCount, syncedAtMs }) {
  if (!isSignedIn) return 'expired';
  if (error) return 'failed';
  if (isSyncing || waitingCount > 0 || syncedAtMs === null) return 'syncing';
  return rejectedCount > 0 ? 'rejected' : 'synced';
}

/** `waitingCount` covers unsent records and queued writes. */
export function useSyncStatus() {
  const unsentRecordCount = useRecordStore((state) => selectUnsentEntries(state).length);
  const queuedWriteCount = useWriteQueueStore((state) => state.writes.length);
  const status = {
    ...useSyncProgressStore(),
    ...useLastSyncStore(),
    isSignedIn: useIsSignedIn(),
    waitingCount: unsentRecordCount + queuedWriteCount,
    rejectedCount: useRecordStore((state) => selectRejectedEntries(state).length),
  };
  return { ...status, name: getStatusName(status) };
}
