import { randomUUID } from 'node:crypto';

import { createPlanForecast } from '../../src/engine/plan/planForecast';
import { encodeFields } from '../../src/engine/records/recordFormat';
import type { CheckIn, SkinReport } from '../../src/schemas/checkIn';
import type { Plan, PlanForecast } from '../../src/schemas/plan';
import type { RecordType, RecordValue, StoredRecord } from '../../src/schemas/records';
import type { SessionLog } from '../../src/schemas/session';
import type { SkinProfile } from '../../src/schemas/skin';
import { buildForecast, createBellUv } from '../helpers/buildForecast';

export const RECORD_DATE = '2027-06-15';
const createdAt = `${RECORD_DATE}T08:00:00.000Z`;

export const MALAGA = { label: 'Málaga, Spain', lat: 36.72, lon: -4.42 };
export const CANCUN = { label: 'Cancún, Mexico', lat: 21.17, lon: -86.85 };

export function buildSessionLog(overrides: Partial<SessionLog> = {}): SessionLog {
  return {
    id: randomUUID(),
    planDayId: null,
    date: RECORD_DATE,
    utcOffsetMinutes: 120,
    startedAt: createdAt,
    endedAt: `${RECORD_DATE}T08:35:00.000Z`,
    frontSec: 840,
    backSec: 840,
    spfApplied: true,
    reapplyCount: 0,
    uvAtStart: 4.837261904761905,
    completed: true,
    isDone: true,
    countedDose: 104.57291666666667,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: randomUUID(),
    profileId: randomUUID(),
    profile: { fitzpatrick: 3, tanLevel: 2 },
    destination: MALAGA,
    startDate: RECORD_DATE,
    days: 5,
    targetShade: 6,
    prefersAfternoon: false,
    status: 'active',
    createdAt,
    ...overrides,
  };
}

export function buildPlanForecast(plan: Plan, peakUv = 7): PlanForecast {
  const { startDate } = plan;
  const forecast = buildForecast({ startDate, dayCount: 8, uv: createBellUv(peakUv) });
  return createPlanForecast({ plan, forecast, nowMs: Date.parse(startDate) });
}

export function buildCheckIn(planId: string, overrides: Partial<CheckIn> = {}): CheckIn {
  const scores = { redness: 0, evenness: 3, tanLevel: 3 };
  const photoId = randomUUID();
  return {
    ...scores,
    id: randomUUID(),
    planId,
    date: RECORD_DATE,
    photoId,
    createdAt,
    ...overrides,
  };
}

export function buildSkinReport(overrides: Partial<SkinReport> = {}): SkinReport {
  const scores = { redness: 0, evenness: 3, tanLevel: 3 };
  return { ...scores, id: randomUUID(), planId: null, date: RECORD_DATE, createdAt, ...overrides };
}

export function buildSkinProfile(overrides: Partial<SkinProfile> = {}): SkinProfile {
  return {
    id: randomUUID(),
    fitzpatrick: 3,
    aiFitzpatrick: null,
    undertone: 'neutral',
    tanLevel: 2,
    photoId: null,
    createdAt,
    ...overrides,
  };
}

export function buildStoredRecord(type: RecordType, value: RecordValue): StoredRecord {
  return { type, id: value.id, formatVersion: 1, ordinal: 1, fields: encodeFields(type, value) };
}
