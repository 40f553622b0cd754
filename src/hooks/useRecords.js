import { useMemo } from 'react';
import { selectRecord, useRecordStore } from '../store/records';

function listLiveRecords(partition = {}) {
  return Object.entries(partition)
    .filter(([, { value }]) => value !== null)
    .map(([key, { value, updatedAt }]) => ({ key, value, updatedAt }));
}

/** Returns null when the key is absent or deleted. */
export function useRecordValue(collection, key) {
  return useRecordStore((state) => selectRecord(state, collection, key)?.value ?? null);
}

/** Returns `{ key, value, updatedAt }` for each record of one partition. */
export function usePartitionRecords(collection, partitionName) {
  const partition = useRecordStore((state) => state.collections[collection]?.[partitionName]);
  return useMemo(() => listLiveRecords(partition), [partition]);
}

/** Returns `{ key, value, updatedAt }` for each record of a collection. */
export function useCollectionRecords(collection) {
  const partitions = useRecordStore((state) => state.collections[collection]);
  return useMemo(() => Object.values(partitions ?? {}).flatMap(listLiveRecords), [partitions]);
}
