import { Op } from 'sequelize';
import { findPage } from '../../queries.js';
import { queueNotices } from '../notices/outbox.js';
import { formatUserName } from '../notices/renderNotice.js';
import { assertContactOpen } from './contacts.js';
import { describeThread, findParticipantThread, getThreadSides } from './threads.js';

/** The cursor is a message id, so that a new message does not shift the older pages. */
export async function listMessagePage(context, userId, threadId, cursor) {
  const thread = await findParticipantThread(context, userId, threadId);
  const { rows, nextCursor } = await findPage(context.database.models.Message, {
    where: { threadId, ...(cursor && { id: { [Op.lt]: cursor } }) },
    order: [['id', 'DESC']],
  });
  return {
    ...(await describeThread(context, thread)),
    messages: rows,
    nextCursor: nextCursor && String(rows.at(-1).id),
  };
}

async function deliverMessage(context, thread, message, transaction) {
  const { own, other } = getThreadSides(thread, message.senderId);
  const unreadCount = thread[other.unreadAttribute] + 1;
  const changes = { lastMessageId: message.id, [other.unreadAttribute]: unreadCount };
  await thread.update(changes, { transaction });
  const notice = {
    recipient: other.user,
    namespace: 'marketplace',
    kind: 'messageReceived',
    values: { otherName: formatUserName(own.user, other.user) },
    data: { threadId: thread.id },
    channels: unreadCount === 1 ? ['email', 'push'] : ['push'],
  };
  await queueNotices(context, [notice], transaction);
}

export function sendMessage(context, { senderId, threadId, text, idempotencyKey }) {
  const { database, clock } = context;
  const { Message } = database.models;
  return database.runTransaction(async (transaction) => {
    const thread = await findParticipantThread(context, senderId, threadId, transaction);
    const where = { threadId, senderId, text, idempotencyKey };
    const replayedMessage = idempotencyKey && (await Message.findOne({ where, transaction }));
    if (replayedMessage) return replayedMessage;

    await assertContactOpen(context, thread, transaction);
    const message = await Message.create({ ...where, createdAt: clock.getNow() }, { transaction });
    await deliverMessage(context, thread, message, transaction);
    return message;
  });
}

export function markThreadRead(context, userId, threadId, lastMessageId = Number.MAX_SAFE_INTEGER) {
  return context.database.runTransaction(async (transaction) => {
    const thread = await findParticipantThread(context, userId, threadId, transaction);
    const { own, other } = getThreadSides(thread, userId);
    const where = { threadId, senderId: other.user.id, id: { [Op.gt]: lastMessageId } };
    const unreadCount = await context.database.models.Message.count({ where, transaction });
    await thread.update({ [own.unreadAttribute]: unreadCount }, { transaction });
  });
}
