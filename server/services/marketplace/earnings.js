import { getEarningsMonth, summarizeEarnings } from '@rehal/domain/marketplace/earnings';
import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { col, fn } from 'sequelize';
import { splitLessonPrice } from './ledger.js';
import { findTutorProfile } from './tutorProfiles.js';

export function sumLedgerByMonth({ database }, tutorId, transaction) {
  const groupNames = ['month', 'currency', 'kind'];
  return database.models.LedgerEntry.findAll({
    attributes: [...groupNames, [fn('SUM', col('amount_minor')), 'amountMinor']],
    where: { tutorId },
    group: groupNames,
    raw: true,
    transaction,
  });
}

async function listUpcomingAmounts({ database }, tutor) {
  const lessons = await database.models.Lesson.findAll({
    attributes: ['startAt', 'currency', 'priceMinor', 'feeMinor'],
    where: { tutorId: tutor.id, state: CONFIRMED_STATES },
    raw: true,
  });
  return lessons.map((lesson) => ({
    kind: 'upcoming',
    month: getEarningsMonth(lesson.startAt, tutor.tz),
    currency: lesson.currency,
    amountMinor: splitLessonPrice(lesson).earning,
  }));
}

/** Returns `{ totals, months, upcomingLessonCount }`. */
export async function summarizeTutorEarnings(context, profile) {
  const upcomingAmounts = await listUpcomingAmounts(context, profile.user);
  const amounts = [...(await sumLedgerByMonth(context, profile.userId)), ...upcomingAmounts];
  return {
    ...summarizeEarnings(amounts, profile.currency),
    upcomingLessonCount: upcomingAmounts.length,
  };
}

export function listPayouts({ database }, tutorId) {
  return database.models.LedgerEntry.findAll({
    attributes: ['id', 'amountMinor', 'currency', 'reference', 'createdAt'],
    where: { tutorId, kind: 'payout' },
    order: [['id', 'DESC']],
  });
}

export async function getEarnings(context, tutorId) {
  const profile = await findTutorProfile(context, tutorId);
  const { totals, months } = await summarizeTutorEarnings(context, profile);
  const { platformFeePercent } = context.settings;
  return { platformFeePercent, totals, months, payouts: await listPayouts(context, tutorId) };
}
