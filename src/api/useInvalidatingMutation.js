import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';

/**
 * A mutation that calls `sendRequest(api, variables)` and then refetches every query whose key
 * starts with one of `queryRoots`. It stays pending after a success until that data has arrived.
 */
export function useInvalidatingMutation(queryRoots, sendRequest) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidateQueries = () =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryRoots.includes(queryKey[0]),
    });

  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: invalidateQueries,
    onError(error) {
      // A conflict means that the screen shows obsolete data.
      if (error.status === 409) invalidateQueries();
    },
  });
}
