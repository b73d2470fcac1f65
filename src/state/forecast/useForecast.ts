import { skipToken, useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../engine/time';
import type { Coordinates } from '../../schemas/common';
import { useAppState } from '../AppStateContext';
import { useCurrentTime } from '../useCurrentTime';
import { useIsOnline } from '../useIsOnline';
import { type CachedForecast, useCachedForecast } from './useCachedForecast';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export interface ForecastState extends CachedForecast {
  error: Error | null;
  /** True without a connection or after a failed refresh. */
  isOffline: boolean;
  isFetching: boolean;
  refresh: () => Promise<unknown>;
}

/** Serves the cached forecast at once, and refreshes it every 15 minutes while it is in use. */
export function useForecast(coordinates: Coordinates | null): ForecastState {
  const { api, forecastCache } = useAppState();
  const cachedForecast = useCachedForecast(coordinates);
  const isOnline = useIsOnline();
  const intervalIndex = Math.floor(useCurrentTime(REFRESH_INTERVAL_MS) / REFRESH_INTERVAL_MS);

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['forecast', coordinates?.lat, coordinates?.lon, intervalIndex],
    queryFn: coordinates
      ? async () => {
          const fetchedForecast = await api.getForecast(coordinates);
          forecastCache.saveForecast(fetchedForecast);
          return fetchedForecast.fetchedAt;
        }
      : skipToken,
    enabled: isOnline,
    // A query is fresh for its whole interval, unless its forecast has left the cache.
    staleTime: () => (coordinates && forecastCache.findForecast(coordinates) ? Infinity : 0),
  });

  return {
    ...cachedForecast,
    error,
    isOffline: !isOnline || error !== null,
    isFetching,
    refresh: async () => coordinates && refetch(),
  };
}
