import { formatDate } from '../../components/format/dateFormat';
import { formatCount } from '../../components/format/quantityFormat';
import { formatPlanPeriod } from '../../components/plan/planText';
import { toWholeMinutes } from '../../engine/history/dailyTotals';
import type { DaySummary } from '../../engine/history/weekSummary';
import { addDaysToDate } from '../../engine/time';
import { listDayMarks } from './dayMarks';

export function formatSpfRate(spfRate: number | null): string {
  return spfRate === null ? '–' : `${Math.round(spfRate * 100)}%`;
}

/** Whole minutes, or seconds for a side that ran less than a minute. */
export function formatSideDuration(seconds: number): string {
  return seconds > 0 && seconds < 60 ? `${seconds} s` : `${toWholeMinutes(seconds)} min`;
}

/** "14–20 Jun" or "28 Jun – 4 Jul", with the year if it is not that of `today`. */
export function formatWeekRange(startDate: string, today: string): string {
  const isCurrentYear = addDaysToDate(startDate, 6).slice(0, 4) === today.slice(0, 4);
  return formatPlanPeriod({ startDate, days: 7 }, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
}

export function getPlannedMinutes({ pendingPlanDay }: DaySummary): number {
  return pendingPlanDay ? pendingPlanDay.frontMin + pendingPlanDay.backMin : 0;
}

/** What a screen reader says of a day's column. */
export function describeDay(day: DaySummary, isToday: boolean): string {
  const plannedMinutes = getPlannedMinutes(day);
  return [
    formatDate(day.date, 'full'),
    isToday && 'today',
    formatCount(day.minutes, 'minute'),
    plannedMinutes > 0 && `${plannedMinutes} planned`,
    ...listDayMarks(day).map(({ label }) => label.toLowerCase()),
  ]
    .filter(Boolean)
    .join(', ');
}
