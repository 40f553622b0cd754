// `context` is the app's services with its `queryClient`.
import { findDownloadedReciter, findReciterOfSurah } from '@rehal/domain/playback/reciters';
import { getCatalogQueryOptions, getRecitationQueryOptions, getRecordingUrl } from '../api/audio';
import { getReciters, unregisterDownload, useCatalogStore } from '../store/listen/library';
import { usePreferencesStore } from '../store/preferences';
import { AUDIO_OFFLINE_CODE, createAudioError, RECITATION_MISSING_CODE } from './audioErrors';
import { readRecitationFiles } from './recitationFiles';

async function assertOnline(network) {
  if (!(await network.isOnline())) throw createAudioError(AUDIO_OFFLINE_CODE, 'phone is offline');
}

async function fetchWhenOnline({ network, queryClient }, queryOptions) {
  await assertOnline(network);
  // React Query holds a retry until the app is in the foreground, which would stall the player.
  return queryClient.fetchQuery({ ...queryOptions, retry: false });
}

/** `item` is `{ reciter, surah }`. */
export function fetchRecitation(context, item, queryOptions) {
  return fetchWhenOnline(context, {
    ...getRecitationQueryOptions(context.api, item),
    ...queryOptions,
  });
}

/** Returns `selectReciter(reciters)`. The server is asked only when that reciter lacks `surah`. */
export async function requireReciter(context, surah, selectReciter) {
  if (!selectReciter(getReciters())?.surahs[surah]) {
    await fetchWhenOnline(context, getCatalogQueryOptions(context.api));
  }
  const reciter = selectReciter(getReciters());
  if (reciter?.surahs[surah]) return reciter;
  throw createAudioError(RECITATION_MISSING_CODE, `no recitation of surah ${surah}`);
}

/**
 * Returns `{ uri, readTimings }`, from the phone when `item` is downloaded. `readTimings()` resolves
 * to `{ surah, timings }`, and can run while a player loads `uri`.
 */
export async function locateRecitation(context, item) {
  if (item.reciter.surahs[item.surah].isDownloaded) {
    const savedRecitation = await readRecitationFiles(context.files, item);
    if (savedRecitation) {
      return { uri: savedRecitation.uri, readTimings: async () => savedRecitation };
    }
    unregisterDownload(item);
  }
  await assertOnline(context.network);
  return {
    uri: getRecordingUrl(context.api, item),
    readTimings: () => fetchRecitation(context, item),
  };
}

/** Returns `{ surah, timings, uri }`. */
async function openRecitation(context, item) {
  const { uri, readTimings } = await locateRecitation(context, item);
  return { ...(await readTimings()), uri };
}

/** Opens `surah` by any reciter. A download by another reciter replaces a stream that fails. */
export async function openAnyRecitation(context, surah) {
  const { reciterId } = usePreferencesStore.getState();
  const reciter = await requireReciter(context, surah, (reciters) =>
    findReciterOfSurah(reciters, surah, reciterId),
  );
  try {
    return await openRecitation(context, { reciter, surah });
  } catch (error) {
    const downloadedReciter = findDownloadedReciter(getReciters(), surah);
    if (!downloadedReciter) throw error;
    return openRecitation(context, { reciter: downloadedReciter, surah });
  }
}

/** Word clips are never downloaded, so an offline phone has none. */
export async function hasWordClips({ api, network, queryClient }, surah) {
  if (!(await network.isOnline())) return false;
  const refresh = queryClient.prefetchQuery({ ...getCatalogQueryOptions(api), retry: false });
  if (!useCatalogStore.getState().catalog) await refresh;
  return useCatalogStore.getState().catalog?.wordClipSurahs.includes(surah) ?? false;
}
