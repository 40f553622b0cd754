import { APP_LANGUAGES, DEFAULT_LANGUAGE } from '../languages.js';

function createEdition(kind, isArabicScript, rows, column) {
  return { kind, isArabicScript, searchTexts: rows.map((row) => row[column]) };
}

/** `rows` are from `verse_search`, and `packRows` from the `translations` of `language`. */
export function createSearchIndex(rows, packRows = [], language = DEFAULT_LANGUAGE) {
  const isPackArabicScript = APP_LANGUAGES[language].direction === 'rtl';
  return {
    verseKeys: rows.map((row) => row.verse_key),
    editions: [
      createEdition('quran', true, rows, 'modern'),
      createEdition('quran', true, rows, 'uthmani'),
      createEdition('translation', isPackArabicScript, packRows, 'search_text'),
      createEdition('english', false, rows, 'translation'),
    ],
  };
}
