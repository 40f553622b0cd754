// The distance of a control point along its tangent, as in a Catmull-Rom spline.
const TANGENT_SCALE = 1 / 6;

/**
 * Returns a closed SVG path that curves through `pointList`, written as "x,y x,y …". A point that
 * ends in "!" is a corner.
 */
export function createSmoothPath(pointList) {
  const points = pointList.split(/\s+/).map((point) => {
    const [x, y] = point.split(',').map(parseFloat);
    return { x, y, isCorner: point.endsWith('!') };
  });
  const getPoint = (index) => points.at(index % points.length);

  function formatControlPoint(index, direction) {
    const [before, point, after] = [index - 1, index, index + 1].map(getPoint);
    const scale = point.isCorner ? 0 : direction * TANGENT_SCALE;
    return `${point.x + (after.x - before.x) * scale},${point.y + (after.y - before.y) * scale}`;
  }

  const curves = points.map((_, index) => {
    const { x, y } = getPoint(index + 1);
    return `C${formatControlPoint(index, 1)} ${formatControlPoint(index + 1, -1)} ${x},${y}`;
  });
  return `M${points[0].x},${points[0].y}${curves.join('')}Z`;
}
