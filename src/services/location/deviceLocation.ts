import * as Location from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '../../engine/time';
import { createPermissionGate } from '../createPermissionGate';
import type { LocationProvider } from './LocationProvider';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

/** expo-location has no timeout option, and indoors a request can stay pending. */
function requestPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}

export const deviceLocation: LocationProvider = {
  ...createPermissionGate(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getCoordinates() {
    const recentPosition = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
    });
    const { coords } = recentPosition ?? (await requestPosition());
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
