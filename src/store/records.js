// The user's synchronized data: bookmarks, playlists, progress. A record is
// `{ value, updatedAt, isDirty }` under a collection and a key; a null value is a tombstone.
// The part of a key before its last "/" names its partition. Each partition is one storage item,
// so the cost of a write does not grow with the collection.
import { create } from 'zustand';
import { getServerNowMs } from './serverClock';
import {
  getStorageKey,
  GUEST_SCOPE,
  listStoredKeys,
  readStoredItem,
  writeStoredItem,
} from './storage';

const FORMAT_VERSION = 1;

/** `collections[collection][partition][key]` is a record. */
export const useRecordStore = create(() => ({ scope: GUEST_SCOPE, collections: {} }));

function getPartitionName(key) {
  return key.split('/').slice(0, -1).join('/');
}

export function selectRecord({ collections }, collection, key) {
  return collections[collection]?.[getPartitionName(key)]?.[key];
}

export async function readStoredCollections(scope) {
  const storageKeys = await listStoredKeys(getStorageKey(scope, 'records/'));
  const items = await Promise.all(storageKeys.map(readStoredItem));
  const collections = {};
  for (const { collection, partition, records } of items.filter(Boolean)) {
    collections[collection] ??= {};
    collections[collection][partition] = records;
  }
  return collections;
}

export async function loadRecords(scope) {
  useRecordStore.setState({ scope, collections: await readStoredCollections(scope) });
}

/** Stores `recordsByKey` exactly as given. A change made by the user goes through `saveValues`. */
export function putRecords(collection, recordsByKey) {
  const { scope, collections } = useRecordStore.getState();
  const changedPartitions = {};
  for (const [key, record] of Object.entries(recordsByKey)) {
    const partition = getPartitionName(key);
    changedPartitions[partition] ??= { ...collections[collection]?.[partition] };
    changedPartitions[partition][key] = record;
  }
  const partitions = { ...collections[collection], ...changedPartitions };
  useRecordStore.setState({ collections: { ...collections, [collection]: partitions } });

  const writes = Object.entries(changedPartitions).map(([partition, records]) => {
    const storageKey = getStorageKey(scope, `records/${collection}/${partition}`);
    return writeStoredItem(storageKey, { version: FORMAT_VERSION, collection, partition, records });
  });
  return Promise.all(writes);
}

/** A null value deletes its key. */
export function saveValues(collection, valuesByKey) {
  const state = useRecordStore.getState();
  const nowMs = getServerNowMs();
  const entries = Object.entries(valuesByKey).map(([key, value]) => {
    // A change must win over the record that it replaces, even when the clock went back.
    const previousMs = selectRecord(state, collection, key)?.updatedAt ?? 0;
    return [key, { value, updatedAt: Math.max(nowMs, previousMs + 1), isDirty: true }];
  });
  return putRecords(collection, Object.fromEntries(entries));
}
