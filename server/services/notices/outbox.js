import { Op } from 'sequelize';
import { scheduleRetry } from '../retries.js';
import { renderNotice } from './renderNotice.js';

const BATCH_SIZE = 10;
// About two days of retries.
const MAX_ATTEMPT_COUNT = 56;

const SENDERS = {
  email: ({ mailer }, { user, subject, text }) =>
    mailer.sendEmail({ to: user.email, subject, text }),
  push: ({ pushService }, { userId, subject, text, data }) =>
    pushService.sendNotification({ userId, title: subject, body: text, data }),
};

/** Returns whether the notice was sent. */
async function deliverNotice(context, notice) {
  const { database, clock, logger } = context;
  let isSent = true;
  try {
    if (!notice.user.deletedAt) await SENDERS[notice.channel](context, notice);
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    logger.warn({ noticeId: notice.id, errorCode: error.code }, 'notice was not sent');
    isSent = false;
  }
  await database.runTransaction((transaction) =>
    isSent || notice.attemptCount >= MAX_ATTEMPT_COUNT
      ? notice.destroy({ transaction })
      : notice.update(scheduleRetry(notice, clock.getNow()), { transaction }),
  );
  return isSent;
}

/** Stops after a batch with a failure, so that a stalled mail server does not delay other jobs. */
async function deliverBatches(context) {
  let sentCount;
  do {
    const notices = await context.database.models.Notice.findAll({
      where: { nextAttemptAt: { [Op.lte]: context.clock.getNow() } },
      include: 'user',
      order: ['nextAttemptAt', 'id'],
      limit: BATCH_SIZE,
    });
    const results = await Promise.all(notices.map((notice) => deliverNotice(context, notice)));
    sentCount = results.filter(Boolean).length;
  } while (sentCount === BATCH_SIZE);
}

export function deliverDueNotices(context) {
  return context.database.runAfterWrites(() => deliverBatches(context));
}

/**
 * Stores notices with the change that they announce, and sends them once it has committed.
 *
 * A notice is `{ recipient, namespace, kind, values, data, channels }`. Its texts are
 * `<kind>.subject` and `<kind>.text` in server/locales/<language>/<namespace>.json. In `values`, a
 * Date or an `{ amountMinor, currency }` is formatted for the user `recipient`, and an array
 * becomes lines. `data` is the push notification's payload. `channels` defaults to email and push.
 */
export async function queueNotices(context, notices, transaction) {
  const rows = notices.flatMap(({ data, channels = Object.keys(SENDERS), ...notice }) => {
    const row = {
      ...renderNotice(notice),
      userId: notice.recipient.id,
      data: { kind: notice.kind, ...data },
      nextAttemptAt: context.clock.getNow(),
    };
    return channels.map((channel) => ({ ...row, channel }));
  });
  await context.database.models.Notice.bulkCreate(rows, { transaction });
  deliverDueNotices(context).catch((error) =>
    context.logger.error({ err: error }, 'notice delivery failed'),
  );
}
