import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useWriteQueueSender } from '../../src/hooks/useWriteQueueSender';
import { ServicesContext } from '../../src/services/ServicesContext';
import { startSession } from '../../src/store/session';
import { useSyncRequestStore } from '../../src/store/sync';
import { enqueueWrite } from '../../src/store/writeQueue';
import { createFakeServices } from './support/fakeServices';

function renderSender(services) {
  const queryClient = new QueryClient();
  renderHook(useWriteQueueSender, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
}

test('a sync in progress does not delay a write', async () => {
  const api = { post: jest.fn(() => new Promise(() => {})), sendRequest: jest.fn() };
  await startSession(createFakeServices(), { user: { id: 'user-1' }, token: 'token-1' });
  useSyncRequestStore.setState({ isRequested: true });
  renderSender({ api });
  await waitFor(() => expect(api.post).toHaveBeenCalled());

  enqueueWrite({ id: 'correction' });
  expect(api.sendRequest).toHaveBeenCalledWith({ id: 'correction' });
});
