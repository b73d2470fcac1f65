import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createUvCurve, type UvCurve } from '../../engine/uvCurve';
import type { Coordinates } from '../../schemas/common';
import type { Forecast } from '../../schemas/forecast';
import { useAppState } from '../AppStateContext';

export interface CachedForecast {
  /** The latest forecast on this phone near the coordinates. It can be old: check `fetchedAt`. */
  forecast: Forecast | null;
  curve: UvCurve | null;
}

export function useCachedForecast(coordinates: Coordinates | null): CachedForecast {
  const { forecastCache } = useAppState();
  const forecast = useStore(
    forecastCache.store,
    () => coordinates && forecastCache.findForecast(coordinates),
  );
  const curve = useMemo(() => forecast && createUvCurve(forecast.hours), [forecast]);
  return { forecast, curve };
}
