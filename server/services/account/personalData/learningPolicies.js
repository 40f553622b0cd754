import { Op } from 'sequelize';

function matchVisibleRows({ userId, learnerIds, taughtLearnerIds }) {
  return { [Op.or]: [{ learnerId: learnerIds }, { tutorId: userId, learnerId: taughtLearnerIds }] };
}

export const LEARNING_POLICIES = {
  Correction: (subject) => ({
    exported: { where: matchVisibleRows(subject) },
    erasedOnDeletion: [
      { where: { learnerId: subject.learnerIds } },
      { where: { tutorId: subject.userId }, redactedAttribute: 'note' },
    ],
  }),

  HifzConfirmation: (subject) => ({
    exported: { where: matchVisibleRows(subject) },
    erasedOnDeletion: [{ where: { learnerId: subject.learnerIds } }],
  }),

  // A voice reply is among the tutor's uploads, and can name the student.
  Recording: ({ userId, visibleAssignmentIds }) => ({
    exported: { where: { assignmentId: visibleAssignmentIds } },
    erasedOnDeletion: [{ where: { tutorId: userId }, redactedAttribute: 'replyText' }],
    erasedOnPurge: [
      { where: { studentId: userId }, getFileKey: ({ replyFile }) => replyFile?.fileKey },
      { where: { tutorId: userId }, values: { replyFile: null } },
    ],
  }),

  // These two hold only verse keys, dates and grades.
  LessonReport: ({ visibleLessonIds }) => ({ exported: { where: { lessonId: visibleLessonIds } } }),
  Assignment: ({ visibleAssignmentIds }) => ({ exported: { where: { id: visibleAssignmentIds } } }),
};
