import type { PlanDay } from '../../schemas/plan';
import { calculateSideMinutes, INITIAL_EXPOSURE_PERCENT, MAX_SIDE_MINUTES } from '../baseMinutes';
import { roundHalfUp } from '../rounding';

export const RAMP_STEP_PERCENT = 15;
export const MAX_LOW_INTENSITY_PERCENT = 60;
const MIN_HIGH_INTENSITY_PERCENT = 90;
const UNEVEN_BACK_FACTOR = 1.2;

/** `rampIndex` is the number of earlier days that advanced the ramp. */
export function getRampPercent(rampIndex: number): number {
  return Math.min(100, INITIAL_EXPOSURE_PERCENT + RAMP_STEP_PERCENT * rampIndex);
}

export function getIntensity(exposurePercent: number): PlanDay['intensity'] {
  if (exposurePercent <= MAX_LOW_INTENSITY_PERCENT) return 'low';
  return exposurePercent < MIN_HIGH_INTENSITY_PERCENT ? 'medium' : 'high';
}

interface SessionMinutesInput {
  baseMinutes: number;
  exposurePercent: number;
  windowMinutes: number;
  raisesBack?: boolean;
}

/** Front and back minutes whose sum fits the window. A raised back never shortens the front. */
export function calculateSessionMinutes(input: SessionMinutesInput) {
  const { baseMinutes, exposurePercent, windowMinutes, raisesBack = false } = input;
  const sideMinutes = calculateSideMinutes(baseMinutes, exposurePercent);
  const frontMin = Math.min(sideMinutes, Math.floor(windowMinutes / 2));
  const isShortened = frontMin < sideMinutes;
  const backMin =
    raisesBack && !isShortened
      ? Math.min(
          MAX_SIDE_MINUTES,
          roundHalfUp(UNEVEN_BACK_FACTOR * frontMin),
          windowMinutes - frontMin,
        )
      : frontMin;
  return { frontMin, backMin, isShortened };
}
