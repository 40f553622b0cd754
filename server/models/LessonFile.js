import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('LessonFile', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    lessonId: DataTypes.UUID,
    uploaderId: DataTypes.UUID,
    fileKey: DataTypes.STRING,
    name: DataTypes.STRING,
    kind: DataTypes.STRING,
    mimeType: DataTypes.STRING,
    byteCount: DataTypes.INTEGER,
    createdAt: DataTypes.DATE,
  });
}
