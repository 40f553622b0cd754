import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('Session', {
    tokenHash: { type: DataTypes.STRING, primaryKey: true },
    expiresAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Session, User }) {
  Session.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
