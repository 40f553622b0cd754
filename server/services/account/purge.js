import { DateTime } from 'luxon';
import { Op } from 'sequelize';
import { compactDatabase } from '../../compactDatabase.js';
import { deleteStoredFile } from '../../fileStorage.js';
import { erasePersonalData } from './personalData/erasePersonalData.js';

// Leaves time to report a last lesson, and for an administrator to read that report.
const PURGE_DELAY_DAYS = 7;

/** Every purge is due at midnight UTC, so the database is compacted at most once a day. */
export function schedulePurge({ database, clock }, userId, transaction) {
  const today = DateTime.fromJSDate(clock.getNow(), { zone: 'utc' }).startOf('day');
  const dueAt = today.plus({ days: PURGE_DELAY_DAYS + 1 }).toJSDate();
  return database.models.PendingPurge.create({ userId, dueAt }, { transaction });
}

async function purgeAccount(context, user) {
  await context.database.runTransaction(async (transaction) => {
    // Repeated, because the other person can still add a note or a review after the deletion.
    await erasePersonalData(context, user, 'erasedOnDeletion', transaction);
    await erasePersonalData(context, user, 'erasedOnPurge', transaction);
  });
  await deleteStoredFile(context, user.id);
}

/** Each step is idempotent, and an account stays due until the last one has succeeded. */
export async function purgeDeletedAccounts(context) {
  const { database, clock } = context;
  const { PendingPurge, User } = database.models;
  const duePurges = await PendingPurge.findAll({ where: { dueAt: { [Op.lte]: clock.getNow() } } });
  if (duePurges.length === 0) return;

  const userIds = duePurges.map(({ userId }) => userId);
  for (const user of await User.findAll({ where: { id: userIds } })) {
    await purgeAccount(context, user);
  }
  await compactDatabase(database);
  await database.runTransaction((transaction) =>
    PendingPurge.destroy({ where: { userId: userIds }, transaction }),
  );
}
