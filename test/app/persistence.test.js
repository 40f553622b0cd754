import {
  createAccountStore,
  getPersistedStates,
  loadAccountStores,
} from '../../src/store/persistence';
import { getStorageKey, readStoredItem, writeStoredItem } from '../../src/store/storage';

async function loadAccountWithState(scope, name, state) {
  await writeStoredItem(getStorageKey(scope, name), { version: 1, state });
  await loadAccountStores(scope);
}

test('a store that is created after loading starts from its stored state', async () => {
  await loadAccountWithState('first', 'lateStore', { count: 3 });
  expect(createAccountStore('lateStore', { count: 0 }).getState()).toEqual({ count: 3 });
});

test('a store that is created after loading writes to the active account', async () => {
  await loadAccountStores('first');
  await createAccountStore('writtenStore', { count: 0 }).setState({ count: 1 });
  const { state } = await readStoredItem(getStorageKey('first', 'writtenStore'));
  expect(state).toEqual({ count: 1 });
});

test("another account does not see the previous account's state", async () => {
  const store = createAccountStore('switchedStore', { count: 0 });
  await loadAccountWithState('first', 'switchedStore', { count: 3 });
  await loadAccountStores('second');
  expect(store.getState()).toEqual({ count: 0 });
});

test('the persisted states include a store that has not been created', async () => {
  await loadAccountWithState('first', 'unusedStore', { count: 3 });
  expect(getPersistedStates().unusedStore).toEqual({ count: 3 });
});
