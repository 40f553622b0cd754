import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { showToast } from './toast';

export const DEVICE_SCOPE = 'device';
export const GUEST_SCOPE = 'guest';

/** `scope` is DEVICE_SCOPE, GUEST_SCOPE or a user id. */
export function getStorageKey(scope, name) {
  return `rehal/${scope}/${name}`;
}

/** Returns null for an absent item. A damaged item is reported and affects no other item. */
export async function readStoredItem(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch {
    showToast(t('errors:storage_damaged'));
    return null;
  }
}

export async function writeStoredItem(key, value) {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch {
    showToast(t('errors:storage_full'));
  }
}

export async function listStoredKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeStoredScope(scope) {
  await AsyncStorage.multiRemove(await listStoredKeys(getStorageKey(scope, '')));
}
