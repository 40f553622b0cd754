import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  DEVICE_SCOPE,
  getStorageKey,
  GUEST_SCOPE,
  listStoredKeys,
  readStoredItem,
  writeStoredItem,
} from './storage';

const FORMAT_VERSION = 1;

/** Returns the top-level items of `scope` by name. Records are nested, and have their own loader. */
async function readScopeItems(scope) {
  const prefix = getStorageKey(scope, '');
  const reads = (await listStoredKeys(prefix))
    .map((key) => key.slice(prefix.length))
    .filter((name) => !name.includes('/'))
    .map(async (name) => [name, await readStoredItem(getStorageKey(scope, name))]);
  return Object.fromEntries(await Promise.all(reads));
}

/**
 * The stores of one scope. A module is evaluated on first use, so its store can be created after
 * `loadScope`; it then starts from the item that was read for it.
 */
function createStoreGroup(initialScope) {
  const storesByName = new Map();
  let scope = initialScope;
  let itemsByName = {};

  function createStore(name, initialState) {
    const store = create(
      persist(() => initialState, {
        name: getStorageKey(scope, name),
        version: FORMAT_VERSION,
        storage: { getItem: () => itemsByName[name], setItem: writeStoredItem },
        // Starting from `initialState` drops the previous account's values.
        merge: (storedState) => ({ ...initialState, ...storedState }),
      }),
    );
    storesByName.set(name, store);
    return store;
  }

  async function loadScope(nextScope) {
    itemsByName = await readScopeItems(nextScope);
    scope = nextScope;
    for (const [name, store] of storesByName) {
      store.persist.setOptions({ name: getStorageKey(scope, name) });
      store.persist.rehydrate();
    }
  }

  function getStates() {
    const storedStates = Object.entries(itemsByName)
      .filter(([, item]) => item?.state)
      .map(([name, { state }]) => [name, state]);
    const currentStates = [...storesByName].map(([name, store]) => [name, store.getState()]);
    return Object.fromEntries([...storedStates, ...currentStates]);
  }

  return { createStore, loadScope, getStates };
}

const deviceStores = createStoreGroup(DEVICE_SCOPE);
const accountStores = createStoreGroup(GUEST_SCOPE);

/** A zustand store that is saved on the phone and shared by everyone who uses it. */
export function createDeviceStore(name, initialState) {
  return deviceStores.createStore(name, initialState);
}

/** A zustand store that is saved separately for the guest and for each account. */
export function createAccountStore(name, initialState) {
  return accountStores.createStore(name, initialState);
}

export function loadDeviceStores() {
  return deviceStores.loadScope(DEVICE_SCOPE);
}

export function loadAccountStores(scope) {
  return accountStores.loadScope(scope);
}

/** Returns the state of every device store and of the active account's stores, by name. */
export function getPersistedStates() {
  return { ...deviceStores.getStates(), ...accountStores.getStates() };
}
