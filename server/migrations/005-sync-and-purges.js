import { DataTypes } from 'sequelize';

const { BIGINT, DATE, STRING, TEXT, UUID } = DataTypes;

const KEY_PART = { primaryKey: true, allowNull: false };
const USER_KEY = { ...KEY_PART, type: UUID, references: { model: 'users', key: 'id' } };

const RECORD_COLUMNS = {
  user_id: USER_KEY,
  collection: { ...KEY_PART, type: STRING },
  key: { ...KEY_PART, type: STRING },
  value_json: { type: TEXT, allowNull: false },
  updated_at_ms: { type: BIGINT, allowNull: false },
  sequence: { type: BIGINT, allowNull: false },
  clamped_fingerprints_json: { type: TEXT, allowNull: false },
};

const PURGE_COLUMNS = { user_id: USER_KEY, due_at: { type: DATE, allowNull: false } };

export async function applyMigration(queryInterface, options) {
  await queryInterface.createTable('sync_records', RECORD_COLUMNS, options);
  await queryInterface.addIndex('sync_records', ['user_id', 'sequence'], options);
  await queryInterface.createTable('pending_purges', PURGE_COLUMNS, options);
}
