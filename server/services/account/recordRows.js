// Queries on sync_records. They use raw rows, because a page holds a thousand records.
import { MAX_PAGE_RECORD_COUNT } from '@rehal/domain/sync/limits';
import { Op } from 'sequelize';

const UPSERT_OPTIONS = {
  upsertKeys: ['user_id', 'collection', 'key'],
  updateOnDuplicate: ['value_json', 'updated_at_ms', 'sequence', 'clamped_fingerprints_json'],
};

export async function findRecords({ database }, options) {
  const rows = await database.models.SyncRecord.findAll({ ...options, raw: true });
  return rows.map((row) => ({
    collection: row.collection,
    key: row.key,
    value: JSON.parse(row.valueJson),
    updatedAt: Number(row.updatedAtMs),
    sequence: Number(row.sequence),
    clampedFingerprints: JSON.parse(row.clampedFingerprintsJson),
  }));
}

/** Returns the stored records that have the collection and key of one of `changes`. */
export async function findMatchingRecords(context, userId, changes, transaction) {
  const records = [];
  for (const collection of new Set(changes.map((change) => change.collection))) {
    const keys = changes.filter((change) => change.collection === collection).map(({ key }) => key);
    const where = { userId, collection, key: keys };
    records.push(...(await findRecords(context, { where, transaction })));
  }
  return records;
}

export async function findRecordPage(context, userId, cursor) {
  const records = await findRecords(context, {
    where: { userId, sequence: { [Op.gt]: cursor } },
    order: ['sequence'],
    limit: MAX_PAGE_RECORD_COUNT + 1,
  });
  const hasMore = records.length > MAX_PAGE_RECORD_COUNT;
  return { records: records.slice(0, MAX_PAGE_RECORD_COUNT), hasMore };
}

export async function upsertRecords({ database, clock }, userId, records, transaction) {
  if (records.length === 0) return;
  const { SyncRecord } = database.models;
  const lastSequence = await SyncRecord.max('sequence', { where: { userId }, transaction });
  // Following the clock keeps new writes ahead of every cursor after a backup is restored.
  const firstSequence = Math.max(Number(lastSequence) + 1, clock.getNow().getTime());
  const rows = records.map((record, index) => ({
    user_id: userId,
    collection: record.collection,
    key: record.key,
    value_json: JSON.stringify(record.value),
    updated_at_ms: record.updatedAt,
    sequence: firstSequence + index,
    clamped_fingerprints_json: JSON.stringify(record.clampedFingerprints),
  }));
  await database.sequelize
    .getQueryInterface()
    .bulkInsert(SyncRecord.tableName, rows, { ...UPSERT_OPTIONS, transaction });
}
