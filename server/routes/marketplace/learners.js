import { learnerSchema } from '@rehal/domain/schemas/bookings';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import {
  addLearner,
  listLearners,
  removeLearner,
  renameLearner,
} from '../../services/marketplace/learners.js';
import { serializeLearner } from './serializeLesson.js';

export function createLearnerRouter(context) {
  const router = Router();

  router.get('/me/learners', requireUser, async ({ user }, response) => {
    const learners = await listLearners(context, user.id);
    response.json({ learners: learners.map(serializeLearner) });
  });

  router.post('/me/learners', requireUser, async ({ user, body }, response) => {
    const learner = await addLearner(context, user.id, parseInput(learnerSchema, body));
    response.status(201).json({ learner: serializeLearner(learner) });
  });

  router.patch('/me/learners/:id', requireUser, async ({ user, params, body }, response) => {
    const { label } = parseInput(learnerSchema, body);
    const learner = await renameLearner(context, user.id, params.id, label);
    response.json({ learner: serializeLearner(learner) });
  });

  router.delete('/me/learners/:id', requireUser, async ({ user, params }, response) => {
    await removeLearner(context, user.id, params.id);
    response.status(204).end();
  });

  return router;
}
