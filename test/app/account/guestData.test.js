import '../../../src/i18n';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { moveGuestEntries } from '../../../src/store/guestData';
import { putEntries, readStoredEntries } from '../../../src/store/records';
import { signIn, startAsGuest } from '../support/accountContext';

function createBookmark(verseKey, updatedAt) {
  return { collection: 'bookmarks', key: verseKey.split(':')[0], value: { verseKey }, updatedAt };
}

function createPlaylist(name) {
  return { collection: 'playlists', key: name, value: { name }, updatedAt: 1 };
}

function createUnitProgress(value, updatedAt) {
  return { collection: 'courseProgress', key: 'self/madd', value, updatedAt };
}

/** Returns the account's values afterwards. */
async function mergeEntries(guestEntries, accountEntries) {
  await putEntries(guestEntries);
  await signIn();
  await putEntries(accountEntries);
  await moveGuestEntries(await readStoredEntries('guest'));
  return (await readStoredEntries('user-1')).map(({ value }) => value);
}

beforeEach(() => startAsGuest());

test('keeps the newer bookmark of each surah', async () => {
  const values = await mergeEntries(
    [createBookmark('2:1', 1), createBookmark('3:2', 2)],
    [createBookmark('2:2', 2), createBookmark('3:1', 1)],
  );
  expect(values).toEqual([{ verseKey: '2:2' }, { verseKey: '3:2' }]);
});

test('keeps the union of playlists', async () => {
  const values = await mergeEntries([createPlaylist('Evening')], [createPlaylist('Morning')]);
  expect(values).toEqual([{ name: 'Morning' }, { name: 'Evening' }]);
});

describe('a unit that was completed and later opened', () => {
  const completed = [createUnitProgress({ pageIndex: 0, bestScore: 5 }, 1)];
  const opened = [createUnitProgress({ pageIndex: 2, bestScore: null }, 2)];
  const expectedValues = [{ pageIndex: 2, bestScore: 5 }];

  test("keeps the account's score", async () => {
    expect(await mergeEntries(opened, completed)).toEqual(expectedValues);
  });

  test("keeps the guest's score", async () => {
    expect(await mergeEntries(completed, opened)).toEqual(expectedValues);
  });
});

test("a guest's deletion does not delete the account's bookmark", async () => {
  const tombstone = { ...createBookmark('2:1', 2), value: null };
  expect(await mergeEntries([tombstone], [createBookmark('2:5', 1)])).toEqual([
    { verseKey: '2:5' },
  ]);
});

test('leaves no copy for the next guest', async () => {
  await mergeEntries([createPlaylist('Evening')], []);
  expect(await readStoredEntries('guest')).toEqual([]);
});

test("keeps the guest's copy for as long as the account's cannot be saved", async () => {
  await putEntries([createPlaylist('Evening')]);
  await signIn();
  const error = new Error('database or disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await moveGuestEntries(await readStoredEntries('guest'));
  await moveGuestEntries(await readStoredEntries('guest'));
  expect(await readStoredEntries('guest')).toHaveLength(1);
});
