import { getPlanEndDate } from '../../engine/plan/planCalendar';
import { countDaysBetween, MINUTE_MS } from '../../engine/time';
import type { Plan, PlanDay } from '../../schemas/plan';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { formatDate } from '../format/dateFormat';
import { formatMinutes } from '../format/quantityFormat';

/** "16–22 Jan" or "29 Jan – 2 Feb". */
export function formatPlanPeriod(
  plan: Pick<Plan, 'startDate' | 'days'>,
  endStyle: 'dayMonth' | 'dayMonthYear' = 'dayMonth',
): string {
  const endDate = getPlanEndDate(plan);
  const endText = formatDate(endDate, endStyle);
  return plan.startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${Number(plan.startDate.slice(8))}–${endText}`
    : `${formatDate(plan.startDate, 'dayMonth')} – ${endText}`;
}

/** "Starts tomorrow", "Day 2 of 5", "Finished" or "Replaced". */
export function describePlanStage({ plan, status, today, todayDate }: PlanSnapshot): string {
  if (status !== 'active') return status === 'completed' ? 'Finished' : 'Replaced';
  if (today) return `Day ${today.dayIndex + 1} of ${plan.days}`;
  const dayCount = countDaysBetween(todayDate, plan.startDate);
  return dayCount === 1 ? 'Starts tomorrow' : `Starts in ${dayCount} days`;
}

/** Where `nowMs` lies relative to the window of a pending day. */
export function getWindowTiming({ windowStartsAt, windowEndsAt }: PlanDay, nowMs: number) {
  const countMinutesUntil = (instant: string | null) =>
    instant ? Math.ceil((Date.parse(instant) - nowMs) / MINUTE_MS) : 0;
  const minutesToStart = countMinutesUntil(windowStartsAt);
  if (minutesToStart > 0) {
    return { label: `Opens in ${formatMinutes(minutesToStart)}`, tone: 'accent' } as const;
  }
  return countMinutesUntil(windowEndsAt) > 0
    ? ({ label: 'Open now', tone: 'success' } as const)
    : ({ label: 'Window passed', tone: 'neutral' } as const);
}
