import { chooseReciter, listReciters } from '@rehal/domain/playback/reciters';
import { useMemo } from 'react';
import { useCatalogStore, useDownloadStore } from '../../store/listen/library';
import { usePlaybackStore } from '../../store/listen/playback';
import { usePreferencesStore } from '../../store/preferences';
import { useDirection } from '../useDirection';

/** The reciters that the phone knows of. `useCatalogQuery` refreshes them. */
export function useReciters() {
  const catalog = useCatalogStore((state) => state.catalog);
  const downloads = useDownloadStore((state) => state.downloads);
  return useMemo(() => listReciters(catalog?.reciters ?? [], downloads), [catalog, downloads]);
}

export function usePreferredReciter() {
  const reciterId = usePreferencesStore((state) => state.reciterId);
  return chooseReciter(useReciters(), reciterId);
}

export function usePlayingReciter() {
  const reciterId = usePlaybackStore((state) => state.reciterId);
  return chooseReciter(useReciters(), reciterId);
}

/** Returns a function that gives a reciter's name in the script of the app language. */
export function useReciterNameFormatter() {
  const nameProperty = useDirection() === 'rtl' ? 'nameArabic' : 'name';
  return (reciter) => reciter[nameProperty];
}
