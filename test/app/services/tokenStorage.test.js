import { tokenStorage } from '../../../src/services/tokenStorage';
import { restoreSession, useTokenStore, useUserStore } from '../../../src/store/session';

// A locked iPhone: it reads only the items that were saved as available after the first unlock.
// The library's own JavaScript, which validates keys, runs unmocked.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    setValueWithKeyAsync: async (value, key, options) => items.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => items.delete(key),
    async getValueWithKeyAsync(key) {
      if (!items.has(key)) return null;
      const { value, keychainAccessible } = items.get(key);
      if (keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) return value;
      throw new Error('User interaction is not allowed');
    },
  };
});

beforeEach(() => tokenStorage.setToken('token-1'));

test('restores the token while the phone is locked', async () => {
  useUserStore.setState({ user: { id: 'user-1' } });
  await restoreSession({ tokenStorage });
  expect(useTokenStore.getState().token).toBe('token-1');
});

test('starts with an expired session when the keystore cannot decrypt the token', async () => {
  const nativeModule = jest.requireMock('expo-secure-store/build/ExpoSecureStore');
  jest
    .spyOn(nativeModule, 'getValueWithKeyAsync')
    .mockRejectedValueOnce(new Error('Could not decrypt'));
  useUserStore.setState({ user: { id: 'user-1' } });
  await restoreSession({ tokenStorage });
  expect(useTokenStore.getState().token).toBeNull();
});

test('removes a token that survived an uninstall', async () => {
  useUserStore.setState({ user: null });
  await restoreSession({ tokenStorage });
  expect(await tokenStorage.getToken()).toBeNull();
});
