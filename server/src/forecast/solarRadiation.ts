import { HOUR_MS } from '../../../src/engine/time';
import type { Coordinates } from '../../../src/schemas/common';
import { calculateSunDistanceAu, createCosZenithCurve } from './sunPosition';

export interface ClearSkyConditions {
  /** The cosine of the solar zenith angle. */
  cosZenith: number;
  sunDistanceAu: number;
  ozoneDu: number;
  elevationM: number;
  snowDepthM: number;
}

const SHORTWAVE_GAIN_PER_KM = 0.03;

const GROUND_ALBEDO = 0.09;
const SNOW_ALBEDO = 0.9;
/** The depth at which snow hides the ground. */
const FULL_SNOW_COVER_DEPTH_M = 0.05;

function calculateSnowFactor(snowDepthM: number): number {
  const snowCover = Math.min(1, snowDepthM / FULL_SNOW_COVER_DEPTH_M);
  const albedo = GROUND_ALBEDO + snowCover * (SNOW_ALBEDO - GROUND_ALBEDO);
  return (1 - 0.25 * GROUND_ALBEDO) / (1 - 0.25 * albedo);
}

/** The TEMIS parameterisation of the clear-sky UV index, with its elevation and albedo terms. */
export function calculateClearSkyUv(conditions: ClearSkyConditions): number {
  const { cosZenith, sunDistanceAu, ozoneDu, elevationM, snowDepthM } = conditions;
  if (cosZenith <= 0) return 0;
  const shiftedCosine = 0.7245 * cosZenith + 0.2755;
  const zenithTerm = 2.0877 * shiftedCosine * Math.exp(-1.0597 / shiftedCosine);
  const ozoneTerm = 0.0477 * ((1000 * cosZenith) / ozoneDu) ** 1.6325 + 5.6499 / ozoneDu + 0.0485;
  const seaLevelUv = (40 * zenithTerm * ozoneTerm) / sunDistanceAu ** 2;
  return seaLevelUv * (1 + (0.05 * elevationM) / 1000) * calculateSnowFactor(snowDepthM);
}

/** Haurwitz's clear-sky shortwave at sea level and 1 AU, in W/m². */
export function calculateClearSkyShortwave(cosZenith: number): number {
  return cosZenith > 0 ? 1098 * cosZenith * Math.exp(-0.057 / cosZenith) : 0;
}

/** The mean clear-sky shortwave over an interval, in W/m², from the midpoint of each half hour. */
export function calculateMeanClearSkyShortwave(
  point: Coordinates & { elevationM: number },
  startTimeMs: number,
  endTimeMs: number,
): number {
  const sampleIntervalMs = HOUR_MS / 2;
  const getCosZenith = createCosZenithCurve(point);
  let sum = 0;
  for (let time = startTimeMs + sampleIntervalMs / 2; time < endTimeMs; time += sampleIntervalMs) {
    sum += calculateClearSkyShortwave(getCosZenith(time));
  }
  const sampleCount = (endTimeMs - startTimeMs) / sampleIntervalMs;
  const elevationFactor = 1 + (SHORTWAVE_GAIN_PER_KM * point.elevationM) / 1000;
  return (elevationFactor * sum) / sampleCount / calculateSunDistanceAu(startTimeMs) ** 2;
}

/** The share of clear-sky UV that passes clouds which pass `shortwaveRatio` of the shortwave. */
export function calculateCloudFactor(shortwaveRatio: number): number {
  return Math.min(1, shortwaveRatio) ** 0.7;
}
