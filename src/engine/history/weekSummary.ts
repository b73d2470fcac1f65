import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { CheckIn } from '../../schemas/checkIn';
import type { PlanDay } from '../../schemas/plan';
import type { ExposureLog, SessionLog } from '../../schemas/session';
import { addDaysToDate, countDaysBetween } from '../time';
import {
  calculateDailyTotals,
  type HistoryTotals,
  sumDailyTotals,
  toWholeMinutes,
} from './dailyTotals';
import { collectRestDates, type HistoryRecords } from './historyRecords';

export interface DaySummary {
  date: string;
  minutes: number;
  countsForStreak: boolean;
  isRest: boolean;
  /** In start order. */
  sessionLogs: SessionLog[];
  /** In start order. Logged time does not count toward `minutes`. */
  exposureLogs: ExposureLog[];
  checkIns: CheckIn[];
  /** The date's plan day, while its session is still to come. */
  pendingPlanDay: PlanDay | null;
}

export interface WeekSummary extends HistoryTotals {
  /** Monday to Sunday. */
  days: DaySummary[];
  checkInCount: number;
}

/** The Monday on or before `date`. Parsing and formatting in one zone cancels that zone out. */
export function getWeekStartDate(date: string): string {
  return lightFormat(startOfWeek(parseISO(date), { weekStartsOn: 1 }), 'yyyy-MM-dd');
}

/** The Monday of every week from the earliest to the latest of `today` and the records' dates. */
export function listWeekStartDates(
  { sessionLogs, planDays, checkIns, skinReports }: HistoryRecords,
  exposureLogs: readonly ExposureLog[],
  today: string,
): string[] {
  let firstDate = today;
  let lastDate = today;
  for (const datedRecords of [sessionLogs, planDays, checkIns, skinReports, exposureLogs]) {
    for (const { date } of datedRecords) {
      if (date < firstDate) firstDate = date;
      if (date > lastDate) lastDate = date;
    }
  }
  const firstMonday = getWeekStartDate(firstDate);
  const weekCount = Math.floor(countDaysBetween(firstMonday, lastDate) / 7) + 1;
  return Array.from({ length: weekCount }, (_, index) => addDaysToDate(firstMonday, 7 * index));
}

function compareStartTimes(left: { startedAt: string }, right: { startedAt: string }): number {
  return left.startedAt < right.startedAt ? -1 : 1;
}

/** The week that contains `dateInWeek`. */
export function summarizeWeek(
  records: HistoryRecords,
  dateInWeek: string,
  exposureLogs: readonly ExposureLog[] = [],
): WeekSummary {
  const startDate = getWeekStartDate(dateInWeek);
  const endDate = addDaysToDate(startDate, 6);
  const isInWeek = ({ date }: { date: string }) => date >= startDate && date <= endDate;
  const sessionLogs = records.sessionLogs.filter(isInWeek).sort(compareStartTimes);
  const weekExposureLogs = exposureLogs.filter(isInWeek).sort(compareStartTimes);
  const pendingPlanDays = records.planDays.filter(({ status }) => status === 'pending');
  const checkIns = records.checkIns.filter(isInWeek);
  const dailyTotals = calculateDailyTotals(sessionLogs);
  const restDates = collectRestDates(records);

  const days = Array.from({ length: 7 }, (_, dayIndex): DaySummary => {
    const date = addDaysToDate(startDate, dayIndex);
    const isOnDate = (record: { date: string }) => record.date === date;
    const total = dailyTotals.find(isOnDate);
    return {
      date,
      minutes: toWholeMinutes(total?.seconds ?? 0),
      countsForStreak: total?.countsForStreak ?? false,
      isRest: restDates.has(date),
      sessionLogs: sessionLogs.filter(isOnDate),
      exposureLogs: weekExposureLogs.filter(isOnDate),
      checkIns: checkIns.filter(isOnDate),
      pendingPlanDay: pendingPlanDays.find(isOnDate) ?? null,
    };
  });
  return {
    ...sumDailyTotals(dailyTotals),
    // The sum of the rounded days, so that the total agrees with the figures shown beside it.
    totalMinutes: days.reduce((total, { minutes }) => total + minutes, 0),
    days,
    checkInCount: checkIns.length,
  };
}
