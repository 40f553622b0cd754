import {
  requestCodeSchema,
  revokeSessionSchema,
  verifyCodeSchema,
} from '@rehal/domain/schemas/account';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { limitRequestsByAddress } from '../../middleware/rateLimits.js';
import { parseInput } from '../../parseInput.js';
import { hashToken, revokeSession } from '../../services/account/sessions.js';
import { sendSignInCode, signInWithCode } from '../../services/account/signInCodes.js';
import { serializeUser } from './serializeUser.js';

export function createAuthRouter(context) {
  const router = Router();
  const signInLimit = limitRequestsByAddress(context.settings.signInRequestsPerMinute);

  router.post('/auth/request-code', signInLimit, async (request, response) => {
    await sendSignInCode(context, parseInput(requestCodeSchema, request.body));
    response.status(204).end();
  });

  router.post('/auth/verify-code', signInLimit, async (request, response) => {
    const input = parseInput(verifyCodeSchema, request.body);
    const { token, user } = await signInWithCode(context, input);
    response.json({ token, user: serializeUser(context, user) });
  });

  router.post('/auth/sign-out', requireUser, async (request, response) => {
    await revokeSession(context, hashToken(request.sessionToken));
    response.status(204).end();
  });

  // A phone that signs out offline keeps only the token's hash, which cannot authenticate.
  router.post('/auth/revoke-session', async (request, response) => {
    await revokeSession(context, parseInput(revokeSessionSchema, request.body).tokenHash);
    response.status(204).end();
  });

  return router;
}
