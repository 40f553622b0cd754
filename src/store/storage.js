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

/** Returns whether the item was saved. A failure is reported. */
export async function writeStoredItem(key, value) {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    showToast(t('errors:storage_full'));
    return false;
  }
}

export async function listStoredKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeStoredItems(prefix) {
  await AsyncStorage.multiRemove(await listStoredKeys(prefix));
}
