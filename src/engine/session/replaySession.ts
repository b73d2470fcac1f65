import type { ActiveSession, SessionEvent } from '../../schemas/activeSession';
import { advanceProgress, endSession, leaveElapsedStage } from './advanceProgress';
import {
  createInitialProgress,
  isExposureStage,
  type SessionMode,
  type SessionProgress,
} from './progress';
import { applySideLimits } from './sideLimits';

function setMode(progress: SessionProgress, mode: SessionMode): void {
  if (progress.mode === mode) return;
  progress.mode = mode;
  progress.modeStartMs = progress.timeMs;
  progress.hasSwimAlertFired = false;
}

function limitRunningExposure(progress: SessionProgress): void {
  if (progress.mode !== 'running' || !isExposureStage(progress.stage)) return;
  applySideLimits(progress, progress.timeMs);
  leaveElapsedStage(progress);
}

function applyEvent(progress: SessionProgress, event: SessionEvent): void {
  const isCoolingDown = progress.stage === 'coolDown';
  switch (event.type) {
    case 'confirmSunscreen':
    case 'reapply':
      progress.spfApplied = true;
      progress.isProtected = true;
      if (event.type === 'reapply') progress.reapplyCount += 1;
      break;
    case 'pause':
      if (!isCoolingDown) setMode(progress, 'paused');
      break;
    case 'swim':
      if (isCoolingDown) break;
      setMode(progress, 'swimming');
      progress.isProtected = false;
      break;
    case 'resume':
      if (progress.mode === 'running') break;
      setMode(progress, 'running');
      limitRunningExposure(progress);
      break;
    case 'updateLimits':
      progress.dayLimits = event.dayLimits;
      limitRunningExposure(progress);
      break;
    case 'clockChange':
      progress.hasClockChanged = true;
      limitRunningExposure(progress);
      break;
    case 'stop':
    case 'finish':
      endSession(progress, isCoolingDown ? 'finished' : 'stopped');
      break;
    case 'dismissReapply':
      break;
  }
}

/** The progress at session time `untilMs`. A stage change precedes an event at the same instant. */
export function replaySession(session: ActiveSession, untilMs: number): SessionProgress {
  const progress = createInitialProgress(session);
  for (const event of session.events) {
    const eventTimeMs = Date.parse(event.time);
    if (eventTimeMs > untilMs) break;
    advanceProgress(progress, eventTimeMs);
    if (progress.end) break;
    applyEvent(progress, event);
  }
  advanceProgress(progress, untilMs);
  return progress;
}
