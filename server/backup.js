import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { Sequelize } from 'sequelize';
import sqlite3 from 'sqlite3';
import { DATABASE_FILE_NAME, OWNER_ONLY_MODE } from './database.js';
import { clearDatabaseId } from './databaseId.js';
import { UPLOAD_DIRECTORY_NAME } from './fileStorage.js';

function createConnection(storage, mode) {
  return new Sequelize({ dialect: 'sqlite', storage, dialectOptions: { mode }, logging: false });
}

/** `VACUUM INTO` writes a consistent snapshot while the server continues to write. */
async function copyDatabase(sourcePath, destinationPath) {
  const source = createConnection(sourcePath, sqlite3.OPEN_READONLY);
  await source.query('VACUUM INTO ?', { replacements: [destinationPath] });
  await source.close();

  const destination = createConnection(destinationPath, sqlite3.OPEN_READWRITE);
  await clearDatabaseId(destination);
  await destination.close();
}

function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
  return [];
}

/** A user can delete a file during the copy, so each file is copied by itself. */
async function copyUploads(sourceDirectory, destinationDirectory) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(sourceDirectory, options).catch(ignoreMissingFile);
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const sourcePath = path.join(parentPath, name);
    const relativePath = path.relative(sourceDirectory, sourcePath);
    await cp(sourcePath, path.join(destinationDirectory, relativePath)).catch(ignoreMissingFile);
  }
}

/** Writes a data directory without its audio library. `outputDirectory` appears only when whole. */
export async function createBackup({ dataDirectory, outputDirectory }) {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  if (!existsSync(databasePath)) throw new Error(`database does not exist: ${databasePath}`);
  if (existsSync(outputDirectory))
    throw new Error(`outputDirectory already exists: ${outputDirectory}`);

  const partialDirectory = `${path.resolve(outputDirectory)}.${process.pid}.partial`;
  await mkdir(partialDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  // The database goes first: a file is written before its row, so every copied row has its file.
  await copyDatabase(databasePath, path.join(partialDirectory, DATABASE_FILE_NAME));
  await copyUploads(
    path.join(dataDirectory, UPLOAD_DIRECTORY_NAME),
    path.join(partialDirectory, UPLOAD_DIRECTORY_NAME),
  );
  await rename(partialDirectory, outputDirectory);
}
