import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('Correction', {
    // Chosen by the app, so that a replayed write does not add a second row.
    id: { type: DataTypes.UUID, primaryKey: true },
    wordKey: DataTypes.STRING,
    category: DataTypes.STRING,
    ruleId: DataTypes.STRING,
    letterId: DataTypes.STRING,
    severity: DataTypes.STRING,
    note: DataTypes.TEXT,
    // The time in its recording, when it has one.
    positionMs: DataTypes.INTEGER,
    createdAt: DataTypes.DATE,
    resolvedAt: { type: DataTypes.DATE, defaultValue: null },
  });
}

export function defineAssociations({ Correction, Learner, Lesson, User }) {
  Correction.belongsTo(Learner, { as: 'learner', foreignKey: 'learnerId' });
  Correction.belongsTo(User, { as: 'tutor', foreignKey: 'tutorId' });
  Lesson.hasMany(Correction, { as: 'corrections', foreignKey: 'lessonId' });
}
