import { DataTypes } from 'sequelize';

const PARTICIPANT_ATTRIBUTES = ['id', 'displayName', 'tz', 'appLang'];

export function defineModel(sequelize) {
  sequelize.define('Lesson', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    state: DataTypes.STRING,
    outcome: DataTypes.STRING,
    startAt: DataTypes.DATE,
    durationMin: DataTypes.INTEGER,
    priceMinor: DataTypes.BIGINT,
    // The platform's part of priceMinor, fixed at booking.
    feeMinor: { type: DataTypes.BIGINT, defaultValue: 0 },
    // Set when a refund is decided; refundedAt is set when the processor has made it.
    refundedMinor: { type: DataTypes.BIGINT, defaultValue: 0 },
    refundedAt: DataTypes.DATE,
    currency: DataTypes.STRING,
    isTrial: { type: DataTypes.BOOLEAN, defaultValue: false },
    speciality: DataTypes.STRING,
    roomName: { type: DataTypes.STRING, defaultValue: DataTypes.UUIDV4 },
    tutorFirstJoinedAt: DataTypes.DATE,
    tutorPresentMs: { type: DataTypes.INTEGER, defaultValue: 0 },
    studentPresentMs: { type: DataTypes.INTEGER, defaultValue: 0 },
    mediaConnectedMs: { type: DataTypes.INTEGER, defaultValue: 0 },
    hasStudentAgreedToEnd: { type: DataTypes.BOOLEAN, defaultValue: false },
    rating: DataTypes.INTEGER,
    ratingComment: DataTypes.TEXT,
    ratedAt: DataTypes.DATE,
    goalNote: DataTypes.TEXT,
    tutorNote: DataTypes.TEXT,
    privateNote: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    rescheduleCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    cancelledAt: DataTypes.DATE,
    completedAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Booking, Learner, Lesson, TutorProfile, User }) {
  Lesson.belongsTo(Booking, { as: 'booking', foreignKey: 'bookingId' });
  Lesson.belongsTo(User, { as: 'tutor', foreignKey: 'tutorId' });
  Lesson.belongsTo(TutorProfile, { as: 'tutorProfile', foreignKey: 'tutorId' });
  Lesson.belongsTo(User, { as: 'student', foreignKey: 'studentId' });
  Lesson.belongsTo(Learner, { as: 'learner', foreignKey: 'learnerId' });

  // What replies, notices and the ledger read from a lesson.
  Lesson.addScope('withDetails', {
    include: [
      { association: 'booking', attributes: { exclude: ['idempotencyKey', 'requestHash'] } },
      { association: 'tutor', attributes: PARTICIPANT_ATTRIBUTES },
      { association: 'tutorProfile', attributes: ['userId', 'tz', 'photoKey', 'isVerified'] },
      { association: 'student', attributes: PARTICIPANT_ATTRIBUTES },
      { association: 'learner', attributes: ['id', 'userId', 'label', 'isChild'] },
    ],
  });
}
