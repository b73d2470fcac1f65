import type { CheckIn } from '../../schemas/checkIn';
import type { DayForecast, Plan, PlanDay, PlanForecast } from '../../schemas/plan';
import type { AccountSettings } from '../../schemas/settings';
import { getCheckInAvailability } from '../checkIn/checkInAvailability';
import { calculateDailyDose, type DoseRecords } from '../dose/dailyDose';
import { HOUR_MS, MINUTE_MS } from '../time';
import { getDaytimeUtcOffset } from './planDayCurve';

const CHECK_IN_TIME_OF_DAY_MS = 7.5 * HOUR_MS;
const MIN_CHECK_IN_LEAD_MS = 45 * MINUTE_MS;
export const SUNSCREEN_LEAD_MINUTES = 15;

export interface PlanReminder {
  kind: 'checkIn' | 'sunscreen' | 'windowOpen';
  planDay: PlanDay;
  triggerTime: number;
}

export interface PlanReminderInput {
  plan: Plan;
  planForecast: PlanForecast;
  planDays: readonly PlanDay[];
  checkIns: readonly CheckIn[];
  settings: Pick<AccountSettings, 'notifyMorning' | 'notifySession'>;
  /** The plan day whose session is running, if any. */
  runningPlanDayId: string | null;
  /** Read to drop the session reminders of a date whose daily limit is reached. */
  doseRecords: DoseRecords;
}

/** 07:30 at the destination, or earlier so that the result can still change the day's session. */
function getCheckInTime(planDay: PlanDay, dayForecast: DayForecast): number {
  const midnightMs = Date.parse(planDay.date) - getDaytimeUtcOffset(dayForecast) * MINUTE_MS;
  const windowStartMs = planDay.windowStartsAt ? Date.parse(planDay.windowStartsAt) : Infinity;
  return Math.min(midnightMs + CHECK_IN_TIME_OF_DAY_MS, windowStartMs - MIN_CHECK_IN_LEAD_MS);
}

function listSessionReminders(planDay: PlanDay): PlanReminder[] {
  if (planDay.status !== 'pending' || !planDay.windowStartsAt) return [];
  const startMs = Date.parse(planDay.windowStartsAt);
  return [
    { kind: 'sunscreen', planDay, triggerTime: startMs - SUNSCREEN_LEAD_MINUTES * MINUTE_MS },
    { kind: 'windowOpen', planDay, triggerTime: startMs },
  ];
}

function hasReachedLimit({ plan, doseRecords }: PlanReminderInput, date: string): boolean {
  const { fitzpatrick } = plan.profile;
  const { countedDose, limit } = calculateDailyDose({ ...doseRecords, date, fitzpatrick });
  return countedDose >= limit;
}

/** The reminders of an active plan in time order, those whose time has passed included. */
export function listPlanReminders(input: PlanReminderInput): PlanReminder[] {
  const { plan, planForecast, planDays, checkIns, settings, runningPlanDayId } = input;
  return planDays.flatMap((planDay) => {
    const reminders: PlanReminder[] = [];
    const dayForecast = planForecast.days[planDay.dayIndex];
    const isCheckInDue = getCheckInAvailability(plan, checkIns, planDay.date) === 'available';
    if (settings.notifyMorning && isCheckInDue && dayForecast) {
      const triggerTime = getCheckInTime(planDay, dayForecast);
      reminders.push({ kind: 'checkIn', planDay, triggerTime });
    }
    if (
      settings.notifySession &&
      planDay.id !== runningPlanDayId &&
      !hasReachedLimit(input, planDay.date)
    ) {
      reminders.push(...listSessionReminders(planDay));
    }
    return reminders;
  });
}
