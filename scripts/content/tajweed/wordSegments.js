import { readFileSync } from 'node:fs';
import { encodeSegments } from '@rehal/domain/tajweed/colorSegments';
import { UTHMANI_FONT_PATH } from '../quran/fonts.js';
import { createTextShaper } from '../textShaping.js';
import { fitClipRectangles } from './clipRectangles.js';
import { createOutlineTracer } from './outlinePoints.js';

// WordGlyphs draws each word between two of these.
const NO_BREAK_SPACE = '\u00a0';
// In em above the baseline: midway between the font's ascender (1.172) and descender (-0.586).
const LINE_MIDDLE = 0.293;

/** Returns `{ colorGroup, start, end }` for each run of characters that share a colour. */
function listColorRuns(colorGroups) {
  const runs = [];
  colorGroups.forEach((colorGroup, offset) => {
    if (colorGroup === runs.at(-1)?.colorGroup) runs.at(-1).end += 1;
    else runs.push({ colorGroup, start: offset, end: offset + 1 });
  });
  return runs.filter((run) => run.colorGroup);
}

/**
 * The font draws a few tanwins in one glyph with their letter. That letter then takes the colour,
 * unless the colour would mark it as silent.
 */
function extendToGlyph(run, points) {
  const offsets = points.map(({ offset }) => offset).filter((offset) => offset < run.end);
  const start = Math.min(run.start, Math.max(...offsets));
  return run.colorGroup === 'silent' ? run : { ...run, start };
}

function createSegment(colorGroup, { left, right, bottom, top }) {
  return { colorGroup, left, top: LINE_MIDDLE - top, width: right - left, height: top - bottom };
}

/**
 * Returns a function that gives the `tajweed_segments` value of a word from the colour group of
 * each of its characters, or null when none is coloured.
 */
export function createSegmentCalculator() {
  const shaper = createTextShaper(readFileSync(UTHMANI_FONT_PATH));
  const traceText = createOutlineTracer(shaper);
  const cache = new Map();

  function fitSegments(wordText, colorGroups) {
    const text = NO_BREAK_SPACE + wordText + NO_BREAK_SPACE;
    const points = traceText(text);
    const segments = listColorRuns([null, ...colorGroups]).flatMap((run) =>
      fitClipRectangles(points, extendToGlyph(run, points)).map((rectangle) =>
        createSegment(run.colorGroup, rectangle),
      ),
    );
    return encodeSegments({ wordWidth: shaper.measureWidth(text), segments });
  }

  return function calculateSegments(wordText, colorGroups) {
    if (!colorGroups.some(Boolean)) return null;
    const cacheKey = wordText + colorGroups.join();
    if (!cache.has(cacheKey)) cache.set(cacheKey, fitSegments(wordText, colorGroups));
    return cache.get(cacheKey);
  };
}
