import type { SkinReport } from '../../schemas/checkIn';
import type { DayForecast, PlanDay, PlanForecast } from '../../schemas/plan';
import type { ExposureLog } from '../../schemas/session';
import { calculateBaseMinutes, getRecommendedSpf } from '../baseMinutes';
import type { PlanReport } from '../checkIn/dailyReports';
import { addDaysToDate } from '../time';
import { adjustPlanDays, recordAdjustments, type AdjustedDay } from './adjustPlanDays';
import { createBaselineDay, type PlanRecords } from './createBaselineDay';
import { markDoseLimitedDays } from './doseLimitedDays';
import { calculateSessionMinutes } from './exposure';
import { getPlanDayId } from './planCalendar';

export interface DerivePlanDaysInput extends PlanRecords {
  planForecast: PlanForecast;
  /** All of the user's reports: a burn outside the plan also makes rest days. */
  skinReports: readonly SkinReport[];
  /** Read only to tell whether redness lowers a day's dose limit. */
  exposureLogs?: readonly ExposureLog[];
}

function toPlanReport(report: SkinReport, plan: PlanRecords['plan']): PlanReport {
  const timeMs = Date.parse(report.createdAt);
  const belongsToPlan =
    report.planId === null ? timeMs > Date.parse(plan.createdAt) : report.planId === plan.id;
  const { date, redness, evenness, tanLevel } = report;
  const isDuringPlan = belongsToPlan && date >= plan.startDate;
  return { date, redness, evenness, tanLevel, timeMs, isDuringPlan };
}

/** Reverts a forecast change that arrived after the day's done session had started. */
function getEffectiveDayForecast(day: DayForecast, records: PlanRecords): DayForecast {
  const { previous, ...currentDay } = day;
  if (!previous?.window) return day;
  const planDayId = getPlanDayId(records.plan.id, day.date);
  const hasEarlierSession = records.sessionLogs.some(
    (log) =>
      log.planDayId === planDayId &&
      log.isDone &&
      Date.parse(log.startedAt) < Date.parse(previous.replacedAt),
  );
  if (!hasEarlierSession) return day;
  return { ...currentDay, window: previous.window, peakUv: previous.peakUv, restReason: null };
}

/** Adds what the day was under the previous forecast, unless it is rest whatever the forecast. */
function describeForecastChange(
  { planDay, sessionPercent }: AdjustedDay,
  previous: DayForecast['previous'],
  plan: PlanRecords['plan'],
): PlanDay {
  if (!previous || planDay.restReason === 'burn' || planDay.restReason === 'chosen') return planDay;
  const { window, peakUv, replacedAt } = previous;
  const { fitzpatrick } = plan.profile;
  const { frontMin, backMin } = calculateSessionMinutes({
    baseMinutes: window ? calculateBaseMinutes(fitzpatrick, window.uv) : 0,
    exposurePercent: sessionPercent,
    windowMinutes: window?.minutes ?? 0,
    raisesBack: planDay.backMin > planDay.frontMin,
  });
  const beforeForecastChange = {
    windowStart: window?.start ?? null,
    windowEnd: window?.end ?? null,
    frontMin,
    backMin,
    spf: getRecommendedSpf(fitzpatrick, peakUv),
    windowUv: window?.uv ?? 0,
    peakUv,
  };
  return recordAdjustments({ ...planDay, beforeForecastChange }, [
    { reason: 'newerForecast', timeMs: Date.parse(replacedAt) },
  ]);
}

/** The days of a plan at `nowMs`. The order of the records does not matter. */
export function derivePlanDays(input: DerivePlanDaysInput): PlanDay[] {
  const { plan, planForecast, skinReports, sessionLogs, exposureLogs = [] } = input;
  const dayForecasts = planForecast.days.map((day) => getEffectiveDayForecast(day, input));
  const baselineDays = dayForecasts.map((day) => createBaselineDay(day, input));
  // Rest days and holds last two days, so an older report cannot affect the plan's minutes.
  const earliestReportDate = addDaysToDate(plan.startDate, -1);
  const reports = skinReports
    .filter((report) => report.date >= earliestReportDate)
    .map((report) => toPlanReport(report, plan));
  const planDays = adjustPlanDays(baselineDays, reports, plan.targetShade).map((day, dayIndex) =>
    describeForecastChange(day, dayForecasts[dayIndex]?.previous, plan),
  );
  return markDoseLimitedDays(planDays, baselineDays, {
    fitzpatrick: plan.profile.fitzpatrick,
    skinReports,
    sessionLogs,
    exposureLogs,
  });
}
