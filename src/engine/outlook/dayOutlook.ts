import type { SunTimes } from '../../schemas/forecast';
import { roundHalfUp } from '../rounding';
import { HOUR_MS, MARK_INTERVAL_MS } from '../time';
import { getCurveEndTime, interpolateValue, sliceCurveByDate, type UvCurve } from '../uvCurve';

const PEAK_UV = 6;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface DayOutlook {
  sunTimes: SunTimes;
  curve: UvCurve;
  peakUv: number;
  clearSkyPeakUv: number;
  maxTempC: number;
  /** True when the hour of the highest clear-sky UV is an estimate. */
  isEstimate: boolean;
}

/** Every run at UV 6 or more. A run ends at the first 5-minute mark below that. */
export function findPeakWindows(dayCurve: UvCurve): TimeRange[] {
  const windows: TimeRange[] = [];
  const endMs = getCurveEndTime(dayCurve);
  for (let timeMs = dayCurve[0].timeMs; timeMs < endMs; timeMs += MARK_INTERVAL_MS) {
    if (roundHalfUp(interpolateValue(dayCurve, 'uv', timeMs)) < PEAK_UV) continue;
    const lastWindow = windows.at(-1);
    if (lastWindow?.endMs === timeMs) lastWindow.endMs += MARK_INTERVAL_MS;
    else windows.push({ startMs: timeMs, endMs: timeMs + MARK_INTERVAL_MS });
  }
  return windows;
}

/** The hour after sunrise and the hour before sunset, merged on a day shorter than two hours. */
export function getGoldenHours({ sunrise, sunset }: SunTimes): TimeRange[] {
  if (sunrise === null || sunset === null) return [];
  const sunriseMs = Date.parse(sunrise);
  const sunsetMs = Date.parse(sunset);
  if (sunsetMs - sunriseMs <= 2 * HOUR_MS) return [{ startMs: sunriseMs, endMs: sunsetMs }];
  return [
    { startMs: sunriseMs, endMs: sunriseMs + HOUR_MS },
    { startMs: sunsetMs - HOUR_MS, endMs: sunsetMs },
  ];
}

/** Null when `curve` has no hour on the date of `sunTimes`. */
export function getDayOutlook(curve: UvCurve, sunTimes: SunTimes): DayOutlook | null {
  const dayCurve = sliceCurveByDate(curve, sunTimes.date);
  if (!dayCurve) return null;
  const strongestPoint = dayCurve.reduce((strongest, point) =>
    point.clearSkyUv > strongest.clearSkyUv ? point : strongest,
  );
  return {
    sunTimes,
    curve: dayCurve,
    peakUv: Math.max(...dayCurve.map(({ uv }) => uv)),
    clearSkyPeakUv: strongestPoint.clearSkyUv,
    maxTempC: Math.max(...dayCurve.map(({ tempC }) => tempC)),
    isEstimate: strongestPoint.dataSource === 'estimate',
  };
}
