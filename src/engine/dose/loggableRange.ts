import type { TimeRange } from '../outlook/dayOutlook';
import { MINUTE_MS } from '../time';
import type { UvCurve } from '../uvCurve';

export const LOG_STEP_MINUTES = 5;
const LOG_STEP_MS = LOG_STEP_MINUTES * MINUTE_MS;
const MAX_LOG_MINUTES = 720;

export interface ExposureSpan {
  startMs: number;
  durationMinutes: number;
}

/** The part of a date's curve that has had UV by `nowMs`, or null if none has. */
export function getLoggableRange(dayCurve: UvCurve, nowMs: number): TimeRange | null {
  const sunlitPoints = dayCurve.filter((_, index) =>
    dayCurve.slice(Math.max(0, index - 1), index + 2).some(({ clearSkyUv }) => clearSkyUv > 0),
  );
  const [firstPoint, lastPoint] = [sunlitPoints[0], sunlitPoints.at(-1)];
  if (!firstPoint || !lastPoint) return null;
  const endMs = Math.min(lastPoint.timeMs, Math.floor(nowMs / LOG_STEP_MS) * LOG_STEP_MS);
  return endMs > firstPoint.timeMs ? { startMs: firstPoint.timeMs, endMs } : null;
}

export function getMaxLogMinutes(range: TimeRange): number {
  return Math.min(MAX_LOG_MINUTES, (range.endMs - range.startMs) / MINUTE_MS);
}

/** Fits `span` into `range`. A span that would end too late starts earlier and keeps its length. */
export function clampExposureSpan(span: ExposureSpan, range: TimeRange): ExposureSpan {
  const durationMinutes = Math.max(
    LOG_STEP_MINUTES,
    Math.min(span.durationMinutes, getMaxLogMinutes(range)),
  );
  const latestStartMs = range.endMs - durationMinutes * MINUTE_MS;
  const startMs = Math.max(range.startMs, Math.min(span.startMs, latestStartMs));
  return { startMs, durationMinutes };
}
