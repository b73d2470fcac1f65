import type { Forecast } from '../../schemas/forecast';

import { HOUR_MS } from '../time';
import { getUvBand } from '../uvBand';

const MAX_VERDICT_AGE_MS = 3 * HOUR_MS;

export type VerdictAnswer = 'yes' | 'caution' | 'no';
export type VerdictReason = 'night' | 'tooWeak' | 'moderate' | 'high' | 'veryHigh' | 'extreme';

export interface Verdict {
  answer: VerdictAnswer;
  reason: VerdictReason;
}

export function getVerdict(uv: number, isDaylight: boolean): Verdict {
  if (!isDaylight) return { answer: 'no', reason: 'night' };
  const band = getUvBand(uv);
  if (band === 'extreme') return { answer: 'no', reason: band };
  if (band === 'veryHigh') return { answer: 'caution', reason: band };
  return { answer: 'yes', reason: band === 'low' ? 'tooWeak' : band };
}

/** A forecast this old still shows its values, but no verdict. */
export function isForecastStale(forecast: Forecast, nowMs: number): boolean {
  return nowMs - Date.parse(forecast.fetchedAt) >= MAX_VERDICT_AGE_MS;
}
