import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_ACCOUNT_RECORD_COUNT, MAX_PAGE_RECORD_COUNT } from '@rehal/domain/sync/limits';
import { addMinutes } from '@rehal/domain/time';
import { listUserRecords, saveUserValues } from '../../../server/services/account/records.js';
import { assertApiError, createStudent } from '../../support/marketplace.js';
import { createSyncDevice, postSync } from '../../support/syncDevice.js';
import { startTestServer, TEST_START_INSTANT } from '../../support/testServer.js';

const PLAYLIST_ID = randomUUID();

async function startWithAccount(testContext) {
  const server = await startTestServer(testContext);
  return { server, account: await createStudent(server) };
}

function getInstant(offsetMinutes) {
  return addMinutes(TEST_START_INSTANT, offsetMinutes).toISOString();
}

function createBookmark(verseKey, offsetMinutes = 0) {
  const [key] = verseKey.split(':');
  return {
    collection: 'bookmarks',
    key,
    value: { verseKey },
    updatedAt: getInstant(offsetMinutes),
  };
}

function createPlaylist(value, offsetMinutes = 0) {
  return { collection: 'playlists', key: PLAYLIST_ID, value, updatedAt: getInstant(offsetMinutes) };
}

async function pushEach(account, changes) {
  for (const change of changes) await postSync(account, { changes: [change] });
}

async function pullChanges(account) {
  return (await postSync(account, { cursor: null })).changes;
}

test('another device receives a change', async (t) => {
  const { account } = await startWithAccount(t);
  const playlist = createPlaylist({ name: `Mum's "$1" ? :list` });
  await pushEach(account, [playlist]);
  assert.deepEqual(await pullChanges(account), [playlist]);
});

test('another account receives nothing', async (t) => {
  const { server, account } = await startWithAccount(t);
  await pushEach(account, [createBookmark('2:255')]);
  assert.deepEqual(await pullChanges(await createStudent(server)), []);
});

test('a guest is refused', async (t) => {
  const server = await startTestServer(t);
  await assertApiError(server.guest.post('/sync').send({}), 401, 'unauthorized');
});

test('a reply omits what the device already has', async (t) => {
  const { account } = await startWithAccount(t);
  const { cursor } = await postSync(account, { changes: [createBookmark('2:255')] });
  await pushEach(account, [createBookmark('3:7')]);
  const reply = await postSync(account, { cursor, changes: [createBookmark('4:1')] });
  assert.deepEqual(reply.changes, [createBookmark('3:7')]);
});

test('a device that sends an older write receives the newer one', async (t) => {
  const { account } = await startWithAccount(t);
  const { cursor } = await postSync(account, { changes: [createBookmark('2:255', -1)] });
  const reply = await postSync(account, { cursor, changes: [createBookmark('2:1', -2)] });
  assert.deepEqual(reply.changes, [createBookmark('2:255', -1)]);
});

test("a time in the future is clamped to the server's", async (t) => {
  const { account } = await startWithAccount(t);
  const reply = await postSync(account, { changes: [createBookmark('2:255', 600)] });
  assert.deepEqual(reply.changes, [createBookmark('2:255', 0)]);
});

test('a replay of a clamped change does not overwrite a later write', async (t) => {
  const { server, account } = await startWithAccount(t);
  await pushEach(account, [createBookmark('2:1', 600)]);
  await server.advanceClock(2);
  await pushEach(account, [createBookmark('2:255', 1), createBookmark('2:1', 600)]);
  assert.deepEqual(await pullChanges(account), [createBookmark('2:255', 1)]);
});

test('a deleted playlist stays deleted when a later rename arrives', async (t) => {
  const { account } = await startWithAccount(t);
  await pushEach(account, [createPlaylist(null, -2), createPlaylist({ name: 'Night' }, -1)]);
  assert.equal((await pullChanges(account))[0].value, null);
});

test("a playlist's deletion wins over a later rename that arrived first", async (t) => {
  const { account } = await startWithAccount(t);
  await pushEach(account, [createPlaylist({ name: 'Night' }, -1), createPlaylist(null, -2)]);
  assert.equal((await pullChanges(account))[0].value, null);
});

test("a unit's best score survives a later write, in either order of arrival", async (t) => {
  const server = await startTestServer(t);
  const unit = { collection: 'courseProgress', key: 'self/madd' };
  const completed = { ...unit, value: { pageIndex: 0, bestScore: 5 }, updatedAt: getInstant(-2) };
  const opened = { ...unit, value: { pageIndex: 2, bestScore: null }, updatedAt: getInstant(-1) };
  for (const changes of [
    [completed, opened],
    [opened, completed],
  ]) {
    const account = await createStudent(server);
    await pushEach(account, changes);
    assert.deepEqual((await pullChanges(account))[0].value, { pageIndex: 2, bestScore: 5 });
  }
});

