import { getEarningsMonth } from '@rehal/domain/marketplace/earnings';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { findRecord } from '../../queries.js';
import { listBalances } from '../marketplace/tutorAdministration.js';

const DELETED_TUTOR_CONDITION = { isTutor: true, deletedAt: { [Op.not]: null } };

/** Returns `{ tutorId, deletedAt, currency, balanceMinor }` for each amount still owed, oldest first. */
export async function listDeletedTutorBalances(context) {
  const options = { where: DELETED_TUTOR_CONDITION, order: ['deletedAt'] };
  const tutorBalances = [];
  for (const { id: tutorId, deletedAt } of await context.database.models.User.findAll(options)) {
    const balances = await listBalances(context, { userId: tutorId });
    tutorBalances.push(...balances.map((balance) => ({ tutorId, deletedAt, ...balance })));
  }
  return tutorBalances.filter(({ balanceMinor }) => balanceMinor > 0);
}

/** Records a whole balance as paid. The entry has no bank reference, which could name the tutor. */
export function settleDeletedTutorBalance(context, tutorId, { currency, amountMinor }) {
  const { database, clock } = context;
  return database.runTransaction(async (transaction) => {
    const options = { where: DELETED_TUTOR_CONDITION, transaction };
    const { tz } = await findRecord(database.models.User, tutorId, options);
    const balances = await listBalances(context, { userId: tutorId }, transaction);
    const balanceMinor =
      balances.find((balance) => balance.currency === currency)?.balanceMinor ?? 0;
    if (amountMinor !== balanceMinor) {
      const message = `amountMinor must equal the balance, ${balanceMinor}; received ${amountMinor}`;
      throw new ApiError(409, 'balance_changed', message);
    }
    const createdAt = clock.getNow();
    const month = getEarningsMonth(createdAt, tz);
    const entry = { kind: 'payout', tutorId, currency, amountMinor, month, createdAt };
    await database.models.LedgerEntry.create(entry, { transaction });
  });
}
