import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FULL_CONCEALMENT,
  isWordHidden,
  revealNextWord,
} from '@rehal/domain/liveLessons/concealment';
import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';

const WORD_KEYS = ['112:1:1', '112:1:2', '112:1:3', '112:1:4', '112:2:1', '112:2:2'];

function listVisibleWords(concealment) {
  return WORD_KEYS.filter((wordKey) => !isWordHidden(concealment, wordKey));
}

function revealAfter(revealedKey, { pointerKey = revealedKey, wordKeys = WORD_KEYS } = {}) {
  const concealment = {
    isHidden: true,
    firstRevealedKey: revealedKey,
    lastRevealedKey: revealedKey,
  };
  const pointer = { verseKey: getVerseKeyOfWord(pointerKey), wordKey: pointerKey };
  return revealNextWord(concealment, pointer, wordKeys);
}

test('full concealment hides every word', () => {
  assert.deepEqual(listVisibleWords(FULL_CONCEALMENT), []);
});

test("revealing starts at the first word of the pointer's verse", () => {
  const concealment = revealNextWord(FULL_CONCEALMENT, { verseKey: '112:2' }, WORD_KEYS);
  assert.deepEqual(listVisibleWords(concealment), ['112:2:1']);
});

test('revealing continues into the next verse', () => {
  assert.deepEqual(listVisibleWords(revealAfter('112:1:4')), ['112:1:4', '112:2:1']);
});

test('revealing continues past the last word on screen', () => {
  assert.equal(revealAfter('112:2:2').lastRevealedKey, '112:3:1');
});

test('revealing restarts at a pointer that has moved', () => {
  const concealment = revealAfter('112:1:1', { pointerKey: '112:2:2' });
  assert.deepEqual(listVisibleWords(concealment), ['112:2:2']);
});

test('revealing stops at the last word of the Quran', () => {
  assert.equal(revealAfter('114:6:3', { wordKeys: ['114:6:3'] }).lastRevealedKey, '114:6:3');
});
