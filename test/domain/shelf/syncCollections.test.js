import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FINISHED_POSITION } from '@rehal/domain/shelf/progress';
import { ARTICLE_POSITIONS_COLLECTION } from '@rehal/domain/sync/collections/articlePositions';
import { CHECKLIST_ITEMS_COLLECTION } from '@rehal/domain/sync/collections/checklistItems';

const KEYS = ['abu-bakr', 'packing/first-aid', 'packing/', 'a/b/c', '__proto__', 'a'.repeat(61)];

test('the key of a reading position is an article id', () => {
  assert.deepEqual(KEYS.filter(ARTICLE_POSITIONS_COLLECTION.isKey), ['abu-bakr']);
});

test('the key of a checklist item is an article id and an item id', () => {
  assert.deepEqual(KEYS.filter(CHECKLIST_ITEMS_COLLECTION.isKey), ['packing/first-aid']);
});

test('a reading position needs a non-negative block index and a finished flag', () => {
  const values = [FINISHED_POSITION, { blockIndex: -1, isFinished: false }, { blockIndex: 3 }];
  const validValues = values.filter((value) =>
    ARTICLE_POSITIONS_COLLECTION.valueSchema.isValidSync(value),
  );
  assert.deepEqual(validValues, [FINISHED_POSITION]);
});
