import { HOUR_MS } from '../../../src/engine/time';
import type { Coordinates } from '../../../src/schemas/common';
import { correctForElevation } from './climate/lapseRate';
import type { LocalClimate } from './climate/localClimate';
import { calculateCloudFactor, calculateMeanClearSkyShortwave } from './solarRadiation';
import { getIntervalStartHour, type StepField } from './store/modelRun';
import type { PointSeries, PointStep } from './store/readPointSeries';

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
    return { startHour, startStep, endStep, cloudFactor };
  });
}

/** An instant on the boundary of two intervals takes their mean. */
function averageCloudFactors(before: Interval | undefined, after: Interval | undefined): number {
  const factorBefore = before?.cloudFactor ?? after?.cloudFactor ?? 1;
  return (factorBefore + (after?.cloudFactor ?? factorBefore)) / 2;
}

function interpolateField(interval: Interval, field: StepField, hour: number): number {
  const { startHour, endStep, startStep = endStep } = interval;
  const fraction = (hour - startHour) / (endStep.stepHour - startHour);
  return startStep[field] + (endStep[field] - startStep[field]) * fraction;
}

/** Returns the run's weather at a point as a function of time; null where the run has none. */
export function createModelWeather(
  series: PointSeries,
  point: Coordinates & { elevationM: number },
  climate: LocalClimate,
): (timeMs: number) => Weather | null {
  const intervalsByHour = new Map<number, Interval>();
  for (const interval of listUsableIntervals(series, point)) {
    for (let hour = interval.startHour; hour < interval.endStep.stepHour; hour++) {
      intervalsByHour.set(hour, interval);
    }
  }
  return (timeMs) => {
    const hour = (timeMs - series.runTimeMs) / HOUR_MS;
    const before = intervalsByHour.get(Math.ceil(hour) - 1);
    const after = intervalsByHour.get(Math.floor(hour));
    const interval = before ?? after;
    if (!interval) return null;
    let tempC = interpolateField(interval, 'tempC', hour);
    if (!interval.startStep) {
      // With only its end known, an interval follows the typical daily course.
      const endTimeMs = series.runTimeMs + interval.endStep.stepHour * HOUR_MS;
      tempC += climate.getTempC(timeMs) - climate.getTempC(endTimeMs);
    }
    return {
      ozoneDu: interpolateField(interval, 'ozoneDu', hour),
      snowDepthM: interpolateField(interval, 'snowDepthM', hour),
      tempC: correctForElevation(tempC, series.orographyM, point.elevationM),
      cloudFactor: averageCloudFactors(before, after),
    };
  };
}
