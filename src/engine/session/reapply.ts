import type { ActiveSession } from '../../schemas/activeSession';
import { MINUTE_MS, toInstant } from '../time';

const REAPPLY_INTERVAL_MS = 120 * MINUTE_MS;

function getIntervalStartTime({ reapplyStartedAt, startedAt }: ActiveSession): number {
  return Date.parse(reapplyStartedAt ?? startedAt);
}

function getDismissalTime({ events }: ActiveSession): number {
  const dismissal = events.find(({ type }) => type === 'dismissReapply');
  return dismissal ? Date.parse(dismissal.time) : Infinity;
}

/** Every reapply alert of the session, in session time. */
export function listReapplyTimes(session: ActiveSession): number[] {
  const sunsetMs = Date.parse(session.sunsetAt);
  const dismissalMs = getDismissalTime(session);
  const times: number[] = [];
  let timeMs = getIntervalStartTime(session) + REAPPLY_INTERVAL_MS;
  for (; timeMs < sunsetMs && timeMs <= dismissalMs; timeMs += REAPPLY_INTERVAL_MS) {
    if (timeMs > Date.parse(session.startedAt)) times.push(timeMs);
  }
  return times;
}

function isReapplyActive(session: ActiveSession, nowMs: number): boolean {
  const isBeforeSunset = nowMs + session.clockOffsetMs < Date.parse(session.sunsetAt);
  return isBeforeSunset && getDismissalTime(session) === Infinity;
}

/** True from a reapply alert until sunscreen is confirmed, the alerts are dismissed, or sunset. */
export function isReapplyDue(session: ActiveSession, nowMs: number): boolean {
  const alertMs = listReapplyTimes(session)
    .filter((timeMs) => timeMs <= nowMs + session.clockOffsetMs)
    .at(-1);
  if (alertMs === undefined || !isReapplyActive(session, nowMs)) return false;
  return !session.events.some(
    ({ type, time }) =>
      (type === 'reapply' || type === 'confirmSunscreen') && Date.parse(time) >= alertMs,
  );
}

/** Keeps the reapply times of `earlierSession`, so that a second session never postpones one. */
export function continueReapplyInterval(
  session: ActiveSession,
  earlierSession: ActiveSession,
): ActiveSession {
  const nowMs = Date.parse(session.startedAt);
  const startMs = getIntervalStartTime(earlierSession) - earlierSession.clockOffsetMs;
  if (startMs > nowMs || !isReapplyActive(earlierSession, nowMs)) return session;
  return { ...session, reapplyStartedAt: toInstant(startMs) };
}
