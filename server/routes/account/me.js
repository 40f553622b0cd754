import { userChangesSchema } from '@rehal/domain/schemas/account';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import { updateUser } from '../../services/account/users.js';
import { serializeUser } from './serializeUser.js';

export function createMeRouter(context) {
  const router = Router();

  router.get('/me', requireUser, (request, response) => {
    response.json({ user: serializeUser(context, request.user) });
  });

  router.patch('/me', requireUser, async (request, response) => {
    const changes = parseInput(userChangesSchema, request.body);
    const user = await updateUser(context, request.user, changes);
    response.json({ user: serializeUser(context, user) });
  });

  return router;
}
