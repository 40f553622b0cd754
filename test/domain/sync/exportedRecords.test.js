import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeVerseChanges } from '@rehal/domain/hifz/records';
import { serializeExportedRecord } from '@rehal/domain/sync/exportedRecords';

test('an exported Hifz verse names its status', () => {
  const changes = [{ surah: 114, verse: 1, state: { status: 'learning' } }];
  const [[key, value]] = Object.entries(encodeVerseChanges('self', changes));
  const record = serializeExportedRecord({ collection: 'hifzVerses', key, value, updatedAt: 0 });
  assert.equal(record.value.status, 'learning');
});
