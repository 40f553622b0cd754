import { DataTypes } from 'sequelize';

const { DATE, INTEGER, STRING, TEXT, UUID } = DataTypes;
const OWNER_COLUMN = { type: UUID, allowNull: false, onDelete: 'CASCADE' };

const ASSIGNMENT_COLUMNS = {
  id: { type: UUID, primaryKey: true },
  lesson_id: { ...OWNER_COLUMN, references: { model: 'lessons' } },
  kind: { type: STRING, allowNull: false },
  range: DataTypes.JSON,
  focus_rule_id: STRING,
  unit_id: STRING,
  due_date: { type: STRING, allowNull: false },
  position: { type: INTEGER, allowNull: false },
  tutor_notified_at: DATE,
  completed_at: DATE,
};

const RECORDING_COLUMNS = {
  id: { type: UUID, primaryKey: true },
  assignment_id: { ...OWNER_COLUMN, references: { model: 'assignments' } },
  student_id: { ...OWNER_COLUMN, references: { model: 'users' } },
  tutor_id: { ...OWNER_COLUMN, references: { model: 'users' } },
  file: { type: DataTypes.JSON, allowNull: false },
  submitted_at: { type: DATE, allowNull: false },
  verdict: STRING,
  reply_text: TEXT,
  reply_file: DataTypes.JSON,
  reviewed_at: DATE,
};

// A correction outlives the recording in which it was heard.
const RECORDING_ID_COLUMN = {
  type: UUID,
  references: { model: 'recordings' },
  onDelete: 'SET NULL',
};

export async function applyMigration(queryInterface, options) {
  await queryInterface.createTable('assignments', ASSIGNMENT_COLUMNS, options);
  await queryInterface.addIndex('assignments', ['lesson_id'], options);
  await queryInterface.createTable('recordings', RECORDING_COLUMNS, options);
  await queryInterface.addIndex('recordings', ['assignment_id'], options);
  await queryInterface.addIndex('recordings', ['student_id'], options);
  await queryInterface.addIndex('recordings', ['tutor_id', 'verdict'], options);
  await queryInterface.addColumn('corrections', 'recording_id', RECORDING_ID_COLUMN, options);
  await queryInterface.addColumn('corrections', 'position_ms', INTEGER, options);
  await queryInterface.addIndex('corrections', ['recording_id'], options);
}
