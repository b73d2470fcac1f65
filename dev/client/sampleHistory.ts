import { addDaysToDate, DAY_MS, toInstant } from '../../src/engine/time';
import { createUvCurve, getLocalDateAt } from '../../src/engine/uvCurve';
import type { Forecast } from '../../src/schemas/forecast';
import { accountSettingsSchema, SETTINGS_ID } from '../../src/schemas/settings';
import type { Fitzpatrick, SkinProfile } from '../../src/schemas/skin';
import { createSamplePlan, type SamplePlanOptions } from './samplePlan';
import { createUnplannedSessions } from './sampleSessions';

export interface SampleHistoryOptions {
  /** Defaults to 3. */
  skinType?: Fitzpatrick;
  /** Oldest first. Their ids are `<idPrefix>-plan-1` and so on. */
  plans?: SamplePlanOptions[];
  /** Sessions without a plan, on the days before today that no plan covers. */
  sessionCount?: number;
  /** False leaves the photos off this phone, as after a sign-in on a new one. */
  hasPhotos?: boolean;
  /** Defaults to "sample". */
  idPrefix?: string;
}

/** A finished plan, the fourth day of an active one, and sessions over the weeks around them. */
export const FULL_HISTORY: SampleHistoryOptions = {
  plans: [
    { days: 5, elapsedDays: 24, targetShade: 4 },
    { days: 7, elapsedDays: 3, tanLevel: 3, targetShade: 7 },
  ],
  sessionCount: 14,
};

/**
 * The records of a user who has confirmed their age and analysed their skin. Past days reuse the
 * weather of `forecast`, and the plan and dose rules compute the rest.
 */
export function createSampleHistory(
  forecast: Forecast,
  nowMs: number,
  options: SampleHistoryOptions,
) {
  const { skinType = 3, plans = [], sessionCount = 0, idPrefix = 'sample' } = options;
  const today = getLocalDateAt(createUvCurve(forecast.hours), nowMs);
  const accountAgeDays = Math.max(0, ...plans.map(({ elapsedDays = 0 }) => elapsedDays)) + 1;
  const createdAt = toInstant(nowMs - accountAgeDays * DAY_MS);

  const profile: SkinProfile = {
    id: `${idPrefix}-profile`,
    fitzpatrick: skinType,
    aiFitzpatrick: skinType,
    undertone: 'warm',
    tanLevel: 2,
    photoId: `${idPrefix}-selfie`,
    createdAt,
  };
  const samplePlans = plans.map((planOptions, index) =>
    createSamplePlan(
      { id: `${idPrefix}-plan-${index + 1}`, profile, forecast, today, nowMs },
      planOptions,
    ),
  );
  const isPlanDate = (date: string) =>
    samplePlans.some(
      ({ plan }) => date >= plan.startDate && date < addDaysToDate(plan.startDate, plan.days),
    );

  return {
    settings: [accountSettingsSchema.parse({ id: SETTINGS_ID, adultConfirmedAt: createdAt })],
    skinProfile: [profile],
    plan: samplePlans.map(({ plan }) => plan),
    planForecast: samplePlans.map(({ planForecast }) => planForecast),
    checkIn: samplePlans.flatMap(({ checkIns }) => checkIns),
    skinReport: samplePlans.flatMap(({ skinReports }) => skinReports),
    sessionLog: [
      ...createUnplannedSessions({ idPrefix, profile, forecast, today, sessionCount, isPlanDate }),
      ...samplePlans.flatMap(({ sessionLogs }) => sessionLogs),
    ].sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt)),
  };
}
