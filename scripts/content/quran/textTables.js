import { formatWordKey } from '@rehal/domain/verseKeys';
import { getAyahMeta } from 'quran-meta/hafs';
import { insertRows } from '../sqliteFiles.js';
import { readSurahs } from './surahs.js';
import { readTranslation } from './translations.js';
import { transliterateWord } from './transliteration.js';
import { readWordData } from './wordData.js';

const SCHEMA = `
  CREATE TABLE surahs (
    number INTEGER PRIMARY KEY,
    name_arabic TEXT NOT NULL,
    name_translit TEXT NOT NULL,
    verse_count INTEGER NOT NULL,
    revelation TEXT NOT NULL
  );
  CREATE TABLE verses (
    surah INTEGER NOT NULL,
    number INTEGER NOT NULL,
    marker_uthmani TEXT NOT NULL,
    marker_indopak TEXT,
    quarter_mark TEXT,
    translation TEXT NOT NULL,
    page_number INTEGER NOT NULL,
    juz INTEGER NOT NULL,
    hizb INTEGER NOT NULL,
    PRIMARY KEY (surah, number)
  );
  CREATE TABLE words (
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    position INTEGER NOT NULL,
    text_uthmani TEXT NOT NULL,
    text_indopak TEXT,
    transliteration TEXT NOT NULL,
    meaning TEXT NOT NULL,
    page_number INTEGER NOT NULL,
    line_number INTEGER NOT NULL,
    PRIMARY KEY (surah, verse, position)
  ) WITHOUT ROWID;
`;

// The Uthmani font draws Arabic-Indic digits as the ornamented verse marker.
const MARKER_FORMAT = new Intl.NumberFormat('ar-u-nu-arab');

function createSurahRows() {
  return readSurahs().map((surah) => ({
    number: surah.number,
    name_arabic: surah.nameArabic,
    name_translit: surah.nameTranslit,
    verse_count: surah.verseCount,
    revelation: surah.revelation,
  }));
}

function createVerseRows({ uthmaniVerses, indoPakVerses }, wordData) {
  const translations = readTranslation('en');
  return uthmaniVerses.map(({ surah, verse, quarterMark }, verseIndex) => {
    const { juz, hizbId } = getAyahMeta(verseIndex + 1);
    return {
      surah,
      number: verse,
      marker_uthmani: MARKER_FORMAT.format(verse),
      marker_indopak: indoPakVerses?.[verseIndex].marker,
      quarter_mark: quarterMark,
      translation: translations[verseIndex],
      page_number: wordData.get(formatWordKey({ surah, verse, position: 1 })).pageNumber,
      juz,
      hizb: hizbId,
    };
  });
}

function createWordRows({ uthmaniVerses, indoPakVerses }, wordData) {
  return uthmaniVerses.flatMap(({ surah, verse, words }, verseIndex) =>
    words.map((text, wordIndex) => {
      const location = { surah, verse, position: wordIndex + 1 };
      const wordKey = formatWordKey(location);
      const word = wordData.get(wordKey);
      return {
        ...location,
        text_uthmani: text,
        text_indopak: indoPakVerses?.[verseIndex].words[wordIndex],
        transliteration: transliterateWord(text, wordKey),
        meaning: word.meaning,
        page_number: word.pageNumber,
        line_number: word.lineNumber,
      };
    }),
  );
}

/** `texts.indoPakVerses` is null when its source is not available. */
export function writeTextTables(database, texts) {
  const wordData = readWordData();
  database.run(SCHEMA);
  insertRows(database, 'surahs', createSurahRows());
  insertRows(database, 'verses', createVerseRows(texts, wordData));
  insertRows(database, 'words', createWordRows(texts, wordData));
}
