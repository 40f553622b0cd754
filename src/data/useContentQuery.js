import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';

/** Queries under this key hold no account data, so they survive signing in and out. */
export const CONTENT_QUERY_ROOT = 'content';

/** Returns an async function that gives the bundled database, which is opened once. */
export function useDatabaseOpener(databaseAsset) {
  const { databases } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      queryClient.ensureQueryData({
        queryKey: [CONTENT_QUERY_ROOT, 'database', databaseAsset],
        queryFn: () => databases.openBundledDatabase(databaseAsset),
        gcTime: Infinity,
      }),
    [databaseAsset, databases, queryClient],
  );
}

/** Runs `readData(database)` on a bundled database. Its content never changes at run time. */
export function useContentQuery(databaseAsset, queryKey, readData, options) {
  const openDatabase = useDatabaseOpener(databaseAsset);
  return useQuery({
    queryKey: [CONTENT_QUERY_ROOT, ...queryKey],
    queryFn: async () => readData(await openDatabase()),
    staleTime: Infinity,
    structuralSharing: false,
    ...options,
  });
}
