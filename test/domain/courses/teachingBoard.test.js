import assert from 'node:assert/strict';
import { test } from 'node:test';
import { teachingBoardSchema } from '@rehal/domain/schemas/teachingBoard';
import { LETTER_IDS } from '@rehal/domain/tajweed/alphabet';

test('accepts a pointer at any letter', () => {
  const isRejected = (letterId) =>
    !teachingBoardSchema.isValidSync({ kind: 'letters', pointedItem: `letter:${letterId}` });
  assert.deepEqual(LETTER_IDS.filter(isRejected), []);
});

test('drops the unit fields from a chart', () => {
  const board = teachingBoardSchema.validateSync({ kind: 'mouth', unitId: 'madd', pageIndex: 1 });
  assert.deepEqual(board, { kind: 'mouth', pointedItem: null });
});

const INVALID_BOARDS = [
  ['an unknown unit', { kind: 'unit', unitId: 'algebra', pageIndex: 0 }],
  ['a unit without a page', { kind: 'unit', unitId: 'madd' }],
  ['free text as the pointed item', { kind: 'letters', pointedItem: 'call me on 0123' }],
];

for (const [title, board] of INVALID_BOARDS) {
  test(`rejects ${title}`, () => assert.equal(teachingBoardSchema.isValidSync(board), false));
}
