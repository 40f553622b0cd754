import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('SignInCode', {
    email: DataTypes.STRING,
    codeHash: DataTypes.STRING,
    attemptCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    createdAt: DataTypes.DATE,
  });
}
