import { queueNotices } from './outbox.js';

/** Emails `notice`, which is a notice of `queueNotices` without its recipient. */
export async function notifyAdministrators(context, notice, transaction) {
  const where = { email: context.settings.adminEmails };
  const administrators = await context.database.models.User.findAll({ where, transaction });
  const notices = administrators.map((recipient) => ({
    ...notice,
    recipient,
    channels: ['email'],
  }));
  await queueNotices(context, notices, transaction);
}
