import { calculateBaseMinutes } from '../../src/engine/baseMinutes';
import { integrateDose } from '../../src/engine/dose/doseIntegral';
import { roundStoredDose } from '../../src/engine/dose/exposureLog';
import {
  COOL_DOWN_STAGE_MS,
  SPF_STAGE_MS,
  SUNSCREEN_DOSE_FACTOR,
} from '../../src/engine/session/progress';
import { addDaysToDate, DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../../src/engine/time';
import {
  createUvCurve,
  getLocalDateAt,
  getUtcOffsetAt,
  interpolateValue,
  type UvCurve,
} from '../../src/engine/uvCurve';
import type { Forecast } from '../../src/schemas/forecast';
import type { SessionLog } from '../../src/schemas/session';
import type { SkinProfile } from '../../src/schemas/skin';

const START_HOURS = [9.5, 16, 10, 8.75, 15.5];

/** `forecast` as if it had been fetched `dayCount` days earlier. Only `hours` is moved. */
export function moveForecastBack(forecast: Forecast, dayCount: number): Forecast {
  const moveBack = (instant: string) => toInstant(Date.parse(instant) - dayCount * DAY_MS);
  return {
    ...forecast,
    fetchedAt: moveBack(forecast.fetchedAt),
    hours: forecast.hours.map((hour) => ({ ...hour, time: moveBack(hour.time) })),
  };
}

interface SessionInput extends Pick<SessionLog, 'id' | 'planDayId' | 'spfApplied'> {
  curve: UvCurve;
  startMs: number;
  frontMin: number;
  backMin: number;
}

export function createCompletedSession(input: SessionInput): SessionLog {
  const { id, planDayId, spfApplied, curve, startMs, frontMin, backMin } = input;
  const frontStartMs = startMs + SPF_STAGE_MS;
  const backEndMs = frontStartMs + (frontMin + backMin) * MINUTE_MS;
  return {
    id,
    planDayId,
    date: getLocalDateAt(curve, startMs),
    utcOffsetMinutes: getUtcOffsetAt(curve, startMs),
    startedAt: toInstant(startMs),
    endedAt: toInstant(backEndMs + COOL_DOWN_STAGE_MS),
    frontSec: frontMin * 60,
    backSec: backMin * 60,
    spfApplied,
    reapplyCount: 0,
    uvAtStart: Math.round(interpolateValue(curve, 'uv', startMs) * 10) / 10,
    completed: true,
    isDone: true,
    countedDose: roundStoredDose(
      integrateDose(curve, frontStartMs, backEndMs) * (spfApplied ? SUNSCREEN_DOSE_FACTOR : 1),
    ),
  };
}

interface UnplannedSessionsInput {
  idPrefix: string;
  profile: SkinProfile;
  forecast: Forecast;
  today: string;
  sessionCount: number;
  isPlanDate: (date: string) => boolean;
}

/** One session on two days out of three, back from yesterday; every sixth is without sunscreen. */
export function createUnplannedSessions(input: UnplannedSessionsInput): SessionLog[] {
  const { idPrefix, profile, forecast, today, sessionCount, isPlanDate } = input;
  const firstDay = { ...forecast, hours: forecast.hours.slice(0, 25) };
  const sessions: SessionLog[] = [];

  for (let daysAgo = 1; sessions.length < sessionCount; daysAgo++) {
    if (daysAgo % 3 === 0 || isPlanDate(addDaysToDate(today, -daysAgo))) continue;
    const index = sessions.length;
    const curve = createUvCurve(moveForecastBack(firstDay, daysAgo).hours);
    const startMs = curve[0].timeMs + (START_HOURS[index % START_HOURS.length] ?? 0) * HOUR_MS;
    const baseMinutes = calculateBaseMinutes(
      profile.fitzpatrick,
      interpolateValue(curve, 'uv', startMs),
    );
    const minutes = Math.round(baseMinutes * (0.4 + (index % 4) * 0.1));
    const session = createCompletedSession({
      id: `${idPrefix}-session-${index + 1}`,
      planDayId: null,
      spfApplied: index % 6 !== 5,
      curve,
      startMs,
      frontMin: minutes,
      backMin: minutes,
    });
    sessions.push(session);
  }
  return sessions;
}
