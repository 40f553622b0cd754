import { SECOND_MS } from '@rehal/domain/time';
import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from './ApiError';

const MAX_READ_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 600;
const STALE_TIME_MS = 10 * SECOND_MS;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // 'always' makes an offline request fail with a message instead of waiting silently.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retryDelay: RETRY_DELAY_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_READ_RETRY_COUNT && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
