import type { DayForecast, Plan, PlanDay, RestDay } from '../../schemas/plan';
import type { SessionLog } from '../../schemas/session';
import { calculateBaseMinutes, getRecommendedSpf } from '../baseMinutes';
import { countDaysBetween, toInstant } from '../time';
import { REST_DAY_FIELDS } from './adjustPlanDays';
import type { BaselineDay } from './BaselineDay';
import { getDayEndTime, getWindowEndTime } from './dayForecast';
import { getPlanDayId } from './planCalendar';

export interface PlanRecords {
  plan: Pick<Plan, 'id' | 'profile' | 'startDate' | 'targetShade' | 'createdAt'>;
  /** The records of other plans may be included. */
  restDays: readonly RestDay[];
  sessionLogs: readonly SessionLog[];
  nowMs: number;
}

function createRestDay(plan: PlanRecords['plan'], dayForecast: DayForecast): PlanDay {
  const { date, peakUv, dataSource, restReason } = dayForecast;
  return {
    id: getPlanDayId(plan.id, date),
    planId: plan.id,
    dayIndex: countDaysBetween(plan.startDate, date),
    date,
    ...REST_DAY_FIELDS,
    spf: getRecommendedSpf(plan.profile.fitzpatrick, peakUv),
    baseMinutes: 0,
    windowUv: 0,
    peakUv,
    dataSource,
    restReason,
    adjustedAt: null,
    adjustmentReasons: [],
    beforeForecastChange: null,
  };
}

/** The shift of the ramp when a newer forecast gave the day a window or removed its window. */
function getForecastRampShift({ window, previous }: DayForecast): BaselineDay['rampShift'] {
  if (!previous || !window === !previous.window) return undefined;
  const timeMs = Date.parse(previous.replacedAt);
  return { reason: 'newerForecast', timeMs, stepCount: window ? 1 : -1 };
}

/** A date's status and window, from its forecast, the user's rest days and the session logs. */
export function createBaselineDay(dayForecast: DayForecast, records: PlanRecords): BaselineDay {
  const { plan, nowMs } = records;
  const { date, window } = dayForecast;
  const restDay = createRestDay(plan, dayForecast);
  const endTime = getDayEndTime(dayForecast);
  const logs = records.sessionLogs.filter((log) => log.planDayId === restDay.id);
  const doneTimes = logs.filter((log) => log.isDone).map((log) => Date.parse(log.startedAt));
  const isDone = doneTimes.length > 0;
  const reportCutoffTime = Math.min(endTime, ...doneTimes);
  const day: BaselineDay = {
    planDay: restDay,
    windowMinutes: window?.minutes ?? 0,
    reportCutoffTime,
    hasPartialSession: logs.some(
      (log) => log.frontSec + log.backSec > 0 && Date.parse(log.startedAt) < reportCutoffTime,
    ),
    isCancelledByBurn: false,
    rampShift: getForecastRampShift(dayForecast),
  };
  if (!window) {
    return isDone ? { ...day, planDay: { ...restDay, status: 'done', restReason: null } } : day;
  }

  const choice = records.restDays.find(
    (rest) => rest.planId === plan.id && rest.date === date && Date.parse(rest.createdAt) < endTime,
  );
  if (choice && !isDone) {
    return {
      ...day,
      planDay: { ...restDay, restReason: 'chosen', adjustedAt: choice.createdAt },
      rampShift: { reason: 'earlierRestDay', timeMs: Date.parse(choice.createdAt), stepCount: -1 },
    };
  }

  const planDay: PlanDay = {
    ...restDay,
    status: isDone ? 'done' : 'pending',
    windowStart: window.start,
    windowEnd: window.end,
    windowStartsAt: window.startsAt,
    windowEndsAt: toInstant(getWindowEndTime(window)),
    windowUv: window.uv,
    baseMinutes: calculateBaseMinutes(plan.profile.fitzpatrick, window.uv),
  };
  if (isDone || nowMs < endTime) return { ...day, planDay };
  return {
    ...day,
    planDay: { ...planDay, status: 'skipped' },
    rampShift: { reason: 'missedDay', timeMs: endTime, stepCount: -1 },
  };
}
