import { DataTypes } from 'sequelize';

/** Exists once the tutor has sent the report. Its two notes are columns of the lesson. */
export function defineModel(sequelize) {
  sequelize.define('LessonReport', {
    lessonId: { type: DataTypes.UUID, primaryKey: true },
    // `{ firstVerseKey, lastVerseKey }`, or null when no verse was recited.
    range: DataTypes.JSON,
    grade: DataTypes.STRING,
    submittedAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Lesson, LessonReport }) {
  Lesson.hasOne(LessonReport, { as: 'report', foreignKey: 'lessonId' });
}
