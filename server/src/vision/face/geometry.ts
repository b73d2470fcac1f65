export interface Point {
  x: number;
  y: number;
}

/** A square part of an image, rotated clockwise by `angle` radians about its centre. */
export interface SquareRegion {
  center: Point;
  size: number;
  angle: number;
  isMirrored?: boolean;
}

export function calculateDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function calculateAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function calculateCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Returns a function from coordinates in `region`, 0 to 1 on each axis, to image coordinates. */
export function createRegionProjection({ center, size, angle, isMirrored }: SquareRegion) {
  const cosine = Math.cos(angle) * size;
  const sine = Math.sin(angle) * size;
  return (x: number, y: number): Point => {
    const offsetX = isMirrored ? 0.5 - x : x - 0.5;
    const offsetY = y - 0.5;
    return {
      x: center.x + offsetX * cosine - offsetY * sine,
      y: center.y + offsetX * sine + offsetY * cosine,
    };
  };
}

export function isInsidePolygon({ x, y }: Point, polygon: readonly Point[]): boolean {
  let isInside = false;
  let start = getPoint(polygon, polygon.length - 1);
  for (const end of polygon) {
    const isEdgeCrossed =
      start.y > y !== end.y > y &&
      x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
    if (isEdgeCrossed) isInside = !isInside;
    start = end;
  }
  return isInside;
}

export function getPoint(points: readonly Point[], index: number): Point {
  const point = points[index];
  if (!point) throw new RangeError(`index must be below ${points.length}; received ${index}`);
  return point;
}
