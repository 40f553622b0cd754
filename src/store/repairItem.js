import { number, object, string } from '@rehal/domain/schemas/yup';
import { findCollection } from '@rehal/domain/sync/registry';
import { FIELD_SCHEMAS_BY_STORE } from './storeSchemas';

export const RECORDS_PREFIX = 'records/';
export const CURSOR_ITEM_NAME = 'syncCursor';

const cursorSchema = number().integer().min(0);
const storeItemSchema = object({ version: number().required(), state: object().required() });
const partitionSchema = object({
  collection: string().required(),
  partition: string().defined(),
  records: object().required(),
});

function isValid(schema, value) {
  return schema.isValidSync(value, { strict: true, disableStackTrace: true });
}

function isValidRecord(collection, record) {
  if (!Number.isFinite(record?.updatedAt) || record.value === undefined) return false;
  if (!collection || record.value === null) return true;
  const { valueSchema } = collection;
  // Hifz has thousands of records, which are not objects. `isType` is enough there, and far faster.
  return valueSchema.type === 'object'
    ? isValid(valueSchema, record.value)
    : valueSchema.isType(record.value);
}

function repairPartition(item) {
  if (!isValid(partitionSchema, item)) return null;
  const collection = findCollection(item.collection);
  const entries = Object.entries(item.records);
  const validEntries = entries.filter(([, record]) => isValidRecord(collection, record));
  if (validEntries.length === entries.length) return item;
  return { ...item, records: Object.fromEntries(validEntries) };
}

/** An invalid field returns to its default. A list keeps its valid elements. */
function repairStoreItem(item, fieldSchemas = {}) {
  if (!isValid(storeItemSchema, item)) return null;
  const invalidFields = Object.entries(fieldSchemas).filter(
    ([name, schema]) => !isValid(schema, item.state[name]),
  );
  if (invalidFields.length === 0) return item;

  const state = { ...item.state };
  for (const [name, { innerType }] of invalidFields) {
    if (innerType && Array.isArray(state[name])) {
      state[name] = state[name].filter((element) => isValid(innerType, element));
    } else {
      delete state[name];
    }
  }
  return { ...item, state };
}

/** Returns `item` itself when it is valid, else a copy without the invalid parts, or null. */
export function repairItem(itemName, item) {
  if (itemName === CURSOR_ITEM_NAME) return isValid(cursorSchema, item) ? item : null;
  if (itemName.startsWith(RECORDS_PREFIX)) return repairPartition(item);
  return repairStoreItem(item, FIELD_SCHEMAS_BY_STORE[itemName]);
}
