import { readLinearPixel, type Rgb } from '../color/colorSpaces';
import type { RgbImage } from '../decodePhoto';
import { calculateDistance, type Point } from '../face/geometry';

/** The colours of the pixels within `radius` of `center` that `includesPoint` accepts. */
export function readDisc(
  image: RgbImage,
  center: Point,
  radius: number,
  includesPoint: (point: Point) => boolean = () => true,
): Rgb[] {
  const colors: Rgb[] = [];
  const bottom = Math.min(image.height, center.y + radius);
  const right = Math.min(image.width, center.x + radius);
  for (let row = Math.max(0, Math.floor(center.y - radius)); row < bottom; row++) {
    for (let column = Math.max(0, Math.floor(center.x - radius)); column < right; column++) {
      const point = { x: column + 0.5, y: row + 0.5 };
      if (calculateDistance(center, point) <= radius && includesPoint(point)) {
        colors.push(readLinearPixel(image.pixels, (row * image.width + column) * 3));
      }
    }
  }
  return colors;
}
