import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('ProblemReport', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    threadId: DataTypes.UUID,
    reason: DataTypes.STRING,
    details: { type: DataTypes.TEXT, defaultValue: '' },
    status: { type: DataTypes.STRING, defaultValue: 'open' },
    resolutionNote: DataTypes.TEXT,
    refundedMinor: { type: DataTypes.BIGINT, defaultValue: 0 },
    createdAt: DataTypes.DATE,
    resolvedAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Lesson, ProblemReport, User }) {
  ProblemReport.belongsTo(User, { as: 'reporter', foreignKey: 'reporterId' });
  ProblemReport.belongsTo(User, { as: 'reportedUser', foreignKey: 'reportedUserId' });
  ProblemReport.belongsTo(Lesson, { as: 'lesson', foreignKey: 'lessonId' });
}
