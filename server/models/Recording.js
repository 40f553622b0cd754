import { DataTypes } from 'sequelize';

/** A recitation submitted as homework, and the tutor's review of it. */
export function defineModel(sequelize) {
  sequelize.define('Recording', {
    // Chosen by the app, so that a replayed upload does not add a second row.
    id: { type: DataTypes.UUID, primaryKey: true },
    studentId: DataTypes.UUID,
    tutorId: DataTypes.UUID,
    // `file` and `replyFile` are `{ fileKey, mimeType, durationMs }`.
    file: DataTypes.JSON,
    submittedAt: DataTypes.DATE,
    verdict: DataTypes.STRING,
    replyText: DataTypes.TEXT,
    replyFile: DataTypes.JSON,
    reviewedAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Correction, Recording }) {
  Recording.hasMany(Correction, { as: 'corrections', foreignKey: 'recordingId' });
}
