import { messageSchema, readReceiptSchema, threadSchema } from '@rehal/domain/schemas/messages';
import { pageQuerySchema } from '@rehal/domain/schemas/paging';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { limitRequestsByUser } from '../../middleware/rateLimits.js';
import { parseInput } from '../../parseInput.js';
import {
  listMessagePage,
  markThreadRead,
  sendMessage,
} from '../../services/marketplace/messages.js';
import {
  countUnreadMessages,
  listThreadPage,
  openThread,
} from '../../services/marketplace/threads.js';
import { readIdempotencyKey } from './readIdempotencyKey.js';
import { serializeMessage, serializeThread } from './serializeThread.js';

const MESSAGES_PER_MINUTE = 30;

export function createThreadRouter(context) {
  const router = Router();
  const messageLimit = limitRequestsByUser(MESSAGES_PER_MINUTE);

  router.get('/threads', requireUser, async ({ user, query }, response) => {
    const page = await listThreadPage(context, user.id, parseInput(pageQuerySchema, query).cursor);
    const threads = page.threads.map((thread) => serializeThread(thread, user.id));
    response.json({ ...page, threads });
  });

  router.get('/threads/unread-count', requireUser, async ({ user }, response) => {
    response.json({ unreadCount: await countUnreadMessages(context, user.id) });
  });

  router.post('/threads', requireUser, async ({ user, body }, response) => {
    const thread = await openThread(context, user, parseInput(threadSchema, body));
    response.json({ thread: serializeThread(thread, user.id) });
  });

  router.get('/threads/:id/messages', requireUser, async ({ user, params, query }, response) => {
    const { cursor } = parseInput(pageQuerySchema, query);
    const page = await listMessagePage(context, user.id, params.id, cursor);
    response.json({
      thread: serializeThread(page, user.id),
      messages: page.messages.map(serializeMessage),
      nextCursor: page.nextCursor,
    });
  });

  router.post('/threads/:id/messages', requireUser, messageLimit, async (request, response) => {
    const message = await sendMessage(context, {
      ...parseInput(messageSchema, request.body),
      senderId: request.user.id,
      threadId: request.params.id,
      idempotencyKey: readIdempotencyKey(request),
    });
    response.status(201).json({ message: serializeMessage(message) });
  });

  router.post('/threads/:id/read', requireUser, async ({ user, params, body }, response) => {
    const { lastMessageId } = parseInput(readReceiptSchema, body);
    await markThreadRead(context, user.id, params.id, lastMessageId);
    response.status(204).end();
  });

  return router;
}
