import { HOUR_MS, MINUTE_MS, toInstant } from '../../../src/engine/time';
import type { Forecast, ForecastHour } from '../../../src/schemas/forecast';
import { createLocalClimate } from './climate/localClimate';
import { type LocalDay, type LocalHour, listLocalDays } from './localHours';
import type { ForecastLocation } from './resolveLocation';
import { calculateClearSkyUv, calculateCosZenith, calculateSunDistanceAu } from './solarRadiation';
import { calculateSunTimes } from './sunTimes';

function getMiddayTime({ date, hours }: LocalDay): number {
  return Date.parse(date) + 12 * HOUR_MS - (hours[0]?.utcOffsetMinutes ?? 0) * MINUTE_MS;
}

export function buildForecast(location: ForecastLocation, nowMs: number): Forecast {
  const { lat, lon, timeZone, nearestCity } = location;
  const elevationM = location.elevationM ?? 0;
  const climate = createLocalClimate(location, elevationM);

  function buildHour({ time, timeMs, utcOffsetMinutes }: LocalHour): ForecastHour {
    const clearSkyUv = calculateClearSkyUv({
      cosZenith: calculateCosZenith(location, timeMs),
      sunDistanceAu: calculateSunDistanceAu(timeMs),
      ozoneDu: climate.getOzoneDu(timeMs),
      elevationM,
      snowDepthM: 0,
    });
    const uv = Math.round(clearSkyUv * 100) / 100;
    const tempC = Math.round(climate.getTempC(timeMs) * 10) / 10;
    return { time, utcOffsetMinutes, uv, clearSkyUv: uv, tempC, dataSource: 'estimate' };
  }

  const days = listLocalDays(timeZone, nowMs);
  const sunTimes = days.map((day) => calculateSunTimes(location, day.date, getMiddayTime(day)));
  return {
    lat,
    lon,
    label: nearestCity.label,
    nearestCity,
    timeZone,
    fetchedAt: toInstant(nowMs),
    sunrise: sunTimes[0]?.sunrise ?? null,
    sunset: sunTimes[0]?.sunset ?? null,
    hours: days.flatMap((day) => day.hours).map(buildHour),
    sunTimes,
  };
}
