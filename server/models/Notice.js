import { DataTypes } from 'sequelize';

/** An email or a push notification in the outbox. The row is deleted once it is sent. */
export function defineModel(sequelize) {
  sequelize.define('Notice', {
    channel: DataTypes.STRING,
    subject: DataTypes.TEXT,
    text: DataTypes.TEXT,
    data: DataTypes.JSON,
    attemptCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    nextAttemptAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Notice, User }) {
  Notice.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
