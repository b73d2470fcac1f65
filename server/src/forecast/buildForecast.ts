import { HOUR_MS, MINUTE_MS, toInstant } from '../../../src/engine/time';
import type { Forecast, ForecastHour } from '../../../src/schemas/forecast';
import { createLocalClimate } from './climate/localClimate';
import { type LocalDay, type LocalHour, listLocalDays } from './localHours';
import { createModelWeather, type Weather } from './modelWeather';
import type { ForecastLocation } from './resolveLocation';
import { calculateClearSkyUv } from './solarRadiation';
import type { PointSeries } from './store/readPointSeries';
import { calculateSunDistanceAu, createCosZenithCurve } from './sunPosition';
import { calculateSunTimes } from './sunTimes';

function getMiddayTime({ date, hours }: LocalDay): number {
  return Date.parse(date) + 12 * HOUR_MS - (hours[0]?.utcOffsetMinutes ?? 0) * MINUTE_MS;
}

function buildHours(
  location: ForecastLocation,
  series: PointSeries | null,
  localHours: LocalHour[],
): ForecastHour[] {
  // Far from any town the model's terrain is the only elevation; a missing value is NaN.
  const elevationM = location.elevationM ?? (series?.orographyM || 0);
  const climate = createLocalClimate(location, location.elevationM ?? 0);
  const getModelWeather =
    series && createModelWeather(series, { ...location, elevationM }, climate);
  const getCosZenith = createCosZenithCurve(location);
  const estimateWeather = (timeMs: number): Weather => ({
    ozoneDu: climate.getOzoneDu(timeMs),
    snowDepthM: 0,
    tempC: climate.getTempC(timeMs),
    cloudFactor: 1,
  });

  return localHours.map(({ time, timeMs, utcOffsetMinutes }) => {
    const modelWeather = getModelWeather?.(timeMs);
    const { ozoneDu, snowDepthM, tempC, cloudFactor } = modelWeather ?? estimateWeather(timeMs);
    const clearSkyUv = calculateClearSkyUv({
      cosZenith: getCosZenith(timeMs),
      sunDistanceAu: calculateSunDistanceAu(timeMs),
      ozoneDu,
      elevationM,
      snowDepthM,
    });
    return {
      time,
      utcOffsetMinutes,
      uv: Math.round(clearSkyUv * cloudFactor * 100) / 100,
      clearSkyUv: Math.round(clearSkyUv * 100) / 100,
      tempC: Math.round(tempC * 10) / 10,
      dataSource: modelWeather ? 'forecast' : 'estimate',
    };
  });
}

/** Hours that `series` does not cover with plausible values get the clear-sky estimate. */
export function buildForecast(
  location: ForecastLocation,
  series: PointSeries | null,
  nowMs: number,
): Forecast {
  const { lat, lon, timeZone, nearestCity } = location;
  const days = listLocalDays(timeZone, nowMs);
  const hours = buildHours(
    location,
    series,
    days.flatMap((day) => day.hours),
  );
  const sunTimes = days.map((day) => calculateSunTimes(location, day.date, getMiddayTime(day)));
  const modelRun =
    series && hours.some(({ dataSource }) => dataSource === 'forecast')
      ? { runTime: toInstant(series.runTimeMs), isSynthetic: series.isSynthetic }
      : undefined;
  return {
    lat,
    lon,
    label: nearestCity.label,
    nearestCity,
    timeZone,
    fetchedAt: toInstant(nowMs),
    sunrise: sunTimes[0]?.sunrise ?? null,
    sunset: sunTimes[0]?.sunset ?? null,
    hours,
    sunTimes,
    modelRun,
  };
}
