import { matchParticipant } from '../../marketplace/contacts.js';
import { PERSONAL_DATA_POLICIES } from './policies.js';

async function describeSubject({ database }, { id: userId, email, deletedAt }, transaction) {
  const { Learner, Lesson, Thread } = database.models;
  async function listIds(model, where) {
    const rows = await model.findAll({ attributes: ['id'], where, raw: true, transaction });
    return rows.map(({ id }) => id);
  }
  return {
    userId,
    email,
    deletedAt,
    learnerIds: await listIds(Learner, { userId }),
    lessonIds: await listIds(Lesson, matchParticipant(userId)),
    studentLessonIds: await listIds(Lesson, { studentId: userId }),
    threadIds: await listIds(Thread, matchParticipant(userId)),
  };
}

/** Returns each policy's result for `user`, with its `model`. */
export async function resolvePolicies(context, user, transaction) {
  const subject = await describeSubject(context, user, transaction);
  return Object.entries(PERSONAL_DATA_POLICIES).map(([modelName, createPolicy]) => ({
    model: context.database.models[modelName],
    ...createPolicy(subject),
  }));
}
