import { partialMatchKey, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { getPackPath, setInstalledPack, useInstalledPacksStore } from '../store/packs';
import { CONTENT_QUERY_ROOT, useContentQuery } from './useContentQuery';
import { QURAN_DATABASE } from './verses';

function getDatabaseQueryKey(packId) {
  return [CONTENT_QUERY_ROOT, 'packDatabase', packId];
}

/** Returns null when the file has gone, as it can after a restore from a backup. */
async function openPackDatabase({ databases, files }, queryClient, packId) {
  const queryKey = getDatabaseQueryKey(packId);
  if (!queryClient.getQueryData(queryKey) && !(await files.findFile(getPackPath(packId)))) {
    setInstalledPack(packId, null);
    return null;
  }
  const queryFn = () => databases.openDatabaseFile(getPackPath(packId));
  return queryClient.ensureQueryData({ queryKey, queryFn, gcTime: Infinity });
}

/**
 * Runs `readData(database, packDatabase)`. `database` is the bundled `databaseAsset`, and
 * `packDatabase` is null until it is installed.
 */
export function usePackQuery(
  packId,
  queryKey,
  readData,
  { databaseAsset = QURAN_DATABASE, ...options } = {},
) {
  const services = useServices();
  const queryClient = useQueryClient();
  const isInstalled = useInstalledPacksStore((packs) => Boolean(packs[packId]));

  // What is on screen stays there while it is read again from a pack that was just installed.
  function keepPreviousData(previousData, previousQuery) {
    const keyPrefix = [CONTENT_QUERY_ROOT, packId, ...queryKey];
    return partialMatchKey(previousQuery?.queryKey, keyPrefix) ? previousData : undefined;
  }

  return useContentQuery(
    databaseAsset,
    [packId, ...queryKey, isInstalled],
    async (database) =>
      readData(
        database,
        isInstalled ? await openPackDatabase(services, queryClient, packId) : null,
      ),
    { placeholderData: keepPreviousData, ...options },
  );
}

export function usePackRemover() {
  const { files } = useServices();
  const queryClient = useQueryClient();
  return async function removePack(packId) {
    const queryKey = getDatabaseQueryKey(packId);
    const database = queryClient.getQueryData(queryKey);
    setInstalledPack(packId, null);
    queryClient.removeQueries({ queryKey });
    await database?.closeDatabase();
    await files.removeFile(getPackPath(packId));
  };
}
