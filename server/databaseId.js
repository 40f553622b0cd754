// Devices compare this id between syncs, and send their records again when it changes. It is kept
// in SQLite's `user_version`. A backup has none, so each restored copy gets a new one.
import { randomInt } from 'node:crypto';
import { QueryTypes } from 'sequelize';

const NO_ID = 0;
const MAX_USER_VERSION = 2 ** 31 - 1;

function setDatabaseId(sequelize, databaseId) {
  return sequelize.query(`PRAGMA user_version = ${databaseId}`);
}

export async function findOrCreateDatabaseId(sequelize) {
  const [{ storedId }] = await sequelize.query(
    'SELECT user_version AS storedId FROM pragma_user_version',
    { type: QueryTypes.SELECT },
  );
  if (storedId !== NO_ID) return storedId;
  const databaseId = randomInt(1, MAX_USER_VERSION);
  await setDatabaseId(sequelize, databaseId);
  return databaseId;
}

export function clearDatabaseId(sequelize) {
  return setDatabaseId(sequelize, NO_ID);
}
