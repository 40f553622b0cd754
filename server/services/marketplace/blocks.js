import { cancelFutureLessons } from './cancellations.js';
import { matchPair } from './contacts.js';
import { settlePayments } from './paymentOperations.js';
import { openProblemReport } from './problemReports.js';
import { assertUserVisible } from './tutors.js';

export function listBlocks({ database }, blockerId) {
  const options = { where: { blockerId }, include: 'blockedUser', order: [['id', 'DESC']] };
  return database.models.Block.findAll(options);
}

/** An administrator decides each refund that the cancellation rules denied. */
async function reportDeniedRefunds(context, lessons, transaction) {
  const unrefundedLessons = lessons.filter(
    (lesson) => lesson.state === 'cancelled_student' && lesson.refundedMinor < lesson.priceMinor,
  );
  for (const { id: lessonId, studentId, tutorId } of unrefundedLessons) {
    const values = { lessonId, reporterId: studentId, reportedUserId: tutorId };
    await openProblemReport(context, { ...values, reason: 'block_refund' }, transaction);
  }
}

/** Returns the lessons that the block cancelled. */
export async function blockUser(context, user, blockedId) {
  const { database, clock } = context;
  await assertUserVisible(context, user, blockedId);
  const lessons = await database.runTransaction(async (transaction) => {
    const block = { blockerId: user.id, blockedId, createdAt: clock.getNow() };
    await database.models.Block.bulkCreate([block], { ignoreDuplicates: true, transaction });
    const selection = { userId: user.id, where: matchPair([user.id, blockedId]) };
    const cancelledLessons = await cancelFutureLessons(context, selection, transaction);
    await reportDeniedRefunds(context, cancelledLessons, transaction);
    return cancelledLessons;
  });
  await settlePayments(context, { lessonId: lessons.map(({ id }) => id) });
  return lessons;
}

export async function unblockUser({ database }, blockerId, blockedId) {
  await database.runTransaction((transaction) =>
    database.models.Block.destroy({ where: { blockerId, blockedId }, transaction }),
  );
}
