import { problemReportQuerySchema, resolutionSchema } from '@rehal/domain/schemas/trust';
import { Router } from 'express';
import { requireAdministrator } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import {
  countAdminTasks,
  getReportDetails,
  listReportPage,
  resolveReport,
} from '../../services/marketplace/reportAdministration.js';
import { serializeAdminReport } from './serializeProblemReport.js';
import { serializeMessage } from './serializeThread.js';

export function createAdminReportRouter(context) {
  const router = Router();
  router.use(['/admin/summary', '/admin/problem-reports'], requireAdministrator);

  router.get('/admin/summary', async (request, response) => {
    response.json(await countAdminTasks(context));
  });

  router.get('/admin/problem-reports', async ({ query }, response) => {
    const filters = parseInput(problemReportQuerySchema, query);
    const { rows, nextCursor } = await listReportPage(context, filters);
    response.json({ problemReports: rows.map(serializeAdminReport), nextCursor });
  });

  router.get('/admin/problem-reports/:id', async ({ params }, response) => {
    const { report, messages } = await getReportDetails(context, params.id);
    response.json({
      problemReport: serializeAdminReport(report),
      messages: messages.map(serializeMessage),
    });
  });

  router.post('/admin/problem-reports/:id/resolution', async ({ params, body }, response) => {
    const report = await resolveReport(context, params.id, parseInput(resolutionSchema, body));
    response.json({ problemReport: serializeAdminReport(report) });
  });

  return router;
}
