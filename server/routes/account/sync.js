import { syncRequestSchema } from '@rehal/domain/schemas/sync';
import { serializeChange } from '@rehal/domain/sync/changes';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import { synchronizeRecords } from '../../services/account/sync.js';

export function createSyncRouter(context) {
  const router = Router();

  router.post('/sync', requireUser, async (request, response) => {
    const input = parseInput(syncRequestSchema, request.body);
    const { records, ...reply } = await synchronizeRecords(context, request.user.id, input);
    const changes = records.map(serializeChange);
    response.json({ ...reply, changes, databaseId: context.database.id });
  });

  return router;
}
