import { HOUR_MS, MINUTE_MS } from '@rehal/domain/time';
import { parseWordKey } from '@rehal/domain/verseKeys';
import { useQuery } from '@tanstack/react-query';
import { CONTENT_QUERY_ROOT } from '../data/useContentQuery';
import { useServices } from '../services/ServicesContext';
import { useCatalogStore } from '../store/listen/library';

const CATALOG_STALE_TIME_MS = 5 * MINUTE_MS;

export function getCatalogQueryOptions(api) {
  return {
    queryKey: [CONTENT_QUERY_ROOT, 'audioCatalog'],
    staleTime: CATALOG_STALE_TIME_MS,
    async queryFn() {
      const catalog = await api.get('/audio/catalog');
      useCatalogStore.setState({ catalog });
      return catalog;
    },
  };
}

export function getRecitationQueryOptions(api, { reciter, surah }) {
  return {
    queryKey: [CONTENT_QUERY_ROOT, 'recitation', reciter.id, surah],
    staleTime: HOUR_MS,
    structuralSharing: false,
    queryFn: async () => (await api.get(`/audio/recitations/${reciter.id}/${surah}`)).recitation,
  };
}

export function getRecordingUrl(api, { reciter, surah }) {
  return `${api.serverUrl}/api/audio/recitations/${reciter.id}/${surah}.mp3`;
}

export function getWordClipUrl(api, wordKey) {
  const { surah, verse, position } = parseWordKey(wordKey);
  return `${api.serverUrl}/api/audio/words/${surah}/${verse}/${position}.mp3`;
}

export function useCatalogQuery() {
  return useQuery(getCatalogQueryOptions(useServices().api));
}
