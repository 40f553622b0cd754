import { RECITATION_CATEGORIES } from '@rehal/domain/corrections';
import { rankWeakPoints } from '@rehal/domain/homework/weakPoints';
import { findVisibleLearner } from '../marketplace/learnerAccess.js';

const RECENT_CORRECTION_COUNT = 200;
const WEAK_POINT_COUNT = 3;

export async function listWeakPoints(context, userId, learnerId) {
  const learner = await findVisibleLearner(context, userId, learnerId);
  const corrections = await context.database.models.Correction.findAll({
    attributes: ['category', 'ruleId', 'resolvedAt'],
    where: { learnerId: learner.id, category: RECITATION_CATEGORIES },
    order: [['createdAt', 'DESC'], 'id'],
    limit: RECENT_CORRECTION_COUNT,
    raw: true,
  });
  return rankWeakPoints(corrections).slice(0, WEAK_POINT_COUNT);
}
