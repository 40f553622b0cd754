import { payoutSchema } from '@rehal/domain/schemas/trust';
import { Router } from 'express';
import { requireAdministrator } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import {
  listDeletedTutorBalances,
  settleDeletedTutorBalance,
} from '../../services/account/deletedTutors.js';

const settlementSchema = payoutSchema.omit(['reference']);

export function createDeletedTutorRouter(context) {
  const router = Router();
  router.use('/admin/deleted-tutors', requireAdministrator);

  router.get('/admin/deleted-tutors', async (request, response) => {
    response.json({ balances: await listDeletedTutorBalances(context) });
  });

  router.post('/admin/deleted-tutors/:id/settlement', async ({ params, body }, response) => {
    await settleDeletedTutorBalance(context, params.id, parseInput(settlementSchema, body));
    response.status(204).end();
  });

  return router;
}
