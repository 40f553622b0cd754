import { ApiError, NETWORK_ERROR_CODE } from '../../src/api/ApiError';
import { createQueryClient } from '../../src/api/queryClient';

async function countAttempts(error) {
  const queryFn = jest.fn().mockRejectedValue(error);
  await createQueryClient().prefetchQuery({
    queryKey: ['tutors'],
    queryFn,
    retryDelay: 0,
    gcTime: Infinity,
  });
  return queryFn.mock.calls.length;
}

test('retries a read twice when the server is unreachable', async () => {
  expect(await countAttempts(new ApiError({ code: NETWORK_ERROR_CODE }))).toBe(3);
});

test('does not retry a read that the server refused', async () => {
  expect(await countAttempts(new ApiError({ status: 404, code: 'not_found' }))).toBe(1);
});
