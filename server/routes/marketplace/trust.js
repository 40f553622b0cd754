import { blockSchema, problemReportSchema } from '@rehal/domain/schemas/trust';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { limitRequestsByUser } from '../../middleware/rateLimits.js';
import { parseInput } from '../../parseInput.js';
import { blockUser, listBlocks, unblockUser } from '../../services/marketplace/blocks.js';
import {
  createProblemReport,
  listLessonProblemReports,
} from '../../services/marketplace/problemReports.js';
import { serializeProblemReport } from './serializeProblemReport.js';

const REPORTS_PER_MINUTE = 10;

function serializeBlock({ blockedUser, createdAt }) {
  return { userId: blockedUser.id, displayName: blockedUser.displayName, createdAt };
}

export function createTrustRouter(context) {
  const router = Router();
  const reportLimit = limitRequestsByUser(REPORTS_PER_MINUTE);

  router.get('/me/blocks', requireUser, async ({ user }, response) => {
    const blocks = await listBlocks(context, user.id);
    response.json({ blocks: blocks.map(serializeBlock) });
  });

  router.post('/me/blocks', requireUser, async ({ user, body }, response) => {
    const lessons = await blockUser(context, user, parseInput(blockSchema, body).userId);
    response.json({ cancelledLessonCount: lessons.length });
  });

  router.delete('/me/blocks/:userId', requireUser, async ({ user, params }, response) => {
    await unblockUser(context, user.id, parseInput(blockSchema, params).userId);
    response.status(204).end();
  });

  router.post('/problem-reports', requireUser, reportLimit, async ({ user, body }, response) => {
    const report = await createProblemReport(context, user, parseInput(problemReportSchema, body));
    response.status(201).json({ problemReport: serializeProblemReport(report) });
  });

  router.get('/lessons/:id/problem-reports', requireUser, async ({ user, params }, response) => {
    const reports = await listLessonProblemReports(context, user.id, params.id);
    response.json({ problemReports: reports.map(serializeProblemReport) });
  });

  return router;
}
