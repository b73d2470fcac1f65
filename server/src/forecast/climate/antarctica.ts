import type { Coordinates } from '../../../../src/schemas/common';

/**
 * Antarctica has its own temperature field, at the surface: no town gives its elevation, and its
 * steep edge would distort the global field.
 */
const ANTARCTIC_LATITUDE = -60;

export function isAntarctic({ lat }: Coordinates): boolean {
  return lat < ANTARCTIC_LATITUDE;
}

/** Spreads the polar cap over the whole sphere, so that few harmonics resolve it. */
export function stretchAntarctica({ lat, lon }: Coordinates): Coordinates {
  return { lat: -90 + (180 * (lat + 90)) / (ANTARCTIC_LATITUDE + 90), lon };
}
