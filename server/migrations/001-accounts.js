import { DataTypes } from 'sequelize';

const { BOOLEAN, DATE, INTEGER, STRING, UUID } = DataTypes;

export async function applyMigration(queryInterface, options) {
  await queryInterface.createTable(
    'users',
    {
      id: { type: UUID, primaryKey: true },
      email: { type: STRING, unique: true },
      display_name: STRING,
      tz: { type: STRING, allowNull: false },
      app_lang: { type: STRING, allowNull: false },
      is_tutor: { type: BOOLEAN, allowNull: false },
      created_at: { type: DATE, allowNull: false },
      deleted_at: DATE,
    },
    options,
  );

  await queryInterface.createTable(
    'sign_in_codes',
    {
      id: { type: INTEGER, primaryKey: true, autoIncrement: true },
      email: { type: STRING, allowNull: false },
      code_hash: { type: STRING, allowNull: false },
      attempt_count: { type: INTEGER, allowNull: false },
      created_at: { type: DATE, allowNull: false },
    },
    options,
  );
  await queryInterface.addIndex('sign_in_codes', ['email'], options);

  await queryInterface.createTable(
    'sessions',
    {
      token_hash: { type: STRING, primaryKey: true },
      user_id: { type: UUID, allowNull: false, references: { model: 'users', key: 'id' } },
      expires_at: { type: DATE, allowNull: false },
    },
    options,
  );
  await queryInterface.addIndex('sessions', ['user_id'], options);
  await queryInterface.addIndex('sessions', ['expires_at'], options);
}
