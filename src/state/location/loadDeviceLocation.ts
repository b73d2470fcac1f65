import { createStore } from 'zustand/vanilla';

import { type Coordinates, coordinatesSchema } from '../../schemas/common';
import type { Services } from '../../services/Services';
import type { PermissionStatus, Unsubscribe } from '../../services/types';
import { ignoreError } from '../createTaskQueue';
import type { WriteQueue } from '../storage/createWriteQueue';
import { readStoredValue } from '../storage/readStoredValue';

const COORDINATES_KEY = 'device/coordinates';

export type LocationStatus = 'locating' | 'located' | 'unavailable' | 'denied' | 'undetermined';

export interface DeviceLocationState {
  status: LocationStatus;
  /** The last known position, rounded to 0.01°. It stays on this phone, outside the account. */
  coordinates: Coordinates | null;
}

export type DeviceLocation = Awaited<ReturnType<typeof loadDeviceLocation>>;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Starts from the stored position, so that the Dashboard never waits for the phone's location. */
export async function loadDeviceLocation(
  { storage, location, appLifecycle }: Services,
  writeQueue: WriteQueue,
) {
  const storedCoordinates = await readStoredValue(storage, COORDINATES_KEY, coordinatesSchema);
  const store = createStore<DeviceLocationState>(() => ({
    status: 'locating',
    coordinates: storedCoordinates,
  }));

  function setLocation(status: LocationStatus, coordinates: Coordinates | null) {
    const previous = store.getState().coordinates;
    if (previous?.lat === coordinates?.lat && previous?.lon === coordinates?.lon) {
      return store.setState({ status });
    }
    store.setState({ status, coordinates });
    writeQueue.queueValue(COORDINATES_KEY, coordinates && JSON.stringify(coordinates));
    writeQueue.flushWrites().catch(ignoreError);
  }

  async function updateLocation(): Promise<void> {
    try {
      const permission = await location.getPermission();
      if (permission !== 'granted') return setLocation(permission, null);
      store.setState({ status: 'locating' });
      const { lat, lon } = await location.getCoordinates();
      setLocation('located', { lat: roundDegrees(lat), lon: roundDegrees(lon) });
    } catch {
      store.setState({ status: 'unavailable' });
    }
  }

  return {
    store,
    updateLocation,
    async requestPermission(): Promise<PermissionStatus> {
      const permission = await location.requestPermission();
      void updateLocation();
      return permission;
    },
    /** Locates now and on each return to the foreground, which also notices a changed permission. */
    start(): Unsubscribe {
      void updateLocation();
      return appLifecycle.addChangeListener(
        (isForeground) => isForeground && void updateLocation(),
      );
    },
  };
}
