import { roundHalfUp } from '../rounding';
import { MARK_INTERVAL_MS, MINUTE_MS } from '../time';
import { interpolateValue, type UvCurve } from '../uvCurve';

const MIN_RUN_MINUTES = 10;
const MIN_WINDOW_UV = 3;
const MAX_WINDOW_UV = 6;
const MAX_WINDOW_CLEAR_SKY_UV = 7;

/** A 5-minute mark and its rounded UV. */
export interface UvMark {
  timeMs: number;
  uv: number;
  strength: 'tooWeak' | 'usable' | 'tooStrong';
}

/** Consecutive usable marks. `minutes` runs from the first to the last, and `uv` is the highest. */
export interface WindowRun {
  startTime: number;
  minutes: number;
  uv: number;
}

function classifyStrength(uv: number, clearSkyUv: number): UvMark['strength'] {
  if (uv < MIN_WINDOW_UV) return 'tooWeak';
  return uv > MAX_WINDOW_UV || clearSkyUv > MAX_WINDOW_CLEAR_SKY_UV ? 'tooStrong' : 'usable';
}

/** The marks from the start of `curve` up to, and excluding, `endTime`. */
export function createUvMarks(curve: UvCurve, endTime: number): UvMark[] {
  const marks: UvMark[] = [];
  for (let timeMs = curve[0].timeMs; timeMs < endTime; timeMs += MARK_INTERVAL_MS) {
    const uv = roundHalfUp(interpolateValue(curve, 'uv', timeMs));
    const clearSkyUv = roundHalfUp(interpolateValue(curve, 'clearSkyUv', timeMs));
    marks.push({ timeMs, uv, strength: classifyStrength(uv, clearSkyUv) });
  }
  return marks;
}

/** The runs of at least 10 minutes among the marks at or after `earliestTime`, in time order. */
export function findWindowRuns(marks: readonly UvMark[], earliestTime = -Infinity): WindowRun[] {
  const runs: WindowRun[] = [];
  let currentRun: WindowRun | null = null;
  for (const { timeMs, uv, strength } of marks) {
    if (strength !== 'usable' || timeMs < earliestTime) {
      currentRun = null;
    } else if (currentRun) {
      currentRun.minutes = (timeMs - currentRun.startTime) / MINUTE_MS;
      currentRun.uv = Math.max(currentRun.uv, uv);
    } else {
      currentRun = { startTime: timeMs, minutes: 0, uv };
      runs.push(currentRun);
    }
  }
  return runs.filter((run) => run.minutes >= MIN_RUN_MINUTES);
}
