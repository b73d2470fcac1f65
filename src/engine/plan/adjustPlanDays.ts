import type { PlanDay } from '../../schemas/plan';
import {
  adjustPercentages,
  findUnevenToneReport,
  type DayExposure,
} from '../checkIn/adjustPercentages';
import { mergeReportsByDate, type PlanReport } from '../checkIn/dailyReports';
import { isBurnRestDate } from '../checkIn/skinReports';
import { toInstant } from '../time';
import { advancesRamp, type Adjustment, type BaselineDay } from './BaselineDay';
import { calculateSessionMinutes, getIntensity, getRampPercent } from './exposure';

export const REST_DAY_FIELDS = {
  status: 'rest',
  intensity: 'rest',
  windowStart: null,
  windowEnd: null,
  windowStartsAt: null,
  windowEndsAt: null,
  frontMin: 0,
  backMin: 0,
  exposurePercent: 0,
} as const satisfies Partial<PlanDay>;

export interface AdjustedDay {
  planDay: PlanDay;
  /** The day's percentage; on a rest day, the one that a session would have had. */
  sessionPercent: number;
}

function getApplicableReports(day: BaselineDay, reports: readonly PlanReport[]): PlanReport[] {
  return mergeReportsByDate(
    reports.filter(({ date, timeMs }) => date <= day.planDay.date && timeMs < day.reportCutoffTime),
  );
}

function applyBurnRest(day: BaselineDay, reports: readonly PlanReport[]): BaselineDay {
  const { planDay } = day;
  const burns = getApplicableReports(day, reports).filter((report) =>
    isBurnRestDate([report], planDay.date),
  );
  const [firstBurn] = burns;
  if (!firstBurn || planDay.status === 'done' || day.isCancelledByBurn) return day;
  const isCancelledByBurn = planDay.status !== 'rest' && burns.every((burn) => burn.isDuringPlan);
  return {
    ...day,
    isCancelledByBurn,
    rampShift: planDay.status === 'rest' ? day.rampShift : undefined,
    planDay: {
      ...planDay,
      ...REST_DAY_FIELDS,
      ...(!isCancelledByBurn && { baseMinutes: 0, windowUv: 0 }),
      restReason: 'burn',
      adjustedAt: toInstant(firstBurn.timeMs),
    },
  };
}

function createRampDay(day: BaselineDay, earlierDays: BaselineDay[]): DayExposure {
  const rampIndex = earlierDays.filter(advancesRamp).length;
  const percent = getRampPercent(rampIndex);
  return {
    date: day.planDay.date,
    percent,
    adjustments: earlierDays.flatMap(({ rampShift }) =>
      rampShift && getRampPercent(rampIndex - rampShift.stepCount) !== percent ? [rampShift] : [],
    ),
    hasSession: advancesRamp(day) && !day.isCancelledByBurn,
    hasPartialSession: day.hasPartialSession,
    isCancelledByBurn: day.isCancelledByBurn,
  };
}

/** Adds the reasons to the day's own and moves `adjustedAt` to the latest of them. */
export function recordAdjustments(planDay: PlanDay, adjustments: readonly Adjustment[]): PlanDay {
  if (adjustments.length === 0) return planDay;
  const reasons = [...planDay.adjustmentReasons, ...adjustments.map(({ reason }) => reason)];
  const latestTime = Math.max(
    planDay.adjustedAt ? Date.parse(planDay.adjustedAt) : -Infinity,
    ...adjustments.map(({ timeMs }) => timeMs),
  );
  return {
    ...planDay,
    adjustmentReasons: [...new Set(reasons)],
    adjustedAt: toInstant(latestTime),
  };
}

function createSessionDay(
  day: BaselineDay,
  exposure: DayExposure,
  unevenToneReport: PlanReport | null,
): PlanDay {
  const { planDay, upperBound, windowMinutes } = day;
  const exposurePercent = Math.min(exposure.percent, upperBound?.exposurePercent ?? 100);
  const minutes = calculateSessionMinutes({
    baseMinutes: planDay.baseMinutes,
    exposurePercent,
    windowMinutes,
    raisesBack: !!unevenToneReport && !day.hasPartialSession,
  });
  const frontMin = Math.min(minutes.frontMin, upperBound?.frontMin ?? Infinity);
  const isBounded = exposurePercent < exposure.percent || frontMin < minutes.frontMin;
  const backMin = isBounded ? frontMin : minutes.backMin;

  const adjustments = [...exposure.adjustments];
  if (unevenToneReport && backMin > frontMin) {
    adjustments.push({ reason: 'unevenTone', timeMs: unevenToneReport.timeMs });
  }
  const sessionDay: PlanDay = {
    ...planDay,
    frontMin,
    backMin,
    exposurePercent,
    intensity: getIntensity(exposurePercent),
    adjustmentReasons: [
      ...planDay.adjustmentReasons,
      ...(minutes.isShortened ? ['shortenedToFit' as const] : []),
    ],
  };
  return recordAdjustments(sessionDay, adjustments);
}

/**
 * Applies the ramp and the skin reports to days in date order. Each day is computed from the
 * reports that preceded its own cutoff, so a later report cannot change it.
 */
export function adjustPlanDays(
  baselineDays: readonly BaselineDay[],
  reports: readonly PlanReport[],
  targetShade: number,
): AdjustedDay[] {
  const days = baselineDays.map((day) => applyBurnRest(day, reports));
  const earlierExposures: DayExposure[] = [];
  return days.map((day, dayIndex) => {
    const dailyReports = getApplicableReports(day, reports);
    const rampDay = createRampDay(day, days.slice(0, dayIndex));
    const exposure =
      adjustPercentages([...earlierExposures, rampDay], dailyReports, targetShade).at(-1) ??
      rampDay;
    const unevenToneReport = findUnevenToneReport(dailyReports, rampDay.date, targetShade);
    const isRest = day.planDay.status === 'rest';
    const planDay = isRest ? day.planDay : createSessionDay(day, exposure, unevenToneReport);
    const sessionPercent = isRest ? exposure.percent : planDay.exposurePercent;
    earlierExposures.push({ ...rampDay, finalPercent: sessionPercent });
    return { planDay, sessionPercent };
  });
}
