import { canRateLesson } from '@rehal/domain/marketplace/lessons';
import { col, fn, Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { findPage } from '../../queries.js';
import { findStudentLesson } from './lessons.js';

export async function recomputeTutorRating({ database }, tutorId, transaction) {
  const { Lesson, TutorProfile } = database.models;
  const [totals] = await Lesson.findAll({
    attributes: [
      [fn('AVG', col('rating')), 'ratingAvg'],
      [fn('COUNT', col('rating')), 'ratingCount'],
    ],
    where: { tutorId, rating: { [Op.not]: null } },
    raw: true,
    transaction,
  });
  await TutorProfile.update(totals, { where: { userId: tutorId }, transaction });
}

export function rateLesson(context, studentId, lessonId, { rating, comment }) {
  return context.database.runTransaction(async (transaction) => {
    const lesson = await findStudentLesson(context, studentId, lessonId, transaction);
    if (!canRateLesson(lesson, 'student')) {
      const code = lesson.rating ? 'already_rated' : 'lesson_not_attended';
      throw new ApiError(409, code, `lesson ${lessonId} must be attended and not yet rated`);
    }
    const changes = { rating, ratingComment: comment || null, ratedAt: context.clock.getNow() };
    await lesson.update(changes, { transaction });
    await recomputeTutorRating(context, lesson.tutorId, transaction);
    return lesson;
  });
}

/** Returns a page of the tutor's lessons that have a written review, newest first. */
export function listReviewPage({ database }, tutorId, cursor) {
  return findPage(database.models.Lesson, {
    attributes: ['id', 'rating', 'ratingComment', 'ratedAt'],
    where: { tutorId, rating: { [Op.not]: null }, ratingComment: { [Op.not]: null } },
    include: { association: 'student', attributes: ['displayName'] },
    order: [['ratedAt', 'DESC'], 'id'],
    cursor,
  });
}
