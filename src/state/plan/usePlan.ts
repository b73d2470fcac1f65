import { getPlanSnapshot, type PlanSnapshot } from './getPlanSnapshot';
import { usePlanSelector } from './usePlanSelector';

/** Null for a deleted or unknown plan. */
export function usePlan(planId: string | undefined): PlanSnapshot | null {
  return usePlanSelector((records, nowMs) => {
    const plan = records.getRecords('plan').find(({ id }) => id === planId);
    return plan ? getPlanSnapshot(records, plan, nowMs) : null;
  });
}
