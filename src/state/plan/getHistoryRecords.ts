import type { HistoryRecords } from '../../engine/history/historyRecords';
import { derivePlanDays } from '../../engine/plan/derivePlanDays';
import { countEndedDays, getPlanDayId } from '../../engine/plan/planCalendar';
import { getReplacementDate, removeReplacedDays } from '../../engine/plan/replacedPlans';
import { addDaysToDate } from '../../engine/time';
import type { Plan, PlanDay, PlanForecast } from '../../schemas/plan';
import type { RecordStore } from '../records/createRecordStore';
import { createKeyedMemo } from './createKeyedMemo';

const memoizeHistory = createKeyedMemo<HistoryRecords>();
const memoizePlanDays = createKeyedMemo<PlanDay[]>();

/** Returns a function that lists the values with a given key. */
function createLookup<Value>(values: readonly Value[], getKey: (value: Value) => string | null) {
  const groups = new Map<string | null, Value[]>();
  for (const value of values) {
    const group = groups.get(getKey(value));
    if (group) group.push(value);
    else groups.set(getKey(value), [value]);
  }
  return (key: string) => groups.get(key) ?? [];
}

/** Derives each plan from its own records, so that a new session derives only its plan again. */
function listPlanDays(records: RecordStore, nowMs: number): PlanDay[] {
  const plans = records.getRecords('plan');
  const listForecasts = createLookup(records.getRecords('planForecast'), ({ id }) => id);
  const listRestDays = createLookup(records.getRecords('restDay'), ({ planId }) => planId);
  const listReports = createLookup(records.getRecords('skinReport'), ({ date }) => date);
  const listLogs = createLookup(records.getRecords('sessionLog'), ({ planDayId }) => planDayId);

  function getDays(plan: Plan, planForecast: PlanForecast): PlanDay[] {
    const dates = planForecast.days.map(({ date }) => date);
    const restDays = listRestDays(plan.id);
    const skinReports = [addDaysToDate(plan.startDate, -1), ...dates].flatMap(listReports);
    const sessionLogs = dates.flatMap((date) => listLogs(getPlanDayId(plan.id, date)));
    const replacementDate = getReplacementDate(plan, planForecast, plans);
    const dependencies = [
      planForecast,
      replacementDate,
      ...restDays,
      ...skinReports,
      ...sessionLogs,
    ];
    return memoizePlanDays(plan, countEndedDays(planForecast, nowMs), dependencies, () =>
      removeReplacedDays(
        derivePlanDays({ plan, planForecast, restDays, skinReports, sessionLogs, nowMs }),
        replacementDate,
      ),
    );
  }

  return plans.flatMap((plan) =>
    listForecasts(plan.id).flatMap((planForecast) => getDays(plan, planForecast)),
  );
}

/**
 * The history engine's input. Its plan days may lack the `doseLimited` reason, which depends on
 * sessions outside the plan; `getPlanDays` has it.
 */
export function getHistoryRecords(records: RecordStore, nowMs: number): HistoryRecords {
  const storedRecords = {
    sessionLogs: records.getRecords('sessionLog'),
    plans: records.getRecords('plan'),
    checkIns: records.getRecords('checkIn'),
    skinReports: records.getRecords('skinReport'),
  };
  const planForecasts = records.getRecords('planForecast');
  const dependencies = [
    ...Object.values(storedRecords),
    planForecasts,
    records.getRecords('restDay'),
  ];
  const endedDayCount = planForecasts.reduce(
    (total, forecast) => total + countEndedDays(forecast, nowMs),
    0,
  );
  return memoizeHistory(records, endedDayCount, dependencies, () => ({
    ...storedRecords,
    planDays: listPlanDays(records, nowMs),
  }));
}
