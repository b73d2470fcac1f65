import type { ForecastHour } from '../schemas/forecast';
import { getLocalDate, getLocalTime } from './time';

export type UvField = 'uv' | 'clearSkyUv';

export interface CurvePoint extends Omit<ForecastHour, 'time'> {
  timeMs: number;
}

/** Forecast hours with parsed times, in time order. Values between two points are linear. */
export type UvCurve = readonly [CurvePoint, ...CurvePoint[]];

export function createUvCurve(hours: readonly ForecastHour[]): UvCurve {
  const [firstPoint, ...otherPoints] = hours
    .map(({ time, ...values }) => ({ ...values, timeMs: Date.parse(time) }))
    .sort((left, right) => left.timeMs - right.timeMs);
  if (!firstPoint) throw new Error('hours must not be empty');
  return [firstPoint, ...otherPoints];
}

/** The index of the last point at or before `timeMs`, or 0 if there is none. */
function findPointIndex(curve: UvCurve, timeMs: number): number {
  let lowIndex = 0;
  let highIndex = curve.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((curve[middleIndex]?.timeMs ?? Infinity) <= timeMs) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

export function getPointAt(curve: UvCurve, timeMs: number): CurvePoint {
  return curve[findPointIndex(curve, timeMs)] ?? curve[0];
}

/** Outside the curve the nearest point's value holds; check `coversTime` first. */
export function interpolateValue(curve: UvCurve, field: UvField | 'tempC', timeMs: number): number {
  const index = findPointIndex(curve, timeMs);
  const previous = curve[index] ?? curve[0];
  const next = curve[index + 1];
  if (!next || timeMs <= previous.timeMs) return previous[field];
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return previous[field] + (next[field] - previous[field]) * fraction;
}

export function getCurveEndTime(curve: UvCurve): number {
  return (curve.at(-1) ?? curve[0]).timeMs;
}

export function coversTime(curve: UvCurve, timeMs: number): boolean {
  return timeMs >= curve[0].timeMs && timeMs <= getCurveEndTime(curve);
}

export function getUtcOffsetAt(curve: UvCurve, timeMs: number): number {
  return getPointAt(curve, timeMs).utcOffsetMinutes;
}

/** The date at the curve's location. */
export function getLocalDateAt(curve: UvCurve, timeMs: number): string {
  return getLocalDate(timeMs, getUtcOffsetAt(curve, timeMs));
}

/** The `HH:MM` time at the curve's location. */
export function getLocalTimeAt(curve: UvCurve, timeMs: number): string {
  return getLocalTime(timeMs, getUtcOffsetAt(curve, timeMs));
}

/** The points of a local date and the following midnight, or null if the curve has none. */
export function sliceCurveByDate(curve: UvCurve, date: string): UvCurve | null {
  const isOnDate = (point: CurvePoint) =>
    getLocalDate(point.timeMs, point.utcOffsetMinutes) === date;
  const startIndex = curve.findIndex(isOnDate);
  const firstPoint = curve[startIndex];
  if (!firstPoint) return null;
  const laterPoints = curve.slice(startIndex + 1);
  const midnightIndex = laterPoints.findIndex((point) => !isOnDate(point));
  return [
    firstPoint,
    ...(midnightIndex < 0 ? laterPoints : laterPoints.slice(0, midnightIndex + 1)),
  ];
}
