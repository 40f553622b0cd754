import { formatVerseKey, formatWordKey, parseVerseKey } from '@rehal/domain/verseKeys';
import QURAN_DATABASE from '../../assets/generated/quran.db';
import { useContentQuery } from './useContentQuery';

export { QURAN_DATABASE };

const VERSES_QUERY = `
  SELECT surah, number AS verse, marker_uthmani, marker_indopak, quarter_mark, translation,
    page_number, juz, hizb
  FROM verses WHERE (surah, number) BETWEEN (?, ?) AND (?, ?) ORDER BY surah, number`;

const WORDS_QUERY = `
  SELECT * FROM words
  WHERE (surah, verse) BETWEEN (?, ?) AND (?, ?) ORDER BY surah, verse, position`;

function createVerse(row) {
  return {
    verseKey: formatVerseKey(row),
    surah: row.surah,
    verse: row.verse,
    marker: { uthmani: row.marker_uthmani, indopak: row.marker_indopak },
    quarterMark: row.quarter_mark,
    translation: row.translation,
    pageNumber: row.page_number,
    juz: row.juz,
    hizb: row.hizb,
    words: [],
  };
}

function createWord(row) {
  return {
    wordKey: formatWordKey(row),
    verseKey: formatVerseKey(row),
    position: row.position,
    text: { uthmani: row.text_uthmani, indopak: row.text_indopak },
    transliteration: row.transliteration,
    meaning: row.meaning,
    pageNumber: row.page_number,
    lineNumber: row.line_number,
    tajweedSegments: row.tajweed_segments,
  };
}

export function getVerseText(verse, script) {
  return verse.words.map((word) => word.text[script]).join(' ');
}

/** Returns the verses of an inclusive range, each with its words, in both scripts. */
export async function listVerses(database, { firstVerseKey, lastVerseKey }) {
  const first = parseVerseKey(firstVerseKey);
  const last = parseVerseKey(lastVerseKey);
  const bounds = [first.surah, first.verse, last.surah, last.verse];
  const [verseRows, wordRows] = await Promise.all([
    database.getRows(VERSES_QUERY, bounds),
    database.getRows(WORDS_QUERY, bounds),
  ]);
  const verses = verseRows.map(createVerse);
  const versesByKey = new Map(verses.map((verse) => [verse.verseKey, verse]));
  for (const word of wordRows.map(createWord)) versesByKey.get(word.verseKey).words.push(word);
  return verses;
}

export function useVersesQuery({ firstVerseKey, lastVerseKey = firstVerseKey }, options) {
  return useContentQuery(
    QURAN_DATABASE,
    ['verses', firstVerseKey, lastVerseKey],
    (database) => listVerses(database, { firstVerseKey, lastVerseKey }),
    options,
  );
}
