import { INITIAL_EXPOSURE_PERCENT } from '../baseMinutes';
import type { Adjustment } from '../plan/BaselineDay';
import { MAX_LOW_INTENSITY_PERCENT, RAMP_STEP_PERCENT } from '../plan/exposure';
import { roundHalfUp } from '../rounding';
import { addDaysToDate } from '../time';
import type { PlanReport } from './dailyReports';
import { BURN_REDNESS, isBurnRestDate } from './skinReports';

const BURN_FACTOR = 0.8;
const MAX_UNEVEN_SCORE = 1;

export interface DayExposure {
  date: string;
  percent: number;
  adjustments: Adjustment[];
  /** False for a rest or skipped day, whose `percent` is what its session would have had. */
  hasSession: boolean;
  hasPartialSession: boolean;
  isCancelledByBurn: boolean;
  /** The final percentage, once it is known. */
  finalPercent?: number;
}

function limitPercent(day: DayExposure, maxPercent: number, adjustment: Adjustment): DayExposure {
  if (day.percent <= maxPercent) return day;
  return { ...day, percent: maxPercent, adjustments: [...day.adjustments, adjustment] };
}

function hasReachedTarget(report: PlanReport, targetShade: number): boolean {
  return report.tanLevel !== null && report.tanLevel >= targetShade;
}

function applyTargetCap(days: DayExposure[], { date, timeMs }: PlanReport): DayExposure[] {
  const adjustment: Adjustment = { reason: 'targetReached', timeMs };
  return days.map((day) =>
    day.date >= date ? limitPercent(day, MAX_LOW_INTENSITY_PERCENT, adjustment) : day,
  );
}

function applyBurnReduction(days: DayExposure[], { date, timeMs }: PlanReport): DayExposure[] {
  const lastRestDate = addDaysToDate(date, 1);
  return days.map((day) => {
    if (day.date <= lastRestDate) return day;
    const reducedPercent = roundHalfUp(day.percent * BURN_FACTOR * 100) / 100;
    return limitPercent(day, reducedPercent, { reason: 'burnReduction', timeMs });
  });
}

/** The percentage of the last session day before `date`. A partial session can only lower it. */
function getPreviousSessionPercent(days: DayExposure[], date: string): number {
  let previousPercent = INITIAL_EXPOSURE_PERCENT;
  for (const day of days.filter((candidate) => candidate.date < date)) {
    const percent = day.finalPercent ?? day.percent;
    if (day.hasSession) previousPercent = percent;
    else if (day.hasPartialSession) previousPercent = Math.min(previousPercent, percent);
  }
  return previousPercent;
}

function applyRednessHold(
  days: DayExposure[],
  { date, timeMs }: PlanReport,
  earlierReports: readonly PlanReport[],
): DayExposure[] {
  const lastHoldDate = addDaysToDate(date, 1);
  const heldPercent = getPreviousSessionPercent(days, date);
  let recoveryPercent = heldPercent;
  return days.map((day) => {
    if (day.date < date) return day;
    const limitedDay =
      day.date <= lastHoldDate
        ? limitPercent(day, heldPercent, { reason: 'rednessHold', timeMs })
        : limitPercent(day, recoveryPercent + RAMP_STEP_PERCENT, {
            reason: 'recoveryRamp',
            timeMs,
          });
    const isCancelledLater = day.isCancelledByBurn && !isBurnRestDate(earlierReports, day.date);
    if (day.hasSession || isCancelledLater) recoveryPercent = limitedDay.percent;
    return limitedDay;
  });
}

function applyRedness(
  days: DayExposure[],
  report: PlanReport,
  earlierReports: readonly PlanReport[],
): DayExposure[] {
  if (report.redness === 0) return days;
  if (report.redness < BURN_REDNESS) return applyRednessHold(days, report, earlierReports);
  const reducedDays = report.isDuringPlan ? applyBurnReduction(days, report) : days;
  if (!report.replacesMildRedness) return reducedDays;

  // The burn replaces the date's hold, but must not raise a day that the hold had lowered further.
  const heldDays = applyRednessHold(days, report, earlierReports);
  const adjustment: Adjustment = { reason: 'recoveryRamp', timeMs: report.timeMs };
  return reducedDays.map((day, dayIndex) =>
    limitPercent(day, heldDays[dayIndex]?.percent ?? day.percent, adjustment),
  );
}

/** Applies `dailyReports` in date order, each to the percentages that the earlier ones left. */
export function adjustPercentages(
  rampDays: DayExposure[],
  dailyReports: readonly PlanReport[],
  targetShade: number,
): DayExposure[] {
  let days = rampDays;
  for (const [reportIndex, report] of dailyReports.entries()) {
    if (hasReachedTarget(report, targetShade)) days = applyTargetCap(days, report);
    days = applyRedness(days, report, dailyReports.slice(0, reportIndex));
  }
  return days;
}

/**
 * The report that raises the back time on `date`, given the reports up to that date. Only the
 * latest report counts, and none does on the day after redness or once the target was reached.
 */
export function findUnevenToneReport(
  dailyReports: readonly PlanReport[],
  date: string,
  targetShade: number,
): PlanReport | null {
  const report = dailyReports.at(-1);
  if (!report || report.redness > 0) return null;
  if (report.evenness === null || report.evenness > MAX_UNEVEN_SCORE) return null;
  const previousDate = addDaysToDate(date, -1);
  const isBlocked = dailyReports.some(
    (other) =>
      hasReachedTarget(other, targetShade) || (other.redness > 0 && other.date === previousDate),
  );
  return isBlocked ? null : report;
}
