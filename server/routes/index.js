import { Router } from 'express';
import { ACCOUNT_ROUTER_FACTORIES } from './account/index.js';
import { AUDIO_ROUTER_FACTORIES } from './audio/index.js';
import { HIFZ_ROUTER_FACTORIES } from './hifz/index.js';
import { HOMEWORK_ROUTER_FACTORIES } from './homework/index.js';
import { LIVE_LESSON_ROUTER_FACTORIES } from './liveLessons/index.js';
import { MARKETPLACE_ROUTER_FACTORIES } from './marketplace/index.js';
import { PACK_ROUTER_FACTORIES } from './packs/index.js';

const ROUTER_FACTORIES = [
  ...ACCOUNT_ROUTER_FACTORIES,
  ...MARKETPLACE_ROUTER_FACTORIES,
  ...LIVE_LESSON_ROUTER_FACTORIES,
  ...HOMEWORK_ROUTER_FACTORIES,
  ...HIFZ_ROUTER_FACTORIES,
  ...AUDIO_ROUTER_FACTORIES,
  ...PACK_ROUTER_FACTORIES,
];

export function createApiRouter(context) {
  const router = Router();
  router.get('/health', async (request, response) => {
    await context.database.sequelize.authenticate();
    response.json({ status: 'ok' });
  });
  router.use(ROUTER_FACTORIES.map((createRouter) => createRouter(context)));
  return router;
}
