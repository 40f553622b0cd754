import { DataTypes } from 'sequelize';

/** A range that a tutor heard from memory. It is not a sync record, so a learner cannot write it. */
export function defineModel(sequelize) {
  sequelize.define('HifzConfirmation', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    firstVerseKey: DataTypes.STRING,
    lastVerseKey: DataTypes.STRING,
    heardAt: DataTypes.DATE,
  });
}

export function defineAssociations({ HifzConfirmation, Learner, User }) {
  HifzConfirmation.belongsTo(Learner, { as: 'learner', foreignKey: 'learnerId' });
  HifzConfirmation.belongsTo(User, { as: 'tutor', foreignKey: 'tutorId' });
}
