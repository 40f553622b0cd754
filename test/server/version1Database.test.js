import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { QueryTypes } from 'sequelize';
import initSqlJs from 'sql.js';
import { DATABASE_FILE_NAME, openDatabase } from '../../server/database.js';
import { signInUser } from '../support/apiClient.js';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';

// The dump stands for databases in production. When this file fails, fix the migration instead.
const DUMP_PATH = path.join(import.meta.dirname, '../fixtures/database.v1.sql');

const { Database } = await initSqlJs();
const version1Database = new Database().run(await readFile(DUMP_PATH, 'utf8'));

function countVersion1Rows(tableName) {
  const [{ values }] = version1Database.exec(`SELECT count(*) FROM ${tableName}`);
  return values[0][0];
}

/** Without the table of applied migrations, which grows. */
function listVersion1Tables() {
  return version1Database
    .exec("SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'sequelize_meta'")[0]
    .values.flat();
}

async function createDataDirectory() {
  const dataDirectory = await createTemporaryDirectory();
  await writeFile(path.join(dataDirectory, DATABASE_FILE_NAME), version1Database.export());
  return dataDirectory;
}

/** Runs the migrations, but none of the server's jobs, which would change rows. */
async function openVersion1Database(testContext) {
  const dataDirectory = await createDataDirectory();
  const database = await openDatabase({ dataDirectory });
  testContext.after(() => database.closeDatabase().then(() => removeDirectory(dataDirectory)));
  return database;
}

test('the models read every row of a version 1 database', async (t) => {
  const { models } = await openVersion1Database(t);
  const tableNames = listVersion1Tables();
  for (const model of Object.values(models)) {
    if (!tableNames.includes(model.tableName)) continue;
    const rows = await model.unscoped().findAll();
    assert.equal(rows.length, countVersion1Rows(model.tableName), `row count of ${model.name}`);
  }
});

test('a version 1 database keeps its foreign keys', async (t) => {
  const { sequelize } = await openVersion1Database(t);
  const sql = 'SELECT * FROM pragma_foreign_key_check';
  assert.deepEqual(await sequelize.query(sql, { type: QueryTypes.SELECT }), []);
});

test('a student of version 1 signs in and exports their lessons', async (t) => {
  const dataDirectory = await createDataDirectory();
  const server = await startTestServer(t, { settings: { dataDirectory } });
  t.after(() => removeDirectory(dataDirectory));
  const { student } = await server.models.Lesson.findOne({ include: 'student' });
  const { api } = await signInUser(server, student.email);
  const { body } = await api.get('/me/export').expect(200);
  assert.equal(body.lessons.length, countVersion1Rows('lessons'));
});
