import { openBundledDatabase } from './bundledDatabases.js';

export const quranDatabase = await openBundledDatabase('quran.db');

/** Returns the `words` rows of a verse, in order. */
export function listWordRows(verseKey) {
  return quranDatabase.getRows(
    'SELECT * FROM words WHERE surah = ? AND verse = ? ORDER BY position',
    verseKey.split(':'),
  );
}

export const IS_INDOPAK_INSTALLED = (await listWordRows('1:1'))[0].text_indopak !== null;
export const INDOPAK_SKIP_REASON = 'the IndoPak text and font are not installed';
