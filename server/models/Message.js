import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('Message', {
    threadId: DataTypes.UUID,
    senderId: DataTypes.UUID,
    text: DataTypes.TEXT,
    idempotencyKey: DataTypes.STRING,
    createdAt: DataTypes.DATE,
  });
}
