import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { CheckIn } from '../../schemas/checkIn';
import type { SessionLog } from '../../schemas/session';
import { addDaysToDate } from '../time';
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
  checkIns: CheckIn[];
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

/** The week that contains `dateInWeek`. */
export function summarizeWeek(records: HistoryRecords, dateInWeek: string): WeekSummary {
  const startDate = getWeekStartDate(dateInWeek);
  const endDate = addDaysToDate(startDate, 6);
  const isInWeek = ({ date }: { date: string }) => date >= startDate && date <= endDate;
  const sessionLogs = records.sessionLogs
    .filter(isInWeek)
    .sort((left, right) => (left.startedAt < right.startedAt ? -1 : 1));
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
      checkIns: checkIns.filter(isOnDate),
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
