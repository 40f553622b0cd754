import { QueryClient } from '@tanstack/react-query';
import { createApiClient } from '../../src/api/client';
import { sendQueuedWrites } from '../../src/api/sendQueuedWrites';
import { startSession } from '../../src/store/session';
import { enqueueWrite, useWriteQueueStore } from '../../src/store/writeQueue';
import { createFakeServices } from './support/fakeServices';

const services = createFakeServices();
const clients = { api: createApiClient(services), queryClient: new QueryClient() };

/** Replies with each status in turn, then as an unreachable server. */
function mockResponses(...statuses) {
  globalThis.fetch = jest.fn().mockRejectedValue(new Error('fetch failed'));
  for (const status of statuses) {
    const response = {
      status,
      ok: status < 400,
      headers: new Map(),
      json: async () => ({ error: {} }),
    };
    fetch.mockResolvedValueOnce(response);
  }
}

function listQueuedIds() {
  return useWriteQueueStore.getState().writes.map(({ id }) => id);
}

beforeEach(async () => {
  await startSession(services, { user: { id: 'user-1' }, token: 'token-1' });
  enqueueWrite({ id: 'first', method: 'PUT', path: '/first' });
  enqueueWrite({ id: 'second', method: 'PUT', path: '/second' });
});

test('sends each write once, in order', async () => {
  mockResponses(204, 204);
  await sendQueuedWrites(clients);
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://rehal.example/api/first',
    'https://rehal.example/api/second',
  ]);
});

test('keeps the unsent writes when the server becomes unreachable', async () => {
  mockResponses(204);
  await sendQueuedWrites(clients);
  expect(listQueuedIds()).toEqual(['second']);
});

test('continues after a rejected write', async () => {
  mockResponses(400, 204);
  await sendQueuedWrites(clients);
  expect(listQueuedIds()).toEqual([]);
});

test('keeps the writes of an expired session for the same account', async () => {
  mockResponses(401);
  await sendQueuedWrites(clients);
  await startSession(services, { user: { id: 'user-1' }, token: 'token-2' });
  expect(listQueuedIds()).toEqual(['first', 'second']);
});

test("does not give one account's writes to another", async () => {
  await startSession(services, { user: { id: 'user-2' }, token: 'token-2' });
  expect(listQueuedIds()).toEqual([]);
});
