import { useQueryClient } from '@tanstack/react-query';
import { CONTENT_QUERY_ROOT } from '../data/useContentQuery';

/** The pull-to-refresh handler of a screen whose sections each have their own query. */
export function useRefreshActiveQueries() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey[0] !== CONTENT_QUERY_ROOT,
    });
}
