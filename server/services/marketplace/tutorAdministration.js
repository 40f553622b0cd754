import { getEarningsMonth, summarizeEarnings } from '@rehal/domain/marketplace/earnings';
import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { literal, Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { findPage } from '../../queries.js';
import { queueNotices } from '../notices/outbox.js';
import { cancelFutureLessons } from './cancellations.js';
import { listPayouts, sumLedgerByMonth } from './earnings.js';
import { settlePayments } from './paymentOperations.js';
import { matchTutorName } from './tutorConditions.js';
import { findTutorProfile } from './tutorProfiles.js';

const STATUS_CONDITIONS = {
  pending: { certificateStatus: 'pending' },
  verified: { isVerified: true },
  suspended: { isSuspended: true },
  payable: literal(`EXISTS (
    SELECT 1 FROM ledger_entries WHERE tutor_id = "TutorProfile".user_id GROUP BY currency
    HAVING SUM(CASE kind WHEN 'earning' THEN amount_minor WHEN 'payout' THEN -amount_minor END) > 0
  )`),
};

function notifyTutor(context, profile, { kind, values }, transaction) {
  const notice = { recipient: profile.user, namespace: 'marketplace', kind, values };
  return queueNotices(context, [notice], transaction);
}

export async function listBalances(context, profile, transaction) {
  const amounts = await sumLedgerByMonth(context, { tutorId: profile.userId }, transaction);
  const { totals } = summarizeEarnings(amounts, profile.currency);
  return totals
    .filter(({ balanceMinor }) => balanceMinor !== 0)
    .map(({ currency, balanceMinor }) => ({ currency, balanceMinor }));
}

export async function listAdminTutorPage(context, { status, search, cursor }) {
  const conditions = [STATUS_CONDITIONS[status], search && matchTutorName(search)];
  const { rows, nextCursor } = await findPage(context.database.models.TutorProfile, {
    where: { [Op.and]: conditions.filter(Boolean) },
    include: 'user',
    order: ['searchName', 'userId'],
    cursor,
  });
  const tutors = await Promise.all(
    rows.map(async (profile) => ({ profile, balances: await listBalances(context, profile) })),
  );
  return { tutors, nextCursor };
}

export async function getAdminTutorDetails(context, tutorId) {
  const profile = await findTutorProfile(context, tutorId);
  const where = { tutorId, state: CONFIRMED_STATES };
  return {
    profile,
    balances: await listBalances(context, profile),
    payouts: await listPayouts(context, tutorId),
    upcomingLessonCount: await context.database.models.Lesson.count({ where }),
  };
}

/** Rejecting a later certificate leaves an earlier verification in place. */
export async function reviewCertificate(context, tutorId, { isApproved, ijazah, note }) {
  await context.database.runTransaction(async (transaction) => {
    const profile = await findTutorProfile(context, tutorId, transaction);
    if (profile.certificateStatus !== 'pending') {
      const message = `certificateStatus must be pending; it is ${profile.certificateStatus}`;
      throw new ApiError(409, 'certificate_not_pending', message);
    }
    const changes = isApproved
      ? {
          certificateStatus: 'approved',
          isVerified: true,
          verifiedIjazah: ijazah ?? profile.ijazah,
        }
      : { certificateStatus: 'rejected' };
    await profile.update({ ...changes, certificateNote: note || null }, { transaction });
    const kind = isApproved ? 'certificateApproved' : 'certificateRejected';
    await notifyTutor(context, profile, { kind, values: { note } }, transaction);
  });
}

export async function setTutorSuspended(context, tutorId, { isSuspended, note }) {
  const lessons = await context.database.runTransaction(async (transaction) => {
    const profile = await findTutorProfile(context, tutorId, transaction);
    if (profile.isSuspended === isSuspended) return [];
    await profile.update({ isSuspended }, { transaction });
    const kind = isSuspended ? 'tutorSuspended' : 'tutorReinstated';
    await notifyTutor(context, profile, { kind, values: { note } }, transaction);
    const selection = { userId: tutorId, where: { tutorId } };
    return isSuspended ? cancelFutureLessons(context, selection, transaction) : [];
  });
  await settlePayments(context, { lessonId: lessons.map(({ id }) => id) });
}

async function assertPayoutAllowed(context, profile, payout, transaction) {
  const where = { tutorId: profile.userId, kind: 'payout', reference: payout.reference };
  if ((await context.database.models.LedgerEntry.count({ where, transaction })) > 0) {
    throw new ApiError(409, 'payout_already_recorded', 'reference is used by an earlier payout');
  }
  const balances = await listBalances(context, profile, transaction);
  const { balanceMinor = 0 } = balances.find(({ currency }) => currency === payout.currency) ?? {};
  if (payout.amountMinor > balanceMinor) {
    const message = `amountMinor must be at most ${balanceMinor}; received ${payout.amountMinor}`;
    throw new ApiError(409, 'payout_exceeds_balance', message);
  }
}

export async function recordPayout(context, tutorId, payout) {
  const { database, clock } = context;
  await database.runTransaction(async (transaction) => {
    const profile = await findTutorProfile(context, tutorId, transaction);
    await assertPayoutAllowed(context, profile, payout, transaction);
    const createdAt = clock.getNow();
    const month = getEarningsMonth(createdAt, profile.user.tz);
    const entry = { ...payout, kind: 'payout', tutorId, month, createdAt };
    await database.models.LedgerEntry.create(entry, { transaction });
    const notice = {
      kind: 'payoutRecorded',
      values: { amount: payout, reference: payout.reference },
    };
    await notifyTutor(context, profile, notice, transaction);
  });
}
