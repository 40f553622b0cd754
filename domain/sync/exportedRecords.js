import { decodeVerseState } from '../hifz/records.js';
import { serializeChange } from './changes.js';
import { HIFZ_VERSES_COLLECTION } from './collections/hifz.js';

/** A Hifz verse is stored as a compact array, so the export names its fields. */
export function serializeExportedRecord(record) {
  const isHifzVerse = record.collection === HIFZ_VERSES_COLLECTION.name;
  return serializeChange(
    isHifzVerse ? { ...record, value: decodeVerseState(record.value) } : record,
  );
}
