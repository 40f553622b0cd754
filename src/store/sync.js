import { create } from 'zustand';
import { createAccountStore } from './persistence';
import { listPartitionEntries, putEntries, useRecordStore } from './records';

/** `databaseId` is the server's. It changes when the server is restored from a backup. */
export const useLastSyncStore = createAccountStore('lastSync', {
  syncedAtMs: null,
  databaseId: null,
});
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

function selectEntries({ collections }, listEntries) {
  return Object.entries(collections).flatMap(([collection, partitions]) =>
    Object.values(partitions).flatMap((partition) => listEntries(collection, partition)),
  );
}

function selectDirtyEntries(state) {
  return selectEntries(state, listDirtyPartitionEntries);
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

/** Queues every record, tombstones too, with its original time. Returns whether that was saved. */
export function queueAllRecords() {
  const entries = selectEntries(useRecordStore.getState(), listPartitionEntries);
  return putEntries(entries.map((entry) => ({ ...entry, isDirty: true })));
}
