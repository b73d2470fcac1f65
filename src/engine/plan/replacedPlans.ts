import type { Plan, PlanDay, PlanForecast } from '../../schemas/plan';
import { getPlanLocalDate } from './planCalendar';

/** The destination's date on which `plan` was replaced, or null. `plans` is in creation order. */
export function getReplacementDate(
  plan: Plan,
  planForecast: PlanForecast,
  plans: readonly Plan[],
): string | null {
  if (plan.status !== 'abandoned') return null;
  const nextPlan = plans[plans.findIndex(({ id }) => id === plan.id) + 1];
  const replacedAt = plan.replacedAt ?? nextPlan?.createdAt ?? plan.createdAt;
  return getPlanLocalDate(planForecast, Date.parse(replacedAt));
}

/** Removes the days that a replaced plan never reached, so that they are neither skipped nor rest. */
export function removeReplacedDays(planDays: PlanDay[], replacementDate: string | null): PlanDay[] {
  if (replacementDate === null) return planDays;
  return planDays.filter(({ date, status }) => date < replacementDate || status === 'done');
}
