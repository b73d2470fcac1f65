import type { Coordinates } from '../schemas/common';

/** About 28 km, the grid spacing of the finest forecast. */
const NEARBY_DEGREES = 0.25;

export function calculateDegreesApart(from: Coordinates, to: Coordinates): number {
  const longitudeDifference = ((to.lon - from.lon + 540) % 360) - 180;
  return Math.hypot(to.lat - from.lat, longitudeDifference * Math.cos((from.lat * Math.PI) / 180));
}

/** True if a forecast for one of the two points also holds for the other. */
export function isNearby(from: Coordinates, to: Coordinates): boolean {
  return calculateDegreesApart(from, to) <= NEARBY_DEGREES;
}
