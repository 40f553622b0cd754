import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createItem, moveItem, sortItems } from '@rehal/domain/playlists';
import { playlistSchema } from '@rehal/domain/schemas/playlists';
import { validateInput } from '@rehal/domain/schemas/validateInput';
import { PLAYLIST_ITEMS_COLLECTION } from '@rehal/domain/sync/collections/playlistItems';
import { listVerseKeys } from '@rehal/domain/verseKeys';

const PLAYLIST_ID = '0b0e7f0c-6a2f-4c55-9d0b-1f6a3f1c2d11';

function createItems(verseKeys) {
  return verseKeys.map((verseKey, order) => ({ verseKey, order }));
}

test('a new item follows the highest order', () => {
  const { item } = createItem([{ verseKey: '1:1', order: 7 }], '2:255');
  assert.deepEqual(item, { verseKey: '2:255', order: 8 });
});

test('refuses a verse that the playlist has', () => {
  assert.equal(createItem(createItems(['1:1']), '1:1').errorCode, 'verse_in_playlist');
});

test('refuses item 201', () => {
  const items = createItems(listVerseKeys({ firstVerseKey: '2:1', lastVerseKey: '2:200' }));
  assert.equal(createItem(items, '1:1').errorCode, 'playlist_full');
});

test('a move changes only the items between its two indexes', () => {
  assert.deepEqual(moveItem(createItems(['1:1', '1:2', '1:3', '1:4']), 2, 1), [
    { verseKey: '1:3', order: 1 },
    { verseKey: '1:2', order: 2 },
  ]);
});

test('sorts items of equal order by verse', () => {
  const items = ['10:1', '2:1'].map((verseKey) => ({ verseKey, order: 0 }));
  assert.equal(sortItems(items)[0].verseKey, '2:1');
});

test('normalizes the spacing of a name', () => {
  const { value } = validateInput(playlistSchema, { name: '  After   Fajr ' });
  assert.equal(value.name, 'After Fajr');
});

for (const [description, name, expectedCode] of [
  ['a blank name', '   ', 'required'],
  ['a name of 61 characters', 'a'.repeat(61), 'too_long'],
]) {
  test(`refuses ${description}`, () => {
    assert.equal(validateInput(playlistSchema, { name }).fieldErrors.name.code, expectedCode);
  });
}

test('an item key is a playlist id and a verse key', () => {
  const keys = [`${PLAYLIST_ID}/1:7`, `${PLAYLIST_ID}/1:8`, `${PLAYLIST_ID}/1:7/1`, 'evening/1:7'];
  assert.deepEqual(keys.map(PLAYLIST_ITEMS_COLLECTION.isKey), [true, false, false, false]);
});
