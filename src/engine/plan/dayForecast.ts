import type { DayForecast, Plan, PlanWindow } from '../../schemas/plan';
import { calculateBaseMinutes } from '../baseMinutes';
import { roundHalfUp } from '../rounding';
import { getLocalDate, HOUR_MS, MINUTE_MS, toInstant } from '../time';
import { getLocalTimeAt, sliceCurveByDate, type CurvePoint, type UvCurve } from '../uvCurve';
import { calculateSessionMinutes } from './exposure';
import { createUvMarks, findWindowRuns, type UvMark, type WindowRun } from './windowRuns';

/** A local date has 23 or 25 hours when the clocks change. */
const MIN_DAY_HOURS = 23;
const MAX_DAY_HOURS = 25;

export interface DayCurve {
  date: string;
  /** `points` and the following midnight, if the forecast has it. */
  curve: UvCurve;
  points: CurvePoint[];
}

export interface WindowCriteria {
  plan: Pick<Plan, 'profile' | 'prefersAfternoon'>;
  exposurePercent: number;
  earliestTime: number;
}

/** Null unless `forecastCurve` holds every hour of `date`. */
export function findDayCurve(forecastCurve: UvCurve, date: string): DayCurve | null {
  const curve = sliceCurveByDate(forecastCurve, date);
  if (!curve) return null;
  const points = curve.filter(
    (point) => getLocalDate(point.timeMs, point.utcOffsetMinutes) === date,
  );
  const isComplete = points.length >= MIN_DAY_HOURS && points.length <= MAX_DAY_HOURS;
  return isComplete ? { date, curve, points } : null;
}

export function getDayPeakUv({ points }: DayCurve): number {
  return roundHalfUp(Math.max(...points.map((point) => point.uv)));
}

export function createDayMarks({ curve, points }: DayCurve): UvMark[] {
  return createUvMarks(curve, curve[0].timeMs + points.length * HOUR_MS);
}

function selectRun(runs: WindowRun[], criteria: WindowCriteria): WindowRun | undefined {
  const { plan, exposurePercent } = criteria;
  const preferredRuns = plan.prefersAfternoon ? [...runs].reverse() : runs;
  const fitsSession = (run: WindowRun) => {
    const baseMinutes = calculateBaseMinutes(plan.profile.fitzpatrick, run.uv);
    return !calculateSessionMinutes({ baseMinutes, exposurePercent, windowMinutes: run.minutes })
      .isShortened;
  };
  const longestMinutes = Math.max(...runs.map((run) => run.minutes));
  return (
    preferredRuns.find(fitsSession) ?? preferredRuns.find((run) => run.minutes === longestMinutes)
  );
}

function createWindow(curve: UvCurve, { startTime, minutes, uv }: WindowRun): PlanWindow {
  return {
    start: getLocalTimeAt(curve, startTime),
    end: getLocalTimeAt(curve, startTime + minutes * MINUTE_MS),
    startsAt: toInstant(startTime),
    minutes,
    uv,
  };
}

function getRestReason(marks: UvMark[]): DayForecast['restReason'] {
  if (findWindowRuns(marks).length > 0) return 'noWindowLeft';
  return marks.some((mark) => mark.strength === 'tooStrong') ? 'tooStrong' : 'tooWeak';
}

/** Keeps the value's whole UV index: 6.46 becomes 6.4, because 6.5 would be shown as 7. */
function roundToTenth(value: number): number {
  return Math.min(roundHalfUp(value * 10), roundHalfUp(value) * 10 + 4) / 10;
}

export function calculateDayForecast(dayCurve: DayCurve, criteria: WindowCriteria): DayForecast {
  const { date, curve, points } = dayCurve;
  const marks = createDayMarks(dayCurve);
  const run = selectRun(findWindowRuns(marks, criteria.earliestTime), criteria);
  const daylightPoints = points.filter((point) => point.clearSkyUv > 0);
  const isEstimate = (daylightPoints.length > 0 ? daylightPoints : points).some(
    (point) => point.dataSource === 'estimate',
  );
  return {
    date,
    startsAt: toInstant(curve[0].timeMs),
    uv: points.map((point) => roundToTenth(point.uv)),
    clearSkyUv: points.map((point) => roundToTenth(point.clearSkyUv)),
    peakUv: getDayPeakUv(dayCurve),
    dataSource: isEstimate ? 'estimate' : 'forecast',
    window: run ? createWindow(curve, run) : null,
    restReason: run ? null : getRestReason(marks),
  };
}

export function getDayEndTime(day: DayForecast): number {
  return Date.parse(day.startsAt) + day.uv.length * HOUR_MS;
}

export function getWindowEndTime(window: PlanWindow): number {
  return Date.parse(window.startsAt) + window.minutes * MINUTE_MS;
}
