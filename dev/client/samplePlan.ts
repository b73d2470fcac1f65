import { derivePlanDays } from '../../src/engine/plan/derivePlanDays';
import { createPlanForecast } from '../../src/engine/plan/planForecast';
import { addDaysToDate, HOUR_MS, toInstant } from '../../src/engine/time';
import { createUvCurve } from '../../src/engine/uvCurve';
import type { CheckIn, SkinReport } from '../../src/schemas/checkIn';
import type { Forecast } from '../../src/schemas/forecast';
import type { Plan, PlanLength } from '../../src/schemas/plan';
import type { SessionLog } from '../../src/schemas/session';
import type { SkinProfile } from '../../src/schemas/skin';
import { createCompletedSession, moveForecastBack } from './sampleSessions';

const CHECK_IN_HOUR = 7.5;

export interface SamplePlanOptions {
  /** Defaults to 5. */
  days?: PlanLength;
  /** Days since its start: 0, the default, starts today, and −1 tomorrow. */
  elapsedDays?: number;
  /** At the start. Defaults to the profile's. */
  tanLevel?: number;
  /** Defaults to 6. */
  targetShade?: number;
}

interface SamplePlanInput {
  id: string;
  profile: SkinProfile;
  forecast: Forecast;
  today: string;
  nowMs: number;
}

/** A plan whose days before today each have their session and, after the first, a check-in. */
export function createSamplePlan(input: SamplePlanInput, options: SamplePlanOptions) {
  const { id, profile, today } = input;
  const { days = 5, elapsedDays = 0, tanLevel = profile.tanLevel, targetShade = 6 } = options;
  const forecast = moveForecastBack(input.forecast, Math.max(elapsedDays, 0));
  const curve = createUvCurve(forecast.hours);
  const createdAtMs = curve[0].timeMs;
  const { label, lat, lon } = forecast.nearestCity ?? forecast;

  const plan: Plan = {
    id,
    profileId: profile.id,
    profile: { fitzpatrick: profile.fitzpatrick, tanLevel },
    destination: { label, lat, lon },
    startDate: addDaysToDate(today, -elapsedDays),
    days,
    targetShade,
    prefersAfternoon: false,
    status: elapsedDays >= days ? 'completed' : 'active',
    createdAt: toInstant(createdAtMs),
  };
  const planForecast = createPlanForecast({ plan, forecast, nowMs: createdAtMs });
  const sessionLogs: SessionLog[] = [];
  const checkIns: CheckIn[] = [];
  const skinReports: SkinReport[] = [];

  for (const [dayIndex, { date, startsAt }] of planForecast.days.entries()) {
    if (date >= today) break;
    const nowMs = Date.parse(startsAt) + CHECK_IN_HOUR * HOUR_MS;
    if (dayIndex > 0) {
      const scores = { redness: 0, evenness: 3, tanLevel: tanLevel + Math.floor(dayIndex / 2) };
      const report = { ...scores, planId: id, date, createdAt: toInstant(nowMs) };
      checkIns.push({
        ...report,
        id: `${id}-check-in-${dayIndex}`,
        photoId: `${id}-photo-${dayIndex}`,
      });
      skinReports.push({ ...report, id: `${id}-report-${dayIndex}` });
    }

    const records = { plan, planForecast, sessionLogs, skinReports, restDays: [], nowMs };
    const planDay = derivePlanDays(records)[dayIndex];
    if (!planDay?.windowStartsAt) continue;
    sessionLogs.push(
      createCompletedSession({
        ...planDay,
        id: `${id}-session-${dayIndex}`,
        planDayId: planDay.id,
        spfApplied: true,
        curve,
        startMs: Date.parse(planDay.windowStartsAt),
      }),
    );
  }
  return { plan, planForecast, sessionLogs, checkIns, skinReports };
}
