// A change is `{ collection, key, value, updatedAt }`, and a null value is a tombstone. `updatedAt`
// is in epoch milliseconds, except in requests and replies, where it is ISO 8601.
import { validateInput } from '../schemas/validateInput.js';
import {
  MAX_BATCH_BYTE_COUNT,
  MAX_KEY_LENGTH,
  MAX_PAGE_RECORD_COUNT,
  MAX_VALUE_LENGTH,
} from './limits.js';
import { findCollection } from './registry.js';

const UTC_INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T[\d:.]+Z$/;

export function getRecordId({ collection, key }) {
  return `${collection}/${key}`;
}

export function serializeChange({ collection, key, value, updatedAt }) {
  return { collection, key, value, updatedAt: new Date(updatedAt).toISOString() };
}

function parseInstant(text) {
  return typeof text === 'string' && UTC_INSTANT_PATTERN.test(text) ? Date.parse(text) : NaN;
}

/** Returns undefined for an invalid value. */
function parseValue({ valueSchema }, input) {
  if (input === null) return null;
  if (input === undefined) return undefined;
  const { value } = validateInput(valueSchema, input);
  return value !== undefined && JSON.stringify(value).length <= MAX_VALUE_LENGTH
    ? value
    : undefined;
}

/** `input` is any JSON value. Returns `{ change }` with a normalized value, or `{ errorCode }`. */
export function parseChange(input) {
  const collection = findCollection(input?.collection);
  if (!collection) return { errorCode: 'unknown_collection' };
  const { key } = input;
  if (typeof key !== 'string' || key.length > MAX_KEY_LENGTH || !collection.isKey(key)) {
    return { errorCode: 'invalid_key' };
  }
  const updatedAt = parseInstant(input.updatedAt);
  if (Number.isNaN(updatedAt)) return { errorCode: 'invalid_updated_at' };
  const value = parseValue(collection, input.value);
  if (value === undefined) return { errorCode: 'invalid_value' };
  return { change: { collection: collection.name, key, value, updatedAt } };
}

/** Serializes as many of the first `changes` as fit in one request. */
export function createBatch(changes) {
  const encoder = new TextEncoder();
  const batch = [];
  let byteCount = 0;
  for (const change of changes.slice(0, MAX_PAGE_RECORD_COUNT).map(serializeChange)) {
    byteCount += encoder.encode(JSON.stringify(change)).length;
    if (byteCount > MAX_BATCH_BYTE_COUNT && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}
