import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  compareVerseKeys,
  compareWordKeys,
  getNextVerseKey,
  getPreviousVerseKey,
  getVerseCount,
  isVerseInRange,
  isVerseKey,
  listVerseKeys,
  parseWordKey,
  setRangeEnd,
  setRangeStart,
  SURAH_COUNT,
  SURAH_NUMBERS,
} from '@rehal/domain/verseKeys';

test('counts 114 surahs and 6,236 verses', () => {
  const verseCount = SURAH_NUMBERS.reduce((total, surah) => total + getVerseCount(surah), 0);
  assert.deepEqual([SURAH_COUNT, verseCount], [114, 6236]);
});

for (const value of ['0:1', '1:8', '115:1', '01:1', '2:255:1', '2', '', null, ['1:1']]) {
  test(`rejects ${JSON.stringify(value)} as a verse key`, () => {
    assert.equal(isVerseKey(value), false);
  });
}

for (const [verseKey, expectedKey] of [
  ['2:254', '2:255'],
  ['112:4', '113:1'],
  ['114:6', null],
]) {
  test(`the verse after ${verseKey} is ${expectedKey}`, () => {
    assert.equal(getNextVerseKey(verseKey), expectedKey);
  });
}

for (const [verseKey, expectedKey] of [
  ['3:1', '2:286'],
  ['1:1', null],
]) {
  test(`the verse before ${verseKey} is ${expectedKey}`, () => {
    assert.equal(getPreviousVerseKey(verseKey), expectedKey);
  });
}

test('sorts verse keys numerically', () => {
  assert.deepEqual(['10:1', '2:10', '2:9'].sort(compareVerseKeys), ['2:9', '2:10', '10:1']);
});

test('sorts word keys numerically', () => {
  assert.deepEqual(['2:255:10', '2:255:9'].sort(compareWordKeys), ['2:255:9', '2:255:10']);
});

test('lists a range across a surah boundary', () => {
  const verseKeys = listVerseKeys({ firstVerseKey: '112:3', lastVerseKey: '113:1' });
  assert.deepEqual(verseKeys, ['112:3', '112:4', '113:1']);
});

test('a range includes its last verse', () => {
  assert.equal(isVerseInRange('1:7', { firstVerseKey: '1:2', lastVerseKey: '1:7' }), true);
});

test('parses a word key', () => {
  assert.deepEqual(parseWordKey('2:282:128'), { surah: 2, verse: 282, position: 128 });
});

test('names the value when a word key is invalid', () => {
  assert.throws(() => parseWordKey('1:9:1'), /received 1:9:1/);
});

const RANGE = { firstVerseKey: '113:2', lastVerseKey: '113:4' };

test('a new start keeps an end that still follows it', () => {
  assert.deepEqual(setRangeStart(RANGE, '113:4'), {
    firstVerseKey: '113:4',
    lastVerseKey: '113:4',
  });
});

test('a start past the end moves the end to the last verse of its surah', () => {
  assert.deepEqual(setRangeStart(RANGE, '114:2'), {
    firstVerseKey: '114:2',
    lastVerseKey: '114:6',
  });
});

test('an end before the start moves the start to the first verse of its surah', () => {
  assert.deepEqual(setRangeEnd(RANGE, '112:3'), { firstVerseKey: '112:1', lastVerseKey: '112:3' });
});
