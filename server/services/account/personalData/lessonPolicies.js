import { Op } from 'sequelize';

// Every text of a lesson is by the student or about the student.
const BLANK_LESSON_TEXT = {
  goalNote: null,
  tutorNote: null,
  privateNote: null,
  ratingComment: null,
};

export const LESSON_POLICIES = {
  // The route exports lessons in the form that GET /lessons has, which depends on the user's role.
  Lesson: ({ userId }) => ({
    erasedOnDeletion: [
      { where: { studentId: userId }, values: BLANK_LESSON_TEXT },
      { where: { tutorId: userId }, values: { privateNote: null, ratingComment: null } },
      { where: { tutorId: userId }, redactedAttribute: 'goalNote' },
      { where: { tutorId: userId }, redactedAttribute: 'tutorNote' },
    ],
  }),

  Learner: ({ userId, deletedAt }) => ({
    exported: { where: { userId } },
    erasedOnDeletion: [{ where: { userId }, values: { label: null, removedAt: deletedAt } }],
  }),

  // A file that a tutor prepared for this student can name the student.
  LessonFile: ({ userId, studentLessonIds }) => {
    const where = { [Op.or]: { uploaderId: userId, lessonId: studentLessonIds } };
    return {
      exported: { where, attributes: { exclude: ['fileKey'] } },
      erasedOnPurge: [{ where, getFileKey: ({ fileKey }) => fileKey }],
    };
  },

  // A payout's bank reference can name the tutor.
  LedgerEntry: ({ userId }) => ({
    exported: { where: { tutorId: userId } },
    erasedOnPurge: [{ where: { tutorId: userId }, values: { reference: null } }],
  }),

  // The hash covers the learner's label and the goal note.
  Booking: ({ userId }) => ({
    exported: {
      where: { studentId: userId },
      attributes: { exclude: ['idempotencyKey', 'requestHash', 'checkoutUrl'] },
    },
    erasedOnDeletion: [
      { where: { studentId: userId }, values: { idempotencyKey: null, requestHash: null } },
    ],
  }),

  // These two hold only verse keys and amounts.
  LessonRoom: () => ({}),
  PaymentOperation: () => ({}),
};
