import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { findRecord } from '../../queries.js';
import { cancelFutureLessons, previewFutureCancellations } from '../marketplace/cancellations.js';
import { matchParticipant } from '../marketplace/contacts.js';
import { settlePayments } from '../marketplace/paymentOperations.js';
import { listBalances } from '../marketplace/tutorAdministration.js';
import { notifyAdministrators } from '../notices/notifyAdministrators.js';
import { renderNotice } from '../notices/renderNotice.js';
import { erasePersonalData } from './personalData/erasePersonalData.js';
import { schedulePurge } from './purge.js';

/**
 * Returns what deleting the account would do: its `cancellations`, a tutor's unpaid `balances`, and
 * whether a lesson that can no longer be cancelled prevents it.
 */
export async function previewDeletion(context, userId, transaction) {
  const { Lesson, TutorProfile } = context.database.models;
  const cancellations = await previewFutureCancellations(context, { userId }, transaction);
  const where = {
    ...matchParticipant(userId),
    state: CONFIRMED_STATES,
    id: { [Op.notIn]: cancellations.map(({ lesson }) => lesson.id) },
  };
  const profile = await TutorProfile.findByPk(userId, { transaction });
  return {
    // A tutor is never shown a lesson that was not paid for.
    cancellations: cancellations.filter(
      ({ lesson, role }) => role === 'student' || lesson.state === 'booked',
    ),
    hasLessonInProgress: (await Lesson.count({ where, transaction })) > 0,
    balances: profile ? await listBalances(context, profile, transaction) : [],
    payoutAccountId: profile?.payoutAccountId,
  };
}

/** The payout account is deleted with the profile, so this email is its only remaining copy. */
async function reportUnpaidBalances(context, user, { balances, payoutAccountId }, transaction) {
  if (balances.length === 0) return;
  const amounts = balances.map(({ currency, balanceMinor }) => ({
    currency,
    amountMinor: balanceMinor,
  }));
  const notice = {
    namespace: 'account',
    kind: 'unpaidBalance',
    values: {
      name: user.displayName,
      email: user.email,
      amounts,
      payoutAccountId,
      tutorId: user.id,
    },
    data: { tutorId: user.id },
  };
  await notifyAdministrators(context, notice, transaction);
}

/** Bypasses the outbox, which would have to keep the address. */
async function sendDeletionEmail({ mailer, logger }, recipient) {
  const content = renderNotice({ recipient, namespace: 'account', kind: 'accountDeleted' });
  try {
    await mailer.sendEmail({ to: recipient.email, ...content });
  } catch (error) {
    logger.warn({ smtpErrorCode: error.code }, 'deletion email was not sent');
  }
}

async function closeAccount(context, userId, transaction) {
  const options = { where: { deletedAt: null }, transaction };
  const user = await findRecord(context.database.models.User, userId, options);
  const preview = await previewDeletion(context, userId, transaction);
  if (preview.hasLessonInProgress) {
    throw new ApiError(409, 'lesson_in_progress', `user ${userId} has a lesson that has started`);
  }
  const lessons = await cancelFutureLessons(context, { userId }, transaction);
  await reportUnpaidBalances(context, user, preview, transaction);
  await user.update({ deletedAt: context.clock.getNow() }, { transaction });
  await erasePersonalData(context, user, 'erasedOnDeletion', transaction);
  await schedulePurge(context, userId, transaction);
  return { user, lessons };
}

/** Ends every session, cancels future lessons and anonymizes the account. A job purges the rest. */
export async function deleteAccount(context, userId) {
  const { user, lessons } = await context.database.runTransaction((transaction) =>
    closeAccount(context, userId, transaction),
  );
  await Promise.all([
    settlePayments(context, { lessonId: lessons.map(({ id }) => id) }),
    sendDeletionEmail(context, user),
  ]);
}
