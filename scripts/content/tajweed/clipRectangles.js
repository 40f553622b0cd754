// A rectangle is `{ left, right, bottom, top }`, in em, with y growing up from the baseline.

const LINE_BAND = { bottom: -0.8, top: 1.4 };
// Where a tail, a maddah or a stacked letter can part from its neighbour.
const SPLIT_HEIGHTS = [-0.04, 0.14, 0.3, 0.5, 0.74];
// A second rectangle costs a second copy of the word, so it must correct this share of the outline.
const MIN_SPLIT_GAIN = 0.07;
// Colour on the wrong letter misleads more than a letter that is coloured in part.
const NEIGHBOUR_PENALTY = 1.6;
const PADDING = 0.015;
const MARK_PADDING = 0.03;

/** The strip of `band` with the highest score (Kadane's algorithm). */
function findBestStrip(points, { bottom, top }) {
  const best = { score: 0, left: 0, right: 0, bottom, top };
  let score = 0;
  let left = 0;
  for (const { x, y, isTarget } of points) {
    if (y < bottom || y >= top) continue;
    if (score <= 0) [score, left] = [0, x];
    score += isTarget ? 1 : -NEIGHBOUR_PENALTY;
    if (score > best.score) {
      best.score = score;
      best.left = left - PADDING;
      best.right = x + PADDING;
    }
  }
  return best;
}

function splitStrips(points, height) {
  const strips = [
    findBestStrip(points, { ...LINE_BAND, top: height }),
    findBestStrip(points, { ...LINE_BAND, bottom: height }),
  ].filter((strip) => strip.score > 0);
  return {
    score: strips.reduce((total, strip) => total + strip.score, 0),
    // They overlap, so that rounding to pixels leaves no seam.
    strips: strips.map((strip) => ({ ...strip, top: strip.top + PADDING })),
  };
}

function getBoundingBox(points) {
  const heights = points.map(({ y }) => y);
  return {
    left: points[0].x - MARK_PADDING,
    right: points.at(-1).x + MARK_PADDING,
    bottom: Math.min(...heights) - MARK_PADDING,
    top: Math.max(...heights) + MARK_PADDING,
  };
}

/**
 * Returns at most two rectangles that cover the characters from `start` to `end` (exclusive), and
 * as little of their neighbours as possible. `wordPoints` comes from outlinePoints.js.
 */
export function fitClipRectangles(wordPoints, { start, end }) {
  const isInRange = ({ offset }) => offset >= start && offset < end;
  const targetPoints = wordPoints.filter(isInRange);
  if (targetPoints.length === 0) return [];
  const box = getBoundingBox(targetPoints);
  if (targetPoints.every((point) => point.isMark)) return [box];

  const points = wordPoints
    .filter(({ x }) => x >= box.left && x <= box.right)
    .map((point) => ({ x: point.x, y: point.y, isTarget: isInRange(point) }));
  const strip = findBestStrip(points, LINE_BAND);
  const bestSplit = SPLIT_HEIGHTS.map((height) => splitStrips(points, height)).reduce(
    (best, split) => (split.score > best.score ? split : best),
  );
  const gain = (bestSplit.score - strip.score) / targetPoints.length;
  return gain >= MIN_SPLIT_GAIN ? bestSplit.strips : [strip];
}
