import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from '../../../src/schemas/common';
import { getLocalities, type Locality } from './localities';

export interface NearbyLocality {
  locality: Locality;
  distanceKm: number;
}

/** A larger city may give the label if it is at most this much farther than the nearest locality. */
const LABEL_MARGIN_KM = 5;
const MAX_CANDIDATE_COUNT = 40;
/** For labels, a destination or a town without a census figure counts as a village. */
const VILLAGE_POPULATION = 500;

let spatialIndex: KDBush | undefined;

export function getSpatialIndex(): KDBush {
  if (spatialIndex) return spatialIndex;
  const localities = getLocalities();
  spatialIndex = new KDBush(localities.length, 16, Float32Array);
  for (const { lon, lat } of localities) spatialIndex.add(lon, lat);
  return spatialIndex.finish();
}

/** Lower is better: the centre of Paris is labelled "Paris", not with its nearest arrondissement. */
function calculateLabelCost({ locality, distanceKm }: NearbyLocality): number {
  const population = locality.kind === 'city' ? locality.population : 0;
  return (distanceKm + 1) / Math.max(population, VILLAGE_POPULATION) ** 0.25;
}

function listNearestLocalities({ lat, lon }: Coordinates, maxCount: number, maxDistanceKm: number) {
  const localities = getLocalities();
  return around(getSpatialIndex(), lon, lat, maxCount, maxDistanceKm)
    .flatMap((index) => localities[index] ?? [])
    .map((locality) => ({ locality, distanceKm: distance(lon, lat, locality.lon, locality.lat) }));
}

/** The nearest locality, and the nearby one that best names the point. Null if none is in range. */
export function findNearbyLocalities(
  point: Coordinates,
  maxDistanceKm: number,
): { nearest: NearbyLocality; bestKnown: NearbyLocality } | null {
  const [nearest] = listNearestLocalities(point, 1, maxDistanceKm);
  if (!nearest) return null;
  const labelDistanceKm = nearest.distanceKm + LABEL_MARGIN_KM;
  const [bestKnown = nearest] = listNearestLocalities(
    point,
    MAX_CANDIDATE_COUNT,
    labelDistanceKm,
  ).sort((left, right) => calculateLabelCost(left) - calculateLabelCost(right));
  return { nearest, bestKnown };
}
