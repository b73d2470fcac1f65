import type { Coordinates } from '../../schemas/common';
import type { PermissionGate } from '../types';

export interface LocationProvider extends PermissionGate {
  /** Rejects when location services are off or no position arrives in time. */
  getCoordinates: () => Promise<Coordinates>;
}
