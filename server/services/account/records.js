import { hash } from 'node:crypto';
import { getRecordId, parseChange, serializeChange } from '@rehal/domain/sync/changes';
import { createDirtyRecord } from '@rehal/domain/sync/deviceMerge';
import { MAX_ACCOUNT_RECORD_COUNT } from '@rehal/domain/sync/limits';
import { mergeChange } from '@rehal/domain/sync/serverMerge';
import { Op } from 'sequelize';
import { ApiError } from '../../errors.js';
import { findMatchingRecords, findRecords, upsertRecords } from './recordRows.js';

const FINGERPRINT_LENGTH = 12;
const LAST_CHARACTER = '\u{10ffff}';

function addFingerprint(change) {
  const digest = hash('sha256', JSON.stringify([change.updatedAt, change.value]), 'base64url');
  return { ...change, fingerprint: digest.slice(0, FINGERPRINT_LENGTH) };
}

async function findRecordsById(context, userId, changes, transaction) {
  const records = await findMatchingRecords(context, userId, changes, transaction);
  return new Map(records.map((record) => [getRecordId(record), record]));
}

async function countRemainingCapacity({ database }, userId, transaction) {
  const recordCount = await database.models.SyncRecord.count({ where: { userId }, transaction });
  return MAX_ACCOUNT_RECORD_COUNT - recordCount;
}

/**
 * Merges valid `changes`. Returns the resulting `records` for their keys, and the `excessChanges`
 * that would have added a record past the account's limit.
 */
export async function applyChanges(context, userId, changes, transaction) {
  const nowMs = context.clock.getNow().getTime();
  const storedById = await findRecordsById(context, userId, changes, transaction);
  const hasNewKey = changes.some((change) => !storedById.has(getRecordId(change)));
  const capacity = hasNewKey ? await countRemainingCapacity(context, userId, transaction) : 0;

  const mergedById = new Map(storedById);
  const excessChanges = new Set();
  for (const change of changes) {
    const recordId = getRecordId(change);
    const record = mergedById.get(recordId);
    if (!record && mergedById.size - storedById.size >= capacity) excessChanges.add(change);
    else mergedById.set(recordId, mergeChange(record, addFingerprint(change), nowMs));
  }

  const records = [...mergedById.values()];
  const changedRecords = records.filter((record) => record !== storedById.get(getRecordId(record)));
  await upsertRecords(context, userId, changedRecords, transaction);
  return { records, excessChanges };
}

/** Returns `{ key, value, updatedAt }` for each record that is not deleted, in order of key. */
export async function listUserRecords(context, selection, transaction) {
  const { userId, collection, keyPrefix = '' } = selection;
  const keyRange = { [Op.between]: [keyPrefix, keyPrefix + LAST_CHARACTER] };
  const where = { userId, collection, key: keyRange };
  const records = await findRecords(context, { where, order: ['key'], transaction });
  return records
    .filter(({ value }) => value !== null)
    .map(({ key, value, updatedAt }) => ({ key, value, updatedAt }));
}

/** Writes as one of the user's devices would. A null value deletes its key. */
export async function saveUserValues(context, { userId, collection, valuesByKey }, transaction) {
  const nowMs = context.clock.getNow().getTime();
  const entries = Object.entries(valuesByKey).map(([key, value]) => ({ collection, key, value }));
  const storedById = await findRecordsById(context, userId, entries, transaction);
  const changes = entries.map((entry) => {
    const record = createDirtyRecord(storedById.get(getRecordId(entry)), entry.value, nowMs);
    const { change, errorCode } = parseChange(serializeChange({ ...entry, ...record }));
    if (errorCode) throw new Error(`record ${getRecordId(entry)} is invalid: ${errorCode}`);
    return change;
  });
  const { excessChanges } = await applyChanges(context, userId, changes, transaction);
  if (excessChanges.size > 0) {
    const message = `an account holds at most ${MAX_ACCOUNT_RECORD_COUNT} records`;
    throw new ApiError(409, 'too_many_records', message);
  }
}
