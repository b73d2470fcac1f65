import type { PlanDay, RestReason } from '../../schemas/plan';

function describeCause(planDays: readonly PlanDay[], cityName: string): string {
  const hasReason = (reason: RestReason) => planDays.some((day) => day.restReason === reason);
  if (hasReason('tooStrong')) return `The sun in ${cityName} has no gentle stretch on these dates.`;
  if (hasReason('tooWeak')) return `The sun in ${cityName} is too weak to tan on these dates.`;
  return 'Your skin needs these days to recover.';
}

/** Why a plan has no session at all, and what to change. */
export function explainAllRestPlan(planDays: readonly PlanDay[], cityName: string): string {
  return `${describeCause(planDays, cityName)} Try other dates or another place.`;
}
