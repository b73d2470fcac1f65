import type { ExposureLog } from '../../schemas/session';
import { MINUTE_MS, toInstant } from '../time';
import { coversTime, getLocalDateAt, getUtcOffsetAt, type UvCurve } from '../uvCurve';
import { integrateDose } from './doseIntegral';

interface ExposureLogInput {
  id: string;
  curve: UvCurve;
  startMs: number;
  durationMinutes: number;
}

/** Manually logged time, counted unprotected. Null if `curve` does not cover the interval. */
export function createExposureLog(input: ExposureLogInput): ExposureLog | null {
  const { id, curve, startMs, durationMinutes } = input;
  const endMs = startMs + durationMinutes * MINUTE_MS;
  if (!coversTime(curve, startMs) || !coversTime(curve, endMs)) return null;
  return {
    id,
    date: getLocalDateAt(curve, startMs),
    utcOffsetMinutes: getUtcOffsetAt(curve, startMs),
    startedAt: toInstant(startMs),
    durationMinutes,
    countedDose: roundStoredDose(integrateDose(curve, startMs, endMs)),
  };
}

/** Two decimals keep stored logs small. */
export function roundStoredDose(dose: number): number {
  return Math.round(dose * 100) / 100;
}
