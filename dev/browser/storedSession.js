export const TOKEN_STORAGE_KEY = 'keychain/sessionToken';

/** Returns the localStorage items with which the preview starts signed in. */
export function getSessionStorageItems({ user, token }) {
  return {
    [TOKEN_STORAGE_KEY]: token,
    'rehal/device/user': JSON.stringify({ version: 1, state: { user } }),
  };
}
