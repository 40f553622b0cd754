// Lays out a printed page from the item widths that the content build measured, which are in em.
// Every other length is in points, and a frame is `{ x, y, width, height }` from the top left.
import { sumNumbers } from './numbers.js';
import { LINES_PER_PAGE, listVerseItems } from './printedPages.js';
import { DEFAULT_READER_PREFERENCES, SCRIPT_METRICS } from './readerPreferences.js';

// A page reflows when the size setting is above this.
export const MAX_PRINTED_FONT_SIZE = DEFAULT_READER_PREFERENCES.fontSize;
// The natural width of a page's widest line, as a fraction of the full line. Condensing it keeps
// the other lines large. The centred lines of the two opening pages stay clear of the frame.
const WIDEST_LINE_FRACTIONS = { justified: 1.06, opening: 0.9 };
// In em, from one baseline to the next.
const MIN_LINE_HEIGHT = 1.8;
// The two opening pages have eight lines, spaced as if they had this many.
const OPENING_PAGE_LINE_COUNT = 11;
// On each side, for glyphs that overhang the end of a line.
const LINE_MARGIN = 4;
// Keeps a floating-point error from raising a font size above its whole number of pixels.
const FONT_SIZE_MARGIN = 0.0001;

/** Android rounds a font size up to whole pixels, which would draw a line wider than its frames. */
function floorFontSize(fontSize, pixelRatio) {
  return Math.floor(fontSize * pixelRatio) / pixelRatio - FONT_SIZE_MARGIN;
}

function measureLine(itemWidths, gapWidth) {
  return sumNumbers(itemWidths) + (itemWidths.length - 1) * gapWidth;
}

/**
 * React Native has no word spacing. A line is therefore justified by the whole number of spaces per
 * gap that comes closest to `targetWidth`, in em, and by a horizontal scale for the remainder.
 * Every printed line has at least two items.
 */
function justifyLine(itemWidths, targetWidth, spaceWidth) {
  const gapWidth = (targetWidth - sumNumbers(itemWidths)) / (itemWidths.length - 1);
  const spaceCount = Math.max(1, Math.round(gapWidth / spaceWidth));
  return { spaceCount, scaleX: targetWidth / measureLine(itemWidths, spaceCount * spaceWidth) };
}

/** An item's frame includes half of the gap on each side, so the frames of a line are contiguous. */
function layOutTextLine({ items, itemWidths, isCentered }, lineFrame, { fontSize, spaceWidth }) {
  const fullWidth = lineFrame.width / fontSize;
  const targetWidth = isCentered
    ? Math.min(fullWidth, measureLine(itemWidths, spaceWidth))
    : fullWidth;
  const { spaceCount, scaleX } = justifyLine(itemWidths, targetWidth, spaceWidth);
  const gapWidth = spaceCount * spaceWidth * fontSize * scaleX;
  const textWidth = targetWidth * fontSize;

  let x = lineFrame.x + (lineFrame.width + textWidth + gapWidth) / 2;
  const placedItems = items.map(({ kind, text, word }, index) => {
    const width = itemWidths[index] * fontSize * scaleX + gapWidth;
    x -= width;
    return { kind, text, word, frame: { x, y: lineFrame.y, width, height: lineFrame.height } };
  });
  return { items: placedItems, spaceCount, scaleX, textWidth };
}

function fitLines(lineWidths, area, settings) {
  const sizeFactor = settings.fontSize / MAX_PRINTED_FONT_SIZE;
  const lineWidth = area.width - 2 * LINE_MARGIN;
  const lineHeight = area.height / Math.max(lineWidths.length, OPENING_PAGE_LINE_COUNT);
  const pageKind = lineWidths.length < LINES_PER_PAGE ? 'opening' : 'justified';
  const maxFontSize = Math.min(
    (lineWidth * WIDEST_LINE_FRACTIONS[pageKind]) / Math.max(...lineWidths),
    lineHeight / MIN_LINE_HEIGHT,
  );
  return {
    fontSize: floorFontSize(maxFontSize * sizeFactor, settings.pixelRatio),
    lineWidth: lineWidth * sizeFactor,
    lineHeight: lineHeight * settings.spacing,
  };
}

/**
 * Returns `{ fontSize, lineWidth, lineHeight, lines }`. A line of text gains `spaceCount`, `scaleX`,
 * `textWidth` and its `items`, each with a `frame`. With the default settings the lines fill `area`,
 * a `{ width, height }`. A smaller `fontSize` scales the text down, and a larger `spacing` makes the
 * page taller than `area`. `settings.pixelRatio` is the screen's number of pixels per point.
 */
export function layOutPage({ lines, verses }, area, settings) {
  const { script } = settings;
  const { spaceWidth } = SCRIPT_METRICS[script];
  const lineWidths = lines.map(({ itemWidths }) => measureLine(itemWidths[script], spaceWidth));
  const { fontSize, lineWidth, lineHeight } = fitLines(lineWidths, area, settings);
  const pageItems = verses.flatMap((verse) => listVerseItems(verse, script));

  function layOutLine(line, index) {
    if (line.kind !== 'text') return { ...line, items: [] };
    const items = pageItems.filter(({ word }) => word.lineNumber === line.lineNumber);
    const content = { items, itemWidths: line.itemWidths[script], isCentered: line.isCentered };
    const x = (area.width - lineWidth) / 2;
    const lineFrame = { x, y: index * lineHeight, width: lineWidth, height: lineHeight };
    return { ...line, ...layOutTextLine(content, lineFrame, { fontSize, spaceWidth }) };
  }

  return { fontSize, lineWidth, lineHeight, lines: lines.map(layOutLine) };
}

/** Returns the item of `layout` whose frame contains the point, or undefined. */
export function findItemAtPoint({ lines, lineHeight }, { x, y }) {
  const line = lines[Math.floor(y / lineHeight)];
  return line?.items.find(({ frame }) => x >= frame.x && x < frame.x + frame.width);
}

export function findWordItem({ lines }, wordKey) {
  const isMatch = ({ kind, word }) => kind === 'word' && word.wordKey === wordKey;
  return lines.flatMap(({ items }) => items).find(isMatch);
}

/** Returns `{ word, frame }` for the part of a verse on each line. `word` is the part's first. */
export function listVerseBands({ lines }, verseKey) {
  return lines.flatMap(({ items }) => {
    const verseItems = items.filter(({ word }) => word.verseKey === verseKey);
    if (verseItems.length === 0) return [];
    const width = sumNumbers(verseItems.map(({ frame }) => frame.width));
    return { word: verseItems[0].word, frame: { ...verseItems.at(-1).frame, width } };
  });
}
