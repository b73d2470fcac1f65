import { getPlanSnapshot, type PlanSnapshot } from './getPlanSnapshot';
import type { PlanDraft } from './planDraft';
import { usePlanSelector } from './usePlanSelector';

/** What `draft` will be once it is stored. Null once its start date has ended. */
export function useDraftSnapshot(draft: PlanDraft | undefined): PlanSnapshot | null {
  return usePlanSelector((records, nowMs) => {
    const snapshot = draft && getPlanSnapshot(records, draft.plan, nowMs, draft.planForecast);
    return snapshot && snapshot.todayDate <= snapshot.plan.startDate ? snapshot : null;
  });
}
