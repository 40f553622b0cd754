import { TEST_LOGINS } from '../testLogins.js';

/** `loginName` is a key of TEST_LOGINS. */
export function findOrCreateTestUser({ database, clock }, loginName) {
  const { User } = database.models;
  const { email, displayName, tz } = TEST_LOGINS[loginName];
  return database.runTransaction(
    async (transaction) =>
      (await User.findOne({ where: { email }, transaction })) ??
      User.create({ email, displayName, tz, createdAt: clock.getNow() }, { transaction }),
  );
}
