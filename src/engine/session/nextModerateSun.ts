import { roundHalfUp } from '../rounding';
import { MINUTE_MS } from '../time';
import { getCurveEndTime, interpolateValue, type UvCurve } from '../uvCurve';

const MARK_INTERVAL_MS = 5 * MINUTE_MS;

/** The next 5-minute mark with a clear-sky UV of 3 to 6, at which no skin type is refused for UV. */
export function findNextModerateSun(curve: UvCurve, nowMs: number): number | null {
  const firstMarkMs = (Math.floor(nowMs / MARK_INTERVAL_MS) + 1) * MARK_INTERVAL_MS;
  for (let timeMs = firstMarkMs; timeMs <= getCurveEndTime(curve); timeMs += MARK_INTERVAL_MS) {
    const uv = roundHalfUp(interpolateValue(curve, 'clearSkyUv', timeMs));
    if (uv >= 3 && uv <= 6) return timeMs;
  }
  return null;
}
