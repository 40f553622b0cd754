import { DataTypes } from 'sequelize';

const { DATE, STRING, TEXT, UUID } = DataTypes;

function referenceOwner(model, options) {
  const references = { model, key: 'id' };
  return { type: UUID, allowNull: false, references, onDelete: 'CASCADE', ...options };
}

const CORRECTION_COLUMNS = {
  id: { type: UUID, primaryKey: true },
  learner_id: referenceOwner('learners'),
  tutor_id: referenceOwner('users'),
  lesson_id: referenceOwner('lessons', { allowNull: true }),
  word_key: { type: STRING, allowNull: false },
  category: { type: STRING, allowNull: false },
  rule_id: STRING,
  letter_id: STRING,
  severity: STRING,
  note: TEXT,
  created_at: { type: DATE, allowNull: false },
  resolved_at: DATE,
};

const ROOM_COLUMNS = {
  lesson_id: referenceOwner('lessons', { primaryKey: true }),
  view: { type: DataTypes.JSON, allowNull: false },
  pointed_verse_keys: { type: DataTypes.JSON, allowNull: false },
};

const REPORT_COLUMNS = {
  lesson_id: referenceOwner('lessons', { primaryKey: true }),
  range: DataTypes.JSON,
  grade: { type: STRING, allowNull: false },
  submitted_at: { type: DATE, allowNull: false },
};

export async function applyMigration(queryInterface, options) {
  await queryInterface.createTable('corrections', CORRECTION_COLUMNS, options);
  await queryInterface.addIndex('corrections', ['learner_id', 'created_at'], options);
  await queryInterface.addIndex('corrections', ['lesson_id'], options);
  await queryInterface.addIndex('corrections', ['tutor_id'], options);
  await queryInterface.createTable('lesson_rooms', ROOM_COLUMNS, options);
  await queryInterface.createTable('lesson_reports', REPORT_COLUMNS, options);
}
