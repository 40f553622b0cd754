import { DataTypes } from 'sequelize';

/** The part of a call's room that outlives the server process. */
export function defineModel(sequelize) {
  sequelize.define('LessonRoom', {
    lessonId: { type: DataTypes.UUID, primaryKey: true },
    // The tutor's latest teaching events, by event name.
    view: DataTypes.JSON,
    pointedVerseKeys: DataTypes.JSON,
  });
}

export function defineAssociations({ Lesson, LessonRoom }) {
  Lesson.hasOne(LessonRoom, { as: 'room', foreignKey: 'lessonId' });
}
