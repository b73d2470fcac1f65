import { findDoseTime, integrateDose } from '../dose/doseIntegral';
import { SECOND_MS } from '../time';
import {
  getDoseFactor,
  getRemainingDose,
  getRemainingMs,
  isExposureStage,
  SESSION_STAGES,
  type SessionAlertKind,
  type SessionEndReason,
  type SessionProgress,
  type SessionStage,
  sumSidesMs,
} from './progress';
import { applySideLimits } from './sideLimits';

export const FLIP_WARNING_LEAD_MS = 30 * SECOND_MS;

const STAGE_START_ALERTS: Record<SessionStage, SessionAlertKind | null> = {
  spf: null,
  front: 'frontStart',
  back: 'flip',
  coolDown: 'stop',
};

export function endSession(
  progress: SessionProgress,
  reason: SessionEndReason,
  timeMs = progress.timeMs,
): void {
  progress.end = { reason, timeMs };
}

function addAlert(progress: SessionProgress, kind: SessionAlertKind, timeMs = progress.timeMs) {
  const isRepeated = progress.alerts.some(
    (alert) => alert.kind === kind && alert.timeMs === timeMs,
  );
  if (!isRepeated) progress.alerts.push({ kind, timeMs });
}

/** The first later stage that has time left. */
export function findNextStage(progress: SessionProgress): SessionStage | null {
  const laterStages = SESSION_STAGES.slice(SESSION_STAGES.indexOf(progress.stage) + 1);
  return laterStages.find((stage) => getRemainingMs(progress, stage) > 0) ?? null;
}

/** Moves on from the current stage if it has no time left. */
export function leaveElapsedStage(progress: SessionProgress): void {
  if (getRemainingMs(progress) > 0) return;
  if (progress.stage === 'spf') {
    applySideLimits(progress, progress.timeMs);
    progress.initialExposureMs = sumSidesMs(progress.durationMs);
  }
  const nextStage = findNextStage(progress);
  if (sumSidesMs(progress.durationMs) === 0) {
    addAlert(progress, 'stop');
    endSession(progress, 'blocked');
  } else if (nextStage === null) {
    addAlert(progress, 'coolDownEnd');
    endSession(progress, 'finished');
  } else {
    progress.stage = nextStage;
    const alertKind = STAGE_START_ALERTS[nextStage];
    if (alertKind) addAlert(progress, alertKind);
  }
}

function recordInterval(progress: SessionProgress, endMs: number): void {
  const { stage, mode, timeMs, intervals } = progress;
  const lastInterval = intervals.at(-1);
  if (lastInterval?.stage === stage && lastInterval.mode === mode) lastInterval.endMs = endMs;
  else if (endMs > timeMs) intervals.push({ stage, mode, startMs: timeMs, endMs });
  progress.timeMs = endMs;
}

/** Runs the timer to `untilMs` or to the end of the current stage, whichever is first. */
function runStage(progress: SessionProgress, untilMs: number): void {
  const { stage, curve, timeMs } = progress;
  const stageEndMs = timeMs + getRemainingMs(progress);
  const endMs = Math.min(untilMs, stageEndMs);
  if (isExposureStage(stage)) {
    progress.countedDose += integrateDose(curve, timeMs, endMs) * getDoseFactor(progress);
  }
  const warningMs = stageEndMs - FLIP_WARNING_LEAD_MS;
  const isWarningDue = warningMs > timeMs && warningMs <= endMs;
  if (isWarningDue && findNextStage(progress) === 'back') {
    addAlert(progress, 'flipWarning', warningMs);
  }
  progress.elapsedMs[stage] += endMs - timeMs;
  recordInterval(progress, endMs);
  leaveElapsedStage(progress);
}

function countSwim(progress: SessionProgress, endMs: number): void {
  const { curve, timeMs } = progress;
  const limitTimeMs = findDoseTime(curve, timeMs, endMs, getRemainingDose(progress));
  if (limitTimeMs !== null && !progress.hasSwimAlertFired) {
    addAlert(progress, 'swimLimit', limitTimeMs);
    progress.hasSwimAlertFired = true;
  }
  progress.countedDose += integrateDose(curve, timeMs, endMs);
}

/** Holds the timer to `untilMs`. At sunset a pause ends where it began, and a swim ends then. */
function holdStage(progress: SessionProgress, untilMs: number): void {
  const expiryMs = Math.max(progress.sunsetMs, progress.timeMs);
  const endMs = Math.min(untilMs, expiryMs);
  const isSwimming = progress.mode === 'swimming';
  if (isSwimming) countSwim(progress, endMs);
  recordInterval(progress, endMs);
  if (endMs === expiryMs)
    endSession(progress, 'expired', isSwimming ? endMs : progress.modeStartMs);
}

/** Lets time pass without events. `untilMs` may be Infinity, because every session ends. */
export function advanceProgress(progress: SessionProgress, untilMs: number): void {
  if (progress.end) return;
  if (progress.mode !== 'running') holdStage(progress, untilMs);
  while (!progress.end && progress.timeMs < untilMs) runStage(progress, untilMs);
}
