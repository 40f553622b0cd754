import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseReciter, findReciterOfSurah, listReciters } from '@rehal/domain/playback/reciters';

function createReciter(id, surahs) {
  return { id, name: id, nameArabic: id, surahs: surahs.map((surah) => ({ surah, sizeBytes: 1 })) };
}

const CATALOG = [
  createReciter('first', [1, 2]),
  createReciter('second', [1, 2]),
  createReciter('preferred', [1]),
];

test('takes the preferred reciter who has the surah', () => {
  assert.equal(findReciterOfSurah(listReciters(CATALOG, []), 1, 'preferred').id, 'preferred');
});

test('takes a downloaded reciter when the preferred one lacks the surah', () => {
  const reciters = listReciters(CATALOG, [{ reciter: CATALOG[1], surah: 2, sizeBytes: 1 }]);
  assert.equal(findReciterOfSurah(reciters, 2, 'preferred').id, 'second');
});

test('returns null when no reciter has the surah', () => {
  assert.equal(findReciterOfSurah(listReciters(CATALOG, []), 3, 'preferred'), null);
});

test('keeps a download whose reciter has left the catalog', () => {
  const downloads = [{ reciter: createReciter('removed', []), surah: 3, sizeBytes: 1 }];
  assert.equal(findReciterOfSurah(listReciters(CATALOG, downloads), 3).id, 'removed');
});

test('chooses the first reciter on a server without the preferred one', () => {
  assert.equal(chooseReciter(listReciters(CATALOG, []), 'absent').id, 'first');
});
