import AsyncStorage from '@react-native-async-storage/async-storage';
import { repairItem } from './repairItem';
import { showTranslatedToast } from './toast';

export const DEVICE_SCOPE = 'device';
export const GUEST_SCOPE = 'guest';

// An item whose read failed may be intact, so nothing overwrites it until a read succeeds.
const unreadableKeys = new Set();

/** `scope` is DEVICE_SCOPE, GUEST_SCOPE or a user id. */
export function getStorageKey(scope, name) {
  return `rehal/${scope}/${name}`;
}

function getItemName(key) {
  return key.split('/').slice(2).join('/');
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Saving the repair reports the damage only once. If that fails, the next start repairs it again. */
function saveRepairedItem(key, item) {
  const write = item
    ? AsyncStorage.setItem(key, JSON.stringify(item))
    : AsyncStorage.removeItem(key);
  return write.catch(() => {});
}

async function readAndRepairItem(key) {
  const text = await AsyncStorage.getItem(key);
  unreadableKeys.delete(key);
  if (text === null) return { item: null, isDamaged: false };
  const storedItem = parseJson(text);
  const item = repairItem(getItemName(key), storedItem);
  const isDamaged = item === null || item !== storedItem;
  if (isDamaged) await saveRepairedItem(key, item);
  return { item, isDamaged };
}

/**
 * Returns null for an absent or unreadable item, and the valid parts of a damaged one. A loss is
 * reported to the user and to `onDamage`, and affects no other item.
 */
export async function readStoredItem(key, onDamage) {
  const { item, isDamaged } = await readAndRepairItem(key).catch(() => {
    unreadableKeys.add(key);
    return { item: null, isDamaged: true };
  });
  if (isDamaged) {
    showTranslatedToast('errors:storage_damaged');
    onDamage?.();
  }
  return item;
}

export function hasUnreadableItem(prefix) {
  return [...unreadableKeys].some((key) => key.startsWith(prefix));
}

/** Returns whether the item was saved. A failure is reported. */
export async function writeStoredItem(key, value) {
  if (unreadableKeys.has(key)) {
    showTranslatedToast('errors:storage_unreadable');
    return false;
  }
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    showTranslatedToast('errors:storage_full');
    return false;
  }
}

export async function listStoredKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeStoredItems(prefix) {
  const keys = await listStoredKeys(prefix);
  await AsyncStorage.multiRemove(keys);
  for (const key of keys) unreadableKeys.delete(key);
}
