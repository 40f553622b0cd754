import { Router } from 'express';
import { sendStoredFile } from '../../fileStorage.js';
import { requireUser } from '../../middleware/authentication.js';
import { acceptUpload } from '../../middleware/uploads.js';
import {
  addLessonFile,
  deleteLessonFile,
  findLessonFile,
  listLessonFiles,
} from '../../services/marketplace/lessonFiles.js';

function serializeFile({ id, name, kind, mimeType, byteCount, uploaderId, createdAt }) {
  return { id, name, kind, mimeType, byteCount, uploaderId, createdAt };
}

export function createLessonFileRouter(context) {
  const router = Router();
  const acceptFile = acceptUpload({ kinds: ['pdf', 'image', 'audio'] });

  router.get('/lessons/:id/files', requireUser, async ({ user, params }, response) => {
    const files = await listLessonFiles(context, user.id, params.id);
    response.json({ files: files.map(serializeFile) });
  });

  router.post('/lessons/:id/files', requireUser, acceptFile, async (request, response) => {
    const file = await addLessonFile(context, request.user.id, request.params.id, request.upload);
    response.status(201).json({ file: serializeFile(file) });
  });

  router.get('/lessons/:id/files/:fileId', requireUser, async ({ user, params }, response) => {
    const file = await findLessonFile(context, user.id, params.id, params.fileId);
    sendStoredFile(context, response, file);
  });

  router.delete('/lessons/:id/files/:fileId', requireUser, async ({ user, params }, response) => {
    await deleteLessonFile(context, user.id, params.id, params.fileId);
    response.status(204).end();
  });

  return router;
}
