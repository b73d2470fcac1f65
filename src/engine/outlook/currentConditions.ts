import type { Forecast } from '../../schemas/forecast';
import { getDaylightEndTime } from '../daylight';
import { roundHalfUp } from '../rounding';
import { MARK_INTERVAL_MS } from '../time';
import { getUvBand, type UvBand } from '../uvBand';
import {
  coversTime,
  getCurveEndTime,
  getLocalDateAt,
  getPointAt,
  getUtcOffsetAt,
  interpolateValue,
  type UvCurve,
  type UvField,
} from '../uvCurve';
import { getVerdict, isForecastStale, type Verdict } from './verdict';

export interface CurrentConditions {
  date: string;
  utcOffsetMinutes: number;
  uv: number;
  band: UvBand;
  clearSkyUv: number;
  tempC: number;
  isEstimate: boolean;
  /** Null at night. */
  daylightEndMs: number | null;
  /** The end of today's daylight, also before sunrise. Null once it has ended. */
  sunsetMs: number | null;
  /** Null when the forecast is stale. */
  verdict: Verdict | null;
  /** With a "caution" or "no" verdict, the next time at UV 3 to 6, if the forecast has one. */
  nextModerateTimeMs: number | null;
}

/** The next 5-minute mark at which `field` is UV 3 to 6. */
export function findNextModerateTime(
  curve: UvCurve,
  nowMs: number,
  field: UvField = 'uv',
): number | null {
  const firstMarkMs = (Math.floor(nowMs / MARK_INTERVAL_MS) + 1) * MARK_INTERVAL_MS;
  for (let timeMs = firstMarkMs; timeMs <= getCurveEndTime(curve); timeMs += MARK_INTERVAL_MS) {
    const uv = roundHalfUp(interpolateValue(curve, field, timeMs));
    if (uv >= 3 && uv <= 6) return timeMs;
  }
  return null;
}

function findLaterSunsetTime({ sunTimes }: Forecast, date: string, nowMs: number): number | null {
  const sunset = sunTimes.find((day) => day.date === date)?.sunset;
  return sunset && Date.parse(sunset) > nowMs ? Date.parse(sunset) : null;
}

/** Null when `curve` does not reach `nowMs`: a missing UV value is never read as 0. */
export function getCurrentConditions(
  forecast: Forecast,
  curve: UvCurve,
  nowMs: number,
): CurrentConditions | null {
  if (!coversTime(curve, nowMs)) return null;
  const date = getLocalDateAt(curve, nowMs);
  const uv = interpolateValue(curve, 'uv', nowMs);
  const daylightEndMs = getDaylightEndTime(forecast.sunTimes, date, nowMs);
  const verdict = isForecastStale(forecast, nowMs) ? null : getVerdict(uv, daylightEndMs !== null);
  const needsAlternative = verdict !== null && verdict.answer !== 'yes';
  return {
    date,
    utcOffsetMinutes: getUtcOffsetAt(curve, nowMs),
    uv,
    band: getUvBand(uv),
    clearSkyUv: interpolateValue(curve, 'clearSkyUv', nowMs),
    tempC: interpolateValue(curve, 'tempC', nowMs),
    isEstimate: getPointAt(curve, nowMs).dataSource === 'estimate',
    daylightEndMs,
    sunsetMs: daylightEndMs ?? findLaterSunsetTime(forecast, date, nowMs),
    verdict,
    nextModerateTimeMs: needsAlternative ? findNextModerateTime(curve, nowMs) : null,
  };
}
