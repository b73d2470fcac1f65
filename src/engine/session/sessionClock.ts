import type { ActiveSession } from '../../schemas/activeSession';
import { SECOND_MS, toInstant } from '../time';
import type { SessionProgress } from './progress';
import { replaySession } from './replaySession';

/** Network time corrections stay below this. */
const MAX_CLOCK_CORRECTION_MS = 10 * SECOND_MS;

/**
 * Records that the phone's clock read `nowMs`. If it moved backwards, session time continues from
 * the last observation. After a step larger than a correction the time since that observation is
 * unknown, so exposure ends.
 */
export function observeClock(session: ActiveSession, nowMs: number): ActiveSession {
  const sessionTimeMs = nowMs + session.clockOffsetMs;
  const backwardStepMs = Date.parse(session.lastObservedAt) - sessionTimeMs;
  if (backwardStepMs <= 0) return { ...session, lastObservedAt: toInstant(sessionTimeMs) };

  const shiftedSession = { ...session, clockOffsetMs: session.clockOffsetMs + backwardStepMs };
  if (backwardStepMs <= MAX_CLOCK_CORRECTION_MS) return shiftedSession;
  return {
    ...shiftedSession,
    events: [...session.events, { type: 'clockChange', time: session.lastObservedAt }],
  };
}

/** The progress when the phone's clock reads `nowMs`. */
export function getProgressAt(session: ActiveSession, nowMs: number): SessionProgress {
  const observedSession = observeClock(session, nowMs);
  return replaySession(observedSession, Date.parse(observedSession.lastObservedAt));
}
