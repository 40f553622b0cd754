import { normalizeVerseText } from '@rehal/domain/search/verseSearch';
import { readTranslation } from '../quran/translations.js';
import { readUthmaniVerses } from '../quran/uthmaniText.js';
import { listSources } from '../sources.js';
import { insertRows } from '../sqliteFiles.js';
import { parseCompressedJson } from './compressedJson.js';

const SCHEMA = `
  CREATE TABLE translations (
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    text TEXT NOT NULL,
    search_text TEXT NOT NULL,
    word_meanings TEXT,
    PRIMARY KEY (surah, verse)
  );
`;

// The sources divide the words of these verses differently, so they keep their English meanings.
const MISALIGNED_VERSE_KEYS = ['2:181', '8:6', '13:37'];

async function readWordMeanings(language, readSource) {
  const source = listSources('word_meanings').find((file) => file.language === language);
  const contents = source && (await readSource(source));
  return contents ? parseCompressedJson(contents) : null;
}

function listVerseMeanings(meaningsByVerseKey, { verseKey, words }) {
  if (MISALIGNED_VERSE_KEYS.includes(verseKey)) return [];
  // Some sources end each list with the verse number.
  return meaningsByVerseKey[verseKey].slice(0, words.length).map((meaning) => meaning.trim());
}

export async function writeLanguageTable(database, language, readSource) {
  const texts = readTranslation(language);
  const meaningsByVerseKey = await readWordMeanings(language, readSource);
  const rows = readUthmaniVerses().map((verse, index) => ({
    surah: verse.surah,
    verse: verse.verse,
    text: texts[index],
    search_text: normalizeVerseText(texts[index]),
    word_meanings:
      meaningsByVerseKey && JSON.stringify(listVerseMeanings(meaningsByVerseKey, verse)),
  }));
  database.run(SCHEMA);
  insertRows(database, 'translations', rows);
}
