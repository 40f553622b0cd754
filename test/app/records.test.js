import '../../src/i18n';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  loadRecords,
  putRecords,
  saveValues,
  selectRecord,
  useRecordStore,
} from '../../src/store/records';
import { useToastStore } from '../../src/store/toast';

function getRecord(collection, key) {
  return selectRecord(useRecordStore.getState(), collection, key);
}

beforeEach(() => loadRecords('guest'));

test('restores a saved value after a restart', async () => {
  await saveValues('bookmarks', { 2: { verseKey: '2:255' } });
  await loadRecords('guest');
  expect(getRecord('bookmarks', '2').value).toEqual({ verseKey: '2:255' });
});

test("does not show the guest's records to an account", async () => {
  await saveValues('bookmarks', { 2: { verseKey: '2:255' } });
  await loadRecords('user-1');
  expect(getRecord('bookmarks', '2')).toBeUndefined();
});

test('writes only the partition that changed', async () => {
  await saveValues('items', { 'first/1': {}, 'second/1': {} });
  AsyncStorage.setItem.mockClear();
  await saveValues('items', { 'second/2': {} });
  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual([
    'rehal/guest/records/items/second',
  ]);
});

test('dates a change after the record that it replaces', async () => {
  const futureMs = Date.now() + 60_000;
  await putRecords('bookmarks', { 2: { value: { verseKey: '2:1' }, updatedAt: futureMs } });
  await saveValues('bookmarks', { 2: null });
  expect(getRecord('bookmarks', '2').updatedAt).toBeGreaterThan(futureMs);
});

test('reports a damaged partition and keeps the others', async () => {
  await saveValues('items', { 'first/1': {}, 'second/1': {} });
  await AsyncStorage.setItem('rehal/guest/records/items/first', '{"records":');
  await loadRecords('guest');
  expect(getRecord('items', 'second/1').value).toEqual({});
  expect(useToastStore.getState().toast.message).toMatch('could not be read');
});
