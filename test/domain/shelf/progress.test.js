import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FINISHED_POSITION,
  getReadFraction,
  resolveBlockIndex,
  suggestArticle,
} from '@rehal/domain/shelf/progress';

const HALFWAY = { blockIndex: 10, isFinished: false };
const ARTICLES = [
  { id: 'adam', collectionId: 'prophets' },
  { id: 'idris', collectionId: 'prophets' },
  { id: 'nuh', collectionId: 'prophets' },
  { id: 'supplications', collectionId: 'prayer', layout: 'topics' },
].map((article, position) => ({ layout: 'page', blockCount: 20, position, ...article }));

/** The last entry of `positionsById` is the most recent. */
function describeSuggestion(positionsById) {
  const records = Object.entries(positionsById).map(([key, value], updatedAt) => ({
    key,
    value,
    updatedAt,
  }));
  const suggestion = suggestArticle(ARTICLES, records);
  return suggestion && `${suggestion.reason} ${suggestion.article.id}`;
}

test('suggests the first article to a new reader', () => {
  assert.equal(describeSuggestion({}), 'start adam');
});

test('suggests continuing the most recently read article', () => {
  assert.equal(describeSuggestion({ nuh: HALFWAY, idris: HALFWAY }), 'continue idris');
});

test('suggests continuing a finished article that is being read again', () => {
  assert.equal(describeSuggestion({ nuh: { ...HALFWAY, isFinished: true } }), 'continue nuh');
});

test('suggests the following article after one is finished', () => {
  assert.equal(describeSuggestion({ idris: FINISHED_POSITION }), 'next nuh');
});

test('suggests a skipped article when the following ones are finished', () => {
  assert.equal(
    describeSuggestion({ nuh: FINISHED_POSITION, idris: FINISHED_POSITION }),
    'next adam',
  );
});

test('suggests nothing when every article is finished', () => {
  const positions = { adam: FINISHED_POSITION, idris: FINISHED_POSITION, nuh: FINISHED_POSITION };
  assert.equal(describeSuggestion(positions), null);
});

test('looking up a supplication does not replace the story to continue', () => {
  assert.equal(describeSuggestion({ nuh: HALFWAY, supplications: HALFWAY }), 'continue nuh');
});

test('ignores the position of an article that this version does not have', () => {
  assert.equal(describeSuggestion({ nuh: HALFWAY, unknown: HALFWAY }), 'continue nuh');
});

test('the read fraction is the share of blocks before the position', () => {
  assert.equal(getReadFraction(ARTICLES[0], HALFWAY), 0.5);
});

for (const blockIndex of [20, -1, 1.5, NaN, undefined]) {
  test(`block index ${blockIndex} opens a 20-block article at its start`, () => {
    assert.equal(resolveBlockIndex(ARTICLES[0], blockIndex), 0);
  });
}
