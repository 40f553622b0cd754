import { DataTypes } from 'sequelize';

const DEFAULT_NOTICE_MINUTES = 120;

export function defineModel(sequelize) {
  sequelize.define('TutorProfile', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    // False while the tutor has paused the listing.
    active: { type: DataTypes.BOOLEAN, defaultValue: true },
    isSuspended: { type: DataTypes.BOOLEAN, defaultValue: false },
    isVerified: { type: DataTypes.BOOLEAN, defaultValue: false },
    searchName: DataTypes.STRING,
    gender: DataTypes.STRING,
    languages: DataTypes.JSON,
    specialities: DataTypes.JSON,
    rate30Minor: DataTypes.BIGINT,
    rate45Minor: DataTypes.BIGINT,
    rate60Minor: DataTypes.BIGINT,
    currency: DataTypes.STRING,
    offersTrial: { type: DataTypes.BOOLEAN, defaultValue: false },
    ratingAvg: DataTypes.DOUBLE,
    ratingCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    lessonCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    // These five attributes make a profile usable as the `schedule` of the slot rules.
    tz: DataTypes.STRING,
    bufferMinutes: { type: DataTypes.INTEGER, defaultValue: 0 },
    minNoticeMinutes: { type: DataTypes.INTEGER, defaultValue: DEFAULT_NOTICE_MINUTES },
    rules: { type: DataTypes.JSON, defaultValue: [] },
    blockedDates: { type: DataTypes.JSON, defaultValue: [] },
    slotsIndexedAt: DataTypes.DATE,
    bio: DataTypes.TEXT,
    ijazah: { type: DataTypes.STRING, defaultValue: '' },
    // The text that an administrator approved. An edited `ijazah` is only a claim again.
    verifiedIjazah: DataTypes.STRING,
    photoKey: DataTypes.STRING,
    certificateKey: DataTypes.STRING,
    certificateMimeType: DataTypes.STRING,
    certificateStatus: { type: DataTypes.STRING, defaultValue: 'none' },
    certificateNote: DataTypes.TEXT,
    payoutAccountId: { type: DataTypes.STRING, defaultValue: '' },
    createdAt: DataTypes.DATE,
  });
}

export function defineAssociations({ TutorProfile, User }) {
  TutorProfile.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
