import { readLinearPixel, type Rgb } from '../color/colorSpaces';
import type { RgbImage } from '../decodePhoto';
import { calculateDistance, type Point } from '../face/geometry';

export interface Disc {
  center: Point;
  radius: number;
  /** The distance between the pixels that are read. */
  stride: number;
}

const SAMPLES_PER_EYE_SPAN = 150;

/** A large face is read sparsely: more samples would cost time and add no precision. */
export function getSampleStride(eyeSpan: number): number {
  return Math.max(1, Math.floor(eyeSpan / SAMPLES_PER_EYE_SPAN));
}

/** The colours of the pixels in a disc that `includesPoint` accepts. */
export function readDisc(
  image: RgbImage,
  { center, radius, stride }: Disc,
  includesPoint?: (point: Point) => boolean,
): Rgb[] {
  const colors: Rgb[] = [];
  const top = Math.max(0, Math.floor(center.y - radius));
  const left = Math.max(0, Math.floor(center.x - radius));
  const bottom = Math.min(image.height, center.y + radius);
  const right = Math.min(image.width, center.x + radius);
  for (let row = top; row < bottom; row += stride) {
    for (let column = left; column < right; column += stride) {
      const point = { x: column + 0.5, y: row + 0.5 };
      if (calculateDistance(center, point) <= radius && (includesPoint?.(point) ?? true)) {
        colors.push(readLinearPixel(image.pixels, (row * image.width + column) * 3));
      }
    }
  }
  return colors;
}
