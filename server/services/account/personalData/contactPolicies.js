import { Op } from 'sequelize';

// Messages and problem reports stay until the purge, so that deleting an account does not remove
// the evidence for a report before an administrator has read it.
export const CONTACT_POLICIES = {
  // An unsent notice to another user can contain this user's name.
  Notice: ({ userId, lessonIds, recordingIds, threadIds }) => ({
    erasedOnDeletion: [{ where: { userId } }],
    erasedOnPurge: [
      { where: { 'data.lessonId': { [Op.in]: lessonIds } } },
      { where: { 'data.recordingId': { [Op.in]: recordingIds } } },
      { where: { 'data.threadId': { [Op.in]: threadIds } } },
      { where: { 'data.tutorId': userId } },
    ],
  }),

  // An open report on a lesson can still end in a refund, so it stays without its text.
  ProblemReport: ({ userId }) => {
    const where = { [Op.or]: { reporterId: userId, reportedUserId: userId } };
    const notRefundable = { [Op.or]: { status: 'resolved', lessonId: null } };
    return {
      exported: { where: { reporterId: userId } },
      erasedOnPurge: [
        { where: { [Op.and]: [where, notRefundable] } },
        { where, values: { details: '', threadId: null } },
      ],
    };
  },

  Message: ({ threadIds }) => ({
    exported: { where: { threadId: threadIds }, attributes: { exclude: ['idempotencyKey'] } },
    erasedOnPurge: [{ where: { threadId: threadIds } }],
  }),

  Thread: ({ threadIds }) => ({
    exported: { where: { id: threadIds }, attributes: ['id', 'tutorId', 'studentId'] },
    erasedOnPurge: [{ where: { id: threadIds } }],
  }),

  Block: ({ userId }) => ({
    exported: { where: { blockerId: userId } },
    erasedOnPurge: [{ where: { [Op.or]: { blockerId: userId, blockedId: userId } } }],
  }),
};
