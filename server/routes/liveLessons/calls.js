import { endResponseSchema } from '@rehal/domain/schemas/calls';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { limitRequestsByUser } from '../../middleware/rateLimits.js';
import { parseInput } from '../../parseInput.js';
import { issueCallCredentials } from '../../services/liveLessons/callTokens.js';
import {
  answerEndRequest,
  endLesson,
  findEndOptions,
  requestEarlyEnd,
} from '../../services/liveLessons/ending.js';
import { serializeLesson } from '../marketplace/serializeLesson.js';

// Each request opens a dialog on the student's screen.
const END_REQUESTS_PER_MINUTE = 5;

export function createCallRouter(context) {
  const router = Router();
  const limitEndRequests = [requireUser, limitRequestsByUser(END_REQUESTS_PER_MINUTE)];

  router.post('/lessons/:id/call-token', requireUser, async ({ user, params }, response) => {
    response.json(await issueCallCredentials(context, user.id, params.id));
  });

  router.get('/lessons/:id/end-options', requireUser, async ({ user, params }, response) => {
    response.json(await findEndOptions(context, user.id, params.id));
  });

  router.post('/lessons/:id/end', requireUser, async ({ user, params }, response) => {
    const lesson = await endLesson(context, user.id, params.id);
    response.json({ lesson: serializeLesson(lesson, user.id) });
  });

  router.post('/lessons/:id/end-request', limitEndRequests, async ({ user, params }, response) => {
    await requestEarlyEnd(context, user.id, params.id);
    response.status(204).end();
  });

  router.post('/lessons/:id/end-response', requireUser, async (request, response) => {
    const { user, params, body } = request;
    const answer = parseInput(endResponseSchema, body);
    const lesson = await answerEndRequest(context, user.id, params.id, answer);
    response.json({ lesson: serializeLesson(lesson, user.id) });
  });

  return router;
}
