import { deviceTokenSchema } from '@rehal/domain/schemas/messages';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import { hashToken } from '../../services/account/sessions.js';

export function createDeviceTokenRouter(context) {
  const router = Router();

  router.put('/me/device-token', requireUser, async ({ user, sessionToken, body }, response) => {
    await context.pushService.registerToken({
      ...parseInput(deviceTokenSchema, body),
      userId: user.id,
      sessionTokenHash: hashToken(sessionToken),
    });
    response.status(204).end();
  });

  return router;
}
