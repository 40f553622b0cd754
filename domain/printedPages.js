// The 604-page Madani print. Stored line widths are in em, and every other length is in points.
import { DEFAULT_READER_PREFERENCES } from './readerPreferences.js';

export const PAGE_COUNT = 604;
export const JUZ_COUNT = 30;
export const LINES_PER_PAGE = 15;
// A page reflows when the size setting is above this.
export const MAX_PRINTED_FONT_SIZE = DEFAULT_READER_PREFERENCES.fontSize;
// In em. A stored line width includes this gap once for each word and verse marker.
export const MIN_WORD_GAP = 0.12;
// In em, from one baseline to the next.
const MIN_LINE_HEIGHT = 1.8;
// The two opening pages have eight lines, spaced as if they had this many.
const OPENING_PAGE_LINE_COUNT = 11;
// A phone rounds the width of each word up to a whole pixel.
const ROUNDING_ALLOWANCE = 8;
// Glyphs are rasterised once per font size, so pages share a few sizes.
const FONT_SIZE_STEP = 0.5;

/**
 * Returns `{ fontSize, lineWidth, lineHeight }` for a page that keeps its printed lines. With the
 * default settings the lines fill `area`, a `{ width, height }`. A smaller `fontSize` setting
 * scales the text down, and a larger `spacing` makes the page taller than `area`.
 */
export function fitPrintedLines(lineWidths, area, { fontSize, spacing }) {
  const scale = fontSize / MAX_PRINTED_FONT_SIZE;
  const textWidth = area.width - ROUNDING_ALLOWANCE;
  const lineHeight = area.height / Math.max(lineWidths.length, OPENING_PAGE_LINE_COUNT);
  const maxFontSize = Math.min(textWidth / Math.max(...lineWidths), lineHeight / MIN_LINE_HEIGHT);
  return {
    fontSize: Math.floor(maxFontSize / FONT_SIZE_STEP) * FONT_SIZE_STEP * scale,
    lineWidth: textWidth * scale + ROUNDING_ALLOWANCE,
    lineHeight: lineHeight * spacing,
  };
}

/** Returns `{ kind: "quarterMark" | "word" | "marker", verse, word }` for one line, in order. */
export function listLineItems(verses, lineNumber, script) {
  return verses.flatMap((verse) =>
    verse.words
      .filter((word) => word.lineNumber === lineNumber)
      .flatMap((word) => {
        const kinds = ['word'];
        if (word.position === 1 && hasQuarterMark(verse, script)) kinds.unshift('quarterMark');
        if (word.position === verse.words.length) kinds.push('marker');
        return kinds.map((kind) => ({ kind, verse, word }));
      }),
  );
}

/** IndoPak prints do not mark the quarters of a hizb in the text. */
export function hasQuarterMark(verse, script) {
  return script === 'uthmani' && verse.quarterMark !== null;
}
