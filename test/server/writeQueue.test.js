import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer, TEST_START_INSTANT } from '../support/testServer.js';

/** Queues one write per item of `errors` at once. Each inserts a row, then throws its error, if any. */
async function runBatch({ context, models }, errors) {
  const writes = errors.map((error, index) =>
    context.database.runTransaction(async (transaction) => {
      const values = { displayName: `User ${index}`, createdAt: TEST_START_INSTANT };
      await models.User.create(values, { transaction });
      if (error) throw error;
    }),
  );
  const results = await Promise.allSettled(writes);
  const users = await models.User.findAll({ order: ['displayName'] });
  return {
    statuses: results.map(({ status }) => status),
    names: users.map(({ displayName }) => displayName),
  };
}

test('a failed write is rolled back without the writes that share its commit', async (t) => {
  assert.deepEqual(await runBatch(await startTestServer(t), [null, new Error('refused'), null]), {
    statuses: ['fulfilled', 'rejected', 'fulfilled'],
    names: ['User 0', 'User 2'],
  });
});

test('a full disk fails every write that shares the commit', async (t) => {
  const error = Object.assign(new Error('disk is full'), { parent: { code: 'SQLITE_FULL' } });
  assert.deepEqual(await runBatch(await startTestServer(t), [null, error, null]), {
    statuses: ['rejected', 'rejected', 'rejected'],
    names: [],
  });
});
