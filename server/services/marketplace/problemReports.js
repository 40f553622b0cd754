import { canReportLesson, PROBLEM_REPORT_HOURS } from '@rehal/domain/marketplace/lessons';
import { ApiError } from '../../errors.js';
import { notifyAdministrators } from '../notices/notifyAdministrators.js';
import { findParticipantLesson } from './lessons.js';
import { findParticipantThread } from './threads.js';
import { assertUserVisible } from './tutors.js';

function getOtherUserId({ tutorId, studentId }, userId) {
  return userId === tutorId ? studentId : tutorId;
}

async function resolveLessonSubject(context, userId, lessonId) {
  const lesson = await findParticipantLesson(context, userId, lessonId);
  if (!canReportLesson(lesson, context.clock.getNow())) {
    const message = `lesson ${lessonId} is unpaid or ended over ${PROBLEM_REPORT_HOURS} hours ago`;
    throw new ApiError(409, 'report_window_closed', message);
  }
  return { lessonId, reportedUserId: getOtherUserId(lesson, userId) };
}

async function resolveSubject(context, user, { lessonId, threadId, userId }) {
  if (lessonId) return resolveLessonSubject(context, user.id, lessonId);
  if (threadId) {
    const thread = await findParticipantThread(context, user.id, threadId);
    return { threadId, reportedUserId: getOtherUserId(thread, user.id) };
  }
  await assertUserVisible(context, user, userId);
  return { reportedUserId: userId };
}

export async function openProblemReport(context, values, transaction) {
  const row = { ...values, createdAt: context.clock.getNow() };
  const report = await context.database.models.ProblemReport.create(row, { transaction });
  const notice = { namespace: 'marketplace', kind: 'problemReported' };
  await notifyAdministrators(context, notice, transaction);
  return report.reload({ transaction });
}

export async function createProblemReport(context, user, { reason, details, ...ids }) {
  const { database } = context;
  const { ProblemReport } = database.models;
  const subject = { lessonId: null, threadId: null, ...(await resolveSubject(context, user, ids)) };
  const where = { ...subject, reporterId: user.id, reason, status: 'open' };
  return database.runTransaction(async (transaction) => {
    if ((await ProblemReport.count({ where, transaction })) > 0) {
      throw new ApiError(409, 'already_reported', `a report with reason ${reason} is still open`);
    }
    return openProblemReport(context, { ...where, details }, transaction);
  });
}

export async function listLessonProblemReports(context, reporterId, lessonId) {
  await findParticipantLesson(context, reporterId, lessonId);
  const options = { where: { reporterId, lessonId }, order: [['createdAt', 'DESC']] };
  return context.database.models.ProblemReport.findAll(options);
}
