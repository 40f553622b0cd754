// The user's synchronized data: bookmarks, playlists, progress. Each record is stored under a
// collection and a key; domain/sync/deviceMerge.js describes records and entries.
// The part of a key before its last "/" names its partition. Each partition is one storage item,
// so the cost of a write does not grow with the collection.
import { createDirtyRecord } from '@rehal/domain/sync/deviceMerge';
import { create } from 'zustand';
import { CURSOR_ITEM_NAME, RECORDS_PREFIX } from './repairItem';
import { getServerNowMs } from './serverClock';
import {
  getStorageKey,
  GUEST_SCOPE,
  hasUnreadableItem,
  listStoredKeys,
  readStoredItem,
  removeStoredItems,
  writeStoredItem,
} from './storage';

const FORMAT_VERSION = 1;

/** `collections[collection][partition][key]` is a record. `cursor` is the server's last one. */
export const useRecordStore = create(() => ({ scope: GUEST_SCOPE, collections: {}, cursor: 0 }));

function getPartitionName(key) {
  return key.split('/').slice(0, -1).join('/');
}

export function selectRecord({ collections }, collection, key) {
  return collections[collection]?.[getPartitionName(key)]?.[key];
}

export function findRecord({ collection, key }) {
  return selectRecord(useRecordStore.getState(), collection, key);
}

export function listPartitionEntries(collection, records) {
  return Object.entries(records).map(([key, record]) => ({ collection, key, ...record }));
}

async function readPartitions(scope, onDamage) {
  const storageKeys = await listStoredKeys(getStorageKey(scope, RECORDS_PREFIX));
  const items = await Promise.all(storageKeys.map((key) => readStoredItem(key, onDamage)));
  return items.filter(Boolean);
}

/** Returns the entries of `scope` that are not deleted. */
export async function readStoredEntries(scope) {
  return (await readPartitions(scope))
    .flatMap(({ collection, records }) => listPartitionEntries(collection, records))
    .filter(({ value }) => value !== null);
}

/** Keeps the records when `readStoredEntries` could not read all of them. */
export async function removeStoredRecords(scope) {
  const prefix = getStorageKey(scope, RECORDS_PREFIX);
  if (!hasUnreadableItem(prefix)) await removeStoredItems(prefix);
}

export async function loadRecords(scope) {
  const cursorKey = getStorageKey(scope, CURSOR_ITEM_NAME);
  let cursor = (await readStoredItem(cursorKey)) ?? 0;
  const items = await readPartitions(scope, () => {
    // Starting from 0 downloads the lost records again.
    cursor = 0;
    writeStoredItem(cursorKey, cursor);
  });
  const collections = {};
  for (const { collection, partition, records } of items) {
    collections[collection] ??= {};
    collections[collection][partition] = records;
  }
  useRecordStore.setState({ scope, collections, cursor });
}

/**
 * Stores `recordsByKey` exactly as given, and returns whether all of them were saved. A change made
 * by the user goes through `saveValues`.
 */
export async function putRecords(collection, recordsByKey) {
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
    const storageKey = getStorageKey(scope, `${RECORDS_PREFIX}${collection}/${partition}`);
    return writeStoredItem(storageKey, { version: FORMAT_VERSION, collection, partition, records });
  });
  return (await Promise.all(writes)).every(Boolean);
}

/** Like `putRecords`, for entries of any collections. */
export async function putEntries(entries) {
  const recordsByCollection = {};
  for (const { collection, key, ...record } of entries) {
    recordsByCollection[collection] ??= {};
    recordsByCollection[collection][key] = record;
  }
  const writes = Object.entries(recordsByCollection).map(([collection, recordsByKey]) =>
    putRecords(collection, recordsByKey),
  );
  return (await Promise.all(writes)).every(Boolean);
}

export function saveCursor(cursor) {
  useRecordStore.setState({ cursor });
  return writeStoredItem(getStorageKey(useRecordStore.getState().scope, CURSOR_ITEM_NAME), cursor);
}

/** A null value deletes its key. */
export function saveValues(collection, valuesByKey) {
  const nowMs = getServerNowMs();
  const records = Object.entries(valuesByKey).map(([key, value]) => [
    key,
    createDirtyRecord(findRecord({ collection, key }), value, nowMs),
  ]);
  return putRecords(collection, Object.fromEntries(records));
}
