// In em: fine enough to trace a dot.
const SAMPLE_SPACING = 0.04;
const LETTER_PATTERN = /\p{L}/gu;

/** Evenly spaced points along a path. Its curves are short, so each is taken as a straight line. */
function sampleOutline(commands) {
  const points = [];
  let [x, y] = [0, 0];
  let distance = 0;
  for (const { type, values } of commands.filter((command) => command.type !== 'Z')) {
    const [endX, endY] = values.slice(-2);
    const length = type === 'M' ? 0 : Math.hypot(endX - x, endY - y);
    for (; distance < length; distance += SAMPLE_SPACING) {
      const fraction = distance / length;
      points.push({ x: x + (endX - x) * fraction, y: y + (endY - y) * fraction });
    }
    distance -= length;
    [x, y] = [endX, endY];
  }
  return points;
}

/** The offsets of the letters that `glyph` draws, from left to right. A ligature draws several. */
function listDrawnOffsets(text, glyph, glyphs) {
  if (glyph.advance === 0) return [glyph.cluster];
  const nextGlyph = glyphs.findLast(({ advance, cluster }) => advance && cluster > glyph.cluster);
  const letters = [...text.slice(glyph.cluster, nextGlyph?.cluster).matchAll(LETTER_PATTERN)];
  if (letters.length < 2) return [glyph.cluster];
  return letters.map(({ index }) => glyph.cluster + index).reverse();
}

/**
 * Returns a function that traces shaped text as `{ x, y, offset, isMark }` points, sorted by `x`.
 * `offset` is the index of the character that the point belongs to.
 */
export function createOutlineTracer({ shapeText, getGlyphOutline }) {
  const samplesByGlyphId = new Map();

  function getSamples(glyphId) {
    if (!samplesByGlyphId.has(glyphId)) {
      samplesByGlyphId.set(glyphId, sampleOutline(getGlyphOutline(glyphId)));
    }
    return samplesByGlyphId.get(glyphId);
  }

  return function traceText(text) {
    const glyphs = shapeText(text);
    const points = [];
    let penX = 0;
    for (const glyph of glyphs) {
      const offsets = listDrawnOffsets(text, glyph, glyphs);
      const isMark = glyph.advance === 0;
      for (const { x, y } of getSamples(glyph.glyphId)) {
        // The letters of a ligature take equal shares of its width.
        const shareIndex = isMark ? 0 : Math.floor((x / glyph.advance) * offsets.length);
        const offset = offsets[Math.max(0, Math.min(shareIndex, offsets.length - 1))];
        points.push({ x: penX + glyph.xOffset + x, y: glyph.yOffset + y, offset, isMark });
      }
      penX += glyph.advance;
    }
    return points.sort((first, second) => first.x - second.x);
  };
}
