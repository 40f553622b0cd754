import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('Thread', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    tutorUnreadCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    studentUnreadCount: { type: DataTypes.INTEGER, defaultValue: 0 },
  });
}

export function defineAssociations({ Message, Thread, TutorProfile, User }) {
  Thread.belongsTo(User, { as: 'tutor', foreignKey: 'tutorId' });
  Thread.belongsTo(TutorProfile, { as: 'tutorProfile', foreignKey: 'tutorId' });
  Thread.belongsTo(User, { as: 'student', foreignKey: 'studentId' });
  Thread.belongsTo(Message, { as: 'lastMessage', foreignKey: 'lastMessageId' });
}
