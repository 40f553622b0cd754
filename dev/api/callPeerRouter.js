import {
  issueCallCredentials,
  verifyCallToken,
} from '@rehal/server/services/liveLessons/callTokens.js';
import { answerEndRequest } from '@rehal/server/services/liveLessons/ending.js';
import { json, Router } from 'express';

/** Lets the holder of a call token act as the lesson's other person, for the loopback call. */
export function createCallPeerRouter(context) {
  const router = Router();

  async function findPeer({ token }) {
    const { userId, lessonId } = await verifyCallToken(context, token);
    const { tutorId, studentId } = await context.database.models.Lesson.findByPk(lessonId);
    return { lessonId, peerId: userId === tutorId ? studentId : tutorId };
  }

  router.post('/dev/call-peer/call-token', json(), async ({ body }, response) => {
    const { peerId, lessonId } = await findPeer(body);
    response.json(await issueCallCredentials(context, peerId, lessonId));
  });

  router.post('/dev/call-peer/end-agreement', json(), async ({ body }, response) => {
    const { peerId, lessonId } = await findPeer(body);
    const { outcome } = await answerEndRequest(context, peerId, lessonId, { isAgreed: true });
    response.json({ outcome });
  });

  return router;
}
