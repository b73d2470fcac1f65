import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from '../../../src/schemas/common';
import { getPlaces, type Place } from './places';

export interface NearbyPlace {
  place: Place;
  distanceKm: number;
}

/** A larger city may give the label if it is at most this much farther than the nearest place. */
const LABEL_MARGIN_KM = 5;
const MAX_CANDIDATE_COUNT = 40;
/** For labels, a destination or a town without a census figure counts as a village. */
const VILLAGE_POPULATION = 500;

let spatialIndex: KDBush | undefined;

export function getSpatialIndex(): KDBush {
  if (spatialIndex) return spatialIndex;
  const places = getPlaces();
  spatialIndex = new KDBush(places.length, 16, Float32Array);
  for (const { lon, lat } of places) spatialIndex.add(lon, lat);
  return spatialIndex.finish();
}

/** Lower is better: the centre of Paris is labelled "Paris", not with its nearest arrondissement. */
function calculateLabelCost({ place, distanceKm }: NearbyPlace): number {
  const population = place.kind === 'city' ? place.population : 0;
  return (distanceKm + 1) / Math.max(population, VILLAGE_POPULATION) ** 0.25;
}

function listNearestPlaces({ lat, lon }: Coordinates, maxCount: number, maxDistanceKm: number) {
  const places = getPlaces();
  return around(getSpatialIndex(), lon, lat, maxCount, maxDistanceKm)
    .flatMap((index) => places[index] ?? [])
    .map((place) => ({ place, distanceKm: distance(lon, lat, place.lon, place.lat) }));
}

/** The nearest place, and the nearby one that best names the point. Null if none is in range. */
export function findNearbyPlaces(
  point: Coordinates,
  maxDistanceKm: number,
): { nearest: NearbyPlace; bestKnown: NearbyPlace } | null {
  const [nearest] = listNearestPlaces(point, 1, maxDistanceKm);
  if (!nearest) return null;
  const labelDistanceKm = nearest.distanceKm + LABEL_MARGIN_KM;
  const [bestKnown = nearest] = listNearestPlaces(point, MAX_CANDIDATE_COUNT, labelDistanceKm).sort(
    (left, right) => calculateLabelCost(left) - calculateLabelCost(right),
  );
  return { nearest, bestKnown };
}
