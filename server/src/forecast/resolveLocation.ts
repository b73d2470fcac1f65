import { find as findTimeZones, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

import type { City, Coordinates } from '../../../src/schemas/common';
import { findNearbyLocalities } from '../cities/nearestLocality';
import { toCity } from '../cities/localities';

export interface ForecastLocation extends Coordinates {
  timeZone: string;
  nearestCity: City;
  /** Null where no town is near enough to tell. */
  elevationM: number | null;
  /** True on land that is too far from a town to share its elevation. */
  isElevationUncertain: boolean;
}

const MAX_LABEL_DISTANCE_KM = 75;
const MAX_CERTAIN_ELEVATION_DISTANCE_KM = 10;
const MAX_ELEVATION_DISTANCE_KM = 500;
/** The prefix of the nautical zones, which begin outside territorial waters. */
const OCEAN_ZONE_PREFIX = 'Etc/';

// By default geo-tz keeps every boundary polygon that it has read, at some 250 kB an entry.
setCache({ store: new LRUCache<string, object>({ max: 32 }) });

function findTimeZone({ lat, lon }: Coordinates): string {
  // All zones meet at the North Pole.
  return lat === 90 ? 'Etc/GMT' : (findTimeZones(lat, lon)[0] ?? 'Etc/GMT');
}

/** Stands in for a city far from any. Half a degree keeps the UV and hides the position. */
function createRemoteArea(coordinates: Coordinates, isAtSea: boolean): City {
  const lat = Math.round(coordinates.lat * 2) / 2;
  const lon = Math.round(coordinates.lon * 2) / 2;
  const latText = `${Math.abs(lat)}°${lat < 0 ? 'S' : 'N'}`;
  const lonText = `${Math.abs(lon)}°${lon < 0 ? 'W' : 'E'}`;
  return { label: `${isAtSea ? 'Open sea' : 'Remote area'}, ${latText} ${lonText}`, lat, lon };
}

export function resolveLocation({ lat, lon }: Coordinates): ForecastLocation {
  const timeZone = findTimeZone({ lat, lon });
  const isAtSea = timeZone.startsWith(OCEAN_ZONE_PREFIX);
  const maxDistanceKm = isAtSea ? MAX_LABEL_DISTANCE_KM : MAX_ELEVATION_DISTANCE_KM;
  const localities = findNearbyLocalities({ lat, lon }, maxDistanceKm);
  const townDistanceKm = localities?.nearest.distanceKm ?? Infinity;
  const nearestCity =
    localities && townDistanceKm <= MAX_LABEL_DISTANCE_KM
      ? toCity(localities.bestKnown.locality)
      : createRemoteArea({ lat, lon }, isAtSea);
  const elevationM = isAtSea ? 0 : (localities?.nearest.locality.elevationM ?? null);
  const isElevationUncertain = !isAtSea && townDistanceKm > MAX_CERTAIN_ELEVATION_DISTANCE_KM;
  return { lat, lon, timeZone, nearestCity, elevationM, isElevationUncertain };
}
