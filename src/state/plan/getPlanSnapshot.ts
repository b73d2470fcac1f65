import { findTodayPlanDay, getPlanLocalDate, getPlanStatus } from '../../engine/plan/planCalendar';
import type { Plan, PlanDay, PlanForecast } from '../../schemas/plan';
import type { RecordStore } from '../records/createRecordStore';
import { createKeyedMemo } from './createKeyedMemo';
import { findPlanForecast, getPlanDays } from './getPlanDays';

/** A plan at one time. */
export interface PlanSnapshot {
  plan: Plan;
  planForecast: PlanForecast;
  planDays: PlanDay[];
  /** Unlike `plan.status`, this is "completed" as soon as the last date has ended. */
  status: Plan['status'];
  /** The date at the destination. */
  todayDate: string;
  /** Null unless the plan is active and has started. */
  today: PlanDay | null;
}

const memoizeSnapshot = createKeyedMemo<PlanSnapshot>();

/** Null without the plan's forecast. The object is replaced only when its days or date change. */
export function getPlanSnapshot(
  records: RecordStore,
  plan: Plan,
  nowMs: number,
  planForecast = findPlanForecast(records, plan.id),
): PlanSnapshot | null {
  if (!planForecast) return null;
  const planDays = getPlanDays(records, plan, nowMs, planForecast);
  const todayDate = getPlanLocalDate(planForecast, nowMs);
  return memoizeSnapshot(plan, todayDate, [planDays], () => {
    const status = getPlanStatus(plan, planForecast, nowMs);
    const today = status === 'active' ? findTodayPlanDay(planDays, planForecast, nowMs) : null;
    return { plan, planForecast, planDays, status, todayDate, today };
  });
}
