import { useContentQuery } from './useContentQuery';
import { getRangeParameters, QURAN_DATABASE } from './verses';

const WORD_COUNT_QUERY =
  'SELECT count(*) AS word_count FROM words WHERE (surah, verse) BETWEEN (?, ?) AND (?, ?)';

async function countWords(database, range) {
  const [row] = await database.getRows(WORD_COUNT_QUERY, getRangeParameters(range));
  return row.word_count;
}

/** `data` has the number of words in each of the verse ranges `ranges`. */
export function useWordCountsQuery(ranges) {
  return useContentQuery(QURAN_DATABASE, ['wordCounts', ranges], (database) =>
    Promise.all(ranges.map((range) => countWords(database, range))),
  );
}
