import { normalizeEmail } from '@rehal/domain/schemas/account';
import { createInstantField, createNormalizedStringField } from '@rehal/domain/schemas/fields';
import { object } from '@rehal/domain/schemas/yup';
import { parseInput } from '@rehal/server/parseInput.js';
import { json, Router } from 'express';

const emailQuerySchema = object({ to: createNormalizedStringField(normalizeEmail) });
const clockSchema = object({ now: createInstantField().required() });

export function createDevRouter({ mailbox, setClock }) {
  const router = Router();

  router.get('/dev/emails', (request, response) => {
    const { to } = parseInput(emailQuerySchema, request.query);
    response.json({ emails: mailbox.listEmails(to) });
  });

  router.post('/dev/clock', json(), async (request, response) => {
    const { now } = parseInput(clockSchema, request.body);
    await setClock(now);
    response.json({ now });
  });

  return router;
}
