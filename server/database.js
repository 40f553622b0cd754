import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { Mutex } from 'async-mutex';
import { Sequelize, Transaction } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { findOrCreateDatabaseId } from './databaseId.js';
import { createWriteQueue } from './writeQueue.js';

export const DATABASE_FILE_NAME = 'rehal.sqlite';
export const OWNER_ONLY_MODE = 0o700;
// Browsing reads every tutor's profile and open slots, which do not fit in SQLite's default 2 MiB.
const READ_CACHE_KIB = 64 * 1024;

async function importDirectory(directoryName) {
  const fileNames = await readdir(path.join(import.meta.dirname, directoryName));
  const imports = fileNames
    .filter((fileName) => fileName.endsWith('.js'))
    .sort()
    .map(async (fileName) => ({
      name: fileName,
      ...(await import(`./${directoryName}/${fileName}`)),
    }));
  return Promise.all(imports);
}

async function runMigrations(sequelize) {
  const queryInterface = sequelize.getQueryInterface();
  // One transaction per migration, so that a failure leaves no half-created tables.
  const migrations = (await importDirectory('migrations')).map(({ name, applyMigration }) => ({
    name,
    up: () =>
      sequelize.transaction((transaction) => applyMigration(queryInterface, { transaction })),
  }));
  await new Umzug({ migrations, storage: new SequelizeStorage({ sequelize }) }).up();
}

async function defineModels(sequelize) {
  const modules = await importDirectory('models');
  for (const { defineModel } of modules) defineModel(sequelize);
  for (const { defineAssociations } of modules) defineAssociations?.(sequelize.models);
}

export async function openDatabase({ dataDirectory }) {
  await mkdir(dataDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  const sequelize = new Sequelize({
    dialect: 'sqlite',
    storage: path.join(dataDirectory, DATABASE_FILE_NAME),
    transactionType: Transaction.TYPES.IMMEDIATE,
    // Timestamps come from the injected clock, not from Sequelize.
    define: { underscored: true, timestamps: false },
    logging: false,
  });
  await sequelize.query('PRAGMA journal_mode = WAL');
  await sequelize.query(`PRAGMA cache_size = -${READ_CACHE_KIB}`);
  await runMigrations(sequelize);
  await defineModels(sequelize);

  const { runTransaction, runWithoutWrites, waitForWrites } = createWriteQueue(sequelize);
  const taskQueue = new Mutex();
  const runAfterWrites = (runTask) => taskQueue.runExclusive(() => waitForWrites().then(runTask));
  return {
    id: await findOrCreateDatabaseId(sequelize),
    sequelize,
    models: sequelize.models,
    /** Every write goes through this function. Calls must not be nested. */
    runTransaction,
    /**
     * Runs tasks one at a time, each after the writes queued before it have committed. It replaces
     * `transaction.afterCommit`, which fires early on a savepoint. A write must not await it.
     */
    runAfterWrites,
    /** Holds back every write while a task runs, without opening a transaction. */
    runWithoutWrites,
    closeDatabase: () => runAfterWrites(() => sequelize.close()),
  };
}
