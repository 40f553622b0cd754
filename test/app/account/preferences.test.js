import { mirrorPreferences } from '../../../src/store/preferenceRecords';
import { updatePreferences, usePreferencesStore } from '../../../src/store/preferences';
import { readStoredEntries, useRecordStore } from '../../../src/store/records';
import { requestSync, selectUnsentEntries } from '../../../src/store/sync';
import { createRemoteChange, signIn, startAsGuest } from '../support/accountContext';

let api, runSender, mockReply, stopMirroring;

function listUnsentEntries() {
  return selectUnsentEntries(useRecordStore.getState());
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

test('a reader preference is queued, and the theme is not', async () => {
  await signIn();
  updatePreferences({ fontSize: 40, theme: 'night' });
  expect(listUnsentEntries()).toMatchObject([{ key: 'fontSize', value: { fontSize: 40 } }]);
});

test('a choice made before signing in is queued with the earliest time', async () => {
  updatePreferences({ script: 'indopak' });
  await signIn();
  expect(listUnsentEntries()).toMatchObject([{ value: { script: 'indopak' }, updatedAt: 0 }]);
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
