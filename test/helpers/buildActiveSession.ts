import { recordSessionAction, resumeSession } from '../../src/engine/session/sessionEvents';
import type { SessionStartInput } from '../../src/engine/session/sessionInputs';
import { checkSessionStart } from '../../src/engine/session/sessionStart';
import { MINUTE_MS } from '../../src/engine/time';
import type { ActiveSession, SessionAction } from '../../src/schemas/activeSession';
import {
  buildForecast,
  createConstantUv,
  DEFAULT_START_DATE,
  parseLocalTime,
} from './buildForecast';
import { buildHistoryPlanDay } from './buildHistoryRecords';

export const EMPTY_DOSE_RECORDS = { sessionLogs: [], exposureLogs: [], skinReports: [] };
export const SESSION_START_MS = parseLocalTime(DEFAULT_START_DATE, '10:00');

/** The instant `minute` minutes after the default start. */
export function getMinuteTime(minute: number): number {
  return SESSION_START_MS + minute * MINUTE_MS;
}

/** Type III with 20 + 20 minutes planned, at 10:00 and a constant UV 6. Sunset is at 18:00. */
export function buildStartInput(overrides: Partial<SessionStartInput> = {}): SessionStartInput {
  return {
    ...EMPTY_DOSE_RECORDS,
    nowMs: SESSION_START_MS,
    fitzpatrick: 3,
    forecast: buildForecast({ dayCount: 2, uv: createConstantUv(6) }),
    planDay: buildHistoryPlanDay(0),
    ...overrides,
  };
}

/** A started session with each action applied at its minute. */
export function buildActiveSession(
  actions: [minute: number, action: SessionAction | 'resume'][] = [],
  overrides: Partial<SessionStartInput> = {},
): ActiveSession {
  const input = buildStartInput(overrides);
  const check = checkSessionStart('active', input);
  if (check.refusal) throw new Error(`expected a session; received refusal ${check.refusal}`);
  return actions.reduce(
    (session, [minute, action]) =>
      action === 'resume'
        ? resumeSession(session, input, getMinuteTime(minute))
        : recordSessionAction(session, action, getMinuteTime(minute)),
    check.session,
  );
}
