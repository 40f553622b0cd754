import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { formatVerseKey, formatWordKey, parseVerseKey } from '@rehal/domain/verseKeys';
import QURAN_DATABASE from '../../assets/generated/quran.db';
import { useContentQuery } from './useContentQuery';

export { QURAN_DATABASE };

// A verse's words arrive as one JSON string, so a long surah is parsed only as it is displayed.
const VERSE_ROWS_QUERY = `
  SELECT surah, number AS verse, marker_uthmani, marker_indopak, quarter_mark, translation,
    page_number, juz, hizb,
    (SELECT max(position) FROM words w WHERE w.surah = v.surah AND w.verse = v.number) AS word_count,
    (SELECT json_group_array(json_array(
        position, text_uthmani, text_indopak, transliteration, meaning, line_number, tajweed_segments
      )) FROM words w WHERE w.surah = v.surah AND w.verse = v.number) AS words
  FROM verses v WHERE (surah, number) BETWEEN (?, ?) AND (?, ?) ORDER BY surah, number`;

/** Returns the four parameters of `(surah, verse) BETWEEN (?, ?) AND (?, ?)`. */
export function getRangeParameters({ firstVerseKey, lastVerseKey }) {
  const first = parseVerseKey(firstVerseKey);
  const last = parseVerseKey(lastVerseKey);
  return [first.surah, first.verse, last.surah, last.verse];
}

export function listVerseRows(database, range) {
  return database.getRows(VERSE_ROWS_QUERY, getRangeParameters(range));
}

function createWords(row) {
  const verseKey = formatVerseKey(row);
  const translatedMeanings = JSON.parse(row.word_meanings ?? '[]');
  return JSON.parse(row.words).map((values) => {
    const [position, uthmani, indopak, transliteration, meaning, lineNumber, tajweedSegments] =
      values;
    const translatedMeaning = translatedMeanings[position - 1];
    return {
      wordKey: formatWordKey({ surah: row.surah, verse: row.verse, position }),
      verseKey,
      position,
      text: { uthmani, indopak },
      transliteration,
      meaning: translatedMeaning || meaning,
      meaningLanguage: translatedMeaning ? row.language : DEFAULT_LANGUAGE,
      pageNumber: row.page_number,
      lineNumber,
      tajweedSegments,
    };
  });
}

/** `row` is from `listVerseRows`. A language pack adds `language` and `word_meanings` to it. */
export function createVerse(row) {
  return {
    verseKey: formatVerseKey(row),
    surah: row.surah,
    verse: row.verse,
    marker: { uthmani: row.marker_uthmani, indopak: row.marker_indopak },
    quarterMark: row.quarter_mark,
    translation: row.translation,
    translationLanguage: row.language ?? DEFAULT_LANGUAGE,
    pageNumber: row.page_number,
    juz: row.juz,
    hizb: row.hizb,
    words: createWords(row),
  };
}

export function getVerseText(verse, script) {
  return verse.words.map((word) => word.text[script]).join(' ');
}

/** Returns the verses of an inclusive range, each with its words, in both scripts. */
export async function listVerses(database, range) {
  return (await listVerseRows(database, range)).map(createVerse);
}

export function useVersesQuery({ firstVerseKey, lastVerseKey = firstVerseKey }, options) {
  return useContentQuery(
    QURAN_DATABASE,
    ['verses', firstVerseKey, lastVerseKey],
    (database) => listVerses(database, { firstVerseKey, lastVerseKey }),
    options,
  );
}
