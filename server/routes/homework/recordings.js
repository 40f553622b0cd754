import { recordingSchema, reviewSchema, voiceReviewSchema } from '@rehal/domain/schemas/homework';
import { Router } from 'express';
import { sendStoredFile } from '../../fileStorage.js';
import { requireUser } from '../../middleware/authentication.js';
import { acceptUpload } from '../../middleware/uploads.js';
import { parseInput } from '../../parseInput.js';
import { findAccessibleRecording } from '../../services/homework/access.js';
import {
  deleteRecording,
  findReplyFile,
  getRecording,
  submitRecording,
} from '../../services/homework/recordings.js';
import { reviewRecording } from '../../services/homework/reviews.js';

const recordingIdSchema = recordingSchema.pick(['id']);

function matchMultipart(request, response, next) {
  next(request.is('multipart') ? undefined : 'route');
}

export function createRecordingRouter(context) {
  const router = Router();
  const acceptAudio = acceptUpload({ kinds: ['audio'] });
  router.use('/recordings', requireUser);

  router.put('/recordings/:id', acceptAudio, async ({ user, params, body, upload }, response) => {
    const input = parseInput(recordingSchema, { ...body, id: params.id });
    response.json({ recording: await submitRecording(context, user.id, input, upload) });
  });

  router.get('/recordings/:id', async ({ user, params }, response) => {
    response.json({ recording: await getRecording(context, user.id, params.id) });
  });

  router.get('/recordings/:id/audio.:extension', async ({ user, params }, response) => {
    const { recording } = await findAccessibleRecording(context, user.id, params.id);
    sendStoredFile(context, response, recording.file);
  });

  router.get('/recordings/:id/reply.:extension', async ({ user, params }, response) => {
    sendStoredFile(context, response, await findReplyFile(context, user.id, params.id));
  });

  router.delete('/recordings/:id', async ({ user, params }, response) => {
    await deleteRecording(context, user.id, parseInput(recordingIdSchema, params).id);
    response.status(204).end();
  });

  async function handleReview({ user, params, body, upload }, response) {
    const input = { ...parseInput(upload ? voiceReviewSchema : reviewSchema, body), upload };
    response.json({ recording: await reviewRecording(context, user.id, params.id, input) });
  }
  router.post('/recordings/:id/review', matchMultipart, acceptAudio, handleReview);
  router.post('/recordings/:id/review', handleReview);

  return router;
}
