import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { createBackup } from '../../../server/backup.js';
import { openDatabase } from '../../../server/database.js';
import { createStudent } from '../../support/marketplace.js';
import { postSync } from '../../support/syncDevice.js';
import { startTestServer } from '../../support/testServer.js';

async function readDatabaseId(dataDirectory) {
  const database = await openDatabase({ dataDirectory });
  await database.closeDatabase();
  return database.id;
}

test('the database id of a sync reply', async (t) => {
  const server = await startTestServer(t);
  const { dataDirectory } = server.context.settings;
  const { databaseId } = await postSync(await createStudent(server), {});

  await t.test('is the same when the database is opened again', async () => {
    assert.equal(await readDatabaseId(dataDirectory), databaseId);
  });

  await t.test('is different in a restored backup', async () => {
    const outputDirectory = path.join(dataDirectory, 'backup');
    await createBackup({ dataDirectory, outputDirectory });
    assert.notEqual(await readDatabaseId(outputDirectory), databaseId);
  });
});
