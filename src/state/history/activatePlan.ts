import type { Plan, PlanForecast } from '../../schemas/plan';
import type { AppState } from '../createAppState';

/** Saves a new plan as the active one. The record store marks the previous active plan abandoned. */
export function activatePlan(
  { records }: AppState,
  plan: Plan,
  planForecast: PlanForecast,
): Promise<void> {
  return records.saveRecords({
    plan: [{ ...plan, status: 'active' }],
    planForecast: [planForecast],
  });
}
