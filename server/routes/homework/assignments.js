import { completionSchema } from '@rehal/domain/schemas/homework';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import {
  getAssignment,
  listLearnerHomework,
  listPreviousHomework,
  setAssignmentCompleted,
} from '../../services/homework/assignments.js';
import { listHomeworkToReview } from '../../services/homework/reviews.js';
import { listWeakPoints } from '../../services/homework/weakPoints.js';

export function createAssignmentRouter(context) {
  const router = Router();

  router.get('/learners/:id/homework', requireUser, async ({ user, params }, response) => {
    response.json({ homework: await listLearnerHomework(context, user, params.id) });
  });

  router.get('/lessons/:id/previous-homework', requireUser, async ({ user, params }, response) => {
    response.json({ homework: await listPreviousHomework(context, user.id, params.id) });
  });

  router.get('/learners/:id/weak-points', requireUser, async ({ user, params }, response) => {
    response.json({ weakPoints: await listWeakPoints(context, user.id, params.id) });
  });

  router.get('/me/homework-to-review', requireUser, async ({ user }, response) => {
    response.json({ homework: await listHomeworkToReview(context, user.id) });
  });

  router.get('/assignments/:id', requireUser, async ({ user, params }, response) => {
    response.json({ assignment: await getAssignment(context, user.id, params.id) });
  });

  router.put('/assignments/:id/completion', requireUser, async (request, response) => {
    const { user, params, body } = request;
    const input = parseInput(completionSchema, body);
    response.json({ assignment: await setAssignmentCompleted(context, user.id, params.id, input) });
  });

  return router;
}
