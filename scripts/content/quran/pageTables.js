import { sumNumbers } from '@rehal/domain/numbers';
import { LINES_PER_PAGE, listVerseItems } from '@rehal/domain/printedPages';
import { insertRows } from '../sqliteFiles.js';
import { createTextShaper } from '../textShaping.js';
import { readLineKinds } from './wordData.js';

// A list of widths is a JSON array, in em, in the order of `listVerseItems`.
const SCHEMA = `
  CREATE TABLE page_lines (
    page_number INTEGER NOT NULL,
    line_number INTEGER NOT NULL,
    kind TEXT NOT NULL,
    surah INTEGER NOT NULL,
    item_widths_uthmani TEXT NOT NULL,
    item_widths_indopak TEXT NOT NULL,
    is_centered INTEGER NOT NULL,
    PRIMARY KEY (page_number, line_number)
  ) WITHOUT ROWID;
`;

const WIDTH_DECIMAL_COUNT = 2;
// A surah's closing lines are centred when narrower than this fraction of the page's median line.
const MIN_JUSTIFIED_FRACTION = 0.8;
const CLOSING_LINE_COUNT = 2;

/** Returns every verse in one script, with the properties that `listVerseItems` reads. */
function readVerses(database, script) {
  const query = `
    SELECT marker_${script}, quarter_mark,
      (SELECT json_group_array(json_array(text_${script}, page_number, line_number))
        FROM words w WHERE w.surah = v.surah AND w.verse = v.number)
    FROM verses v ORDER BY surah, number`;
  return database.exec(query)[0].values.map(([marker, quarterMark, words]) => ({
    marker: { [script]: marker },
    quarterMark,
    words: JSON.parse(words).map(([text, pageNumber, lineNumber]) => ({
      text: { [script]: text },
      pageNumber,
      lineNumber,
    })),
  }));
}

function createPages() {
  let surah = 0;
  return readLineKinds().map((kinds, pageIndex) =>
    kinds.map((kind, lineIndex) => {
      if (kind === 'banner') surah += 1;
      const itemWidths = { uthmani: [], indopak: [] };
      return { pageNumber: pageIndex + 1, lineNumber: lineIndex + 1, kind, surah, itemWidths };
    }),
  );
}

function addItemWidths(pages, verses, script, fontData) {
  const { measureWidth } = createTextShaper(fontData);
  for (const { text, word } of verses.flatMap((verse) => listVerseItems(verse, script))) {
    const { itemWidths } = pages[word.pageNumber - 1][word.lineNumber - 1];
    itemWidths[script].push(Number(measureWidth(text).toFixed(WIDTH_DECIMAL_COUNT)));
  }
}

function isLineCentered(line, laterLine, pageLines) {
  // The two opening pages have fewer lines, all of them centred.
  if (line.kind !== 'text' || pageLines.length < LINES_PER_PAGE) return true;
  if (laterLine?.surah === line.surah) return false;
  const getWidth = ({ itemWidths }) => sumNumbers(itemWidths.uthmani);
  const widths = pageLines.filter(({ kind }) => kind === 'text').map(getWidth);
  const medianWidth = widths.sort((first, second) => first - second)[Math.floor(widths.length / 2)];
  return getWidth(line) < medianWidth * MIN_JUSTIFIED_FRACTION;
}

/** `fonts` maps each installed script to its font data. */
export function writePageTables(database, fonts) {
  const pages = createPages();
  for (const [script, fontData] of Object.entries(fonts)) {
    addItemWidths(pages, readVerses(database, script), script, fontData);
  }
  const rows = pages.flat().map((line, index, lines) => ({
    page_number: line.pageNumber,
    line_number: line.lineNumber,
    kind: line.kind,
    surah: line.surah,
    item_widths_uthmani: JSON.stringify(line.itemWidths.uthmani),
    item_widths_indopak: JSON.stringify(line.itemWidths.indopak),
    is_centered: Number(
      isLineCentered(line, lines[index + CLOSING_LINE_COUNT], pages[line.pageNumber - 1]),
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
