import { getActivePlan } from './getActivePlan';
import type { PlanSnapshot } from './getPlanSnapshot';
import { usePlanSelector } from './usePlanSelector';

export function useActivePlan(): PlanSnapshot | null {
  return usePlanSelector(getActivePlan);
}
