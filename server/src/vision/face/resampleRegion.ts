import type { RgbImage } from '../decodePhoto';
import { createRegionProjection, type SquareRegion } from './geometry';

/**
 * Resamples `region` to `side` × `side` RGB values from 0 to 1. Outside the image they are 0.
 * Each value averages a grid of bilinear samples, so that shrinking does not alias.
 */
export function resampleRegion(image: RgbImage, region: SquareRegion, side: number): Float32Array {
  const { width, height, pixels } = image;
  const projectPoint = createRegionProjection(region);
  const gridSize = region.size > 1.5 * side ? 2 : 1;
  const sampleSide = side * gridSize;
  const sampleWeight = 1 / (255 * gridSize ** 2);
  const values = new Float32Array(side * side * 3);

  for (let row = 0; row < sampleSide; row++) {
    for (let column = 0; column < sampleSide; column++) {
      const point = projectPoint((column + 0.5) / sampleSide, (row + 0.5) / sampleSide);
      const left = Math.floor(point.x - 0.5);
      const top = Math.floor(point.y - 0.5);
      if (left < 0 || top < 0 || left >= width - 1 || top >= height - 1) continue;

      const rightWeight = point.x - 0.5 - left;
      const bottomWeight = point.y - 0.5 - top;
      const valueOffset = (Math.floor(row / gridSize) * side + Math.floor(column / gridSize)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const topOffset = (top * width + left) * 3 + channel;
        const topValue = interpolateRow(pixels, topOffset, rightWeight);
        const bottomValue = interpolateRow(pixels, topOffset + width * 3, rightWeight);
        const sample = topValue + (bottomValue - topValue) * bottomWeight;
        values[valueOffset + channel] =
          (values[valueOffset + channel] ?? 0) + sample * sampleWeight;
      }
    }
  }
  return values;
}

function interpolateRow(pixels: Uint8Array, leftOffset: number, rightWeight: number): number {
  const leftValue = pixels[leftOffset] ?? 0;
  return leftValue + ((pixels[leftOffset + 3] ?? 0) - leftValue) * rightWeight;
}
