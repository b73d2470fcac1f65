import type { HistoryRecords } from '../../src/engine/history/historyRecords';
import { addDaysToDate } from '../../src/engine/time';
import type { CheckIn, SkinReport } from '../../src/schemas/checkIn';
import type { Plan, PlanDay } from '../../src/schemas/plan';
import type { ExposureLog, SessionLog } from '../../src/schemas/session';
import { DEFAULT_START_DATE } from './buildForecast';

/** The date `dayIndex` days after the default forecast's first date. */
export function getTestDate(dayIndex: number): string {
  return addDaysToDate(DEFAULT_START_DATE, dayIndex);
}

/** A completed session of 10 + 10 minutes at 10:00 UTC, with sunscreen. */
export function buildSessionLog(date: string, overrides: Partial<SessionLog> = {}): SessionLog {
  return {
    id: `session-${date}`,
    planDayId: null,
    date,
    utcOffsetMinutes: 0,
    startedAt: `${date}T10:00:00.000Z`,
    endedAt: `${date}T10:27:00.000Z`,
    frontSec: 600,
    backSec: 600,
    spfApplied: true,
    reapplyCount: 0,
    uvAtStart: 6,
    completed: true,
    isDone: true,
    countedDose: 90,
    ...overrides,
  };
}

export function buildExposureLog(date: string, countedDose: number): ExposureLog {
  const startedAt = `${date}T08:00:00.000Z`;
  const id = `exposure-${date}`;
  return { id, date, utcOffsetMinutes: 0, startedAt, durationMinutes: 10, countedDose };
}

export function buildRednessReport(date: string, redness: number, time = '07:00'): SkinReport {
  const createdAt = `${date}T${time}:00.000Z`;
  const id = `report-${createdAt}`;
  return { id, planId: null, date, redness, evenness: null, tanLevel: null, createdAt };
}

export function buildHistoryPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan',
    profileId: 'profile',
    profile: { fitzpatrick: 3, tanLevel: 2 },
    destination: { lat: 36.72, lon: -4.42, label: 'Málaga, Spain' },
    startDate: DEFAULT_START_DATE,
    days: 3,
    targetShade: 6,
    prefersAfternoon: false,
    status: 'active',
    createdAt: `${DEFAULT_START_DATE}T06:00:00.000Z`,
    ...overrides,
  };
}

/** A pending day of 20 + 20 minutes, planned for type III at UV 6. */
export function buildHistoryPlanDay(dayIndex: number, overrides: Partial<PlanDay> = {}): PlanDay {
  return {
    id: `plan:${dayIndex}`,
    planId: 'plan',
    dayIndex,
    date: getTestDate(dayIndex),
    windowStart: '09:00',
    windowEnd: '11:00',
    frontMin: 20,
    backMin: 20,
    spf: 30,
    intensity: 'high',
    status: 'pending',
    adjustedAt: null,
    baseMinutes: 20,
    exposurePercent: 100,
    windowUv: 6,
    peakUv: 6,
    windowStartsAt: null,
    windowEndsAt: null,
    dataSource: 'forecast',
    restReason: null,
    adjustmentReasons: [],
    beforeForecastChange: null,
    ...overrides,
  };
}

export function buildHistoryCheckIn(date: string, overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: `check-in-${date}`,
    planId: 'plan',
    date,
    photoId: null,
    redness: 0,
    evenness: 3,
    tanLevel: 2,
    createdAt: `${date}T07:00:00.000Z`,
    ...overrides,
  };
}

export function buildHistoryRecords(overrides: Partial<HistoryRecords> = {}): HistoryRecords {
  return { sessionLogs: [], plans: [], planDays: [], checkIns: [], skinReports: [], ...overrides };
}
