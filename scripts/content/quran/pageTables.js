import { LINES_PER_PAGE, MIN_WORD_GAP } from '@rehal/domain/printedPages';
import { insertRows } from '../sqliteFiles.js';
import { createTextShaper } from '../textShaping.js';
import { readLineKinds } from './wordData.js';

const SCHEMA = `
  CREATE TABLE page_lines (
    page_number INTEGER NOT NULL,
    line_number INTEGER NOT NULL,
    kind TEXT NOT NULL,
    surah INTEGER NOT NULL,
    width_uthmani REAL NOT NULL,
    width_indopak REAL,
    is_centered INTEGER NOT NULL,
    PRIMARY KEY (page_number, line_number)
  ) WITHOUT ROWID;
`;

// A verse marker is on the line of its verse's last word, and a quarter mark on that of its first.
const LINE_ITEMS_QUERY = `
  SELECT page_number, line_number, text_uthmani, text_indopak FROM words
  UNION ALL
  SELECT w.page_number, line_number, marker_uthmani, marker_indopak
  FROM (SELECT surah, verse, page_number, line_number, max(position) FROM words GROUP BY 1, 2) w
  JOIN verses v ON v.surah = w.surah AND v.number = w.verse
  UNION ALL
  SELECT w.page_number, line_number, quarter_mark, NULL
  FROM verses v JOIN words w ON w.surah = v.surah AND w.verse = v.number AND position = 1
  WHERE quarter_mark IS NOT NULL
`;

// A surah's closing lines are centred when narrower than this fraction of the page's median line.
const MIN_JUSTIFIED_FRACTION = 0.8;
const CLOSING_LINE_COUNT = 2;

/** Returns a function of a page and a line number that gives the line's width in em. */
function measureLines(lineItems, script, fontData) {
  const { measureWidth } = createTextShaper(fontData);
  const widths = [];
  for (const item of lineItems.filter((lineItem) => lineItem[script] !== null)) {
    widths[item.pageNumber] ??= Array(LINES_PER_PAGE + 1).fill(0);
    widths[item.pageNumber][item.lineNumber] += measureWidth(item[script]) + MIN_WORD_GAP;
  }
  return (pageNumber, lineNumber) => widths[pageNumber][lineNumber];
}

function isLineCentered(line, laterLine, pageLines) {
  // The two opening pages have fewer lines, all of them centred.
  if (line.kind !== 'text' || pageLines.length < LINES_PER_PAGE) return true;
  if (laterLine?.surah === line.surah) return false;
  const widths = pageLines.filter(({ kind }) => kind === 'text').map((row) => row.width_uthmani);
  const medianWidth = widths.sort((first, second) => first - second)[Math.floor(widths.length / 2)];
  return line.width_uthmani < medianWidth * MIN_JUSTIFIED_FRACTION;
}

/** `fonts` maps each installed script to its font data. */
export function writePageTables(database, fonts) {
  const lineItems = database
    .exec(LINE_ITEMS_QUERY)[0]
    .values.map(([pageNumber, lineNumber, uthmani, indopak]) => ({
      pageNumber,
      lineNumber,
      uthmani,
      indopak,
    }));
  const getUthmaniWidth = measureLines(lineItems, 'uthmani', fonts.uthmani);
  const getIndoPakWidth = fonts.indopak && measureLines(lineItems, 'indopak', fonts.indopak);

  let surah = 0;
  const pages = readLineKinds().map((kinds, pageIndex) =>
    kinds.map((kind, lineIndex) => {
      if (kind === 'banner') surah += 1;
      return {
        page_number: pageIndex + 1,
        line_number: lineIndex + 1,
        kind,
        surah,
        width_uthmani: getUthmaniWidth(pageIndex + 1, lineIndex + 1),
        width_indopak: getIndoPakWidth?.(pageIndex + 1, lineIndex + 1),
      };
    }),
  );
  const rows = pages.flat().map((line, index, lines) => ({
    ...line,
    is_centered: Number(
      isLineCentered(line, lines[index + CLOSING_LINE_COUNT], pages[line.page_number - 1]),
    ),
  }));
  database.run(SCHEMA);
  insertRows(database, 'page_lines', rows);
}

/** Returns `{ page, juz, hizb }`, each a list of the key of every such division's first verse. */
export function listDivisionStarts(database) {
  function listStarts(column) {
    const query = `SELECT surah || ':' || number, min(rowid) FROM verses GROUP BY ${column}`;
    return database.exec(query)[0].values.map(([verseKey]) => verseKey);
  }
  return { page: listStarts('page_number'), juz: listStarts('juz'), hizb: listStarts('hizb') };
}
