import type { Coordinates } from '../../schemas/common';
import type { Forecast, ForecastHour, SunTimes } from '../../schemas/forecast';
import type { DayForecast, PlanForecast } from '../../schemas/plan';
import { isNearby } from '../isNearby';
import { getPlanDayCurve } from '../plan/planDayCurve';
import { toInstant } from '../time';
import { coversTime, createUvCurve, getPointAt, interpolateValue } from '../uvCurve';
import { isSameRegion } from './candidateLocations';

export type LocationForecast = Pick<Forecast, 'lat' | 'lon' | 'label' | 'hours' | 'sunTimes'>;

/** A plan forecast stores no temperature, and no session rule reads one. */
const UNKNOWN_TEMP_C = 0;

function listDayHours(day: DayForecast): ForecastHour[] {
  return getPlanDayCurve(day).map(({ timeMs, ...values }) => ({
    ...values,
    time: toInstant(timeMs),
    tempC: UNKNOWN_TEMP_C,
  }));
}

/** Daylight is taken to run from the first to the last hour with any UV. */
function estimateSunTimes(day: DayForecast): SunTimes {
  const sunlitHours = listDayHours(day).filter(({ clearSkyUv }) => clearSkyUv > 0);
  return {
    date: day.date,
    sunrise: sunlitHours[0]?.time ?? null,
    sunset: sunlitHours.at(-1)?.time ?? null,
    polarState: null,
  };
}

/** The UV stored with a plan, which reaches a phone that never fetched the destination's forecast. */
export function convertPlanForecast({ days }: PlanForecast) {
  return { hours: days.flatMap(listDayHours), sunTimes: days.map(estimateSunTimes) };
}

/** The first forecast near `location` that covers `nowMs`, else the first in its region. */
export function findLocationForecast(
  location: Coordinates,
  forecasts: readonly LocationForecast[],
  nowMs: number,
): LocationForecast | null {
  const candidates = forecasts.filter(
    (forecast) =>
      isSameRegion(forecast, location) && coversTime(createUvCurve(forecast.hours), nowMs),
  );
  return candidates.find((forecast) => isNearby(forecast, location)) ?? candidates[0] ?? null;
}

/** `forecast` with its own dates and sun times, and at every instant the highest UV of any. */
export function mergeStrongestUv(
  forecast: LocationForecast,
  otherForecasts: readonly LocationForecast[],
): LocationForecast {
  if (otherForecasts.length === 0) return forecast;
  const ownCurve = createUvCurve(forecast.hours);
  const curves = [ownCurve, ...otherForecasts.map(({ hours }) => createUvCurve(hours))];
  // Zones with a half-hour offset have their points, and so their peaks, at other instants.
  const times = new Set(curves.flatMap((curve) => curve.map(({ timeMs }) => timeMs)));
  const hours = [...times]
    .filter((timeMs) => coversTime(ownCurve, timeMs))
    .sort((left, right) => left - right)
    .map((timeMs) => {
      const { utcOffsetMinutes, tempC, dataSource } = getPointAt(ownCurve, timeMs);
      const [uv = 0, clearSkyUv = 0] = (['uv', 'clearSkyUv'] as const).map((field) =>
        Math.max(...curves.map((curve) => interpolateValue(curve, field, timeMs))),
      );
      return { time: toInstant(timeMs), utcOffsetMinutes, uv, clearSkyUv, tempC, dataSource };
    });
  return { ...forecast, hours };
}
