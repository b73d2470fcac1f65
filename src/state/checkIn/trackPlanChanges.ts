import { comparePlanDays, type PlanDayChange } from '../../engine/plan/comparePlanDays';
import type { AppState } from '../createAppState';
import { ignoreError } from '../createTaskQueue';
import { getActivePlan } from '../plan/getActivePlan';

/**
 * Runs `saveReport` and returns what it changed in the active plan. A report applies even if its
 * write fails: it stays in memory, and the write queue shows the failure and retries.
 */
export async function trackPlanChanges(
  { services, records }: AppState,
  saveReport: () => Promise<void>,
): Promise<PlanDayChange[]> {
  const getPlanDays = () => getActivePlan(records, services.clock.getTime())?.planDays ?? [];
  const daysBefore = getPlanDays();
  await saveReport().catch(ignoreError);
  return comparePlanDays(daysBefore, getPlanDays());
}
