import { Sequelize } from 'sequelize';

/**
 * Removes the copies of deleted data that SQLite keeps in free pages and in the write-ahead log.
 * Writes wait until it ends. It has its own connection, so that reads continue.
 */
export function compactDatabase({ sequelize, runWithoutWrites }) {
  const { dialect, storage } = sequelize.options;
  return runWithoutWrites(async () => {
    const connection = new Sequelize({ dialect, storage, logging: false });
    try {
      await connection.query('VACUUM');
      const { busy } = await connection.query('PRAGMA wal_checkpoint(TRUNCATE)', { plain: true });
      if (busy !== 0) throw new Error(`wal_checkpoint did not truncate the log: busy is ${busy}`);
    } finally {
      await connection.close();
    }
  });
}
