import type { SessionCut } from '../../engine/session/progress';
import { isReapplyDue } from '../../engine/session/reapply';
import type { SessionAlert } from '../../engine/session/sessionAlerts';
import { getSessionState, type SessionState } from '../../engine/session/sessionState';
import { SECOND_MS } from '../../engine/time';
import type { ActiveSession, StoredSession } from '../../schemas/activeSession';

/** What the screens show of a session, apart from the running time. */
export interface SessionView extends Pick<
  SessionState,
  'endReason' | 'stage' | 'nextStage' | 'mode' | 'spfApplied' | 'needsSunscreen'
> {
  session: ActiveSession;
  stageDurations: Pick<SessionState['segments'][number], 'stage' | 'durationMs'>[];
  cuts: SessionCut[];
  isSummarySeen: boolean;
  isReapplyDue: boolean;
  nextReapplyTime: number | null;
  /** While swimming: whether the daily limit has been, will be, or will not be reached. */
  swimLimit: 'reached' | 'ahead' | null;
}

export interface SessionSnapshot {
  /** The same object from one second to the next. */
  view: SessionView | null;
  /** The time left in the stage, or in a swim the time to the daily limit. */
  countdownMs: number;
  elapsedMs: number;
}

export const EMPTY_SNAPSHOT: SessionSnapshot = { view: null, countdownMs: 0, elapsedMs: 0 };

function getSwimLimit(state: SessionState, limitAlert?: SessionAlert): SessionView['swimLimit'] {
  if (state.mode !== 'swimming' || state.endReason) return null;
  if (limitAlert) return 'ahead';
  // The alert's time is rounded to a millisecond, so its dose can fall a fraction short.
  return Math.round(state.dailyDose) >= Math.round(state.dailyLimit) ? 'reached' : null;
}

function isSameView(view: SessionView, otherView: SessionView): boolean {
  const formatView = ({ session, ...fields }: SessionView) =>
    JSON.stringify([session.id, session.events.length, fields]);
  return formatView(view) === formatView(otherView);
}

export function createSnapshot(
  { session, isSummarySeen }: StoredSession,
  nowMs: number,
  pendingAlerts: readonly SessionAlert[],
  previousView: SessionView | null,
): SessionSnapshot {
  const state = getSessionState(session, nowMs);
  const { endReason, stage, nextStage, mode, spfApplied, needsSunscreen, cuts, segments } = state;
  const limitAlert = pendingAlerts.find(({ kind }) => kind === 'swimLimit');
  const view: SessionView = {
    session,
    endReason,
    stage,
    nextStage,
    mode,
    spfApplied,
    needsSunscreen,
    cuts,
    stageDurations: segments.map(({ stage, durationMs }) => ({ stage, durationMs })),
    isSummarySeen,
    isReapplyDue: isReapplyDue(session, nowMs),
    nextReapplyTime: pendingAlerts.find(({ kind }) => kind === 'reapply')?.triggerTime ?? null,
    swimLimit: getSwimLimit(state, limitAlert),
  };
  return {
    view: previousView && isSameView(view, previousView) ? previousView : view,
    countdownMs: view.swimLimit
      ? (limitAlert?.triggerTime ?? nowMs) - nowMs
      : state.stageRemainingMs,
    elapsedMs: segments.reduce((total, { elapsedMs }) => total + elapsedMs, 0),
  };
}

/** When the digits next change, an alert is due or the sun sets. Infinity if nothing is left. */
export function getNextUpdateTime(
  { view, countdownMs }: SessionSnapshot,
  nowMs: number,
  pendingAlerts: readonly SessionAlert[],
): number {
  if (!view) return Infinity;
  const isCounting = view.swimLimit === 'ahead' || (!view.endReason && view.mode === 'running');
  const sunsetMs = Date.parse(view.session.sunsetAt) - view.session.clockOffsetMs;
  return Math.min(
    isCounting ? nowMs + (countdownMs % SECOND_MS || SECOND_MS) : Infinity,
    pendingAlerts[0]?.triggerTime ?? Infinity,
    sunsetMs > nowMs ? sunsetMs : Infinity,
  );
}
