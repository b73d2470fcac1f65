import type { DayForecast, Plan, PlanForecast, PlanWindow } from '../../schemas/plan';
import type { SessionLog } from '../../schemas/session';
import { getRecommendedSpf, MAX_SIDE_MINUTES } from '../baseMinutes';
import { MINUTE_MS, toInstant } from '../time';
import { createUvCurve } from '../uvCurve';
import {
  calculateDayForecast,
  findDayCurve,
  getDayEndTime,
  getWindowEndTime,
  type DayCurve,
  type WindowCriteria,
} from './dayForecast';
import { getPlanDayId } from './planCalendar';
import { getUnadjustedPercent, type CreatePlanForecastInput } from './planForecast';

/** A smaller change of an hourly value is not worth storing and syncing. */
const MIN_MATERIAL_UV_CHANGE = 1;

/** A window whose ends move by no more than this is stored, but not reported as a change. */
const MAX_UNREPORTED_SHIFT_MS = 10 * MINUTE_MS;

export interface RefreshPlanForecastInput extends CreatePlanForecastInput {
  plan: Plan;
  planForecast: PlanForecast;
  sessionLogs: readonly Pick<SessionLog, 'planDayId'>[];
}

/** Recomputes a day in such a way that the time alone never changes it. */
function recalculateDay(
  storedDay: DayForecast,
  dayCurve: DayCurve,
  criteria: Omit<WindowCriteria, 'earliestTime'>,
  nowMs: number,
): DayForecast {
  const dayFromNow = calculateDayForecast(dayCurve, { ...criteria, earliestTime: nowMs });
  if (!storedDay.window) return dayFromNow.restReason === 'noWindowLeft' ? storedDay : dayFromNow;

  const storedStartTime = Date.parse(storedDay.window.startsAt);
  if (storedStartTime >= nowMs) return dayFromNow;

  // A window that has opened keeps its start, unless the newer forecast has closed it early.
  const day = calculateDayForecast(dayCurve, { ...criteria, earliestTime: storedStartTime });
  const hasClosedEarly =
    day.window &&
    getWindowEndTime(day.window) <= nowMs &&
    getWindowEndTime(storedDay.window) > nowMs;
  return hasClosedEarly && dayFromNow.window ? dayFromNow : day;
}

function hasWindowMoved(before: PlanWindow, after: PlanWindow): boolean {
  const shiftMs = Math.max(
    Math.abs(Date.parse(after.startsAt) - Date.parse(before.startsAt)),
    Math.abs(getWindowEndTime(after) - getWindowEndTime(before)),
  );
  const canLimitMinutes = Math.min(before.minutes, after.minutes) < 2 * MAX_SIDE_MINUTES;
  return shiftMs > (canLimitMinutes ? 0 : MAX_UNREPORTED_SHIFT_MS);
}

/** True if the window has moved, or the minutes or the SPF can differ between the two. */
function hasSessionChanged(plan: Plan, before: DayForecast, after: DayForecast): boolean {
  if (!before.window || !after.window) return before.window !== after.window;
  const { fitzpatrick } = plan.profile;
  return (
    hasWindowMoved(before.window, after.window) ||
    before.window.uv !== after.window.uv ||
    getRecommendedSpf(fitzpatrick, before.peakUv) !== getRecommendedSpf(fitzpatrick, after.peakUv)
  );
}

function hasDisplayChanged(before: DayForecast, after: DayForecast): boolean {
  const hasSeriesChanged = (field: 'uv' | 'clearSkyUv') =>
    after[field].some(
      (value, index) => Math.abs(value - (before[field][index] ?? 0)) >= MIN_MATERIAL_UV_CHANGE,
    );
  return (
    before.window?.startsAt !== after.window?.startsAt ||
    before.window?.minutes !== after.window?.minutes ||
    before.peakUv !== after.peakUv ||
    before.dataSource !== after.dataSource ||
    before.restReason !== after.restReason ||
    hasSeriesChanged('uv') ||
    hasSeriesChanged('clearSkyUv')
  );
}

function mergeDay(plan: Plan, before: DayForecast, after: DayForecast, nowMs: number): DayForecast {
  if (hasSessionChanged(plan, before, after)) {
    const { window, peakUv } = before;
    return { ...after, previous: { replacedAt: toInstant(nowMs), window, peakUv } };
  }
  return hasDisplayChanged(before, after) ? { ...before, ...after } : before;
}

/**
 * Applies a newer forecast to the days that are not past and have no session log. Returns
 * `planForecast` itself when nothing material changed or `forecast` is older than it.
 */
export function refreshPlanForecast(input: RefreshPlanForecastInput): PlanForecast {
  const { plan, planForecast, forecast, sessionLogs, nowMs } = input;
  const isOlder = Date.parse(forecast.fetchedAt) < Date.parse(planForecast.fetchedAt);
  if (plan.status !== 'active' || isOlder) return planForecast;

  const curve = createUvCurve(forecast.hours);
  const days: DayForecast[] = [];
  for (const storedDay of planForecast.days) {
    const planDayId = getPlanDayId(plan.id, storedDay.date);
    const isFinal =
      getDayEndTime(storedDay) <= nowMs || sessionLogs.some((log) => log.planDayId === planDayId);
    const dayCurve = isFinal ? null : findDayCurve(curve, storedDay.date);
    const criteria = { plan, exposurePercent: getUnadjustedPercent(days) };
    const newDay = dayCurve ? recalculateDay(storedDay, dayCurve, criteria, nowMs) : storedDay;
    days.push(mergeDay(plan, storedDay, newDay, nowMs));
  }

  const hasChanged = days.some((day, dayIndex) => day !== planForecast.days[dayIndex]);
  return hasChanged ? { id: plan.id, fetchedAt: forecast.fetchedAt, days } : planForecast;
}
