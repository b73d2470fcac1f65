import { derivePlanDays } from '../../src/engine/plan/derivePlanDays';
import { getPlanDayId } from '../../src/engine/plan/planCalendar';
import { createPlanForecast } from '../../src/engine/plan/planForecast';
import { refreshPlanForecast } from '../../src/engine/plan/refreshPlanForecast';
import { addDaysToDate, toInstant } from '../../src/engine/time';
import type { SkinReport } from '../../src/schemas/checkIn';
import type { Forecast } from '../../src/schemas/forecast';
import type { Plan, PlanDay, RestDay } from '../../src/schemas/plan';
import type { SessionLog } from '../../src/schemas/session';
import { buildForecast, createBellUv, DEFAULT_START_DATE, parseLocalTime } from './buildForecast';

export type PlanScenario = ReturnType<typeof createPlanScenario>;

interface ScenarioOptions extends Partial<Plan> {
  forecast?: Forecast;
}

/** Front minutes per day, or `rest`. */
export function listFrontMinutes(planDays: PlanDay[]) {
  return planDays.map((day) => (day.status === 'rest' ? 'rest' : day.frontMin));
}

/**
 * A plan and its records. By default: type III, 5 days, base 20 minutes, created at 05:00 UTC on
 * its first day. Days are numbered from 1 and times are UTC.
 */
export function createPlanScenario(options: ScenarioOptions = {}) {
  const { forecast = buildForecast({ uv: createBellUv(6) }), ...overrides } = options;
  const startDate = overrides.startDate ?? DEFAULT_START_DATE;
  const getDate = (dayNumber: number) => addDaysToDate(startDate, dayNumber - 1);
  const getTime = (dayNumber: number, time: string) => parseLocalTime(getDate(dayNumber), time);
  const plan: Plan = {
    id: 'plan-1',
    profileId: 'profile-1',
    profile: { fitzpatrick: 3, tanLevel: 2 },
    destination: { lat: forecast.lat, lon: forecast.lon, label: forecast.label },
    startDate,
    days: 5,
    targetShade: 6,
    prefersAfternoon: false,
    status: 'active',
    createdAt: toInstant(getTime(1, '05:00')),
    ...overrides,
  };
  const records = {
    plan,
    planForecast: createPlanForecast({ plan, forecast, nowMs: Date.parse(plan.createdAt) }),
    skinReports: [] as SkinReport[],
    restDays: [] as RestDay[],
    sessionLogs: [] as SessionLog[],
  };

  function addReport(dayNumber: number, fields: Partial<SkinReport>, time = '07:00') {
    records.skinReports.push({
      id: `report-${records.skinReports.length}`,
      planId: plan.id,
      date: getDate(dayNumber),
      redness: 0,
      evenness: 3,
      tanLevel: plan.profile.tanLevel,
      createdAt: toInstant(getTime(dayNumber, time)),
      ...fields,
    });
  }

  function addSession(dayNumber: number, fields: Partial<SessionLog> = {}) {
    records.sessionLogs.push({
      id: `session-${records.sessionLogs.length}`,
      planDayId: getPlanDayId(plan.id, getDate(dayNumber)),
      date: getDate(dayNumber),
      utcOffsetMinutes: 0,
      startedAt: toInstant(getTime(dayNumber, '10:00')),
      endedAt: toInstant(getTime(dayNumber, '10:31')),
      frontSec: 720,
      backSec: 720,
      spfApplied: true,
      reapplyCount: 0,
      uvAtStart: 5,
      completed: true,
      isDone: true,
      countedDose: 90,
      ...fields,
    });
  }

  function addRestDay(dayNumber: number) {
    const createdAt = toInstant(getTime(dayNumber, '08:00'));
    records.restDays.push({
      id: `rest-${dayNumber}`,
      planId: plan.id,
      date: getDate(dayNumber),
      createdAt,
    });
  }

  function applyForecast(newerForecast: Forecast, dayNumber: number, time: string) {
    const nowMs = getTime(dayNumber, time);
    records.planForecast = refreshPlanForecast({ ...records, forecast: newerForecast, nowMs });
    return records.planForecast;
  }

  function deriveDays(dayNumber = 1, time = '09:00') {
    return derivePlanDays({ ...records, nowMs: getTime(dayNumber, time) });
  }

  return {
    records,
    getDate,
    getTime,
    addReport,
    addSession,
    addRestDay,
    applyForecast,
    deriveDays,
  };
}
