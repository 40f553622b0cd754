import AsyncStorage from '@react-native-async-storage/async-storage';
import VERSION_1_ITEMS from '../../fixtures/phoneStorage.v1.json';

export { VERSION_1_ITEMS };
export const ACCOUNT_PREFIX = `rehal/${VERSION_1_ITEMS['rehal/device/user'].state.user.id}/`;

export function writeItems(itemsByKey) {
  const pairs = Object.entries(itemsByKey).map(([key, item]) => [key, JSON.stringify(item)]);
  return AsyncStorage.multiSet(pairs);
}
