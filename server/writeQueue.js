import { Mutex } from 'async-mutex';

const MAX_BATCH_SIZE = 32;
// After one of these errors SQLite may have rolled back the whole transaction.
const FATAL_ERROR_CODES = ['SQLITE_FULL', 'SQLITE_IOERR', 'SQLITE_INTERRUPT', 'SQLITE_NOMEM'];

/**
 * SQLite has one writer. Writers that wait inside SQLite fill the libuv thread pool and starve the
 * one that holds the lock, so they wait in this queue instead.
 *
 * Opening a connection and syncing the log take longer than most writes, so writes that are waiting
 * together share one commit. Each runs in its own savepoint and settles only after that commit.
 */
export function createWriteQueue(sequelize) {
  const mutex = new Mutex();
  const waitingWrites = [];

  async function runInSavepoints(writes, transaction) {
    const results = [];
    for (const { callback } of writes) {
      const [result] = await Promise.allSettled([sequelize.transaction({ transaction }, callback)]);
      if (FATAL_ERROR_CODES.includes(result.reason?.parent?.code)) throw result.reason;
      results.push(result);
    }
    return results;
  }

  async function commitBatch() {
    const writes = waitingWrites.splice(0, MAX_BATCH_SIZE);
    if (writes.length === 0) return;
    try {
      const results = await sequelize.transaction((transaction) =>
        runInSavepoints(writes, transaction),
      );
      for (const [index, { status, value, reason }] of results.entries()) {
        if (status === 'fulfilled') writes[index].resolve(value);
        else writes[index].reject(reason);
      }
    } catch (error) {
      for (const { reject } of writes) reject(error);
    }
  }

  function runTransaction(callback) {
    return new Promise((resolve, reject) => {
      waitingWrites.push({ callback, resolve, reject });
      mutex.runExclusive(commitBatch);
    });
  }

  return {
    runTransaction,
    waitForWrites: () => mutex.runExclusive(() => {}),
    runWithoutWrites: (runTask) => mutex.runExclusive(runTask),
  };
}
