import type { ActiveSession } from '../../schemas/activeSession';
import type { SessionLog } from '../../schemas/session';
import { roundStoredDose } from '../dose/exposureLog';
import { SECOND_MS, toInstant } from '../time';
import { getUtcOffsetAt, interpolateValue } from '../uvCurve';
import { sumSidesMs } from './progress';
import { getProgressAt } from './sessionClock';

const DONE_PERCENT = 80;

/** The log of a session that has ended by `nowMs`, else null. It has the session's id. */
export function createSessionLog(session: ActiveSession, nowMs: number): SessionLog | null {
  const progress = getProgressAt(session, nowMs);
  const { end, curve, elapsedMs, initialExposureMs } = progress;
  if (!end) return null;
  const startMs = Date.parse(session.startedAt);
  const exposureMs = sumSidesMs(elapsedMs);
  return {
    id: session.id,
    planDayId: session.planDayId,
    date: session.date,
    utcOffsetMinutes: getUtcOffsetAt(curve, startMs),
    startedAt: session.startedAt,
    endedAt: toInstant(end.timeMs),
    frontSec: Math.floor(elapsedMs.front / SECOND_MS),
    backSec: Math.floor(elapsedMs.back / SECOND_MS),
    spfApplied: progress.spfApplied,
    reapplyCount: progress.reapplyCount,
    uvAtStart: Math.round(interpolateValue(curve, 'uv', startMs) * 10) / 10,
    completed: end.reason === 'finished',
    isDone: exposureMs > 0 && exposureMs * 100 >= initialExposureMs * DONE_PERCENT,
    countedDose: roundStoredDose(progress.countedDose),
  };
}
