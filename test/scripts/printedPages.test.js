import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  fitPrintedLines,
  listLineItems,
  MIN_WORD_GAP,
  PAGE_COUNT,
} from '@rehal/domain/printedPages';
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
const PIXEL_RATIO = 2;
// In em above the baseline: midway between each font's ascender and descender.
const LINE_CENTERS = { uthmani: 0.293, indopak: 0.4 };

const { getRows } = quranDatabase;

async function readPage(pageNumber) {
  const verseRows = await getRows('SELECT * FROM verses WHERE page_number = ?', [pageNumber]);
  const verses = verseRows.map(async (row) => {
    const words = await listWordRows(formatVerseKey({ surah: row.surah, verse: row.number }));
    return {
      ...row,
      quarterMark: row.quarter_mark,
      words: words.map((word) => ({ ...word, lineNumber: word.line_number })),
    };
  });
  const lines = await getRows('SELECT * FROM page_lines WHERE page_number = ?', [pageNumber]);
  return { lines, verses: await Promise.all(verses) };
}

/** Shapes each item as the app draws it: padded, rounded up to a pixel, with negative margins. */
function measureDrawnWidth(items, { script, fontSize, measureWidth }) {
  const margins = (MIN_WORD_GAP - 2 * SCRIPT_METRICS[script].spaceWidth) * fontSize;
  return items.reduce((total, { kind, verse, word }) => {
    const texts = {
      word: word[`text_${script}`],
      marker: verse[`marker_${script}`],
      quarterMark: verse.quarterMark,
    };
    const width = measureWidth(`\u00a0${texts[kind]}\u00a0`) * fontSize;
    return total + Math.ceil(width * PIXEL_RATIO) / PIXEL_RATIO + margins;
  }, 0);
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
    const overflowingLines = pages.flatMap(({ lines, verses }) => {
      const lineWidths = lines.map((line) => line[`width_${script}`]);
      const { fontSize, lineWidth } = fitPrintedLines(
        lineWidths,
        TEXT_AREA,
        DEFAULT_READER_PREFERENCES,
      );
      return lines.filter((line) => {
        const items = listLineItems(verses, line.line_number, script);
        return measureDrawnWidth(items, { script, fontSize, measureWidth }) > lineWidth;
      });
    });
    assert.deepEqual(
      overflowingLines.map((line) => `${line.page_number}/${line.line_number}`),
      [],
    );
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
      .map((line) => line.is_centered),
    [0, 1, 1],
  );
});

test('a smaller size setting scales the printed text in proportion', () => {
  const fitAtSize = (fontSize) => fitPrintedLines([18], TEXT_AREA, { fontSize, spacing: 1 });
  assert.equal(fitAtSize(21).fontSize / fitAtSize(28).fontSize, 0.75);
});
