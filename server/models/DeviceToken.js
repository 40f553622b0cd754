import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('DeviceToken', {
    token: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    platform: DataTypes.STRING,
    // The row is deleted with its session, so that a signed-out phone receives nothing.
    sessionTokenHash: DataTypes.STRING,
  });
}
