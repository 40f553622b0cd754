import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOpeningVerseRecited, suggestRecitedRange } from '@rehal/domain/liveLessons/recitedRange';

const CASES = [
  ['spans verses that were skipped', ['113:5', '113:1', '113:3'], ['113:1', '113:5']],
  ['continues into the next surah', ['113:4', '114:2'], ['113:4', '114:2']],
  ['excludes a jump to a distant example', ['2:255', '113:1', '113:2'], ['113:1', '113:2']],
  ['counts a repeated verse once', ['1:1', '1:1', '1:1', '114:5', '114:6'], ['114:5', '114:6']],
];

for (const [title, verseKeys, [firstVerseKey, lastVerseKey]] of CASES) {
  test(`the suggested range ${title}`, () => {
    assert.deepEqual(suggestRecitedRange(verseKeys), { firstVerseKey, lastVerseKey });
  });
}

test('there is no suggested range without verses', () => {
  assert.equal(suggestRecitedRange([]), null);
});

test('the opening verse is not recited when the tutor starts in the next surah', () => {
  assert.equal(isOpeningVerseRecited('1:7', '2:1'), false);
});

test('the opening verse is not recited when the tutor starts far into its surah', () => {
  assert.equal(isOpeningVerseRecited('2:5', '2:255'), false);
});