test('a deleted bookmark can be set again', async (t) => {
  const { account } = await startWithAccount(t);
  await pushEach(account, [{ ...createBookmark('2:1', -1), value: null }, createBookmark('2:9')]);
  assert.deepEqual(await pullChanges(account), [createBookmark('2:9')]);
});

test('invalid changes are reported and do not block a valid one', async (t) => {
  const { account } = await startWithAccount(t);
  const bookmark = createBookmark('2:255');
  const cases = [
    [null, 'unknown_collection'],
    [{ ...bookmark, collection: 'constructor' }, 'unknown_collection'],
    [{ ...bookmark, key: '115' }, 'invalid_key'],
    [{ ...bookmark, key: 2 }, 'invalid_key'],
    [{ ...bookmark, updatedAt: 'yesterday' }, 'invalid_updated_at'],
    [{ ...bookmark, value: { verseKey: '2:999' } }, 'invalid_value'],
    [{ ...bookmark, value: undefined }, 'invalid_value'],
  ];
  const reply = await postSync(account, { changes: [...cases.map(([input]) => input), bookmark] });
  assert.deepEqual(
    reply.rejections,
    cases.map(([, code], index) => ({ index, code })),
  );
  assert.deepEqual(await pullChanges(account), [bookmark]);
});

test('a request with too many changes is refused', async (t) => {
  const { account } = await startWithAccount(t);
  const changes = Array(MAX_PAGE_RECORD_COUNT + 1).fill(createBookmark('2:1'));
  await assertApiError(account.api.post('/sync').send({ changes }), 400, 'invalid_input');
});

test('a full account refuses a new record and still accepts an edit', async (t) => {
  const { server, account } = await startWithAccount(t);
  const { sequelize, runTransaction } = server.context.database;
  const replacements = { userId: account.user.id, rowCount: MAX_ACCOUNT_RECORD_COUNT - 1 };
  await runTransaction((transaction) =>
    sequelize.query(
      `WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT :rowCount)
      INSERT INTO sync_records SELECT :userId, 'playlists', n, 'null', 0, 0, '[]' FROM numbers`,
      { replacements, transaction },
    ),
  );
  await pushEach(account, [createBookmark('2:1', -1)]);
  const reply = await postSync(account, {
    changes: [createBookmark('3:1'), createBookmark('2:9')],
  });
  assert.deepEqual(reply.rejections, [{ index: 0, code: 'too_many_records' }]);
  assert.deepEqual(await pullChanges(account), [createBookmark('2:9')]);
});

test('records that exceed one request and one page all reach another device', async (t) => {
  const { account } = await startWithAccount(t);
  const sender = createSyncDevice((body) => postSync(account, body));
  const receiver = createSyncDevice((body) => postSync(account, body));
  // Three bytes per character, so that the byte limit ends a batch before the record limit does.
  const value = { name: '€'.repeat(60) };
  for (let index = 0; index <= MAX_PAGE_RECORD_COUNT; index += 1) {
    sender.saveValue({ collection: 'playlists', key: randomUUID(), value }, 1);
  }
  await sender.synchronizeRecords();
  await receiver.synchronizeRecords();
  assert.deepEqual(receiver.getValues(), sender.getValues());
});

test('a value that the server saves reaches the devices', async (t) => {
  const { server, account } = await startWithAccount(t);
  const { cursor } = await postSync(account, { changes: [createBookmark('2:1')] });
  const valuesByKey = { 2: { verseKey: '2:9' } };
  const write = { userId: account.user.id, collection: 'bookmarks', valuesByKey };
  await server.context.database.runTransaction((transaction) =>
    saveUserValues(server.context, write, transaction),
  );
  assert.deepEqual((await postSync(account, { cursor })).changes[0].value, { verseKey: '2:9' });
});

test('the server lists the records under a key prefix, without tombstones', async (t) => {
  const { server, account } = await startWithAccount(t);
  const tombstone = { ...createBookmark('21:1'), value: null };
  await pushEach(account, [createBookmark('20:1'), tombstone, createBookmark('3:1')]);
  const selection = { userId: account.user.id, collection: 'bookmarks', keyPrefix: '2' };
  const records = await listUserRecords(server.context, selection);
  assert.deepEqual(
    records.map(({ key }) => key),
    ['20'],
  );
});
