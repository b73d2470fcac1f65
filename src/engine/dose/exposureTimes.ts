import type { Fitzpatrick } from '../../schemas/skin';
import { roundDown } from '../rounding';
import { MINUTE_MS } from '../time';
import type { UvCurve } from '../uvCurve';
import { findDoseTime } from './doseIntegral';

/** The minimal erythemal dose (MED) in J/m² by skin type. */
export const MINIMAL_ERYTHEMAL_DOSES: Record<Fitzpatrick, number> = {
  1: 200,
  2: 250,
  3: 300,
  4: 450,
  5: 600,
  6: 1000,
};

const VITAMIN_D_MED_FRACTION = 0.4;

export interface ExposureTimeInput {
  curve: UvCurve;
  fitzpatrick: Fitzpatrick;
  nowMs: number;
  /** Null once today's daylight has ended. */
  sunsetMs: number | null;
}

function calculateMinutesToDose(input: ExposureTimeInput, medFraction: number): number | null {
  const { curve, fitzpatrick, nowMs, sunsetMs } = input;
  if (sunsetMs === null) return null;
  const dose = MINIMAL_ERYTHEMAL_DOSES[fitzpatrick] * medFraction;
  const doseTimeMs = findDoseTime(curve, nowMs, sunsetMs, dose);
  return doseTimeMs === null ? null : roundDown((doseTimeMs - nowMs) / MINUTE_MS);
}

/** Whole unprotected minutes to 1 MED, or null if sunset comes first. */
export function calculateTimeToBurn(input: ExposureTimeInput): number | null {
  return calculateMinutesToDose(input, 1);
}

/** Whole unprotected minutes to 0.4 MED, or null if sunset comes first. */
export function calculateVitaminDTime(input: ExposureTimeInput): number | null {
  return calculateMinutesToDose(input, VITAMIN_D_MED_FRACTION);
}
