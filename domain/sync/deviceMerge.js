// A device's record is `{ value, updatedAt }`. It has `isDirty` until the server has decided on it,
// and also `isRejected` when the server refused it. An entry is a record with its `collection` and
// `key`. `findRecord({ collection, key })` returns the device's current record, if any.
import { getRecordId } from './changes.js';
import { mergeRecordValues } from './mergeValues.js';

/** A change must win over the record that it replaces, even when the clock went back. */
export function createDirtyRecord(previousRecord, value, nowMs) {
  const updatedAt = Math.max(nowMs, (previousRecord?.updatedAt ?? 0) + 1);
  return { value, updatedAt, isDirty: true };
}

/**
 * Returns the entries to store after the server's `reply` to `batch`. A record that changed during
 * the request stays dirty, and the server decides on it in the next one.
 */
export function mergeReply(findRecord, batch, reply) {
  const rejectedIndexes = new Set(reply.rejections.map(({ index }) => index));
  const entriesById = new Map();
  for (const [index, change] of batch.entries()) {
    const { value, updatedAt } = findRecord(change);
    if (updatedAt !== Date.parse(change.updatedAt)) continue;
    const flags = rejectedIndexes.has(index) && { isDirty: true, isRejected: true };
    entriesById.set(getRecordId(change), { ...change, value, updatedAt, ...flags });
  }
  for (const change of reply.changes) {
    const recordId = getRecordId(change);
    if ((entriesById.get(recordId) ?? findRecord(change))?.isDirty) continue;
    entriesById.set(recordId, { ...change, updatedAt: Date.parse(change.updatedAt) });
  }
  return [...entriesById.values()];
}

/**
 * Returns those of `guestEntries`, which has no tombstones, to store in the account. They keep their
 * times, so the newer bookmark of a surah wins on the server too. Playlists have random keys, so the
 * result is their union.
 */
export function mergeGuestEntries(findRecord, guestEntries) {
  return guestEntries.flatMap((entry) => {
    const accountRecord = findRecord(entry);
    const record =
      entry.updatedAt >= (accountRecord?.updatedAt ?? 0)
        ? mergeRecordValues(entry.collection, entry, accountRecord)
        : mergeRecordValues(entry.collection, accountRecord, entry);
    return record === accountRecord ? [] : [{ ...entry, ...record, isDirty: true }];
  });
}
