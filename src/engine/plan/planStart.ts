import type { CheckIn } from '../../schemas/checkIn';
import type { Forecast } from '../../schemas/forecast';
import type { CreatePlanRequest } from '../../schemas/plan';
import type { SkinProfile } from '../../schemas/skin';
import { addDaysToDate, countDaysBetween } from '../time';
import { createUvCurve, getLocalDateAt } from '../uvCurve';
import { createDayMarks, findDayCurve, getDayPeakUv } from './dayForecast';
import { getPlanDates } from './planCalendar';
import { findWindowRuns } from './windowRuns';

export const MAX_START_OFFSET_DAYS = 7;
export const MAX_TARGET_SHADE = 10;

export interface StartDateOption {
  date: string;
  /** Rounded; null if the forecast does not cover the date. */
  peakUv: number | null;
  /** Today counts only what is left of it. */
  hasWindow: boolean;
}

/** Today at the destination and the seven dates after it. */
export function getStartDateOptions(forecast: Forecast, nowMs: number): StartDateOption[] {
  const curve = createUvCurve(forecast.hours);
  const today = getLocalDateAt(curve, nowMs);
  return Array.from({ length: MAX_START_OFFSET_DAYS + 1 }, (_, offsetDays) => {
    const date = addDaysToDate(today, offsetDays);
    const dayCurve = findDayCurve(curve, date);
    if (!dayCurve) return { date, peakUv: null, hasWindow: false };
    const hasWindow = findWindowRuns(createDayMarks(dayCurve), nowMs).length > 0;
    return { date, peakUv: getDayPeakUv(dayCurve), hasWindow };
  });
}

/** Today at the destination, or tomorrow once today has no window left. */
export function getDefaultStartDate(forecast: Forecast, nowMs: number): string {
  const [todayOption] = getStartDateOptions(forecast, nowMs);
  const today = getLocalDateAt(createUvCurve(forecast.hours), nowMs);
  return todayOption?.hasWindow ? today : addDaysToDate(today, 1);
}

/** The level of the latest measurement: the profile, or a check-in after it. */
export function getLatestTanLevel(profile: SkinProfile, checkIns: readonly CheckIn[]): number {
  return checkIns.reduce<SkinProfile | CheckIn>(
    (latest, checkIn) =>
      Date.parse(checkIn.createdAt) > Date.parse(latest.createdAt) ? checkIn : latest,
    profile,
  ).tanLevel;
}

/** The lightest target above `tanLevel`, or null when there is no darker shade. */
export function getMinTargetShade(tanLevel: number): number | null {
  return tanLevel < MAX_TARGET_SHADE ? tanLevel + 1 : null;
}

export interface PlanRequestError {
  code: 'target_not_darker' | 'start_date_out_of_range' | 'forecast_incomplete';
  message: string;
}

/** The first rule that a request breaks, or null if a plan can be made from it. */
export function validatePlanRequest(
  request: Omit<CreatePlanRequest, 'planId'>,
  nowMs: number,
): PlanRequestError | null {
  const { profile, forecast, startDate, targetShade } = request;
  if (targetShade <= profile.tanLevel) {
    const message = `targetShade must be above profile.tanLevel (${profile.tanLevel}); received ${targetShade}`;
    return { code: 'target_not_darker', message };
  }

  const curve = createUvCurve(forecast.hours);
  const today = getLocalDateAt(curve, nowMs);
  const offsetDays = countDaysBetween(today, startDate);
  if (offsetDays < 0 || offsetDays > MAX_START_OFFSET_DAYS) {
    const lastDate = addDaysToDate(today, MAX_START_OFFSET_DAYS);
    const message = `startDate must be from ${today} to ${lastDate} at the destination; received ${startDate}`;
    return { code: 'start_date_out_of_range', message };
  }

  const missingDate = getPlanDates(request).find((date) => !findDayCurve(curve, date));
  if (missingDate) {
    const message = `forecast.hours must cover each date of the plan; ${missingDate} is incomplete`;
    return { code: 'forecast_incomplete', message };
  }
  return null;
}
