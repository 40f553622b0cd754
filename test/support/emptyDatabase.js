import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DATABASE_FILE_NAME, openDatabase } from '../../server/database.js';

let migratedContents = null;

/** The migrations take most of a server's start, so a test file runs them once and copies the result. */
export async function createEmptyDatabase(dataDirectory) {
  const filePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  if (migratedContents) {
    await writeFile(filePath, migratedContents);
    return;
  }
  const { sequelize, closeDatabase } = await openDatabase({ dataDirectory });
  await sequelize.query('PRAGMA wal_checkpoint(TRUNCATE)');
  await closeDatabase();
  migratedContents = await readFile(filePath);
}
