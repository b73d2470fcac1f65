import type { ActiveSession } from '../../schemas/activeSession';
import type { Forecast } from '../../schemas/forecast';
import type { PlanDay } from '../../schemas/plan';
import type { Fitzpatrick } from '../../schemas/skin';
import {
  calculateBaseMinutes,
  calculateSideMinutes,
  getRecommendedSpf,
  INITIAL_EXPOSURE_PERCENT,
} from '../baseMinutes';
import { getDaylightEndTime } from '../daylight';
import type { DoseRecords } from '../dose/dailyDose';
import { addDaysToDate, HOUR_MS, MINUTE_MS, toInstant } from '../time';
import {
  coversTime,
  createUvCurve,
  getLocalDateAt,
  getUtcOffsetAt,
  interpolateValue,
  sliceCurveByDate,
  type UvCurve,
} from '../uvCurve';
import { calculateDayLimits } from './dayLimits';

/** A session that starts just before sunset runs for up to this long after it. */
const MAX_OVERRUN_MS = 2 * HOUR_MS;

export interface SessionStartInput extends DoseRecords {
  nowMs: number;
  fitzpatrick: Fitzpatrick;
  forecast: Pick<Forecast, 'hours' | 'sunTimes'> | null;
  /** A rest day or a day of another date gives a session without a plan, as null does. */
  planDay: PlanDay | null;
}

function getPlannedFields(input: SessionStartInput, curve: UvCurve, date: string) {
  const { planDay, fitzpatrick, nowMs } = input;
  const peakUv = Math.max(...(sliceCurveByDate(curve, date) ?? curve).map(({ uv }) => uv));
  const spf = getRecommendedSpf(fitzpatrick, peakUv);
  if (planDay?.date === date && planDay.status !== 'rest' && planDay.frontMin > 0) {
    return {
      planDayId: planDay.id,
      plannedFrontMinutes: planDay.frontMin,
      plannedBackMinutes: planDay.backMin,
      baseMinutes: planDay.baseMinutes,
      // The skin type or the forecast can have changed since the day was planned.
      spf: spf > planDay.spf ? spf : planDay.spf,
    };
  }
  const baseMinutes = calculateBaseMinutes(
    fitzpatrick,
    interpolateValue(curve, 'clearSkyUv', nowMs),
  );
  const sideMinutes = calculateSideMinutes(baseMinutes, INITIAL_EXPOSURE_PERCENT);
  return {
    planDayId: null,
    plannedFrontMinutes: sideMinutes,
    plannedBackMinutes: sideMinutes,
    baseMinutes,
    spf,
  };
}

/** Freezes a session's inputs without checking any limit. Null without UV data for `nowMs`. */
export function freezeSessionInputs(id: string, input: SessionStartInput): ActiveSession | null {
  const { forecast, nowMs, fitzpatrick } = input;
  if (!forecast) return null;
  const curve = createUvCurve(forecast.hours);
  if (!coversTime(curve, nowMs)) return null;

  const date = getLocalDateAt(curve, nowMs);
  const utcOffsetMinutes = getUtcOffsetAt(curve, nowMs);
  const midnightMs = Date.parse(addDaysToDate(date, 1)) - utcOffsetMinutes * MINUTE_MS;
  const daylightEndMs = getDaylightEndTime(forecast.sunTimes, date, nowMs) ?? nowMs;
  const sunsetMs = Math.min(daylightEndMs, midnightMs);
  const hours = curve
    .filter(({ timeMs }) => timeMs >= nowMs - HOUR_MS && timeMs <= sunsetMs + MAX_OVERRUN_MS)
    .map(({ timeMs, ...values }) => ({ ...values, time: toInstant(timeMs) }));
  if (hours.length === 0) return null;

  return {
    ...getPlannedFields(input, curve, date),
    id,
    date,
    startedAt: toInstant(nowMs),
    sunsetAt: toInstant(sunsetMs),
    fitzpatrick,
    hours,
    dayLimits: calculateDayLimits({ ...input, date }, utcOffsetMinutes),
    isFirstOfDay: !input.sessionLogs.some((log) => log.date === date && log.countedDose > 0),
    events: [],
    lastObservedAt: toInstant(nowMs),
    clockOffsetMs: 0,
  };
}
