import { countByCategory, MISTAKE_CATEGORIES } from '@rehal/domain/corrections';
import { Op } from 'sequelize';
import { findVisibleLearner } from '../marketplace/learnerAccess.js';
import { OPEN_CORRECTION_CONDITION } from './corrections.js';
import { listRecitations } from './recitations.js';

const PROGRESS_LESSON_COUNT = 52;
// How many lessons are searched for one in which verses were recited.
const LAST_RECITATION_LESSON_COUNT = 5;

async function listAttendedRecitations(context, learnerId, limit) {
  const where = { learnerId, state: 'completed', outcome: 'attended' };
  const recitations = await listRecitations(context, { where, limit });
  return recitations.filter(({ range }) => range !== null);
}

function countOpenCorrections({ database }, learnerId) {
  return database.models.Correction.count({ where: { learnerId, ...OPEN_CORRECTION_CONDITION } });
}

function countResolvedCorrections({ database }, learnerId) {
  const where = { learnerId, category: MISTAKE_CATEGORIES, resolvedAt: { [Op.ne]: null } };
  return database.models.Correction.count({ where });
}

/** Returns undefined when the learner has not recited in a recent lesson. */
export async function findLastRecitation(context, learnerId) {
  return (await listAttendedRecitations(context, learnerId, LAST_RECITATION_LESSON_COUNT))[0];
}

export async function getLearnerSummary(context, userId, learnerId) {
  const learner = await findVisibleLearner(context, userId, learnerId);
  const recitation = await findLastRecitation(context, learner.id);
  return {
    lastRange: recitation?.range ?? null,
    openCorrectionCount: await countOpenCorrections(context, learner.id),
  };
}

export async function getLearnerProgress(context, userId, learnerId) {
  const learner = await findVisibleLearner(context, userId, learnerId);
  const account = await context.database.models.User.findByPk(learner.userId);
  const recitations = await listAttendedRecitations(context, learner.id, PROGRESS_LESSON_COUNT);
  const lessons = recitations.map(({ lessonId, tutorId, startAt, range, grade, corrections }) => ({
    lessonId,
    startAt,
    range,
    grade,
    counts: countByCategory(corrections, range),
    canOpenReport: [tutorId, learner.userId].includes(userId),
  }));
  return {
    learnerName: learner.label ?? account.displayName,
    openCorrectionCount: await countOpenCorrections(context, learner.id),
    resolvedCorrectionCount: await countResolvedCorrections(context, learner.id),
    lessons: lessons.reverse(),
  };
}
