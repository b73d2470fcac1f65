import type { City, Coordinates } from '../../schemas/common';
import { calculateDegreesApart } from '../isNearby';

/** About 110 km: a day trip from a city, or the far side of an island. */
const REGION_DEGREES = 1;

export type LocationSource = 'phone' | 'chosenCity' | 'destination';

export interface CandidateLocation extends Coordinates {
  source: LocationSource;
  /** The phone's position has none. */
  label?: string;
}

export interface LocationEvidence {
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

/** Every location that the user can be in. Only a current position rules out the destination. */
export function listCandidateLocations(evidence: LocationEvidence): CandidateLocation[] {
  const { phonePosition, isPhonePositionCurrent, chosenCity, destination } = evidence;
  const candidates: CandidateLocation[] = [];
  if (phonePosition) candidates.push({ ...phonePosition, source: 'phone' });
  if (chosenCity) candidates.push({ ...chosenCity, source: 'chosenCity' });
  if (!destination) return candidates;
  const isRuledOut =
    isPhonePositionCurrent && phonePosition && !isSameRegion(phonePosition, destination);
  return isRuledOut ? candidates : [...candidates, { ...destination, source: 'destination' }];
}

/**
 * The answers to "Where are you now?", one per region, or none if the question is unnecessary.
 * A position that is not current always needs an answer, because it can predate a flight.
 */
export function listLocationOptions(evidence: LocationEvidence): CandidateLocation[] {
  const { phonePosition, isPhonePositionCurrent } = evidence;
  if (phonePosition && isPhonePositionCurrent) return [];
  const options = listCandidateLocations(evidence).filter(
    (candidate, index, candidates) =>
      !candidates.slice(index + 1).some((other) => isSameRegion(candidate, other)),
  );
  return phonePosition || options.length > 1 ? options : [];
}
