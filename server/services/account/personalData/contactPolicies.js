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

  ProblemReport: ({ userId }) => ({
    exported: { where: { reporterId: userId } },
    erasedOnPurge: [{ where: { [Op.or]: { reporterId: userId, reportedUserId: userId } } }],
  }),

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
