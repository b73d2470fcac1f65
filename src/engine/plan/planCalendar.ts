import type { Plan, PlanDay, PlanForecast } from '../../schemas/plan';
import { addDaysToDate, DAY_MS } from '../time';
import { getDayEndTime } from './dayForecast';

type PlanPeriod = Pick<Plan, 'startDate' | 'days'>;

export function getPlanDayId(planId: string, date: string): string {
  return `${planId}:${date}`;
}

export function getPlanDates({ startDate, days }: PlanPeriod): string[] {
  return Array.from({ length: days }, (_, dayIndex) => addDaysToDate(startDate, dayIndex));
}

export function getPlanEndDate({ startDate, days }: PlanPeriod): string {
  return addDaysToDate(startDate, days - 1);
}

/** The date at the destination. Outside the plan, days count as 24 hours from its nearest end. */
export function getPlanLocalDate({ days }: PlanForecast, nowMs: number): string {
  const day = days.find((candidate) => nowMs < getDayEndTime(candidate)) ?? days.at(-1);
  if (!day) throw new Error('planForecast.days must not be empty');
  const timeSinceEnd = nowMs - getDayEndTime(day);
  if (timeSinceEnd >= 0) return addDaysToDate(day.date, 1 + Math.floor(timeSinceEnd / DAY_MS));
  const timeSinceStart = nowMs - Date.parse(day.startsAt);
  return addDaysToDate(day.date, Math.min(0, Math.floor(timeSinceStart / DAY_MS)));
}

/** The stored status, except that an active plan is completed after its last date. */
export function getPlanStatus(
  plan: Plan,
  planForecast: PlanForecast,
  nowMs: number,
): Plan['status'] {
  const hasEnded = getPlanLocalDate(planForecast, nowMs) > getPlanEndDate(plan);
  return plan.status === 'active' && hasEnded ? 'completed' : plan.status;
}

/** Null before and after the plan. */
export function findTodayPlanDay(
  planDays: readonly PlanDay[],
  planForecast: PlanForecast,
  nowMs: number,
): PlanDay | null {
  const today = getPlanLocalDate(planForecast, nowMs);
  return planDays.find((day) => day.date === today) ?? null;
}

export function isAllRestPlan(planDays: readonly PlanDay[]): boolean {
  return planDays.every((day) => day.status === 'rest');
}

/** Plan days depend on the time only through this count. */
export function countEndedDays({ days }: PlanForecast, nowMs: number): number {
  return days.filter((day) => getDayEndTime(day) <= nowMs).length;
}
