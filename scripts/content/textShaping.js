import * as harfbuzz from 'harfbuzzjs';

/** Shapes Arabic with the font in `fontData`, a Buffer. Every length that it returns is in em. */
export function createTextShaper(fontData) {
  const face = new harfbuzz.Face(new harfbuzz.Blob(fontData));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();
  const widthsByText = new Map();

  /**
   * Returns `{ glyphId, cluster, advance, xOffset, yOffset }` for each glyph, from left to right.
   * `cluster` is the index in `text` of the first character that the glyph draws.
   */
  function shapeText(text) {
    buffer.reset();
    buffer.addText(text);
    buffer.setClusterLevel(harfbuzz.ClusterLevel.CHARACTERS);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    const positions = buffer.getGlyphPositions();
    return buffer.getGlyphInfos().map(({ codepoint, cluster }, index) => ({
      glyphId: codepoint,
      cluster,
      advance: positions[index].xAdvance / face.upem,
      xOffset: positions[index].xOffset / face.upem,
      yOffset: positions[index].yOffset / face.upem,
    }));
  }

  /** Returns the glyph's path as SVG `{ type, values }` commands. y grows up from the baseline. */
  function getGlyphOutline(glyphId) {
    return font
      .glyphToJson(glyphId)
      .map(({ type, values }) => ({ type, values: values.map((value) => value / face.upem) }));
  }

  function measureWidth(text) {
    if (!widthsByText.has(text)) {
      const width = shapeText(text).reduce((total, { advance }) => total + advance, 0);
      widthsByText.set(text, width);
    }
    return widthsByText.get(text);
  }

  return { shapeText, getGlyphOutline, measureWidth };
}
