import { DataTypes } from 'sequelize';

const { DATE, STRING, UUID } = DataTypes;

const OWNER = { type: UUID, allowNull: false, onDelete: 'CASCADE' };

const CONFIRMATION_COLUMNS = {
  id: { type: UUID, primaryKey: true },
  learner_id: { ...OWNER, references: { model: 'learners', key: 'id' } },
  tutor_id: { ...OWNER, references: { model: 'users', key: 'id' } },
  first_verse_key: { type: STRING, allowNull: false },
  last_verse_key: { type: STRING, allowNull: false },
  heard_at: { type: DATE, allowNull: false },
};

export async function applyMigration(queryInterface, options) {
  await queryInterface.createTable('hifz_confirmations', CONFIRMATION_COLUMNS, options);
  await queryInterface.addIndex('hifz_confirmations', ['learner_id', 'heard_at'], options);
  await queryInterface.addIndex('hifz_confirmations', ['tutor_id'], options);
}
