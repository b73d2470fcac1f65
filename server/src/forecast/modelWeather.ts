import { HOUR_MS } from '../../../src/engine/time';
import type { Coordinates } from '../../../src/schemas/common';
import { correctForElevation } from './climate/lapseRate';
import type { LocalClimate } from './climate/localClimate';
import { calculateCloudFactor, calculateMeanClearSkyShortwave } from './solarRadiation';
import { getIntervalStartHour } from './store/modelRun';
import type { PointSeries, PointStep } from './store/readPointSeries';

export interface Weather {
  ozoneDu: number;
  snowDepthM: number;
  tempC: number;
  /** `uv` / `clearSkyUv`. */
  cloudFactor: number;
}

interface Interval {
  startTimeMs: number;
  endTimeMs: number;
  /** Absent if the run lacks the step at `startTimeMs` or a value of it. */
  startStep: PointStep | undefined;
  endStep: PointStep;
  /** Null when the sun is too low for shortwave to say anything about cloud. */
  cloudFactor: number | null;
}

/** In W/m². Also the allowance for packing and interpolation errors. */
const MIN_USABLE_SHORTWAVE = 25;
/** Snow and dry air raise shortwave above the clear-sky value, but not this far. */
const MAX_SHORTWAVE_RATIO = 1.6;
/** The thickest cloud passes more than this of a sun that is well above the horizon. */
const MIN_SHORTWAVE_RATIO = 0.002;
const HIGH_SUN_SHORTWAVE = 100;

function hasInstantValues({ ozoneDu, tempC, snowDepthM }: PointStep): boolean {
  return !Number.isNaN(ozoneDu + tempC + snowDepthM);
}

/** False if either value is NaN. */
function isPlausibleShortwave(shortwave: number, clearSkyShortwave: number): boolean {
  const minimum = clearSkyShortwave > HIGH_SUN_SHORTWAVE ? MIN_SHORTWAVE_RATIO : 0;
  return (
    shortwave >= minimum * clearSkyShortwave &&
    shortwave <= MAX_SHORTWAVE_RATIO * clearSkyShortwave + MIN_USABLE_SHORTWAVE
  );
}

/** The intervals between steps for which every value is present and plausible. */
function listUsableIntervals(series: PointSeries, { lat, lon }: Coordinates): Interval[] {
  const { steps, runTimeMs, orographyM } = series;
  const point = { lat, lon, elevationM: orographyM };
  return steps.flatMap((endStep, stepIndex) => {
    const previousStep = steps[stepIndex - 1];
    const startHour = getIntervalStartHour(endStep.stepHour, previousStep?.stepHour);
    if (startHour === endStep.stepHour || !hasInstantValues(endStep)) return [];
    const startTimeMs = runTimeMs + startHour * HOUR_MS;
    const endTimeMs = runTimeMs + endStep.stepHour * HOUR_MS;
    const clearSkyShortwave = calculateMeanClearSkyShortwave(point, startTimeMs, endTimeMs);
    if (!isPlausibleShortwave(endStep.shortwave, clearSkyShortwave)) return [];
    const hasStartStep = previousStep?.stepHour === startHour && hasInstantValues(previousStep);
    const cloudFactor =
      clearSkyShortwave < MIN_USABLE_SHORTWAVE
        ? null
        : calculateCloudFactor(endStep.shortwave / clearSkyShortwave);
    const startStep = hasStartStep ? previousStep : undefined;
    return { startTimeMs, endTimeMs, startStep, endStep, cloudFactor };
  });
}

/** An hour on the boundary of two intervals takes their mean. */
function averageCloudFactors(intervals: Interval[]): number {
  const factors = intervals.flatMap(({ cloudFactor }) => cloudFactor ?? []);
  return factors.length === 0 ? 1 : factors.reduce((sum, value) => sum + value) / factors.length;
}

/** Returns the run's weather at a point as a function of time; null where the run has none. */
export function createModelWeather(
  series: PointSeries,
  point: Coordinates & { elevationM: number },
  climate: LocalClimate,
): (timeMs: number) => Weather | null {
  const intervals = listUsableIntervals(series, point);
  return (timeMs) => {
    const coveringIntervals = intervals.filter(
      ({ startTimeMs, endTimeMs }) => startTimeMs <= timeMs && timeMs <= endTimeMs,
    );
    const [interval] = coveringIntervals;
    if (!interval) return null;
    const { startTimeMs, endTimeMs, startStep, endStep } = interval;
    const remainingFraction = (endTimeMs - timeMs) / (endTimeMs - startTimeMs);
    const interpolateField = (field: keyof PointStep) =>
      endStep[field] + ((startStep ?? endStep)[field] - endStep[field]) * remainingFraction;
    // With only its end known, an interval follows the typical daily course.
    const modelTempC = startStep
      ? interpolateField('tempC')
      : endStep.tempC + climate.getTempC(timeMs) - climate.getTempC(endTimeMs);
    return {
      ozoneDu: interpolateField('ozoneDu'),
      snowDepthM: interpolateField('snowDepthM'),
      tempC: correctForElevation(modelTempC, series.orographyM, point.elevationM),
      cloudFactor: averageCloudFactors(coveringIntervals),
    };
  };
}
