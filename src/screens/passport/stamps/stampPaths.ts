/** Path data on the stamps' 120 × 120 canvas. Angles are in degrees, clockwise from the top. */

export const STAMP_CANVAS_SIZE = 120;
const CENTER = STAMP_CANVAS_SIZE / 2;

function formatPoint(radius: number, angle: number, centerY = CENTER): string {
  const radians = (angle * Math.PI) / 180;
  const x = CENTER + radius * Math.sin(radians);
  const y = centerY - radius * Math.cos(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function repeatSegment(count: number, createSegment: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createSegment(index)).join('');
}

export function createEllipsePath(radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${CENTER - radiusX} ${CENTER}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function createPolygonPath(
  sideCount: number,
  radius: number,
  { startAngle = 0, centerY = CENTER } = {},
): string {
  const createSide = (index: number) =>
    (index === 0 ? 'M' : 'L') +
    formatPoint(radius, startAngle + (360 * index) / sideCount, centerY);
  return `${repeatSegment(sideCount, createSide)}z`;
}

export function createScallopedPath(lobeCount: number, radius: number): string {
  const lobeRadius = ((radius * 3.5) / lobeCount).toFixed(2);
  const createLobe = (index: number) =>
    `A${lobeRadius} ${lobeRadius} 0 0 1 ${formatPoint(radius, (360 * (index + 1)) / lobeCount)}`;
  return `M${formatPoint(radius, 0)}${repeatSegment(lobeCount, createLobe)}z`;
}

/** A postage stamp's edge, 88 wide and 110 high. */
export function createPerforatedPath(): string {
  const createEdge = (holeCount: number, x: number, y: number) =>
    `l${2.5 * x} ${2.5 * y}a3 3 0 0 0 ${6 * x} ${6 * y}l${2.5 * x} ${2.5 * y}`.repeat(holeCount);
  return `M16 5${createEdge(8, 1, 0)}${createEdge(10, 0, 1)}${createEdge(8, -1, 0)}${createEdge(10, 0, -1)}z`;
}

interface RayOptions {
  count: number;
  radii: [inner: number, outer: number];
  /** The angle between the first ray and the last, centred on the top. */
  spread: number;
  centerY: number;
}

export function createRaysPath({ count, radii, spread, centerY }: RayOptions): string {
  return repeatSegment(count, (index) => {
    const angle = spread * (index / (count - 1) - 0.5);
    return `M${formatPoint(radii[0], angle, centerY)}L${formatPoint(radii[1], angle, centerY)}`;
  });
}

export function createWavePath(x: number, y: number, crestCount: number): string {
  return `M${x} ${y}${'q2.5 -3 5 0t5 0'.repeat(crestCount)}`;
}

/** A four-pointed star. */
export function createSparklePath(x: number, y: number, size: number): string {
  const createSide = (endX: number, endY: number) => `Q${x} ${y} ${endX} ${endY}`;
  return `M${x} ${y - size}${createSide(x + size, y)}${createSide(x, y + size)}${createSide(x - size, y)}${createSide(x, y - size)}z`;
}

/** Flecks where the ink missed the paper, scattered evenly by the golden angle. */
export function createFlecksPath(): string {
  const fleckCount = 230;
  return repeatSegment(fleckCount, (index) => {
    const point = formatPoint(66 * Math.sqrt(index / fleckCount), index * 137.5);
    return `M${point}l${(index % 3) * 0.35} ${(index % 4) * 0.2 + 0.01}`;
  });
}
