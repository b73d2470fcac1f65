import type { ActiveSession } from '../../schemas/activeSession';
import { findNextStage } from './advanceProgress';
import {
  getRemainingMs,
  SESSION_STAGES,
  type SessionCut,
  type SessionEndReason,
  type SessionMode,
  type SessionStage,
  type TimelineInterval,
} from './progress';
import { replaySession } from './replaySession';
import { getProgressAt } from './sessionClock';
import { applySideLimits } from './sideLimits';

export interface SessionSegment {
  stage: SessionStage;
  durationMs: number;
  elapsedMs: number;
}

export interface SessionState {
  /** Null until the session has ended. The other fields then keep their final values. */
  endReason: SessionEndReason | null;
  stage: SessionStage;
  nextStage: SessionStage | null;
  mode: SessionMode;
  stageRemainingMs: number;
  /** All four stages in order. A side that was cut entirely has duration 0. */
  segments: SessionSegment[];
  /** Oldest first. During the SPF stage, the cuts that front would start with. */
  cuts: SessionCut[];
  spfApplied: boolean;
  /** True before sunscreen is confirmed, and from a swim until it is reapplied. */
  needsSunscreen: boolean;
  /** This session's counted dose in J/m², swims included. */
  countedDose: number;
  dailyDose: number;
  dailyLimit: number;
}

export function getSessionState(session: ActiveSession, nowMs: number): SessionState {
  const progress = getProgressAt(session, nowMs);
  if (progress.stage === 'spf' && !progress.end) {
    applySideLimits(progress, progress.timeMs + getRemainingMs(progress));
  }
  return {
    endReason: progress.end?.reason ?? null,
    stage: progress.stage,
    nextStage: findNextStage(progress),
    mode: progress.mode,
    stageRemainingMs: getRemainingMs(progress),
    segments: SESSION_STAGES.map((stage) => ({
      stage,
      durationMs: progress.durationMs[stage],
      elapsedMs: progress.elapsedMs[stage],
    })),
    cuts: progress.cuts,
    spfApplied: progress.spfApplied,
    needsSunscreen: !progress.isProtected,
    countedDose: progress.countedDose,
    dailyDose: progress.dayLimits.otherDose + progress.countedDose,
    dailyLimit: progress.dayLimits.limit,
  };
}

/** The whole session on the phone's clock: its past, and its future if no further event occurs. */
export function getSessionTimeline(session: ActiveSession): TimelineInterval[] {
  return replaySession(session, Infinity).intervals.map((interval) => ({
    ...interval,
    startMs: interval.startMs - session.clockOffsetMs,
    endMs: interval.endMs - session.clockOffsetMs,
  }));
}
