import { HOUR_MS } from '../../../src/engine/time';
import type { Coordinates } from '../../../src/schemas/common';
import { correctForElevation } from './climate/lapseRate';
import type { LocalClimate } from './climate/localClimate';
import { calculateCloudFactor, calculateMeanClearSkyShortwave } from './solarRadiation';
import { getIntervalStartHour, type PointSeries, type PointStep } from './store/modelRun';

export interface Weather {
  ozoneDu: number;
  snowDepthM: number;
  tempC: number;
  /** `uv` / `clearSkyUv`. */
  cloudFactor: number;
}

interface Interval {
  /** Hours after the run time. */
  startHour: number;
  /** Absent if the run lacks the step at `startHour` or a value of it. */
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

/** The interval that ends at a step, unless one of its values is missing or implausible. */
function createInterval(
  runTimeMs: number,
  modelPoint: Coordinates & { elevationM: number },
  endStep: PointStep,
  previousStep: PointStep | undefined,
): Interval | null {
  const startHour = getIntervalStartHour(endStep.stepHour, previousStep?.stepHour);
  if (startHour === endStep.stepHour || !hasInstantValues(endStep)) return null;
  const startTimeMs = runTimeMs + startHour * HOUR_MS;
  const endTimeMs = runTimeMs + endStep.stepHour * HOUR_MS;
  const clearSkyShortwave = calculateMeanClearSkyShortwave(modelPoint, startTimeMs, endTimeMs);
  if (!isPlausibleShortwave(endStep.shortwave, clearSkyShortwave)) return null;
  const hasStartStep = previousStep?.stepHour === startHour && hasInstantValues(previousStep);
  const cloudFactor =
    clearSkyShortwave < MIN_USABLE_SHORTWAVE
      ? null
      : calculateCloudFactor(endStep.shortwave / clearSkyShortwave);
  return { startHour, startStep: hasStartStep ? previousStep : undefined, endStep, cloudFactor };
}

/** Element `n` is the interval that covers the hour from `n` to `n + 1` after the run time. */
function listIntervalsByHour(series: PointSeries, { lat, lon }: Coordinates) {
  const { steps, runTimeMs, orographyM } = series;
  const modelPoint = { lat, lon, elevationM: orographyM };
  const intervals = new Array<Interval | undefined>(steps.at(-1)?.stepHour ?? 0);
  steps.forEach((step, stepIndex) => {
    const interval = createInterval(runTimeMs, modelPoint, step, steps[stepIndex - 1]);
    if (interval) intervals.fill(interval, interval.startHour, step.stepHour);
  });
  return intervals;
}

/** An instant on the boundary of two intervals takes their mean. */
function averageCloudFactors(before: Interval | undefined, after: Interval | undefined): number {
  const factorBefore = before?.cloudFactor ?? after?.cloudFactor ?? 1;
  return (factorBefore + (after?.cloudFactor ?? factorBefore)) / 2;
}

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** The snow depth at the step nearest to `timeMs`; snow outlasts the hours that a run covers. */
export function findNearestSnowDepthM({ runTimeMs, steps }: PointSeries, timeMs: number): number {
  const hour = (timeMs - runTimeMs) / HOUR_MS;
  const nearestStep = steps.reduce((nearest, step) =>
    Math.abs(step.stepHour - hour) < Math.abs(nearest.stepHour - hour) ? step : nearest,
  );
  return nearestStep.snowDepthM || 0;
}

/** Returns the run's weather at a point as a function of time; null where the run has none. */
export function createModelWeather(
  series: PointSeries,
  point: Coordinates & { elevationM: number },
  climate: LocalClimate,
): (timeMs: number) => Weather | null {
  const intervalsByHour = listIntervalsByHour(series, point);
  return (timeMs) => {
    const hour = (timeMs - series.runTimeMs) / HOUR_MS;
    const before = intervalsByHour[Math.ceil(hour) - 1];
    const after = intervalsByHour[Math.floor(hour)];
    const interval = before ?? after;
    if (!interval) return null;
    const { startHour, endStep, startStep = endStep } = interval;
    const fraction = (hour - startHour) / (endStep.stepHour - startHour);
    let tempC = interpolateLinearly(startStep.tempC, endStep.tempC, fraction);
    if (!interval.startStep) {
      // With only its end known, an interval follows the typical daily course.
      const endTimeMs = series.runTimeMs + endStep.stepHour * HOUR_MS;
      tempC += climate.getTempC(timeMs) - climate.getTempC(endTimeMs);
    }
    return {
      ozoneDu: interpolateLinearly(startStep.ozoneDu, endStep.ozoneDu, fraction),
      snowDepthM: interpolateLinearly(startStep.snowDepthM, endStep.snowDepthM, fraction),
      tempC: correctForElevation(tempC, series.orographyM, point.elevationM),
      cloudFactor: averageCloudFactors(before, after),
    };
  };
}
