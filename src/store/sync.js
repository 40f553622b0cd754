import { create } from 'zustand';
import { createAccountStore } from './persistence';
import { listPartitionEntries, putEntries, useRecordStore } from './records';

export const useLastSyncStore = createAccountStore('lastSync', { syncedAtMs: null });
/** `error` is that of the last attempt. */
export const useSyncProgressStore = create(() => ({ isSyncing: false, error: null }));
/** The write queue's sender subscribes to this store. */
export const useSyncRequestStore = create(() => ({ isRequested: false }));

// Partitions are immutable, so each one is searched once.
const dirtyEntriesByPartition = new WeakMap();

function listDirtyPartitionEntries(collection, partition) {
  if (!dirtyEntriesByPartition.has(partition)) {
    const entries = listPartitionEntries(collection, partition).filter(({ isDirty }) => isDirty);
    dirtyEntriesByPartition.set(partition, entries);
  }
  return dirtyEntriesByPartition.get(partition);
}

function selectDirtyEntries({ collections }) {
  return Object.entries(collections).flatMap(([collection, partitions]) =>
    Object.values(partitions).flatMap((partition) =>
      listDirtyPartitionEntries(collection, partition),
    ),
  );
}

export function selectUnsentEntries(state) {
  return selectDirtyEntries(state).filter(({ isRejected }) => !isRejected);
}

export function selectRejectedEntries(state) {
  return selectDirtyEntries(state).filter(({ isRejected }) => isRejected);
}

/** Asks for other devices' changes. This phone's own changes are sent without a request. */
export function requestSync() {
  useSyncRequestStore.setState({ isRequested: true });
}

/** Also sends the records that the server has rejected. */
export function retrySync() {
  const entries = selectRejectedEntries(useRecordStore.getState());
  putEntries(entries.map((entry) => ({ ...entry, isRejected: false })));
  requestSync();
}
