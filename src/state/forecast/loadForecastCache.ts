import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { isNearby } from '../../engine/isNearby';
import type { Coordinates } from '../../schemas/common';
import { type Forecast, forecastSchema } from '../../schemas/forecast';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { ignoreError } from '../createTaskQueue';
import type { WriteQueue } from '../storage/createWriteQueue';
import { readStoredValue } from '../storage/readStoredValue';

const FORECASTS_KEY = 'device/forecasts';
const MAX_FORECAST_COUNT = 4;
const forecastsSchema = z.compile(z.array(forecastSchema));

export type ForecastCache = Awaited<ReturnType<typeof loadForecastCache>>;

/** The latest forecast of each of the last few locations, newest first, for launch and offline use. */
export async function loadForecastCache(storage: KeyValueStorage, writeQueue: WriteQueue) {
  const storedForecasts = await readStoredValue(storage, FORECASTS_KEY, forecastsSchema);
  const store = createStore(() => ({ forecasts: storedForecasts ?? [] }));

  function replaceForecasts(forecasts: Forecast[]) {
    store.setState({ forecasts });
    writeQueue.queueValue(FORECASTS_KEY, JSON.stringify(forecasts));
    writeQueue.flushWrites().catch(ignoreError);
  }

  return {
    store,
    findForecast: (coordinates: Coordinates) =>
      store.getState().forecasts.find((forecast) => isNearby(forecast, coordinates)) ?? null,
    saveForecast(forecast: Forecast) {
      const otherForecasts = store
        .getState()
        .forecasts.filter((other) => !isNearby(other, forecast));
      replaceForecasts([forecast, ...otherForecasts].slice(0, MAX_FORECAST_COUNT));
    },
    /** Forgets the cities that a user looked up, and keeps the forecast near `coordinates`. */
    removeDistantForecasts(coordinates: Coordinates | null) {
      replaceForecasts(
        store
          .getState()
          .forecasts.filter((forecast) => coordinates && isNearby(forecast, coordinates)),
      );
    },
  };
}
