import { DataTypes } from 'sequelize';

/** One item of a lesson's homework. */
export function defineModel(sequelize) {
  sequelize.define('Assignment', {
    id: { type: DataTypes.UUID, primaryKey: true },
    kind: DataTypes.STRING,
    range: DataTypes.JSON,
    focusRuleId: DataTypes.STRING,
    unitId: DataTypes.STRING,
    // YYYY-MM-DD in the student's zone.
    dueDate: DataTypes.STRING,
    // The index in the report's list.
    position: DataTypes.INTEGER,
    // Cleared by a review, so that replacing an unreviewed recording sends no second notice.
    tutorNotifiedAt: DataTypes.DATE,
    completedAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Assignment, Lesson, Recording }) {
  Assignment.belongsTo(Lesson, { as: 'lesson', foreignKey: 'lessonId' });
  Assignment.hasMany(Recording, { as: 'recordings', foreignKey: 'assignmentId' });
  Assignment.addScope('withDetails', () => ({
    include: [
      { association: 'lesson', required: true, include: ['tutor', 'student', 'learner'] },
      // Null sorts first, so of two recordings with one timestamp the unreviewed one is the newer.
      { association: 'recordings', separate: true, order: [['submittedAt', 'DESC'], 'verdict'] },
    ],
  }));
}
