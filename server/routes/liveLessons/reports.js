import { lessonReportSchema } from '@rehal/domain/schemas/lessonReports';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import { getLearnerProgress, getLearnerSummary } from '../../services/liveLessons/progress.js';
import {
  getLessonReport,
  listUnreportedLessons,
  saveLessonReport,
} from '../../services/liveLessons/reports.js';
import { serializeLessons } from '../marketplace/serializeLesson.js';

export function createReportRouter(context) {
  const router = Router();

  router.get('/lessons/:id/report', requireUser, async ({ user, params }, response) => {
    response.json({ report: await getLessonReport(context, user.id, params.id) });
  });

  router.put('/lessons/:id/report', requireUser, async ({ user, params, body }, response) => {
    const input = parseInput(lessonReportSchema, body);
    response.json({ report: await saveLessonReport(context, user.id, params.id, input) });
  });

  router.get('/me/unfinished-reports', requireUser, async ({ user }, response) => {
    const lessons = await listUnreportedLessons(context, user.id);
    response.json({ lessons: serializeLessons(lessons, user.id) });
  });

  router.get('/learners/:id/summary', requireUser, async ({ user, params }, response) => {
    response.json({ summary: await getLearnerSummary(context, user.id, params.id) });
  });

  router.get('/learners/:id/progress', requireUser, async ({ user, params }, response) => {
    response.json({ progress: await getLearnerProgress(context, user.id, params.id) });
  });

  return router;
}
