import { getEarningsMonth, summarizeEarnings } from '@rehal/domain/marketplace/earnings';
import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { col, fn } from 'sequelize';
import { splitLessonPrice } from './ledger.js';
import { findTutorProfile } from './tutorProfiles.js';

export function sumLedgerByMonth({ database }, where, transaction) {
  const groupNames = ['month', 'currency', 'kind'];
  return database.models.LedgerEntry.findAll({
    attributes: [...groupNames, [fn('SUM', col('amount_minor')), 'amountMinor']],
    where,
    group: groupNames,
    raw: true,
    transaction,
  });
}

/** Earliest lesson first. */
export async function listUpcomingAmounts({ database }, tutor) {
  const lessons = await database.models.Lesson.findAll({
    attributes: ['id', 'startAt', 'currency', 'priceMinor', 'feeMinor'],
    where: { tutorId: tutor.id, state: CONFIRMED_STATES },
    order: ['startAt'],
    raw: true,
  });
  return lessons.map((lesson) => ({
    lessonId: lesson.id,
    kind: 'upcoming',
    month: getEarningsMonth(lesson.startAt, tutor.tz),
    currency: lesson.currency,
    amountMinor: splitLessonPrice(lesson).earning,
  }));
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
  const amounts = [
    ...(await sumLedgerByMonth(context, { tutorId })),
    ...(await listUpcomingAmounts(context, profile.user)),
  ];
  const { totals, months } = summarizeEarnings(amounts, profile.currency);
  const { platformFeePercent } = context.settings;
  return { platformFeePercent, totals, months, payouts: await listPayouts(context, tutorId) };
}
