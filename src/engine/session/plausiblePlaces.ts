import type { City, Coordinates } from '../../schemas/common';
import { calculateDegreesApart } from '../isNearby';

/** About 110 km: a day trip from a city, or the far side of an island. */
const REGION_DEGREES = 1;

export type PlaceSource = 'phone' | 'chosenCity' | 'destination';

export interface Place extends Coordinates {
  source: PlaceSource;
  /** The phone's position has none. */
  label?: string;
}

export interface PlaceEvidence {
  /** The last known position. */
  phonePosition: Coordinates | null;
  isPhonePositionCurrent: boolean;
  chosenCity: City | null;
  /** The destination of today's plan day. */
  destination: City | null;
}

export function isSameRegion(from: Coordinates, to: Coordinates): boolean {
  return calculateDegreesApart(from, to) <= REGION_DEGREES;
}

/** Every place whose UV must be allowed for. Only a current position rules out the destination. */
export function listPlausiblePlaces(evidence: PlaceEvidence): Place[] {
  const { phonePosition, isPhonePositionCurrent, chosenCity, destination } = evidence;
  const places: Place[] = [];
  if (phonePosition) places.push({ ...phonePosition, source: 'phone' });
  if (chosenCity) places.push({ ...chosenCity, source: 'chosenCity' });
  if (!destination) return places;
  const isRuledOut =
    isPhonePositionCurrent && phonePosition && !isSameRegion(phonePosition, destination);
  return isRuledOut ? places : [...places, { ...destination, source: 'destination' }];
}

/** Where the user can be, one place per region. With more than one, only the user can tell. */
export function listPlaceOptions(evidence: PlaceEvidence): Place[] {
  const places = listPlausiblePlaces(evidence);
  if (evidence.isPhonePositionCurrent && evidence.phonePosition) return places.slice(0, 1);
  return places.filter(
    (place, index) => !places.slice(index + 1).some((other) => isSameRegion(place, other)),
  );
}
