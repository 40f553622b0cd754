import { DataTypes } from 'sequelize';

/** The account holder's own row has the user's id and no label. */
export function defineModel(sequelize) {
  sequelize.define('Learner', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    label: DataTypes.STRING,
    isChild: { type: DataTypes.BOOLEAN, defaultValue: true },
    createdAt: DataTypes.DATE,
    // A removed learner keeps its row, because past lessons refer to it.
    removedAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Learner, User }) {
  Learner.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
