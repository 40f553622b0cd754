import { normalizeSearchText } from '@rehal/domain/textInput';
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

/** Each word must occur in the learner's or the account's name. A tutor has few enough to scan. */
async function searchLearnerIds({ database }, tutorId, search) {
  const { Learner, Lesson } = database.models;
  const lessons = await Lesson.findAll({
    attributes: ['learnerId'],
    where: { tutorId },
    group: ['learner_id'],
    raw: true,
  });
  const where = { id: lessons.map(({ learnerId }) => learnerId) };
  const learners = await Learner.findAll({ where, include: 'user' });
  const words = normalizeSearchText(search).split(' ');
  return learners
    .filter(({ label, user }) => {
      const names = normalizeSearchText([label, user.displayName].join(' '));
      return words.every((word) => names.includes(word));
    })
    .map(({ id }) => id);
}

/** Lists the learners for whom `canTutorSeeLearner` is true, optionally among `learnerIds` only. */
async function listStudentPage(context, tutorId, { cursor, learnerIds }) {
  const { Learner, Lesson } = context.database.models;
  const profile = await findTutorProfile(context, tutorId);
  if (profile.isSuspended) return { students: [], nextCursor: null };

  const blockedUserIds = await listBlockedUserIds(context, tutorId);
  const { rows, nextCursor } = await findPage(Lesson, {
    attributes: HISTORY_ATTRIBUTES,
    where: { tutorId, ...(learnerIds && { learnerId: learnerIds }), ...TAUGHT_LESSON_CONDITION },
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

export async function searchStudents(context, tutorId, { cursor, search }) {
  const learnerIds = search ? await searchLearnerIds(context, tutorId, search) : null;
  return listStudentPage(context, tutorId, { cursor, learnerIds });
}

export async function findStudent(context, tutorId, learnerId) {
  const { Learner } = context.database.models;
  const learner = await findRecord(Learner, learnerId);
  const { students } = await listStudentPage(context, tutorId, { learnerIds: [learner.id] });
  if (students.length === 0) throw createNotFoundError(Learner.name);
  return students[0];
}
