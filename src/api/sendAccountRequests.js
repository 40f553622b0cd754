import { createBatch } from '@rehal/domain/sync/changes';
import { mergeReply } from '@rehal/domain/sync/deviceMerge';
import { findRecord, putEntries, saveCursor, useRecordStore } from '../store/records';
import { getServerNowMs } from '../store/serverClock';
import { useRevocationStore, useTokenStore } from '../store/session';
import {
  queueAllRecords,
  selectUnsentEntries,
  useLastSyncStore,
  useSyncProgressStore,
  useSyncRequestStore,
} from '../store/sync';
import { ApiError, isTransientError } from './ApiError';

function listUnsentEntries() {
  return selectUnsentEntries(useRecordStore.getState());
}

function isSyncNeeded() {
  const { error } = useSyncProgressStore.getState();
  const shouldRetry = error !== null && isTransientError(error);
  return (
    useSyncRequestStore.getState().isRequested || shouldRetry || listUnsentEntries().length > 0
  );
}

function assertSaved(isSaved) {
  if (!isSaved) throw new ApiError({ code: 'storage_full', message: 'records were not saved' });
}

/** A server that was restored from a backup has lost later writes, which this phone may have. */
async function adoptDatabaseId(databaseId, isSessionCurrent) {
  const previousId = useLastSyncStore.getState().databaseId;
  if (databaseId === previousId) return;
  if (previousId !== null) assertSaved(await queueAllRecords());
  if (isSessionCurrent()) useLastSyncStore.setState({ databaseId });
}

/** The user can sign out during any await, and nothing may be stored for the account after that. */
async function exchangeChanges(api, isSessionCurrent) {
  let hasMore = true;
  while (hasMore && isSessionCurrent()) {
    const { cursor } = useRecordStore.getState();
    const changes = createBatch(listUnsentEntries());
    const reply = await api.post('/sync', { cursor, changes });
    if (!isSessionCurrent()) return;

    assertSaved(await putEntries(mergeReply(findRecord, changes, reply)));
    if (isSessionCurrent()) await adoptDatabaseId(reply.databaseId, isSessionCurrent);
    if (isSessionCurrent()) await saveCursor(reply.cursor);
    hasMore = reply.hasMore || listUnsentEntries().length > 0;
  }
}

async function synchronizeRecords(api) {
  const { token } = useTokenStore.getState();
  if (!token || !isSyncNeeded()) return;
  const isSessionCurrent = () => useTokenStore.getState().token === token;
  useSyncRequestStore.setState({ isRequested: false });
  useSyncProgressStore.setState({ isSyncing: true });
  try {
    await exchangeChanges(api, isSessionCurrent);
    if (isSessionCurrent()) useLastSyncStore.setState({ syncedAtMs: getServerNowMs() });
    useSyncProgressStore.setState({ isSyncing: false, error: null });
  } catch (error) {
    useSyncProgressStore.setState({ isSyncing: false, error });
  }
}

async function revokeSessions(api) {
  for (const tokenHash of useRevocationStore.getState().tokenHashes) {
    try {
      await api.post('/auth/revoke-session', { tokenHash });
    } catch (error) {
      if (isTransientError(error)) return;
    }
    useRevocationStore.setState(({ tokenHashes }) => ({
      tokenHashes: tokenHashes.filter((pendingHash) => pendingHash !== tokenHash),
    }));
  }
}

/** Run by the write queue's sender. It never rejects, and sends nothing when nothing is waiting. */
export async function sendAccountRequests({ api }) {
  await revokeSessions(api);
  await synchronizeRecords(api);
}
