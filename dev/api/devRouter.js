import { normalizeEmail } from '@rehal/domain/schemas/account';
import { createInstantField, createNormalizedStringField } from '@rehal/domain/schemas/fields';
import { object, string } from '@rehal/domain/schemas/yup';
import { parseInput } from '@rehal/server/parseInput.js';
import { serializeUser } from '@rehal/server/routes/account/serializeUser.js';
import { createSession, getSessionExpiry } from '@rehal/server/services/account/sessions.js';
import { deliverDueNotices } from '@rehal/server/services/notices/outbox.js';
import { json, Router } from 'express';
import { createTestTonesRouter } from '../audio/testTonesRouter.js';
import { findOrCreateTestUser } from '../seed/testUsers.js';
import { TEST_LOGINS } from '../testLogins.js';
import { createCallPeerRouter } from './callPeerRouter.js';

const emailQuerySchema = object({ to: createNormalizedStringField(normalizeEmail) });
const clockSchema = object({ now: createInstantField().required() });
const loginSchema = object({ loginName: string().oneOf(Object.keys(TEST_LOGINS)) });

/** Keeps everyone signed in across a clock change to `instant`, in either direction. */
function extendSessions({ database, clock }, instant) {
  const expiresAt = getSessionExpiry(Math.max(clock.getNow(), instant));
  return database.runTransaction((transaction) =>
    database.models.Session.update({ expiresAt }, { where: {}, transaction }),
  );
}

export function createDevRouter({ context, mailbox, setClock }) {
  const router = Router();
  router.use(createTestTonesRouter(context));
  router.use(createCallPeerRouter(context));

  router.get('/dev/emails', async (request, response) => {
    const { to } = parseInput(emailQuerySchema, request.query);
    // Notices are sent after the reply to the request that caused them.
    await deliverDueNotices(context);
    response.json({ emails: mailbox.listEmails(to) });
  });

  router.post('/dev/clock', json(), async (request, response) => {
    const { now } = parseInput(clockSchema, request.body);
    await extendSessions(context, now);
    await setClock(now);
    response.json({ now });
  });

  router.post('/dev/sessions/:loginName', async (request, response) => {
    const { loginName } = parseInput(loginSchema, request.params);
    const user = await findOrCreateTestUser(context, loginName);
    const token = await context.database.runTransaction((transaction) =>
      createSession(context, user.id, transaction),
    );
    response.json({ token, user: serializeUser(context, user) });
  });

  return router;
}
