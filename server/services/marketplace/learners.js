import { getLearnerLabelKey } from '@rehal/domain/marketplace/learners';
import { UPCOMING_STATES } from '@rehal/domain/marketplace/lessons';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { findRecord } from '../../queries.js';

const MAX_LEARNER_COUNT = 20;

/** The account holder's row is created on first use. */
async function findOrCreateAccountHolder(context, userId, transaction) {
  const { database, clock } = context;
  const { Learner } = database.models;
  const learner = await Learner.findByPk(userId, { transaction });
  if (learner) return learner;
  if (!transaction) {
    return database.runTransaction((newTransaction) =>
      findOrCreateAccountHolder(context, userId, newTransaction),
    );
  }
  const values = { id: userId, userId, label: null, isChild: false, createdAt: clock.getNow() };
  return Learner.create(values, { transaction });
}

function listLabelledLearners({ database }, userId, transaction) {
  return database.models.Learner.findAll({
    where: { userId, id: { [Op.ne]: userId }, removedAt: null },
    order: ['createdAt', 'label'],
    transaction,
  });
}

function findLabelledLearner({ database }, userId, learnerId, transaction) {
  const where = { userId, id: { [Op.ne]: userId }, removedAt: null };
  return findRecord(database.models.Learner, learnerId, { where, transaction });
}

function findByLabel(learners, label) {
  const labelKey = getLearnerLabelKey(label);
  return learners.find((learner) => getLearnerLabelKey(learner.label) === labelKey);
}

/** Returns a learner of the account `userId`, or throws 404. Inside a write, pass `transaction`. */
export function findOwnLearner(context, userId, learnerId, transaction) {
  return learnerId === userId
    ? findOrCreateAccountHolder(context, userId, transaction)
    : findLabelledLearner(context, userId, learnerId, transaction);
}

/** `isChild` applies to a new learner only. */
export async function findOrCreateLearner(context, userId, { label, isChild }, transaction) {
  const learners = await listLabelledLearners(context, userId, transaction);
  const learner = findByLabel(learners, label);
  if (learner) return learner;
  if (learners.length >= MAX_LEARNER_COUNT) {
    throw new ApiError(409, 'too_many_learners', `limit is ${MAX_LEARNER_COUNT} learners`);
  }
  const values = { userId, label, isChild, createdAt: context.clock.getNow() };
  return context.database.models.Learner.create(values, { transaction });
}

export async function listLearners(context, userId) {
  const accountHolder = await findOrCreateAccountHolder(context, userId);
  return [accountHolder, ...(await listLabelledLearners(context, userId))];
}

export function addLearner(context, userId, input) {
  return context.database.runTransaction((transaction) =>
    findOrCreateLearner(context, userId, input, transaction),
  );
}

export function renameLearner(context, userId, learnerId, label) {
  return context.database.runTransaction(async (transaction) => {
    const learner = await findLabelledLearner(context, userId, learnerId, transaction);
    const match = findByLabel(await listLabelledLearners(context, userId, transaction), label);
    if (match && match.id !== learner.id) {
      throw new ApiError(409, 'learner_label_taken', `label is used by learner ${match.id}`);
    }
    return learner.update({ label }, { transaction });
  });
}

export function removeLearner(context, userId, learnerId) {
  const { database, clock } = context;
  return database.runTransaction(async (transaction) => {
    const learner = await findLabelledLearner(context, userId, learnerId, transaction);
    const where = { learnerId, state: UPCOMING_STATES };
    if ((await database.models.Lesson.count({ where, transaction })) > 0) {
      throw new ApiError(409, 'learner_has_lessons', `learner ${learnerId} has upcoming lessons`);
    }
    await learner.update({ removedAt: clock.getNow() }, { transaction });
  });
}
