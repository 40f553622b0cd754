import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('User', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    email: DataTypes.STRING,
    displayName: DataTypes.STRING,
    tz: { type: DataTypes.STRING, defaultValue: 'UTC' },
    appLang: { type: DataTypes.STRING, defaultValue: DEFAULT_LANGUAGE },
    isTutor: { type: DataTypes.BOOLEAN, defaultValue: false },
    createdAt: DataTypes.DATE,
    // A deleted account keeps its row, without email or name, because past lessons refer to it.
    deletedAt: DataTypes.DATE,
  });
}
