import { mirrorPreferences } from '../../../src/store/preferenceRecords';
import { updatePreferences, usePreferencesStore } from '../../../src/store/preferences';
import { readStoredEntries, useRecordStore } from '../../../src/store/records';
import { requestSync, selectUnsentEntries } from '../../../src/store/sync';
import { createRemoteChange, signIn, startAsGuest } from '../support/accountContext';

let api, runSender, mockReply, stopMirroring;

function listUnsentEntries() {
  return selectUnsentEntries(useRecordStore.getState());
}

function findUnsentEntry(name) {
  return listUnsentEntries().find(({ key }) => key === name);
}

beforeEach(async () => {
  ({ api, runSender, mockReply } = await startAsGuest());
  stopMirroring = mirrorPreferences();
});

afterEach(() => stopMirroring());

test("a guest's preferences are not records", async () => {
  updatePreferences({ fontSize: 40 });
  expect(await readStoredEntries('guest')).toEqual([]);
});

test('queues only the reader preferences of a change that includes the theme', async () => {
  await signIn();
  await runSender();
  updatePreferences({ fontSize: 40, theme: 'night' });
  expect(listUnsentEntries()).toMatchObject([{ key: 'fontSize', value: { fontSize: 40 } }]);
});

test('a choice made before signing in is queued with the earliest time', async () => {
  updatePreferences({ script: 'indopak' });
  await signIn();
  expect(findUnsentEntry('script')).toMatchObject({ value: { script: 'indopak' }, updatedAt: 0 });
});

test("a default is queued too, so that a borrowed phone's choice cannot replace it", async () => {
  await signIn();
  expect(findUnsentEntry('script').value).toEqual({ script: 'uthmani' });
});

test("the phone's language does not become the account's at sign-in", async () => {
  updatePreferences({ appLang: 'ur' });
  await signIn();
  expect(findUnsentEntry('appLang')).toBeUndefined();
});

test("another device's preference is applied and not sent back", async () => {
  await signIn();
  const change = { collection: 'preferences', key: 'layout', value: { layout: 'page' } };
  mockReply({ changes: [createRemoteChange(change)] });
  requestSync();
  await runSender();
  expect(usePreferencesStore.getState().layout).toBe('page');
  expect(api.post).toHaveBeenCalledTimes(1);
});
