import { isDeepStrictEqual } from 'node:util';
import { getRecordId, parseChange } from '@rehal/domain/sync/changes';
import { findRecordPage } from './recordRows.js';
import { applyChanges } from './records.js';

function pushChanges(context, userId, changes) {
  if (changes.length === 0) return { records: [], excessChanges: new Set() };
  return context.database.runTransaction((transaction) =>
    applyChanges(context, userId, changes, transaction),
  );
}

/** Keeps the last version of each record, unless it is exactly what the device has just sent. */
function omitEchoes(records, changes) {
  const recordsById = new Map(records.map((record) => [getRecordId(record), record]));
  for (const change of changes) {
    const record = recordsById.get(getRecordId(change));
    if (record?.updatedAt === change.updatedAt && isDeepStrictEqual(record.value, change.value)) {
      recordsById.delete(getRecordId(change));
    }
  }
  return [...recordsById.values()];
}

function listRejections(parseResults, excessChanges) {
  return parseResults.flatMap(({ change, errorCode }, index) => {
    const code = excessChanges.has(change) ? 'too_many_records' : errorCode;
    return code ? [{ index, code }] : [];
  });
}

/**
 * Stores a device's changes. `records` are one page of those written after `cursor`, and the
 * server's version of each change that lost or was clamped.
 */
export async function synchronizeRecords(context, userId, input) {
  const cursor = input.cursor ?? 0;
  const parseResults = input.changes.map(parseChange);
  const changes = parseResults.map(({ change }) => change).filter(Boolean);
  const { records, excessChanges } = await pushChanges(context, userId, changes);
  const page = await findRecordPage(context, userId, cursor);
  return {
    cursor: page.records.at(-1)?.sequence ?? cursor,
    records: omitEchoes([...records, ...page.records], changes),
    hasMore: page.hasMore,
    rejections: listRejections(parseResults, excessChanges),
  };
}
