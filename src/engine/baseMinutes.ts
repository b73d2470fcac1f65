import type { Fitzpatrick } from '../schemas/skin';
import { roundHalfUp } from './rounding';

const SKIN_TYPE_FACTORS: Record<Fitzpatrick, number> = { 1: 5, 2: 8, 3: 12, 4: 16, 5: 20, 6: 25 };
const MIN_BASE_MINUTES = 5;
export const MAX_SIDE_MINUTES = 30;

/** The exposure of a plan's first day and of a session without a plan. */
export const INITIAL_EXPOSURE_PERCENT = 60;

/** Minutes per side at 100 percent exposure. */
export function calculateBaseMinutes(fitzpatrick: Fitzpatrick, uv: number): number {
  const minutes = roundHalfUp((SKIN_TYPE_FACTORS[fitzpatrick] * 10) / Math.max(roundHalfUp(uv), 1));
  return Math.min(MAX_SIDE_MINUTES, Math.max(MIN_BASE_MINUTES, minutes));
}

export function calculateSideMinutes(baseMinutes: number, exposurePercent: number): number {
  return roundHalfUp((baseMinutes * exposurePercent) / 100);
}

export function getRecommendedSpf(fitzpatrick: Fitzpatrick, peakUv: number): 15 | 30 | 50 {
  if (fitzpatrick <= 2 || roundHalfUp(peakUv) >= 8) return 50;
  return fitzpatrick <= 4 ? 30 : 15;
}

/** Type I at UV 8 or more is sent to the shade instead of a session. */
export function requiresShade(fitzpatrick: Fitzpatrick, uv: number): boolean {
  return fitzpatrick === 1 && roundHalfUp(uv) >= 8;
}
