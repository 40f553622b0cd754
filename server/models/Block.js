import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('Block', { blockerId: DataTypes.UUID, createdAt: DataTypes.DATE });
}

export function defineAssociations({ Block, User }) {
  Block.belongsTo(User, { as: 'blockedUser', foreignKey: 'blockedId' });
}
