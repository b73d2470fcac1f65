import type { Coordinates } from '../../../src/schemas/common';
import type { LocationProvider } from '../../../src/services/location/LocationProvider';
import type { PermissionStatus } from '../../../src/services/types';
import { LOCATION_PRESETS, type LocationPreset } from '../locationPresets';
import { createFakePermission, type FakePermission } from './fakePermission';

/** "denied" denies the permission. With it granted, "unavailable" rejects and "noResponse" hangs. */
export type FakePosition = LocationPreset | Coordinates | 'denied' | 'unavailable' | 'noResponse';

export interface FakeLocation extends LocationProvider, FakePermission {
  /** Also grants or denies the permission. */
  setPosition: (position: FakePosition) => void;
}

export function getPositionCoordinates(position: FakePosition): Coordinates | null {
  if (position === 'denied' || position === 'unavailable' || position === 'noResponse') return null;
  const { lat, lon } = typeof position === 'string' ? LOCATION_PRESETS[position] : position;
  return { lat, lon };
}

export function createFakeLocation(
  initialPosition: FakePosition,
  permissionStatus: PermissionStatus = initialPosition === 'denied' ? 'denied' : 'granted',
): FakeLocation {
  const permission = createFakePermission(permissionStatus);
  let position = initialPosition;
  if (position === 'denied') permission.setPromptAnswer('denied');
  return {
    ...permission,
    async getCoordinates() {
      if ((await permission.getPermission()) !== 'granted') {
        throw new Error('location permission is not granted');
      }
      if (position === 'noResponse') return new Promise(() => {});
      const coordinates = getPositionCoordinates(position);
      if (!coordinates) throw new Error('current location is unavailable');
      return coordinates;
    },
    setPosition(newPosition) {
      position = newPosition;
      permission.setPermission(position === 'denied' ? 'denied' : 'granted');
    },
  };
}
