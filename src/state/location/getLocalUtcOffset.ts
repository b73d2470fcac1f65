import type { AppState } from '../createAppState';
import { getSettings } from '../settings/getSettings';

/** The UTC offset in minutes at the Dashboard's location if its forecast is cached, else the phone's. */
export function getLocalUtcOffset(appState: AppState, timeMs: number): number {
  const { records, deviceLocation, forecastCache } = appState;
  const coordinates =
    getSettings(records).manualLocation ?? deviceLocation.store.getState().coordinates;
  const hours = (coordinates && forecastCache.findForecast(coordinates)?.hours) ?? [];
  const hour = hours.find(({ time }) => Date.parse(time) >= timeMs) ?? hours.at(-1);
  return hour?.utcOffsetMinutes ?? -new Date(timeMs).getTimezoneOffset();
}
