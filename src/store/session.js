import { create } from 'zustand';
import { createDeviceStore, loadAccountStores, loadDeviceStores } from './persistence';
import { loadRecords } from './records';
import {
  DEVICE_SCOPE,
  getStorageKey,
  GUEST_SCOPE,
  hasUnreadableItem,
  removeStoredItems,
} from './storage';

// `user` outlives an expired token, so the account's data and queued writes stay available.
export const useUserStore = createDeviceStore('user', { user: null });
// The token is saved in the keychain only.
export const useTokenStore = create(() => ({ token: null }));
// Sessions that were signed out but not yet revoked on the server. A hash cannot authenticate.
export const useRevocationStore = createDeviceStore('revocations', { tokenHashes: [] });

/** The directory for files that belong to one account. Signing out removes it. */
export function getAccountDirectory(user) {
  return `accounts/${user?.id ?? GUEST_SCOPE}`;
}

async function activateAccount(user, token) {
  const scope = user?.id ?? GUEST_SCOPE;
  // No request may pair one account's token with another account's queued writes.
  useTokenStore.setState({ token: null });
  await Promise.all([loadAccountStores(scope), loadRecords(scope)]);
  useUserStore.setState({ user });
  useTokenStore.setState({ token });
}

export async function restoreSession({ tokenStorage }) {
  const userKey = getStorageKey(DEVICE_SCOPE, 'user');
  // Continuing as a guest would remove the token. The error screen offers another attempt instead.
  if (hasUnreadableItem(userKey)) throw new Error(`storage item ${userKey} could not be read`);
  const { user } = useUserStore.getState();
  if (user) {
    // A stored user can lack `role`. The next reply to GET /me replaces this default.
    await activateAccount({ role: ['student'], ...user }, await tokenStorage.getToken());
  } else {
    // The iOS keychain survives an uninstall, so a token without a stored user is obsolete.
    await tokenStorage.removeToken();
    await activateAccount(null, null);
  }
}

let storedDataPromise = null;

/** Loads once per process, because a background task can start at the same time as the app. */
export function loadStoredData(services) {
  storedDataPromise ??= loadDeviceStores()
    .then(() => restoreSession(services))
    .catch((error) => {
      storedDataPromise = null;
      throw error;
    });
  return storedDataPromise;
}

export async function startSession({ tokenStorage }, { user, token }) {
  await tokenStorage.setToken(token);
  await activateAccount(user, token);
}

export async function expireSession({ tokenStorage }) {
  useTokenStore.setState({ token: null });
  await tokenStorage.removeToken();
}

/** Removes everything that the phone holds for the account and returns to the guest's data. */
async function endSession({ tokenStorage, files }) {
  const { user } = useUserStore.getState();
  useUserStore.setState({ user: null });
  await activateAccount(null, null);
  await tokenStorage.removeToken();
  await removeStoredItems(getStorageKey(user.id, ''));
  await files.removeDirectory(getAccountDirectory(user));
}

/** Works offline: the server is told as soon as it can be reached. */
export async function signOut(services) {
  const { token } = useTokenStore.getState();
  const newHashes = token ? [await services.identifiers.hashText(token)] : [];
  try {
    await endSession(services);
  } finally {
    useRevocationStore.setState(({ tokenHashes }) => ({
      tokenHashes: [...tokenHashes, ...newHashes],
    }));
  }
}
