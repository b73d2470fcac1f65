import type { Forecast } from '../../schemas/forecast';
import type { DayForecast, Plan, PlanForecast } from '../../schemas/plan';
import { createUvCurve } from '../uvCurve';
import { calculateDayForecast, findDayCurve } from './dayForecast';
import { getRampPercent } from './exposure';
import { getPlanDates } from './planCalendar';

export interface CreatePlanForecastInput {
  plan: Pick<Plan, 'id' | 'profile' | 'startDate' | 'days' | 'prefersAfternoon'>;
  /** The forecast for the plan's destination. */
  forecast: Forecast;
  nowMs: number;
}

/**
 * The percentage that the window after `earlierDays` must fit. Missed days and skin reports only
 * lower it, so they never move a window.
 */
export function getUnadjustedPercent(earlierDays: readonly DayForecast[]): number {
  return getRampPercent(earlierDays.filter((day) => day.window).length);
}

/** Throws if `forecast` does not cover the plan; `validatePlanRequest` reports that beforehand. */
export function createPlanForecast(input: CreatePlanForecastInput): PlanForecast {
  const { plan, forecast, nowMs } = input;
  const curve = createUvCurve(forecast.hours);
  const days: DayForecast[] = [];
  for (const date of getPlanDates(plan)) {
    const dayCurve = findDayCurve(curve, date);
    if (!dayCurve) throw new RangeError(`forecast.hours must cover every hour of ${date}`);
    const exposurePercent = getUnadjustedPercent(days);
    days.push(calculateDayForecast(dayCurve, { plan, exposurePercent, earliestTime: nowMs }));
  }
  return { id: plan.id, fetchedAt: forecast.fetchedAt, days };
}
