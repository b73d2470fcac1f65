import type { Coordinates } from '../../schemas/common';
import { useSettings } from '../settings/useSettings';
import { useDeviceLocation } from './useDeviceLocation';

/** The chosen city, or else the phone's last known position. */
export function useLocalCoordinates(): Coordinates | null {
  const { manualLocation } = useSettings();
  const { coordinates } = useDeviceLocation();
  return manualLocation ?? coordinates;
}
