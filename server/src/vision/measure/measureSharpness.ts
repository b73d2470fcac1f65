import type { RgbImage } from '../decodePhoto';
import type { Face } from '../face/locateFace';
import { resampleRegion } from '../face/resampleRegion';
import { calculateMean } from '../statistics';

/** In eye spans. */
const EYE_REGION_SIZE = 0.4;
const SAMPLE_SIDE = 32;
const COARSE_STEP = 4;

/** The root mean square slope of the green channel, between samples `step` apart on both axes. */
function calculateSlope(values: Float32Array, step: number): number {
  const readGreen = (column: number, row: number) =>
    values[(row * SAMPLE_SIDE + column) * 3 + 1] ?? 0;
  const squaredSlopes: number[] = [];
  for (let row = 0; row < SAMPLE_SIDE - step; row++) {
    for (let column = 0; column < SAMPLE_SIDE - step; column++) {
      const value = readGreen(column, row);
      const slopeX = (readGreen(column + step, row) - value) / step;
      const slopeY = (readGreen(column, row + step) - value) / step;
      squaredSlopes.push(slopeX ** 2 + slopeY ** 2);
    }
  }
  return Math.sqrt(calculateMean(squaredSlopes));
}

/**
 * The ratio of fine to coarse slope around the eyes: 1 for a smooth ramp and 2 for perfect edges.
 * As a ratio it depends on neither exposure nor skin colour.
 */
export function measureSharpness(image: RgbImage, { eyes, eyeSpan }: Face): number {
  return calculateMean(
    eyes.map(({ irisCenter }) => {
      const region = { center: irisCenter, size: EYE_REGION_SIZE * eyeSpan, angle: 0 };
      const values = resampleRegion(image, region, SAMPLE_SIDE);
      return calculateSlope(values, 1) / calculateSlope(values, COARSE_STEP);
    }),
  );
}
