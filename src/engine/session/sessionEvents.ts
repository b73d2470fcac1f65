import type { ActiveSession, SessionAction, SessionEvent } from '../../schemas/activeSession';
import type { Fitzpatrick } from '../../schemas/skin';
import type { DoseRecords } from '../dose/dailyDose';
import { getUtcOffsetAt } from '../uvCurve';
import { calculateDayLimits } from './dayLimits';
import { getProgressAt, observeClock } from './sessionClock';

export interface LimitRecords extends DoseRecords {
  /** The current skin type. It counts only if it is lighter than the session's own. */
  fitzpatrick?: Fitzpatrick;
}

function appendEvent(
  session: ActiveSession,
  nowMs: number,
  createEvent: (time: string) => SessionEvent,
): ActiveSession {
  const observedSession = observeClock(session, nowMs);
  const event = createEvent(observedSession.lastObservedAt);
  return { ...observedSession, events: [...observedSession.events, event] };
}

/** An action that does not apply at `nowMs`, such as a second pause, has no effect. */
export function recordSessionAction(
  session: ActiveSession,
  action: SessionAction,
  nowMs: number,
): ActiveSession {
  return appendEvent(session, nowMs, (time) => ({ type: action, time }));
}

/**
 * Applies the records that changed since the start. Running exposure is limited at once.
 * Returns `session` itself if it has ended or its limits are unchanged.
 */
export function refreshSessionLimits(
  session: ActiveSession,
  records: LimitRecords,
  nowMs: number,
): ActiveSession {
  const { dayLimits: previousLimits, end, curve } = getProgressAt(session, nowMs);
  if (end) return session;
  const { date } = session;
  const { fitzpatrick: currentType = session.fitzpatrick } = records;
  const fitzpatrick = currentType < session.fitzpatrick ? currentType : session.fitzpatrick;
  const sessionLogs = records.sessionLogs.filter(({ id }) => id !== session.id);
  const dayLimits = calculateDayLimits(
    { ...records, sessionLogs, date, fitzpatrick },
    getUtcOffsetAt(curve, Date.parse(session.startedAt)),
  );
  const isUnchanged =
    dayLimits.otherDose === previousLimits.otherDose &&
    dayLimits.limit === previousLimits.limit &&
    dayLimits.isBurnRestDate === previousLimits.isBurnRestDate;
  if (isUnchanged) return session;
  return appendEvent(session, nowMs, (time) => ({ type: 'updateLimits', time, dayLimits }));
}

/** Ends a pause or a swim under the limits that `records` now set. */
export function resumeSession(
  session: ActiveSession,
  records: LimitRecords,
  nowMs: number,
): ActiveSession {
  const refreshedSession = refreshSessionLimits(session, records, nowMs);
  return appendEvent(refreshedSession, nowMs, (time) => ({ type: 'resume', time }));
}
