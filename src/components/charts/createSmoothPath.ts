export interface ChartPoint {
  x: number;
  y: number;
}

function getSlope(from: ChartPoint, to: ChartPoint): number {
  return (to.y - from.y) / (to.x - from.x);
}

/** The harmonic mean of the neighbouring slopes, so that the path never overshoots a point. */
function getTangent(
  previous: ChartPoint | undefined,
  point: ChartPoint,
  next: ChartPoint | undefined,
) {
  if (!previous || !next) return 0;
  const slopeBefore = getSlope(previous, point);
  const slopeAfter = getSlope(point, next);
  if (slopeBefore * slopeAfter <= 0) return 0;
  return (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter);
}

/** An SVG path of monotone cubic segments through `points`, whose `x` values increase. */
export function createSmoothPath(points: readonly ChartPoint[]): string {
  const formatPoint = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${formatPoint(point.x, point.y)}`;
      const step = (point.x - previous.x) / 3;
      const startTangent = getTangent(points[index - 2], previous, point);
      const endTangent = getTangent(previous, point, points[index + 1]);
      const startControl = formatPoint(previous.x + step, previous.y + startTangent * step);
      const endControl = formatPoint(point.x - step, point.y - endTangent * step);
      return `C${startControl} ${endControl} ${formatPoint(point.x, point.y)}`;
    })
    .join('');
}
