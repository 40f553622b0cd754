import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'rehal.sessionToken';
// The app can start in the background, while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  // Android rejects at every start once its keystore cannot decrypt the value. Signing in replaces it.
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
