import { clampNumber } from '@rehal/domain/numbers';
import { PAGE_COUNT } from '@rehal/domain/printedPages';
import { useCallback } from 'react';
import { getDivisionRange } from './divisions';
import { listTranslatedRows, useLanguageQuery } from './translatedVerses';
import { createVerse } from './verses';

// Most of a query's cost is fixed, so neighbouring pages are read together.
const PAGES_PER_BLOCK = 6;
const LINES_QUERY = `
  SELECT * FROM page_lines WHERE page_number BETWEEN ? AND ? ORDER BY page_number, line_number`;

export function getBlockIndex(pageNumber) {
  return Math.floor((clampNumber(pageNumber, 1, PAGE_COUNT) - 1) / PAGES_PER_BLOCK);
}

async function readBlock(sources, blockIndex) {
  const firstPageNumber = blockIndex * PAGES_PER_BLOCK + 1;
  const lastPageNumber = Math.min(firstPageNumber + PAGES_PER_BLOCK - 1, PAGE_COUNT);
  const { firstVerseKey } = getDivisionRange('page', firstPageNumber);
  const { lastVerseKey } = getDivisionRange('page', lastPageNumber);
  const [lineRows, verseRows] = await Promise.all([
    sources.database.getRows(LINES_QUERY, [firstPageNumber, lastPageNumber]),
    listTranslatedRows(sources, { firstVerseKey, lastVerseKey }),
  ]);
  return { lineRows, verseRows };
}

function createLine(row) {
  return {
    lineNumber: row.line_number,
    kind: row.kind,
    surah: row.surah,
    itemWidths: {
      uthmani: JSON.parse(row.item_widths_uthmani),
      indopak: JSON.parse(row.item_widths_indopak),
    },
    isCentered: row.is_centered === 1,
  };
}

function createPage({ lineRows, verseRows }, pageNumber) {
  const isOnPage = (row) => row.page_number === pageNumber;
  return {
    lines: lineRows.filter(isOnPage).map(createLine),
    verses: verseRows.filter(isOnPage).map(createVerse),
  };
}

/** A block leaves memory once no component uses it. */
export function usePageBlockQuery(blockIndex, options) {
  return useLanguageQuery(['pageBlock', blockIndex], (sources) => readBlock(sources, blockIndex), {
    gcTime: 0,
    ...options,
  });
}

/** Gives `{ lines, verses }`. */
export function usePrintedPageQuery(pageNumber) {
  const select = useCallback((block) => createPage(block, pageNumber), [pageNumber]);
  return usePageBlockQuery(getBlockIndex(pageNumber), { select });
}
