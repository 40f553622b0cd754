import '../../../src/i18n';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, MINUTE_MS } from '@rehal/domain/time';
import { setLessonReminders, useLessonRemindersStore } from '../../../src/store/lessonReminders';
import { findRecord, loadRecords, saveValues, useRecordStore } from '../../../src/store/records';
import { recordServerTime } from '../../../src/store/serverClock';
import { expireSession, signOut } from '../../../src/store/session';
import { requestSync, retrySync, selectUnsentEntries } from '../../../src/store/sync';
import {
  createRemoteChange,
  NETWORK_ERROR,
  services,
  signIn,
  startAsGuest,
} from '../support/accountContext';

const BOOKMARK_ID = { collection: 'bookmarks', key: '2' };
const REMOTE_BOOKMARK = createRemoteChange({ ...BOOKMARK_ID, value: { verseKey: '2:9' } });
let api, runSender, mockReply;

function saveBookmark(verseKey) {
  return saveValues('bookmarks', { 2: { verseKey } });
}

function listSentValues() {
  return api.post.mock.calls.flatMap(([, body]) => body.changes ?? []).map(({ value }) => value);
}

async function listAccountKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('user-1'));
}

beforeEach(async () => {
  ({ api, runSender, mockReply } = await startAsGuest());
  await signIn();
});

test('sends nothing while nothing has changed', async () => {
  await runSender();
  expect(api.post).not.toHaveBeenCalled();
});

test('sends a change once', async () => {
  await saveBookmark('2:255');
  await runSender();
  await runSender();
  expect(listSentValues()).toEqual([{ verseKey: '2:255' }]);
});

test("dates a change by the server's clock", async () => {
  const serverNowMs = Date.now() - DAY_MS;
  recordServerTime(serverNowMs);
  await saveBookmark('2:255');
  expect(Math.abs(findRecord(BOOKMARK_ID).updatedAt - serverNowMs)).toBeLessThan(MINUTE_MS);
});

test('keeps a change across a restart when the server cannot be reached', async () => {
  await saveBookmark('2:255');
  api.post.mockRejectedValueOnce(NETWORK_ERROR);
  await runSender();
  await loadRecords('user-1');
  expect(selectUnsentEntries(useRecordStore.getState())).toHaveLength(1);
});

test('keeps a change that was made during the request', async () => {
  await saveBookmark('2:1');
  mockReply({ changes: [REMOTE_BOOKMARK] }, () => saveBookmark('2:2'));
  await runSender();
  expect(listSentValues()).toEqual([{ verseKey: '2:1' }, { verseKey: '2:2' }]);
});

test('requests pages until the last one', async () => {
  mockReply({ cursor: 7, hasMore: true });
  requestSync();
  await runSender();
  expect(api.post.mock.calls.map(([, { cursor }]) => cursor)).toEqual([0, 7]);
});

test('sends a rejected record again only on request', async () => {
  await saveBookmark('2:255');
  mockReply({ rejections: [{ index: 0, code: 'too_many_records' }] });
  await runSender();
  await runSender();
  expect(listSentValues()).toHaveLength(1);
  retrySync();
  await runSender();
  expect(listSentValues()).toHaveLength(2);
});

test('does not advance the cursor past records that were not saved', async () => {
  mockReply({ cursor: 7, changes: [REMOTE_BOOKMARK] }, () =>
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full')),
  );
  requestSync();
  await runSender();
  expect(useRecordStore.getState().cursor).toBe(0);
});

test('downloads everything again when a partition is damaged', async () => {
  mockReply({ cursor: 7, changes: [REMOTE_BOOKMARK] });
  requestSync();
  await runSender();
  await AsyncStorage.setItem('rehal/user-1/records/bookmarks/', '{');
  await loadRecords('user-1');
  expect(useRecordStore.getState().cursor).toBe(0);
});

test('sends its records again to a server that was restored from a backup', async () => {
  await saveBookmark('2:255');
  await runSender();
  mockReply({ databaseId: 2 });
  mockReply({ databaseId: 2 });
  requestSync();
  await runSender();
  const batches = api.post.mock.calls.map(([, { changes }]) => changes);
  expect(batches).toEqual([batches[0], [], batches[0]]);
});

test('sends the changes of an expired session once the same account signs in', async () => {
  await expireSession(services);
  await saveBookmark('2:255');
  await signIn();
  await runSender();
  expect(listSentValues()).toEqual([{ verseKey: '2:255' }]);
});

test("does not send one account's changes as another", async () => {
  await saveBookmark('2:255');
  await signIn('user-2');
  await runSender();
  expect(listSentValues()).toEqual([]);
});

test('stores nothing from a reply that arrives after signing out', async () => {
  await saveBookmark('2:255');
  mockReply({ changes: [REMOTE_BOOKMARK] }, () => signOut(services));
  await runSender();
  expect(findRecord(BOOKMARK_ID)).toBeUndefined();
  expect(await listAccountKeys()).toEqual([]);
});

test("signing out removes the account's files and its token", async () => {
  await signOut(services);
  expect(services.files.removeDirectory).toHaveBeenCalledWith('accounts/user-1');
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test("signing out tells the reminder scheduler that the account's lessons are gone", async () => {
  setLessonReminders([{ lessonId: 'lesson-1' }]);
  const listener = jest.fn();
  const unsubscribe = useLessonRemindersStore.subscribe(listener);
  await signOut(services);
  unsubscribe();
  expect(listener).toHaveBeenLastCalledWith({ lessons: [] }, expect.anything());
});

test('retries the revocation of a session until the server has it', async () => {
  await signOut(services);
  api.post.mockRejectedValueOnce(NETWORK_ERROR);
  await runSender();
  await runSender();
  await runSender();
  const request = [
    '/auth/revoke-session',
    { tokenHash: await services.identifiers.hashText('token-user-1') },
  ];
  expect(api.post.mock.calls).toEqual([request, request]);
});
