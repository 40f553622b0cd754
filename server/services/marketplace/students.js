import { col, literal, Op } from 'sequelize';
import { createNotFoundError } from '../../errors.js';
import { findPage, findRecord } from '../../queries.js';
import { listBlockedUserIds } from './contacts.js';
import { TAUGHT_LESSON_CONDITION } from './learnerAccess.js';
import { findTutorProfile } from './tutorProfiles.js';

// Of the lessons that TAUGHT_LESSON_CONDITION matches, only the attended ones have an outcome.
const HISTORY_ATTRIBUTES = [
  'learnerId',
  [literal('COUNT(outcome)'), 'attendedLessonCount'],
  [literal('MAX(start_at) FILTER (WHERE outcome IS NOT NULL)'), 'lastLessonAt'],
  [literal('MIN(start_at) FILTER (WHERE outcome IS NULL)'), 'nextLessonAt'],
];
const HISTORY_ORDER = [
  [col('nextLessonAt'), 'ASC NULLS LAST'],
  [col('lastLessonAt'), 'DESC'],
  'learnerId',
];

/** Lists the learners for whom `canTutorSeeLearner` is true, or only `learnerId`. */
export async function listStudentPage(context, tutorId, { cursor, learnerId }) {
  const { Learner, Lesson } = context.database.models;
  const profile = await findTutorProfile(context, tutorId);
  if (profile.isSuspended) return { students: [], nextCursor: null };

  const blockedUserIds = await listBlockedUserIds(context, tutorId);
  const { rows, nextCursor } = await findPage(Lesson, {
    attributes: HISTORY_ATTRIBUTES,
    where: { tutorId, ...(learnerId && { learnerId }), ...TAUGHT_LESSON_CONDITION },
    include: {
      association: 'learner',
      attributes: [],
      where: { removedAt: null, userId: { [Op.notIn]: blockedUserIds } },
    },
    group: ['learner_id'],
    order: HISTORY_ORDER,
    cursor,
    raw: true,
  });
  const where = { id: rows.map((row) => row.learnerId) };
  const learners = await Learner.findAll({ where, include: 'user' });
  const students = rows.map((row) => ({
    learner: learners.find(({ id }) => id === row.learnerId),
    attendedLessonCount: row.attendedLessonCount,
    lastLessonAt: row.lastLessonAt && new Date(row.lastLessonAt),
    nextLessonAt: row.nextLessonAt && new Date(row.nextLessonAt),
  }));
  return { students, nextCursor };
}

export async function findStudent(context, tutorId, learnerId) {
  const { Learner } = context.database.models;
  const learner = await findRecord(Learner, learnerId);
  const { students } = await listStudentPage(context, tutorId, { learnerId: learner.id });
  if (students.length === 0) throw createNotFoundError(Learner.name);
  return students[0];
}
