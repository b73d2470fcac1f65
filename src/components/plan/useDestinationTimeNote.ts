import { isNearby } from '../../engine/isNearby';
import type { City } from '../../schemas/common';
import { useDeviceLocation } from '../../state/location/useDeviceLocation';
import { getCityName } from '../format/quantityFormat';

/** Says whose clock a plan uses. Null when the phone is known to be at `destination`. */
export function useDestinationTimeNote(destination: City): string | null {
  const { coordinates } = useDeviceLocation();
  if (coordinates && isNearby(coordinates, destination)) return null;
  return `Times are local to ${getCityName(destination.label)}.`;
}
