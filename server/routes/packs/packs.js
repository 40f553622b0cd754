import { Router } from 'express';
import { getPackFile, listPacks } from '../../services/packs/catalog.js';

export function createPacksRouter() {
  const router = Router();

  router.get('/packs', async (request, response) => {
    response.json({ packs: await listPacks() });
  });

  router.get('/packs/:packId', async (request, response) => {
    const { directory, fileName } = await getPackFile(request.params.packId);
    response.type('application/vnd.sqlite3').sendFile(fileName, { root: directory });
  });

  return router;
}
