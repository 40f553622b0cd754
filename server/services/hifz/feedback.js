import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { ApiError } from '../../errors.js';
import { findRecord } from '../../queries.js';
import { assertTutorOfLearner } from '../marketplace/learnerAccess.js';

const MAX_CONFIRMATION_COUNT = 2000;

/** `pair` is `{ tutorId, learnerId }`. Confirming the same range again only updates its time. */
export function confirmRange(context, pair, range) {
  const { models, runTransaction } = context.database;
  const { HifzConfirmation } = models;
  return runTransaction(async (transaction) => {
    await assertTutorOfLearner(context, pair.tutorId, pair.learnerId, transaction);
    const heardAt = context.clock.getNow();
    const existing = await HifzConfirmation.findOne({ where: { ...pair, ...range }, transaction });
    if (existing) return existing.update({ heardAt }, { transaction });
    if ((await HifzConfirmation.count({ where: pair, transaction })) >= MAX_CONFIRMATION_COUNT) {
      const message = `limit is ${MAX_CONFIRMATION_COUNT} ranges per tutor and learner`;
      throw new ApiError(409, 'too_many_confirmations', message);
    }
    return HifzConfirmation.create({ ...pair, ...range, heardAt }, { transaction });
  });
}

export function removeConfirmation(context, pair, confirmationId) {
  const { models, runTransaction } = context.database;
  return runTransaction(async (transaction) => {
    await assertTutorOfLearner(context, pair.tutorId, pair.learnerId, transaction);
    const options = { where: pair, transaction };
    const confirmation = await findRecord(models.HifzConfirmation, confirmationId, options);
    await confirmation.destroy({ transaction });
  });
}

/** What tutors have recorded: heard ranges, and each verse's latest open memorization correction. */
export async function getFeedback({ database }, { id: learnerId }) {
  const { Correction, HifzConfirmation } = database.models;
  const confirmations = await HifzConfirmation.findAll({
    where: { learnerId },
    order: [['heardAt', 'DESC'], 'id'],
  });
  const corrections = await Correction.findAll({
    attributes: ['wordKey', 'createdAt'],
    where: { learnerId, category: 'memorization', resolvedAt: null },
    order: ['createdAt'],
  });
  const correctedAtByVerseKey = Object.fromEntries(
    corrections.map(({ wordKey, createdAt }) => [getVerseKeyOfWord(wordKey), createdAt]),
  );
  return { confirmations, correctedAtByVerseKey };
}
