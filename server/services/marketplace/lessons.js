import { PAST_STATES, UNPAID_STATES, UPCOMING_STATES } from '@rehal/domain/marketplace/lessons';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { findPage, findRecord } from '../../queries.js';

const STATES_BY_PERIOD = { upcoming: UPCOMING_STATES, past: PAST_STATES };
const ALL_STATES = [...UPCOMING_STATES, ...PAST_STATES];

/** A tutor does not see a lesson, or its learner's name, until it is confirmed. */
export function matchVisibleLessons(userId, { role, period } = {}) {
  const states = STATES_BY_PERIOD[period] ?? ALL_STATES;
  const conditions = {
    student: { studentId: userId, state: states },
    tutor: { tutorId: userId, state: states.filter((state) => !UNPAID_STATES.includes(state)) },
  };
  return conditions[role] ?? { [Op.or]: Object.values(conditions) };
}

/** Returns the lesson with its details when `userId` is its tutor or student, or throws 404. */
export function findParticipantLesson({ database }, userId, lessonId, transaction) {
  const where = matchVisibleLessons(userId);
  return findRecord(database.models.Lesson.scope('withDetails'), lessonId, { where, transaction });
}

export async function findStudentLesson(context, userId, lessonId, transaction) {
  const lesson = await findParticipantLesson(context, userId, lessonId, transaction);
  if (lesson.studentId !== userId) {
    throw new ApiError(403, 'student_only', `user must be the student of lesson ${lessonId}`);
  }
  return lesson;
}

/** Earliest first. */
export function listDetailedLessons({ database }, where, transaction) {
  const order = ['startAt', 'id'];
  return database.models.Lesson.scope('withDetails').findAll({ where, order, transaction });
}

export function countUpcomingLessons({ database }, studentId, transaction) {
  const where = { studentId, state: UPCOMING_STATES };
  return database.models.Lesson.count({ where, transaction });
}

/** Upcoming lessons are listed earliest first, and any other selection latest first. */
export async function listLessonPage(context, userId, { role, period, learnerId, cursor }) {
  const direction = period === 'upcoming' ? 'ASC' : 'DESC';
  // Details are joined afterwards, for one page instead of for every row that is sorted.
  const { rows, nextCursor } = await findPage(context.database.models.Lesson, {
    attributes: ['id'],
    where: { ...matchVisibleLessons(userId, { role, period }), ...(learnerId && { learnerId }) },
    order: [
      ['startAt', direction],
      ['id', direction],
    ],
    cursor,
    raw: true,
  });
  const lessons = await listDetailedLessons(context, { id: rows.map(({ id }) => id) });
  return { lessons: direction === 'ASC' ? lessons : lessons.reverse(), nextCursor };
}
