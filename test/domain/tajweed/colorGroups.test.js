import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignColorGroups } from '@rehal/domain/tajweed/colorGroups';
import { decodeSegments, encodeSegments } from '@rehal/domain/tajweed/colorSegments';
import { findSpans } from '@rehal/domain/tajweed/findSpans';
import { parseWordKey } from '@rehal/domain/verseKeys';
import { getVerseOfWord } from '../../support/tajweedText.js';

function listColorGroups(wordKey) {
  const verse = getVerseOfWord(wordKey);
  return assignColorGroups(verse.words, findSpans(verse))[parseWordKey(wordKey).position - 1];
}

test('colours only the letter that carries the rule', () => {
  assert.deepEqual(listColorGroups('113:2:1'), [null, null, 'ghunnah']);
});

test('colours a merged tanwin without its letter', () => {
  assert.deepEqual(listColorGroups('104:1:1').slice(-2), [null, 'silent']);
});

test('shows qalqalah over heaviness on a qaf that has both', () => {
  assert.equal(listColorGroups('113:1:4').at(-1), 'qalqalah');
});

test('leaves a sounded hamzat al-wasl uncoloured', () => {
  assert.equal(listColorGroups('1:2:1')[0], null);
});

test('decodes a segment to points from the top of the line', () => {
  const segment = { colorGroup: 'heavy', left: 0.5, top: -0.25, width: 1, height: 0.75 };
  const encodedSegments = encodeSegments({ wordWidth: 2, segments: [segment] });
  assert.deepEqual(decodeSegments(encodedSegments, { fontSize: 20, lineHeight: 60 }), {
    wordWidth: 40,
    segments: [{ colorGroup: 'heavy', left: 10, top: 25, width: 20, height: 15 }],
  });
});
