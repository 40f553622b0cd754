// The format of `words.tajweed_segments`: JSON of `[wordWidth, ...segments]`, where a segment is
// `[colorGroupIndex, left, top, width, height]` and every length is in hundredths of an em.
import { COLOR_GROUPS } from './colorGroups.js';

/** Marks the letter that a course example is about, when no rule gives it a colour. */
export const FOCUS_GROUP = 'focus';

const SEGMENT_GROUPS = [...COLOR_GROUPS, FOCUS_GROUP];
const UNITS_PER_EM = 100;

/**
 * Lengths are in em. `left` is measured from the word's left edge, and `top` downwards from the
 * middle of the line.
 */
export function encodeSegments({ wordWidth, segments }) {
  const encodeLength = (length) => Math.round(length * UNITS_PER_EM);
  const rows = segments.map(({ colorGroup, left, top, width, height }) => [
    SEGMENT_GROUPS.indexOf(colorGroup),
    ...[left, top, width, height].map(encodeLength),
  ]);
  return JSON.stringify([encodeLength(wordWidth), ...rows]);
}

/** Returns what `encodeSegments` received, in points and with `top` from the top of the line. */
export function decodeSegments(encodedSegments, { fontSize, lineHeight }) {
  const decodeLength = (length) => (length * fontSize) / UNITS_PER_EM;
  const [wordWidth, ...rows] = JSON.parse(encodedSegments);
  const segments = rows.map(([colorGroupIndex, ...lengths]) => {
    const [left, top, width, height] = lengths.map(decodeLength);
    return {
      colorGroup: SEGMENT_GROUPS[colorGroupIndex],
      left,
      top: lineHeight / 2 + top,
      width,
      height,
    };
  });
  return { wordWidth: decodeLength(wordWidth), segments };
}
