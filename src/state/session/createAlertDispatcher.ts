import {
  getDueCues,
  getPendingAlerts,
  SESSION_ALERT_ID_PREFIX,
  type SessionAlert,
} from '../../engine/session/sessionAlerts';
import { observeClock } from '../../engine/session/sessionClock';
import { getSessionTimeline } from '../../engine/session/sessionState';
import { SECOND_MS } from '../../engine/time';
import type { ActiveSession } from '../../schemas/activeSession';
import type { NotificationRequest } from '../../services/notifier/Notifier';
import { reconcileAlerts } from '../alerts/reconcileAlerts';
import type { AppState } from '../createAppState';
import { SESSION_ALERT_TEXTS } from './alertText';

/** After the session's end the tabs show the reapply reminder, so a tap leads there. */
function createRequests(session: ActiveSession, alerts: SessionAlert[]): NotificationRequest[] {
  const endMs = getSessionTimeline(session).at(-1)?.endMs ?? 0;
  return alerts.map(({ id, kind, triggerTime }) => ({
    id,
    triggerTime,
    ...SESSION_ALERT_TEXTS[kind],
    route: kind === 'reapply' && triggerTime > endMs ? '/' : '/session',
    category: 'session',
  }));
}

/** Gives each alert to the user once: as a cue in the foreground, else as a notification. */
export function createAlertDispatcher(
  appState: AppState,
  playCues: (cues: SessionAlert[]) => void,
) {
  /** The alerts that need no cue: played already, or left to a notification. */
  const playedIds = new Set<string>();
  let sinceMs = appState.services.clock.getTime();
  let requests: NotificationRequest[] | null = null;

  function takeDueCues(session: ActiveSession, nowMs: number): SessionAlert[] {
    const cues = getDueCues(session, { sinceMs, nowMs, playedIds });
    for (const { id } of cues) playedIds.add(id);
    sinceMs = nowMs;
    return cues;
  }

  /**
   * In the background a due alert stays requested, because Android can deliver it late. One that
   * was never scheduled, as when a synced burn report ends exposure, is sent at once.
   */
  function listOverdueAlerts(session: ActiveSession, nowMs: number): SessionAlert[] {
    return getDueCues(session, { sinceMs, nowMs, playedIds }).map((alert) => ({
      ...alert,
      triggerTime: requests?.find(({ id }) => id === alert.id)?.triggerTime ?? nowMs + SECOND_MS,
    }));
  }

  function requestNotifications(nextRequests: NotificationRequest[]) {
    if (JSON.stringify(nextRequests) === JSON.stringify(requests)) return;
    requests = nextRequests;
    void reconcileAlerts(appState, SESSION_ALERT_ID_PREFIX, nextRequests);
  }

  return {
    /** Returns the alerts that are still to come. */
    dispatchAlerts(session: ActiveSession | null, nowMs: number, isForeground: boolean) {
      if (!session) {
        requestNotifications([]);
        return [];
      }
      if (isForeground) playCues(takeDueCues(session, nowMs));
      const overdueAlerts = isForeground ? [] : listOverdueAlerts(session, nowMs);
      const pendingAlerts = getPendingAlerts(session, nowMs);
      requestNotifications(createRequests(session, [...overdueAlerts, ...pendingAlerts]));
      return pendingAlerts;
    },
    /** Drops the cues up to `nowMs`, which fell due while the app could not play them. */
    skipDueCues(session: ActiveSession | null, nowMs: number) {
      sinceMs = nowMs;
      // A clock that moved back ends exposure at this instant, and no notification has said so.
      if (session && observeClock(session, nowMs).clockOffsetMs === session.clockOffsetMs) {
        takeDueCues(session, nowMs);
      }
    },
    /** Makes the next dispatch schedule again whatever the phone refused or dropped. */
    invalidateRequests() {
      requests = null;
    },
  };
}
