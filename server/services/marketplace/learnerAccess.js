import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { Op } from 'sequelize';
import { createNotFoundError } from '../../errors.js';
import { findRecord } from '../../queries.js';
import { isPairBlocked } from './contacts.js';
import { findOwnLearner } from './learners.js';

// Matches the lessons that make a learner the tutor's student.
export const TAUGHT_LESSON_CONDITION = {
  [Op.or]: [{ state: CONFIRMED_STATES }, { outcome: 'attended' }],
};

/** True after a booked, live or attended lesson, and never after a block or a suspension. */
export async function canTutorSeeLearner(context, tutorId, learnerId, transaction) {
  const lesson = await context.database.models.Lesson.findOne({
    attributes: ['studentId'],
    where: { tutorId, learnerId, ...TAUGHT_LESSON_CONDITION },
    include: [
      { association: 'tutorProfile', attributes: [], where: { isSuspended: false } },
      { association: 'learner', attributes: [], where: { removedAt: null } },
    ],
    transaction,
  });
  return (
    lesson !== null && !(await isPairBlocked(context, [tutorId, lesson.studentId], transaction))
  );
}

export async function assertTutorOfLearner(context, tutorId, learnerId, transaction) {
  if (!(await canTutorSeeLearner(context, tutorId, learnerId, transaction))) {
    throw createNotFoundError('Learner');
  }
}

/** Returns a learner whom `userId` owns or may see as a tutor, or throws 404. */
export async function findVisibleLearner(context, userId, learnerId, transaction) {
  if (learnerId === userId) return findOwnLearner(context, userId, learnerId, transaction);
  const { Learner } = context.database.models;
  const learner = await findRecord(Learner, learnerId, { where: { removedAt: null }, transaction });
  const isVisible =
    learner.userId === userId ||
    (await canTutorSeeLearner(context, userId, learnerId, transaction));
  if (!isVisible) throw createNotFoundError(Learner.name);
  return learner;
}
