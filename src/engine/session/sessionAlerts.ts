import type { ActiveSession } from '../../schemas/activeSession';
import type { SessionAlertKind } from './progress';
import { listReapplyTimes } from './reapply';
import { replaySession } from './replaySession';
import { observeClock } from './sessionClock';

export const SESSION_ALERT_ID_PREFIX = 'session:';

export interface SessionAlert {
  /** Contains `triggerTime`, so comparing ids is enough to reconcile scheduled notifications. */
  id: string;
  kind: SessionAlertKind;
  /** On the phone's clock. */
  triggerTime: number;
}

/** Past and future alerts in time order, as they stand when the phone's clock reads `nowMs`. */
function listAlerts(session: ActiveSession, nowMs: number): SessionAlert[] {
  const observedSession = observeClock(session, nowMs);
  const reapplyAlerts = listReapplyTimes(observedSession).map((timeMs) => ({
    kind: 'reapply' as const,
    timeMs,
  }));
  return [...replaySession(observedSession, Infinity).alerts, ...reapplyAlerts]
    .sort((left, right) => left.timeMs - right.timeMs)
    .map(({ kind, timeMs }) => {
      const triggerTime = timeMs - observedSession.clockOffsetMs;
      const id = `${SESSION_ALERT_ID_PREFIX}${session.id}:${kind}:${triggerTime}`;
      return { id, kind, triggerTime };
    });
}

/** Every alert that should be scheduled at `nowMs`. Reapply alerts outlast the session's end. */
export function getPendingAlerts(session: ActiveSession, nowMs: number): SessionAlert[] {
  return listAlerts(session, nowMs).filter(({ triggerTime }) => triggerTime > nowMs);
}

interface DueCueQuery {
  sinceMs: number;
  nowMs: number;
  playedIds: ReadonlySet<string>;
}

/**
 * The alerts from `sinceMs` to `nowMs` that have not been played. Both ends are included, because
 * an event at `sinceMs` can cause an alert at that same instant.
 */
export function getDueCues(
  session: ActiveSession,
  { sinceMs, nowMs, playedIds }: DueCueQuery,
): SessionAlert[] {
  const startMs = Math.min(sinceMs, nowMs);
  return listAlerts(session, nowMs).filter(
    ({ id, triggerTime }) => triggerTime >= startMs && triggerTime <= nowMs && !playedIds.has(id),
  );
}
