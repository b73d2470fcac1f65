import type { CheckInContext, CheckInResult, SkinScores } from '../../schemas/checkIn';
import type { AdjustmentReason, PlanDay } from '../../schemas/plan';
import { adjustPlanDays } from '../plan/adjustPlanDays';
import type { BaselineDay } from '../plan/BaselineDay';
import { MINUTE_MS, toInstant } from '../time';
import type { PlanReport } from './dailyReports';
import { getRednessByDate } from './skinReports';
import { getContextStartDate, limitTanLevel } from './tanLevel';

/** These describe a day's current minutes, so they are not carried over from the request. */
const RECALCULATED_REASONS: AdjustmentReason[] = ['unevenTone', 'shortenedToFit'];

function getWindowMinutes({ date, windowStart, windowEnd }: PlanDay): number {
  if (!windowStart || !windowEnd) return 0;
  const durationMs = Date.parse(`${date}T${windowEnd}Z`) - Date.parse(`${date}T${windowStart}Z`);
  return Math.max(0, durationMs / MINUTE_MS);
}

function skipIfMissed(day: PlanDay, today: string): PlanDay {
  return day.status === 'pending' && day.date < today ? { ...day, status: 'skipped' } : day;
}

function toBaselineDay(day: PlanDay): BaselineDay {
  const adjustmentReasons = day.adjustmentReasons.filter(
    (reason) => !RECALCULATED_REASONS.includes(reason),
  );
  return {
    planDay: { ...day, adjustmentReasons },
    windowMinutes: getWindowMinutes(day),
    reportCutoffTime: Infinity,
    hasPartialSession: false,
    isCancelledByBurn: day.status === 'rest' && day.windowStart === null && day.baseMinutes > 0,
    upperBound: day,
  };
}

function hasExposureChanged(before: PlanDay, after: PlanDay): boolean {
  return (
    before.status !== after.status ||
    before.exposurePercent !== after.exposurePercent ||
    before.frontMin !== after.frontMin ||
    before.backMin !== after.backMin
  );
}

/**
 * The scores of a check-in and the plan days after it. Percentages are recomputed from the ramp
 * and bounded by those of `context.planDays`, so no report applies twice and none is undone.
 */
export function resolveCheckIn(
  context: CheckInContext,
  measured: SkinScores,
  nowMs: number,
): CheckInResult {
  const { date, previousCheckIns, targetShade } = context;
  const redness = Math.max(measured.redness, context.reportedRedness ?? 0);
  const dateRedness = Math.max(redness, getRednessByDate(previousCheckIns).get(date) ?? 0);
  const tanLevel = limitTanLevel(context, measured.tanLevel, dateRedness);
  const scores = { ...measured, redness, tanLevel };

  const startDate = getContextStartDate(context);
  const reports = [...previousCheckIns, { ...scores, date }].map((checkIn): PlanReport => ({
    ...checkIn,
    timeMs: nowMs,
    isDuringPlan: checkIn.date >= startDate,
  }));
  const sentDays = [...context.planDays].sort((left, right) => left.date.localeCompare(right.date));
  const baselineDays = sentDays.map((day) => toBaselineDay(skipIfMissed(day, date)));
  const adjustedDays = adjustPlanDays(baselineDays, reports, targetShade);

  const planDays = sentDays.map((sentDay, dayIndex): PlanDay => {
    const adjustedDay = adjustedDays[dayIndex]?.planDay ?? sentDay;
    if (sentDay.status !== 'pending' || !hasExposureChanged(sentDay, adjustedDay)) return sentDay;
    if (adjustedDay.status === 'skipped') return skipIfMissed(sentDay, date);
    const adjustmentReasons = adjustedDay.status === 'rest' ? [] : adjustedDay.adjustmentReasons;
    return { ...adjustedDay, adjustmentReasons, adjustedAt: toInstant(nowMs) };
  });
  return { ...scores, planDays };
}
