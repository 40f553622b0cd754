import { ApiError, NETWORK_ERROR_CODE } from '../../../src/api/ApiError';
import { sendAccountRequests } from '../../../src/api/sendAccountRequests';
import { loadDeviceStores } from '../../../src/store/persistence';
import { restoreSession, startSession } from '../../../src/store/session';
import { useSyncProgressStore, useSyncRequestStore } from '../../../src/store/sync';
import { createFakeServices } from './fakeServices';

const EMPTY_REPLY = { cursor: 1, changes: [], hasMore: false, rejections: [], databaseId: 1 };

export const NETWORK_ERROR = new ApiError({ code: NETWORK_ERROR_CODE });
export const services = createFakeServices();

export function signIn(userId = 'user-1') {
  return startSession(services, { user: { id: userId }, token: `token-${userId}` });
}

export function createRemoteChange(change) {
  return { updatedAt: new Date().toISOString(), ...change };
}

/** Loads every store from empty storage, and returns a sender with a mock API client. */
export async function startAsGuest() {
  await loadDeviceStores();
  await restoreSession(services);
  useSyncProgressStore.setState({ error: null });
  useSyncRequestStore.setState({ isRequested: false });
  const api = { post: jest.fn().mockResolvedValue(EMPTY_REPLY) };
  return {
    api,
    runSender: () => sendAccountRequests({ api }),
    mockReply: (reply, runDuringRequest) =>
      api.post.mockImplementationOnce(async () => {
        await runDuringRequest?.();
        return { ...EMPTY_REPLY, ...reply };
      }),
  };
}
