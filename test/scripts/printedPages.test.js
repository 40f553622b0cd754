import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { layOutPage } from '@rehal/domain/pageLayout';
import { PAGE_COUNT } from '@rehal/domain/printedPages';
import {
  DEFAULT_READER_PREFERENCES,
  SCRIPT_METRICS,
  SCRIPTS,
} from '@rehal/domain/readerPreferences';
import { formatVerseKey } from '@rehal/domain/verseKeys';
import { createTextShaper } from '../../scripts/content/textShaping.js';
import {
  INDOPAK_SKIP_REASON,
  IS_INDOPAK_INSTALLED,
  listWordRows,
  quranDatabase,
} from '../support/quranContent.js';

// Inside the frame on a 360-point phone that is tall enough for the width to set the size.
const TEXT_AREA = { width: 332, height: 700 };
const SETTINGS = { ...DEFAULT_READER_PREFERENCES, pixelRatio: 2 };
// In em. The stored widths omit IndoPak's kerning of 0.1 before a marker, up to four times a line.
const WIDTH_TOLERANCE = 0.45;
const MAX_SCALE_DEVIATION = 0.1;
// In em above the baseline: midway between each font's ascender and descender.
const LINE_CENTERS = { uthmani: 0.293, indopak: 0.4 };

const { getRows } = quranDatabase;

function getScriptValues(row, columnPrefix, parseValue = (value) => value) {
  return Object.fromEntries(
    SCRIPTS.map((script) => [script, parseValue(row[`${columnPrefix}_${script}`])]),
  );
}

async function readPage(pageNumber) {
  const verseRows = await getRows('SELECT * FROM verses WHERE page_number = ?', [pageNumber]);
  const verses = verseRows.map(async (row) => {
    const words = await listWordRows(formatVerseKey({ surah: row.surah, verse: row.number }));
    return {
      marker: getScriptValues(row, 'marker'),
      quarterMark: row.quarter_mark,
      words: words.map((word) => ({
        text: getScriptValues(word, 'text'),
        lineNumber: word.line_number,
      })),
    };
  });
  const lineRows = await getRows('SELECT * FROM page_lines WHERE page_number = ?', [pageNumber]);
  const lines = lineRows.map((row) => ({
    name: `${pageNumber}/${row.line_number}`,
    kind: row.kind,
    lineNumber: row.line_number,
    itemWidths: getScriptValues(row, 'item_widths', JSON.parse),
    isCentered: row.is_centered === 1,
  }));
  return { lines, verses: await Promise.all(verses) };
}

function listTextLines(script) {
  return pages.flatMap((page) => {
    const layout = layOutPage(page, TEXT_AREA, { ...SETTINGS, script });
    return layout.lines
      .filter(({ kind }) => kind === 'text')
      .map((line) => ({ ...line, fontSize: layout.fontSize }));
  });
}

function measureDrawnWidth({ items, spaceCount, fontSize, scaleX }, measureWidth) {
  const text = items.map((item) => item.text).join(' '.repeat(spaceCount));
  return measureWidth(text) * fontSize * scaleX;
}

function assertEveryLine(script, isCorrect) {
  const incorrectLines = listTextLines(script).filter((line) => !isCorrect(line));
  assert.deepEqual(
    incorrectLines.map(({ name }) => name),
    [],
  );
}

/** Returns how far the ink of `text` reaches from `centerY`, in em. */
function measureReach(text, centerY, { shapeText, getGlyphOutline }, heightsByGlyphId) {
  const reaches = shapeText(text).flatMap(({ glyphId, yOffset }) => {
    heightsByGlyphId[glyphId] ??= getGlyphOutline(glyphId).flatMap(({ values }) =>
      values.slice(-1),
    );
    return Math.max(...heightsByGlyphId[glyphId].map((y) => Math.abs(y + yOffset - centerY)));
  });
  return Math.max(...reaches);
}

const pages = await Promise.all(
  Array.from({ length: PAGE_COUNT }, (_, index) => readPage(index + 1)),
);

for (const script of SCRIPTS) {
  const skip = script === 'indopak' && !IS_INDOPAK_INSTALLED && INDOPAK_SKIP_REASON;
  const createShaper = () => createTextShaper(readFileSync(`assets/generated/${script}.ttf`));

  test(`no ${script} line of the 604 pages overflows at 360 points`, { skip }, () => {
    const { measureWidth } = createShaper();
    assertEveryLine(script, (line) => measureDrawnWidth(line, measureWidth) <= TEXT_AREA.width);
  });

  test(`every ${script} line is drawn at the width of its layout`, { skip }, () => {
    const { measureWidth } = createShaper();
    assertEveryLine(script, (line) => {
      const difference = measureDrawnWidth(line, measureWidth) - line.textWidth;
      return Math.abs(difference) <= WIDTH_TOLERANCE * line.fontSize;
    });
  });

  test(`no ${script} line is stretched or condensed by more than a tenth`, { skip }, () => {
    assertEveryLine(script, ({ scaleX }) => Math.abs(scaleX - 1) <= MAX_SCALE_DEVIATION);
  });

  test(`no ${script} vowel mark leaves its line at spacing 1.0`, { skip }, async () => {
    const shaper = createShaper();
    const heightsByGlyphId = [];
    const rows = await getRows(
      `SELECT text_${script} AS text, surah, verse, position FROM words GROUP BY 1`,
    );
    const clippedRows = rows.filter(
      ({ text }) =>
        measureReach(text, LINE_CENTERS[script], shaper, heightsByGlyphId) >
        SCRIPT_METRICS[script].lineHeight / 2,
    );
    assert.deepEqual(clippedRows, []);
  });
}

test('every page after the opening two has 15 lines', () => {
  assert.deepEqual(new Set(pages.slice(2).map(({ lines }) => lines.length)), new Set([15]));
});

test('only surahs 1 and 9 have no basmala line', async () => {
  const query =
    "SELECT number FROM surahs EXCEPT SELECT surah FROM page_lines WHERE kind = 'basmala'";
  assert.deepEqual(await getRows(query), [{ number: 1 }, { number: 9 }]);
});

test('the two short closing lines of page 604 are centred', () => {
  assert.deepEqual(
    pages
      .at(-1)
      .lines.slice(-3)
      .map((line) => line.isCentered),
    [false, true, true],
  );
});
