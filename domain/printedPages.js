// The 604-page Madani print. Line widths are in em, and every other length is in points.
import { DEFAULT_READER_PREFERENCES } from './readerPreferences.js';

export const PAGE_COUNT = 604;
export const JUZ_COUNT = 30;
export const LINES_PER_PAGE = 15;
// In em. A stored line width includes this gap once for each word and verse marker.
export const MIN_WORD_GAP = 0.12;
// A phone rounds the width of each word up to a whole pixel.
const ROUNDING_ALLOWANCE = 8;

/**
 * Returns `{ fontSize, lineWidth }` for a page that keeps its printed lines, or null when
 * `preferredFontSize` is above the default and the page must reflow. At the default size the
 * widest line fills `availableWidth`; a smaller size scales the page down.
 */
export function fitPrintedLines({ widestLineWidth, availableWidth, preferredFontSize }) {
  const defaultFontSize = DEFAULT_READER_PREFERENCES.fontSize;
  if (preferredFontSize > defaultFontSize) return null;
  const fittedFontSize = (availableWidth - ROUNDING_ALLOWANCE) / widestLineWidth;
  const fontSize =
    (Math.min(fittedFontSize, defaultFontSize) * preferredFontSize) / defaultFontSize;
  return { fontSize, lineWidth: fontSize * widestLineWidth + ROUNDING_ALLOWANCE };
}
