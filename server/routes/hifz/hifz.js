import { hifzConfirmationSchema, learnerIdSchema } from '@rehal/domain/schemas/hifz';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { limitRequestsByUser } from '../../middleware/rateLimits.js';
import { parseInput } from '../../parseInput.js';
import { confirmRange, getFeedback, removeConfirmation } from '../../services/hifz/feedback.js';
import { getProgress } from '../../services/hifz/progress.js';
import { findVisibleLearner } from '../../services/marketplace/learnerAccess.js';

const REQUESTS_PER_MINUTE = 120;

function readPair(user, params) {
  return { tutorId: user.id, learnerId: parseInput(learnerIdSchema, params).id };
}

function serializeConfirmation({ id, tutorId, firstVerseKey, lastVerseKey, heardAt }, user) {
  return { id, firstVerseKey, lastVerseKey, heardAt, isOwn: tutorId === user.id };
}

function serializeFeedback(feedback, user) {
  const confirmations = feedback.confirmations.map((row) => serializeConfirmation(row, user));
  return { ...feedback, confirmations };
}

export function createHifzRouter(context) {
  const router = Router();
  router.use('/learners/:id/hifz', requireUser, limitRequestsByUser(REQUESTS_PER_MINUTE));

  router.get('/learners/:id/hifz', async ({ user, params }, response) => {
    const learner = await findVisibleLearner(context, user.id, params.id);
    const feedback = await getFeedback(context, learner);
    const progress = await getProgress(context, learner, feedback);
    response.json({ progress, ...serializeFeedback(feedback, user) });
  });

  router.get('/learners/:id/hifz/feedback', async ({ user, params }, response) => {
    const learner = await findVisibleLearner(context, user.id, params.id);
    response.json(serializeFeedback(await getFeedback(context, learner), user));
  });

  router.post('/learners/:id/hifz/confirmations', async ({ user, params, body }, response) => {
    const { range } = parseInput(hifzConfirmationSchema, body);
    const row = await confirmRange(context, readPair(user, params), range);
    response.json({ confirmation: serializeConfirmation(row, user) });
  });

  router.delete('/learners/:id/hifz/confirmations/:confirmationId', async (request, response) => {
    const { user, params } = request;
    await removeConfirmation(context, readPair(user, params), params.confirmationId);
    response.status(204).end();
  });

  return router;
}
