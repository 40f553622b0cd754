import { searchLocations } from '@rehal/domain/search/locationSearch';
import { createSearchIndex } from '@rehal/domain/search/searchIndex';
import { getSurahRange } from '@rehal/domain/verseKeys';
import { useMemo } from 'react';
import SEARCH_DATABASE from '../../assets/generated/search.db';
import { getDivisionRange } from './divisions';
import { useLanguageQuery } from './translatedVerses';
import { useContentQuery } from './useContentQuery';

const SURAH_NAMES_QUERY = 'SELECT surah, name_key AS nameKey FROM surah_names';
const BUNDLED_TEXTS_QUERY = 'SELECT * FROM verse_search';
const PACK_TEXTS_QUERY = 'SELECT search_text FROM translations ORDER BY surah, verse';

/** Returns the surahs, verses, juz and pages that `queryText` names. */
export function useLocationSearch(queryText) {
  const { data: surahNames } = useContentQuery(SEARCH_DATABASE, ['surahNames'], (database) =>
    database.getRows(SURAH_NAMES_QUERY),
  );
  return useMemo(() => searchLocations(queryText, surahNames ?? []), [queryText, surahNames]);
}

export function getLocationVerseKey({ kind, number, verseKey }) {
  if (kind === 'verse') return verseKey;
  return (kind === 'surah' ? getSurahRange(number) : getDivisionRange(kind, number)).firstVerseKey;
}

async function readSearchIndex({ database, packDatabase, language }) {
  const rows = await database.getRows(BUNDLED_TEXTS_QUERY);
  const packRows = (await packDatabase?.getRows(PACK_TEXTS_QUERY)) ?? [];
  return createSearchIndex(rows, packRows, language);
}

/** Gives `{ verseKeys, editions }` for `searchVerses`. It leaves memory with the search screen. */
export function useSearchIndexQuery() {
  return useLanguageQuery(['searchIndex'], readSearchIndex, {
    databaseAsset: SEARCH_DATABASE,
    gcTime: 0,
  });
}
