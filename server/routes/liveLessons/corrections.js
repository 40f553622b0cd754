import {
  correctionIdSchema,
  correctionQuerySchema,
  correctionSchema,
  resolutionSchema,
} from '@rehal/domain/schemas/corrections';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { limitRequestsByUser } from '../../middleware/rateLimits.js';
import { parseInput } from '../../parseInput.js';
import {
  listCallCorrections,
  listOpenCorrectionPage,
  removeCorrection,
  saveCorrection,
  setCorrectionResolved,
} from '../../services/liveLessons/corrections.js';

const WRITES_PER_MINUTE = 240;

export function createCorrectionRouter(context) {
  const router = Router();
  router.use('/corrections', requireUser, limitRequestsByUser(WRITES_PER_MINUTE));

  router.put('/corrections/:id', async ({ user, params, body }, response) => {
    const { id } = parseInput(correctionIdSchema, params);
    const input = { id, ...parseInput(correctionSchema, body) };
    response.json({ correction: await saveCorrection(context, user.id, input) });
  });

  router.put('/corrections/:id/resolution', async ({ user, params, body }, response) => {
    const { id } = parseInput(correctionIdSchema, params);
    const resolution = parseInput(resolutionSchema, body);
    response.json({ correction: await setCorrectionResolved(context, user.id, id, resolution) });
  });

  router.delete('/corrections/:id', async ({ user, params }, response) => {
    await removeCorrection(context, user.id, parseInput(correctionIdSchema, params).id);
    response.status(204).end();
  });

  router.get('/lessons/:id/corrections', requireUser, async ({ user, params }, response) => {
    response.json({ corrections: await listCallCorrections(context, user.id, params.id) });
  });

  router.get('/learners/:id/corrections', requireUser, async (request, response) => {
    const { user, params, query } = request;
    const filters = parseInput(correctionQuerySchema, query);
    response.json(await listOpenCorrectionPage(context, user.id, params.id, filters));
  });

  return router;
}
