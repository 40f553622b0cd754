import { serializeExportedRecord } from '@rehal/domain/sync/exportedRecords';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { limitRequestsByUser } from '../../middleware/rateLimits.js';
import { deleteAccount, previewDeletion } from '../../services/account/deletion.js';
import { exportPersonalData } from '../../services/account/personalData/exportPersonalData.js';
import { serializeLesson, serializeLessons } from '../marketplace/serializeLesson.js';
import { serializeUser } from './serializeUser.js';

const EXPORTS_PER_MINUTE = 5;

export function createPersonalDataRouter(context) {
  const router = Router();
  const exportLimit = limitRequestsByUser(EXPORTS_PER_MINUTE);

  router.get('/me/export', requireUser, exportLimit, async ({ user }, response) => {
    const { lessons, records, ...tables } = await exportPersonalData(context, user);
    response.json({
      user: serializeUser(context, user),
      lessons: serializeLessons(lessons, user.id),
      ...tables,
      records: records.map(serializeExportedRecord),
    });
  });

  router.get('/me/deletion-preview', requireUser, async ({ user }, response) => {
    const { cancellations, balances, hasLessonInProgress } = await previewDeletion(
      context,
      user.id,
    );
    response.json({
      cancellations: cancellations.map(({ lesson, refundMinor }) => ({
        lesson: serializeLesson(lesson, user.id),
        refundMinor,
      })),
      balances,
      hasLessonInProgress,
    });
  });

  router.delete('/me', requireUser, async ({ user }, response) => {
    await deleteAccount(context, user.id);
    response.status(204).end();
  });

  return router;
}
