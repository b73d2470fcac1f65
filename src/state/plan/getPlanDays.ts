import { derivePlanDays } from '../../engine/plan/derivePlanDays';
import { countEndedDays } from '../../engine/plan/planCalendar';
import { getReplacementDate, removeReplacedDays } from '../../engine/plan/replacedPlans';
import type { Plan, PlanDay, PlanForecast } from '../../schemas/plan';
import type { RecordStore } from '../records/createRecordStore';
import { getDoseRecords } from '../session/getDoseRecords';
import { createKeyedMemo } from './createKeyedMemo';

const NO_DAYS: PlanDay[] = [];
const memoizePlanDays = createKeyedMemo<PlanDay[]>();

/** Null while sync has delivered the plan but not yet its forecast. */
export function findPlanForecast(records: RecordStore, planId: string): PlanForecast | null {
  return records.getRecords('planForecast').find(({ id }) => id === planId) ?? null;
}

/** The records besides the plan and its forecast that `derivePlanDays` reads. */
function getAdjustmentRecords(records: RecordStore) {
  return { ...getDoseRecords(records), restDays: records.getRecords('restDay') };
}

/**
 * The days of `plan` at `nowMs`; of an abandoned plan, those before it was replaced. The array is
 * replaced only when a record changes or a day ends.
 */
export function getPlanDays(
  records: RecordStore,
  plan: Plan,
  nowMs: number,
  planForecast = findPlanForecast(records, plan.id),
): PlanDay[] {
  if (!planForecast) return NO_DAYS;
  const adjustmentRecords = getAdjustmentRecords(records);
  const replacementDate = getReplacementDate(plan, planForecast, records.getRecords('plan'));
  const dependencies = [planForecast, replacementDate, ...Object.values(adjustmentRecords)];
  return memoizePlanDays(plan, countEndedDays(planForecast, nowMs), dependencies, () =>
    removeReplacedDays(
      derivePlanDays({ ...adjustmentRecords, plan, planForecast, nowMs }),
      replacementDate,
    ),
  );
}
