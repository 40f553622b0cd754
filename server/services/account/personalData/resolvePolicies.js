import { matchParticipant } from '../../marketplace/contacts.js';
import { canTutorSeeLearner } from '../../marketplace/learnerAccess.js';
import { PERSONAL_DATA_POLICIES } from './policies.js';

/** An export must not show a tutor the records that a block or a suspension has hidden. */
async function listTaughtLearnerIds(context, tutorId, transaction) {
  const options = {
    attributes: ['learnerId'],
    where: { tutorId },
    group: ['learner_id'],
    transaction,
  };
  const learnerIds = [];
  for (const { learnerId } of await context.database.models.Lesson.findAll(options)) {
    if (await canTutorSeeLearner(context, tutorId, learnerId, transaction))
      learnerIds.push(learnerId);
  }
  return learnerIds;
}

async function describeSubject(context, { id: userId, email, deletedAt }, transaction) {
  const { Assignment, Learner, Lesson, Recording, Thread } = context.database.models;
  async function listIds(model, where) {
    const rows = await model.findAll({ attributes: ['id'], where, raw: true, transaction });
    return rows.map(({ id }) => id);
  }

  const taughtLearnerIds = await listTaughtLearnerIds(context, userId, transaction);
  const taughtLessonIds = await listIds(Lesson, { tutorId: userId, learnerId: taughtLearnerIds });
  const studentLessonIds = await listIds(Lesson, { studentId: userId });
  const visibleLessonIds = [...studentLessonIds, ...taughtLessonIds];
  return {
    userId,
    email,
    deletedAt,
    taughtLearnerIds,
    studentLessonIds,
    visibleLessonIds,
    visibleAssignmentIds: await listIds(Assignment, { lessonId: visibleLessonIds }),
    learnerIds: await listIds(Learner, { userId }),
    lessonIds: await listIds(Lesson, matchParticipant(userId)),
    recordingIds: await listIds(Recording, matchParticipant(userId)),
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
