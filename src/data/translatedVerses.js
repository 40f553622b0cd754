import { getLanguagePackId } from '@rehal/domain/packs';
import { getSurahRange } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { usePackQuery } from './packDatabases';
import { createVerse, getRangeParameters, listVerseRows } from './verses';

const TRANSLATIONS_QUERY = `
  SELECT text AS translation, word_meanings FROM translations
  WHERE (surah, verse) BETWEEN (?, ?) AND (?, ?) ORDER BY surah, verse`;

/** Runs `readData({ database, packDatabase, language })` with the app language's pack. */
export function useLanguageQuery(queryKey, readData, options) {
  const { language } = useTranslation().i18n;
  return usePackQuery(
    getLanguagePackId(language),
    queryKey,
    (database, packDatabase) => readData({ database, packDatabase, language }),
    options,
  );
}

/** Returns rows for `createVerse`. They stay in English while `packDatabase` is null. */
export async function listTranslatedRows({ database, packDatabase, language }, range) {
  const rows = await listVerseRows(database, range);
  if (!packDatabase) return rows;
  const translations = await packDatabase.getRows(TRANSLATIONS_QUERY, getRangeParameters(range));
  return rows.map((row, index) => ({ ...row, ...translations[index], language }));
}

/**
 * Like `useVersesQuery`, in the app language where that is installed. `verse.translationLanguage`
 * and `word.meaningLanguage` name the language that was used.
 */
export function useTranslatedVersesQuery({ firstVerseKey, lastVerseKey = firstVerseKey }, options) {
  return useLanguageQuery(
    ['verses', firstVerseKey, lastVerseKey],
    async (sources) =>
      (await listTranslatedRows(sources, { firstVerseKey, lastVerseKey })).map(createVerse),
    options,
  );
}

/** Gives a surah's rows, for a list that calls `createVerse` on those that it displays. */
export function useSurahRowsQuery(surah) {
  return useLanguageQuery(['surahRows', surah], (sources) =>
    listTranslatedRows(sources, getSurahRange(surah)),
  );
}
