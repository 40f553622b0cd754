import { getDivisionRange } from './divisions';
import { listTranslatedRows, useLanguageQuery } from './translatedVerses';
import { createVerse } from './verses';

const LINES_QUERY = 'SELECT * FROM page_lines WHERE page_number = ? ORDER BY line_number';

function createLine(row) {
  return {
    lineNumber: row.line_number,
    kind: row.kind,
    surah: row.surah,
    width: { uthmani: row.width_uthmani, indopak: row.width_indopak },
    isCentered: row.is_centered === 1,
  };
}

async function readPage(sources, pageNumber) {
  const [lineRows, verseRows] = await Promise.all([
    sources.database.getRows(LINES_QUERY, [pageNumber]),
    listTranslatedRows(sources, getDivisionRange('page', pageNumber)),
  ]);
  return { lines: lineRows.map(createLine), verses: verseRows.map(createVerse) };
}

/** Gives `{ lines, verses }`. A page leaves memory once it is no longer mounted. */
export function usePrintedPageQuery(pageNumber) {
  return useLanguageQuery(['page', pageNumber], (sources) => readPage(sources, pageNumber), {
    gcTime: 0,
  });
}
