import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  DEVICE_SCOPE,
  getStorageKey,
  GUEST_SCOPE,
  readStoredItem,
  writeStoredItem,
} from './storage';

const FORMAT_VERSION = 1;
const deviceStores = new Map();
const accountStores = new Map();

function createPersistedStore(storageKey, initialState) {
  return create(
    persist(() => initialState, {
      name: storageKey,
      version: FORMAT_VERSION,
      storage: { getItem: readStoredItem, setItem: writeStoredItem },
      // Starting from `initialState` drops the previous account's values.
      merge: (storedState) => ({ ...initialState, ...storedState }),
      skipHydration: true,
    }),
  );
}

/** A zustand store that is saved on the phone and shared by everyone who uses it. */
export function createDeviceStore(name, initialState) {
  deviceStores.set(name, createPersistedStore(getStorageKey(DEVICE_SCOPE, name), initialState));
  return deviceStores.get(name);
}

/** A zustand store that is saved separately for the guest and for each account. */
export function createAccountStore(name, initialState) {
  accountStores.set(name, createPersistedStore(getStorageKey(GUEST_SCOPE, name), initialState));
  return accountStores.get(name);
}

async function loadStores(stores, scope) {
  const loads = [...stores].map(([name, store]) => {
    store.persist.setOptions({ name: getStorageKey(scope, name) });
    return store.persist.rehydrate();
  });
  await Promise.all(loads);
}

export function loadDeviceStores() {
  return loadStores(deviceStores, DEVICE_SCOPE);
}

export function loadAccountStores(scope) {
  return loadStores(accountStores, scope);
}

/** Returns the state of every device store and of the active account's stores, by name. */
export function getPersistedStates() {
  const stores = [...deviceStores, ...accountStores];
  return Object.fromEntries(stores.map(([name, store]) => [name, store.getState()]));
}
