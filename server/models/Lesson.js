import { DataTypes } from 'sequelize';

const BOOKING_ATTRIBUTES = { exclude: ['studentId', 'idempotencyKey', 'requestHash', 'createdAt'] };
const PARTICIPANT_ATTRIBUTES = ['id', 'displayName', 'tz', 'appLang'];

export function defineModel(sequelize) {
  sequelize.define('Lesson', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    state: DataTypes.STRING,
    outcome: { type: DataTypes.STRING, defaultValue: null },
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
    speciality: { type: DataTypes.STRING, defaultValue: null },
    roomName: { type: DataTypes.STRING, defaultValue: DataTypes.UUIDV4 },
    tutorFirstJoinedAt: DataTypes.DATE,
    tutorPresentMs: { type: DataTypes.INTEGER, defaultValue: 0 },
    studentPresentMs: { type: DataTypes.INTEGER, defaultValue: 0 },
    mediaConnectedMs: { type: DataTypes.INTEGER, defaultValue: 0 },
    hasStudentAgreedToEnd: { type: DataTypes.BOOLEAN, defaultValue: false },
    rating: { type: DataTypes.INTEGER, defaultValue: null },
    ratingComment: { type: DataTypes.TEXT, defaultValue: null },
    ratedAt: DataTypes.DATE,
    goalNote: DataTypes.TEXT,
    tutorNote: { type: DataTypes.TEXT, defaultValue: null },
    privateNote: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    rescheduleCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    cancelledAt: { type: DataTypes.DATE, defaultValue: null },
    completedAt: { type: DataTypes.DATE, defaultValue: null },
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
      { association: 'booking', attributes: BOOKING_ATTRIBUTES },
      { association: 'tutor', attributes: PARTICIPANT_ATTRIBUTES },
      { association: 'tutorProfile', attributes: ['userId', 'tz', 'photoKey', 'isVerified'] },
      { association: 'student', attributes: PARTICIPANT_ATTRIBUTES },
      { association: 'learner', attributes: ['id', 'userId', 'label', 'isChild'] },
    ],
  });
}
