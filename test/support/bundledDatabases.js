import { readFile } from 'node:fs/promises';
import initSqlJs from 'sql.js';
import { wrapSqlJsDatabase } from '../../dev/browser/sqlJsDatabase.js';

const { Database } = await initSqlJs();

/** Returns a sql.js copy in memory, which the caller can change. */
export async function readBundledDatabase(fileName) {
  return new Database(await readFile(`assets/generated/${fileName}`));
}

/** Returns the database with the interface that the app's queries use. */
export async function openBundledDatabase(fileName) {
  return wrapSqlJsDatabase(await readBundledDatabase(fileName));
}
