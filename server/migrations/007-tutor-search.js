import { DataTypes, literal } from 'sequelize';

const RATING_ORDER = [
  { name: 'rating_avg', order: 'DESC' },
  { name: 'rating_count', order: 'DESC' },
  'user_id',
];
// With these in the index, a search reads no profile that it rejects.
const FILTER_FIELDS = [
  'active',
  'is_suspended',
  'is_verified',
  'offers_trial',
  'gender',
  'currency',
  'rate30_minor',
  'search_name',
  literal('CAST(languages AS TEXT)'),
  literal('CAST(specialities AS TEXT)'),
];

const INDEXES = {
  tutor_profiles: {
    by_rating: [...RATING_ORDER, ...FILTER_FIELDS],
    by_price: [literal('(rate30_minor > 0)'), 'currency', 'rate30_minor', ...RATING_ORDER],
    by_certificate_status: ['certificate_status', 'search_name', 'user_id'],
  },
  slot_runs: {
    by_tutor: ['tutor_id', 'last_start_ms', 'first_start_ms', 'min_notice_minutes'],
    by_start: ['first_start_ms', 'last_start_ms', 'min_notice_minutes'],
  },
};

async function addNoticeToSlotRuns(queryInterface, options) {
  const column = { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 };
  await queryInterface.addColumn('slot_runs', 'min_notice_minutes', column, options);
  await queryInterface.sequelize.query(
    `UPDATE slot_runs SET min_notice_minutes = profile.min_notice_minutes
    FROM tutor_profiles AS profile WHERE profile.user_id = slot_runs.tutor_id`,
    options,
  );
}

export async function applyMigration(queryInterface, options) {
  await addNoticeToSlotRuns(queryInterface, options);
  const replacedFields = ['tutor_id', 'last_start_ms', 'first_start_ms'];
  await queryInterface.removeIndex('slot_runs', replacedFields, options);
  for (const [tableName, indexes] of Object.entries(INDEXES)) {
    for (const [suffix, fields] of Object.entries(indexes)) {
      await queryInterface.addIndex(tableName, {
        name: `${tableName}_${suffix}`,
        fields,
        ...options,
      });
    }
  }
}
