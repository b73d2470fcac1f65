import { toInstant } from '../../../src/engine/time';
import type { Forecast, ForecastHour } from '../../../src/schemas/forecast';
import { createLocalClimate } from './climate/localClimate';
import { getLocalCalendar, type LocalHour } from './localCalendar';
import { createModelWeather, findNearestSnowDepthM, type Weather } from './modelWeather';
import type { ForecastLocation } from './resolveLocation';
import { calculateClearSkyUv } from './solarRadiation';
import type { PointSeries } from './store/modelRun';
import { calculateSunDistanceAu, createCosZenithCurve } from './sunPosition';
import { calculateSunTimes } from './sunTimes';

/** Away from a town the ground can be far higher than it, and UV rises with elevation. */
function selectElevationM({ elevationM, isElevationUncertain }: ForecastLocation, terrainM = 0) {
  // False for a missing terrain value, which is NaN.
  return isElevationUncertain && terrainM > (elevationM ?? 0) ? terrainM : (elevationM ?? 0);
}

function buildHours(
  location: ForecastLocation,
  series: PointSeries | null,
  localHours: LocalHour[],
): ForecastHour[] {
  const elevationM = selectElevationM(location, series?.orographyM);
  const climate = createLocalClimate(location, location.elevationM ?? 0);
  const getModelWeather =
    series &&
    createModelWeather(series, { lat: location.lat, lon: location.lon, elevationM }, climate);
  const getCosZenith = createCosZenithCurve(location);
  const estimateWeather = (timeMs: number): Weather => ({
    ozoneDu: climate.getOzoneDu(timeMs),
    snowDepthM: series ? findNearestSnowDepthM(series, timeMs) : 0,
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
  const calendar = getLocalCalendar(timeZone, nowMs);
  const hours = buildHours(location, series, calendar.hours);
  const sunTimes = calendar.days.map((day) => calculateSunTimes(location, day.date, day.middayMs));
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
