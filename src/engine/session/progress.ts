import type { ActiveSession, DayLimits } from '../../schemas/activeSession';
import { MINUTE_MS } from '../time';
import { createUvCurve, type UvCurve } from '../uvCurve';

export const SESSION_STAGES = ['spf', 'front', 'back', 'coolDown'] as const;
export const SPF_STAGE_MS = 2 * MINUTE_MS;
export const COOL_DOWN_STAGE_MS = 5 * MINUTE_MS;
export const SUNSCREEN_DOSE_FACTOR = 0.5;

export type SessionStage = (typeof SESSION_STAGES)[number];
export type SessionMode = 'running' | 'paused' | 'swimming';

/** A condition that rules out any guided exposure. */
export type BlockReason =
  'burnRestDay' | 'clockChanged' | 'noUvData' | 'night' | 'extremeUv' | 'shadeRequired';

export type CutReason = BlockReason | 'higherUv' | 'dailyLimit';

/** "blocked": the limits left no exposure when front was due. "expired": not resumed by sunset. */
export type SessionEndReason = 'finished' | 'stopped' | 'blocked' | 'expired';

export type SessionAlertKind =
  'frontStart' | 'flipWarning' | 'flip' | 'stop' | 'coolDownEnd' | 'reapply' | 'swimLimit';

export interface SideMinutes {
  frontMinutes: number;
  backMinutes: number;
}

/** Minutes are whole sides, the time already run included, rounded down. */
export interface SessionCut {
  reason: CutReason;
  before: SideMinutes;
  after: SideMinutes;
}

export interface TimelineInterval {
  stage: SessionStage;
  mode: SessionMode;
  startMs: number;
  endMs: number;
}

/** The mutable accumulator of a replay. Times are in session time. */
export interface SessionProgress {
  readonly session: ActiveSession;
  readonly curve: UvCurve;
  readonly sunsetMs: number;
  timeMs: number;
  stage: SessionStage;
  mode: SessionMode;
  modeStartMs: number;
  durationMs: Record<SessionStage, number>;
  elapsedMs: Record<SessionStage, number>;
  /** Front plus back as they stood when front started. */
  initialExposureMs: number;
  dayLimits: DayLimits;
  countedDose: number;
  spfApplied: boolean;
  /** False before sunscreen is confirmed, and from a swim until it is reapplied. */
  isProtected: boolean;
  reapplyCount: number;
  hasClockChanged: boolean;
  hasSwimAlertFired: boolean;
  cuts: SessionCut[];
  alerts: { kind: SessionAlertKind; timeMs: number }[];
  intervals: TimelineInterval[];
  end: { reason: SessionEndReason; timeMs: number } | null;
}

export function createInitialProgress(session: ActiveSession): SessionProgress {
  const startMs = Date.parse(session.startedAt);
  return {
    session,
    curve: createUvCurve(session.hours),
    sunsetMs: Date.parse(session.sunsetAt),
    timeMs: startMs,
    stage: 'spf',
    mode: 'running',
    modeStartMs: startMs,
    durationMs: {
      spf: SPF_STAGE_MS,
      front: session.plannedFrontMinutes * MINUTE_MS,
      back: session.plannedBackMinutes * MINUTE_MS,
      coolDown: COOL_DOWN_STAGE_MS,
    },
    elapsedMs: { spf: 0, front: 0, back: 0, coolDown: 0 },
    initialExposureMs: 0,
    dayLimits: session.dayLimits,
    countedDose: 0,
    spfApplied: false,
    isProtected: false,
    reapplyCount: 0,
    hasClockChanged: false,
    hasSwimAlertFired: false,
    cuts: [],
    alerts: [],
    intervals: [],
    end: null,
  };
}

export function isExposureStage(stage: SessionStage): boolean {
  return stage === 'front' || stage === 'back';
}

export function getRemainingMs(progress: SessionProgress, stage = progress.stage): number {
  return progress.durationMs[stage] - progress.elapsedMs[stage];
}

export function sumSidesMs(sidesMs: { front: number; back: number }): number {
  return sidesMs.front + sidesMs.back;
}

/** The share of guided exposure that counts toward the daily limit. */
export function getDoseFactor({ session, isProtected }: SessionProgress): number {
  return session.isFirstOfDay && isProtected ? SUNSCREEN_DOSE_FACTOR : 1;
}

export function getRemainingDose({ dayLimits, countedDose }: SessionProgress): number {
  return dayLimits.limit - dayLimits.otherDose - countedDose;
}
