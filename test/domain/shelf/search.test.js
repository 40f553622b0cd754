import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createExcerpt, createSearchTerms } from '@rehal/domain/shelf/search';

function formatExcerpt(text, query) {
  return createExcerpt(text, createSearchTerms(query))
    .map((word) => (word.isMatch ? `[${word.text}]` : word.text))
    .join(' ');
}

test('a query of punctuation has no terms', () => {
  assert.deepEqual(createSearchTerms(' %_"; '), []);
});

test('an excerpt marks the matching words in their original spelling', () => {
  assert.equal(formatExcerpt('Then comes Sa’i, on foot.', 'sai'), 'Then comes [Sa’i,] on foot.');
});

test('an Arabic term matches a word with a joined prefix', () => {
  assert.equal(formatExcerpt('استعد للصلاة الآن', 'الصلاة'), 'استعد [للصلاة] الآن');
});

test('an excerpt of a long text starts shortly before the match', () => {
  const text = `${'before '.repeat(30)}well ${'after '.repeat(30)}`;
  assert.match(formatExcerpt(text, 'well'), /^… (before ){4}\[well\] (after )+…$/);
});
