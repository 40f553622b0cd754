import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import sqlite3 from 'sqlite3';
import { createBackup } from '../../../server/backup.js';
import { DATABASE_FILE_NAME } from '../../../server/database.js';

const ALL_PAGES = -1;

/** Returns functions that reset the running server's database and uploads to their present state. */
export async function createDataSnapshot({ context: { settings, database } }) {
  const { dataDirectory } = settings;
  const outputDirectory = path.join(dataDirectory, 'snapshot');
  await database.runAfterWrites(() => createBackup({ dataDirectory, outputDirectory }));
  const connection = new sqlite3.Database(path.join(dataDirectory, DATABASE_FILE_NAME));
  await promisify(connection.exec.bind(connection))('PRAGMA synchronous = OFF');

  function copyPages() {
    const snapshotPath = path.join(outputDirectory, DATABASE_FILE_NAME);
    const isDestination = false;
    const backup = connection.backup(snapshotPath, 'main', 'main', isDestination);
    return promisify(backup.step.bind(backup))(ALL_PAGES);
  }

  return {
    restoreDatabase: () => database.runAfterWrites(() => database.runWithoutWrites(copyPages)),
    restoreUploads: () =>
      cp(path.join(outputDirectory, 'uploads'), path.join(dataDirectory, 'uploads'), {
        recursive: true,
        force: false,
      }),
  };
}
