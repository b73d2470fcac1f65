import { HOUR_MS } from '../../engine/time';
import type { City } from '../../schemas/common';
import type { Forecast } from '../../schemas/forecast';
import type { AppState } from '../createAppState';

const MAX_CACHED_AGE_MS = HOUR_MS;

/**
 * Bypasses the cache, whose entry can be for a nearby point and would move windows back and forth.
 * The result is cached for an offline arrival, unless it would replace a recent entry.
 */
export async function fetchDestinationForecast(
  { api, forecastCache }: AppState,
  destination: City,
): Promise<Forecast> {
  const forecast = await api.getForecast(destination);
  const cachedForecast = forecastCache.findForecast(destination);
  const cachedAgeMs = cachedForecast
    ? Date.parse(forecast.fetchedAt) - Date.parse(cachedForecast.fetchedAt)
    : Infinity;
  if (cachedAgeMs > MAX_CACHED_AGE_MS) forecastCache.saveForecast(forecast);
  return forecast;
}
