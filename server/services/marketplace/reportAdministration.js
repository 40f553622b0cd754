import { calculateRefundableAmount } from '@rehal/domain/marketplace/payments';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { findPage, findRecord } from '../../queries.js';
import { queueNotices } from '../notices/outbox.js';
import { requestRefund } from './ledger.js';
import { settlePayments } from './paymentOperations.js';

const REPORT_DETAILS = ['reporter', 'reportedUser', { association: 'lesson', include: ['tutor'] }];

function findReport({ database }, reportId, transaction) {
  const options = { include: REPORT_DETAILS, transaction };
  return findRecord(database.models.ProblemReport, reportId, options);
}

export async function countAdminTasks({ database }) {
  const { ProblemReport, TutorProfile } = database.models;
  return {
    pendingTutorCount: await TutorProfile.count({ where: { certificateStatus: 'pending' } }),
    openReportCount: await ProblemReport.count({ where: { status: 'open' } }),
  };
}

/** Open reports are listed oldest first, and resolved ones newest first. */
export function listReportPage({ database }, { status, cursor }) {
  return findPage(database.models.ProblemReport, {
    where: { status },
    include: REPORT_DETAILS,
    order: [['createdAt', status === 'open' ? 'ASC' : 'DESC'], 'id'],
    cursor,
  });
}

/** A report discloses its thread only as it was when reported. */
export async function getReportDetails(context, reportId) {
  const report = await findReport(context, reportId);
  const { rows: messages } = await findPage(context.database.models.Message, {
    where: { threadId: report.threadId, createdAt: { [Op.lte]: report.createdAt } },
    order: [['id', 'DESC']],
  });
  return { report, messages };
}

async function refundReportedLesson(context, { id, lesson }, transaction) {
  if (!lesson || calculateRefundableAmount(lesson) === 0) {
    throw new ApiError(409, 'nothing_to_refund', `report ${id} has no lesson that can be refunded`);
  }
  await requestRefund(context, lesson, transaction);
  return lesson.refundedMinor;
}

export async function resolveReport(context, reportId, { shouldRefund, note }) {
  const resolvedReport = await context.database.runTransaction(async (transaction) => {
    const report = await findReport(context, reportId, transaction);
    if (report.status !== 'open') {
      throw new ApiError(409, 'already_resolved', `report ${reportId} is ${report.status}`);
    }
    const changes = {
      status: 'resolved',
      resolutionNote: note || null,
      refundedMinor: shouldRefund ? await refundReportedLesson(context, report, transaction) : 0,
      resolvedAt: context.clock.getNow(),
    };
    const notice = { namespace: 'marketplace', kind: 'problemResolved', values: { note } };
    await queueNotices(context, [{ ...notice, recipient: report.reporter }], transaction);
    return report.update(changes, { transaction });
  });
  if (shouldRefund) await settlePayments(context, { lessonId: resolvedReport.lessonId });
  return resolvedReport;
}
