import '../../src/i18n';
import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { moveGuestEntries } from '../../src/store/guestData';
import { getPersistedStates, loadDeviceStores } from '../../src/store/persistence';
import { updatePreferences } from '../../src/store/preferences';
import { findRecord, readStoredEntries, saveValues, useRecordStore } from '../../src/store/records';
import { restoreSession, signOut, useTokenStore } from '../../src/store/session';
import { FIELD_SCHEMAS_BY_STORE } from '../../src/store/storeSchemas';
import { hideToast, useToastStore } from '../../src/store/toast';
import { createFakeServices } from './support/fakeServices';
import { ACCOUNT_PREFIX, VERSION_1_ITEMS, writeItems } from './support/phoneStorage';

const PREFERENCES_KEY = 'rehal/device/preferences';
const BOOKMARKS_KEY = `${ACCOUNT_PREFIX}records/bookmarks/`;
const QUEUE_KEY = `${ACCOUNT_PREFIX}writeQueue`;
const services = createFakeServices();

for (const fileName of readdirSync('src/store', { recursive: true })) {
  if (fileName.endsWith('.js')) jest.requireActual(`../../src/store/${fileName}`);
}

async function restartApp() {
  hideToast();
  await loadDeviceStores();
  await restoreSession(services);
}

async function runWithFailingRead(failingKey, runAction) {
  const { getItem } = AsyncStorage;
  AsyncStorage.getItem = (key) =>
    key === failingKey ? Promise.reject(new Error('disk I/O error')) : getItem(key);
  try {
    return await runAction();
  } finally {
    AsyncStorage.getItem = getItem;
  }
}

const getMessage = () => useToastStore.getState().toast?.message;
const getBookmark = (key) => findRecord({ collection: 'bookmarks', key })?.value;

function replaceFields(key, propertyName, fields) {
  const item = VERSION_1_ITEMS[key];
  return writeItems({ [key]: { ...item, [propertyName]: { ...item[propertyName], ...fields } } });
}

beforeEach(async () => {
  await writeItems(VERSION_1_ITEMS);
  await services.tokenStorage.setToken('token');
  await restartApp();
});

describe('storage from version 1', () => {
  test('opens without a damage report', () => {
    expect(getMessage()).toBeUndefined();
  });

  test('restores every store', () => {
    const states = Object.entries(VERSION_1_ITEMS)
      .filter(([, { state }]) => state)
      .map(([key, { state }]) => [key.split('/').at(-1), state]);
    expect(getPersistedStates()).toMatchObject(Object.fromEntries(states));
  });

  test('restores every record of the account', () => {
    const collections = Object.entries(VERSION_1_ITEMS)
      .filter(([key]) => key.startsWith(`${ACCOUNT_PREFIX}records/`))
      .map(([, { collection, partition, records }]) => [collection, { [partition]: records }]);
    expect(useRecordStore.getState().collections).toMatchObject(Object.fromEntries(collections));
  });

  test('restores the sync cursor', () => {
    expect(useRecordStore.getState().cursor).toEqual(
      VERSION_1_ITEMS[`${ACCOUNT_PREFIX}syncCursor`],
    );
  });
});

test('each field of each persisted store has a schema', async () => {
  await AsyncStorage.clear();
  await restartApp();
  const uncheckedFields = Object.entries(getPersistedStates()).flatMap(([storeName, state]) =>
    Object.keys(state)
      .filter((name) => !FIELD_SCHEMAS_BY_STORE[storeName]?.[name])
      .map((name) => `${storeName}.${name}`),
  );
  expect(uncheckedFields).toEqual([]);
});

describe.each(['{"version":', 'null', '[]', '"text"', '{"version":1,"state":7,"records":7}'])(
  'an item replaced by %s',
  (text) => {
    describe.each([QUEUE_KEY, BOOKMARKS_KEY, `${ACCOUNT_PREFIX}syncCursor`])('under %s', (key) => {
      beforeEach(async () => {
        await AsyncStorage.setItem(key, text);
        await restartApp();
      });

      test('is reported', () => {
        expect(getMessage()).toMatch('could not be read');
      });

      test('lets the other items load', () => {
        expect(getPersistedStates().reading.lastVerseKey).toBe('18:10');
        expect(useRecordStore.getState().collections).toHaveProperty('playlists');
      });
    });
  },
);

test('an invalid field returns to its default and the other fields stay', async () => {
  await replaceFields(PREFERENCES_KEY, 'state', { appLang: 'xx' });
  await restartApp();
  expect(getPersistedStates().preferences).toMatchObject({ appLang: null, theme: 'sepia' });
});

test('a list loses only its invalid element', async () => {
  const { writes } = VERSION_1_ITEMS[QUEUE_KEY].state;
  await replaceFields(QUEUE_KEY, 'state', { writes: [null, ...writes] });
  await restartApp();
  expect(getPersistedStates().writeQueue.writes).toEqual(writes);
});

describe('after a record is damaged', () => {
  beforeEach(async () => {
    await replaceFields(BOOKMARKS_KEY, 'records', { 2: { value: { verseKey: 7 }, updatedAt: 1 } });
    await restartApp();
  });

  test('its partition keeps the other records', () => {
    expect([getBookmark('2'), getBookmark('18')]).toEqual([undefined, { verseKey: '18:10' }]);
  });

  test('the next sync downloads everything, even after another restart', async () => {
    await restartApp();
    expect(useRecordStore.getState().cursor).toBe(0);
  });

  test('the next start does not report it again', async () => {
    await restartApp();
    expect(getMessage()).toBeUndefined();
  });
});

describe('after a failed read', () => {
  test('a change does not overwrite the store', async () => {
    await runWithFailingRead(PREFERENCES_KEY, restartApp);
    updatePreferences({ hasCompletedOnboarding: true });
    expect(getMessage()).toMatch('could not be saved');
    await restartApp();
    expect(getPersistedStates().preferences.theme).toBe('sepia');
  });

  test('a new record does not overwrite the partition', async () => {
    await runWithFailingRead(BOOKMARKS_KEY, restartApp);
    await saveValues('bookmarks', { 1: { verseKey: '1:1' } });
    await restartApp();
    expect(getBookmark('2')).toEqual({ verseKey: '2:255' });
  });

  test("merging does not remove the guest's records", async () => {
    const readGuestEntries = () => readStoredEntries('guest');
    await moveGuestEntries(
      await runWithFailingRead('rehal/guest/records/bookmarks/', readGuestEntries),
    );
    expect(await readGuestEntries()).toHaveLength(1);
  });

  test('the user is still signed in at the next attempt', async () => {
    await expect(runWithFailingRead('rehal/device/user', restartApp)).rejects.toThrow(
      'device/user',
    );
    await restartApp();
    expect(useTokenStore.getState().token).toBe('token');
  });
});

test('a write to a full disk is reported and leaves the saved state', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await saveValues('bookmarks', { 2: null });
  expect(getMessage()).toMatch('Free some space');
  await restartApp();
  expect(getBookmark('2')).toEqual({ verseKey: '2:255' });
});

test('a sign-out that cannot remove its files still queues the revocation', async () => {
  services.files.removeDirectory.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(signOut(services)).rejects.toThrow('disk I/O error');
  const tokenHash = await services.identifiers.hashText('token');
  expect(getPersistedStates().revocations.tokenHashes).toContain(tokenHash);
});
