import { roundHalfUp } from './rounding';

export type UvBand = 'low' | 'moderate' | 'high' | 'veryHigh' | 'extreme';

export function getUvBand(uv: number): UvBand {
  const roundedUv = roundHalfUp(uv);
  if (roundedUv < 3) return 'low';
  if (roundedUv < 6) return 'moderate';
  if (roundedUv < 8) return 'high';
  if (roundedUv < 11) return 'veryHigh';
  return 'extreme';
}
