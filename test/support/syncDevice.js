import { createBatch, getRecordId } from '@rehal/domain/sync/changes';
import { createDirtyRecord, mergeReply } from '@rehal/domain/sync/deviceMerge';

/** A device in memory that follows the app's merge rules. `postSync(body)` resolves to the reply. */
export function createSyncDevice(postSync) {
  const entriesById = new Map();
  const dirtyEntriesById = new Map();
  const findRecord = (entry) => entriesById.get(getRecordId(entry));
  const listDirtyEntries = () => [...dirtyEntriesById.values()];
  let cursor = 0;

  function storeEntry(entry) {
    const recordId = getRecordId(entry);
    entriesById.set(recordId, entry);
    if (entry.isDirty) dirtyEntriesById.set(recordId, entry);
    else dirtyEntriesById.delete(recordId);
  }

  function saveValue(entry, nowMs) {
    const record = createDirtyRecord(findRecord(entry), entry.value, nowMs);
    storeEntry({ ...entry, ...record });
  }

  function createRequest() {
    return { cursor, changes: createBatch(listDirtyEntries()) };
  }

  function receiveReply(request, reply) {
    for (const entry of mergeReply(findRecord, request.changes, reply)) storeEntry(entry);
    cursor = reply.cursor;
  }

  async function synchronizeRecords() {
    let reply;
    do {
      const request = createRequest();
      reply = await postSync(request);
      receiveReply(request, reply);
    } while (reply.hasMore || listDirtyEntries().some(({ isRejected }) => !isRejected));
  }

  function getValues() {
    return Object.fromEntries([...entriesById].map(([recordId, { value }]) => [recordId, value]));
  }

  return { saveValue, createRequest, receiveReply, synchronizeRecords, getValues };
}

/** `account` is the result of `signInUser`. Resolves to the reply's body. */
export async function postSync(account, body) {
  return (await account.api.post('/sync').send(body).expect(200)).body;
}
