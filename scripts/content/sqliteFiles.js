import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import initSqlJs from 'sql.js';

const { Database } = await initSqlJs();

/** `rows` are objects whose keys are column names. */
export function insertRows(database, tableName, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = columns.map(() => '?');
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columns}) VALUES (${placeholders})`,
  );
  for (const row of rows) statement.run(columns.map((column) => row[column] ?? null));
  statement.free();
}

/** Calls `fillDatabase` with an empty sql.js database and saves the result at `outputPath`. */
export async function writeDatabaseFile(outputPath, fillDatabase) {
  const database = new Database();
  database.run('BEGIN');
  await fillDatabase(database);
  database.run('COMMIT; VACUUM');
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, database.export());
  database.close();
}
