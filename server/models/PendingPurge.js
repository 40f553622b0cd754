import { DataTypes } from 'sequelize';

/** A deleted account whose remaining rows and files have not been purged yet. */
export function defineModel(sequelize) {
  sequelize.define('PendingPurge', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    dueAt: DataTypes.DATE,
  });
}
