import { listRecitations } from '@rehal/domain/playback/reciters';
import { parseVerseKey, SURAH_NUMBERS } from '@rehal/domain/verseKeys';
import { useMemo } from 'react';
import { useLocationSearch } from '../../data/search';
import { usePreferredReciter, useReciters } from './useReciters';

export const OTHER_RECITERS_HEADING = { surah: null };

function listLocationSurahs({ kind, number, verseKey }) {
  if (kind === 'surah') return [number];
  return kind === 'verse' ? [parseVerseKey(verseKey).surah] : [];
}

/** The preferred reciter's surahs that match `queryText`, then those that only others have. */
export function useRecitationRows(queryText) {
  const reciters = useReciters();
  const preferredId = usePreferredReciter()?.id;
  const locations = useLocationSearch(queryText);
  const isSearching = queryText.trim() !== '';

  return useMemo(() => {
    const surahs = isSearching ? locations.flatMap(listLocationSurahs) : SURAH_NUMBERS;
    const rows = listRecitations(reciters, [...new Set(surahs)], preferredId).map((item) => ({
      ...item,
      isSubstitute: item.reciter.id !== preferredId,
    }));
    const ownRows = rows.filter(({ isSubstitute }) => !isSubstitute);
    const otherRows = rows.filter(({ isSubstitute }) => isSubstitute);
    return otherRows.length > 0 ? [...ownRows, OTHER_RECITERS_HEADING, ...otherRows] : ownRows;
  }, [reciters, preferredId, locations, isSearching]);
}
