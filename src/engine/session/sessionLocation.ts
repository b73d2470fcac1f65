import { integrateDose } from '../dose/doseIntegral';
import { HOUR_MS } from '../time';
import { createUvCurve } from '../uvCurve';
import {
  type CandidateLocation,
  isSameRegion,
  listCandidateLocations,
  listLocationOptions,
  type LocationEvidence,
  type LocationSource,
} from './candidateLocations';
import { findLocationForecast, type LocationForecast, mergeStrongestUv } from './locationForecast';

export interface SessionLocationInput extends LocationEvidence {
  nowMs: number;
  /** In order of preference. */
  forecasts: readonly LocationForecast[];
  /** The user's answer to "Where are you now?". */
  selectedSource: LocationSource | null;
}

export interface ResolvedLocation {
  status: 'resolved';
  label: string;
  /** The location's own dates and sun times, with the highest UV of any remaining candidate. */
  forecast: LocationForecast;
  /** The chosen city, if it is in another region and raises the UV of the next hour. */
  strongerCityLabel: string | null;
  isAtDestination: boolean;
}

export type SessionLocation =
  | ResolvedLocation
  /** The phone's position has no label without a forecast. */
  | { status: 'ambiguous'; options: Pick<CandidateLocation, 'source' | 'label'>[] }
  /** `location` is null if no location is known at all. */
  | { status: 'noUvData'; location: CandidateLocation | null };

function findStrongerCityLabel(
  { chosenCity, forecasts, nowMs }: SessionLocationInput,
  ownForecast: LocationForecast,
): string | null {
  if (!chosenCity || isSameRegion(chosenCity, ownForecast)) return null;
  const cityForecast = findLocationForecast(chosenCity, forecasts, nowMs);
  const getNextHourDose = ({ hours }: LocationForecast) =>
    integrateDose(createUvCurve(hours), nowMs, nowMs + HOUR_MS);
  const isStronger = cityForecast && getNextHourDose(cityForecast) > getNextHourDose(ownForecast);
  return isStronger ? chosenCity.label : null;
}

/** Only the user's own location needs a forecast. An answer rules out every other region. */
export function resolveSessionLocation(input: SessionLocationInput): SessionLocation {
  const { nowMs, forecasts, destination, selectedSource } = input;
  const findForecast = (location: CandidateLocation) =>
    findLocationForecast(location, forecasts, nowMs);
  const getLabel = (location: CandidateLocation) => location.label ?? findForecast(location)?.label;

  const options = listLocationOptions(input);
  const answer = options.find(({ source }) => source === selectedSource);
  if (options.length > 0 && !answer) {
    return {
      status: 'ambiguous',
      options: options.map((option) => ({ source: option.source, label: getLabel(option) })),
    };
  }

  const candidates = listCandidateLocations(input).filter(
    (candidate) => !answer || isSameRegion(candidate, answer),
  );
  const ownLocation = answer ?? candidates[0] ?? null;
  const ownForecast = ownLocation && findForecast(ownLocation);
  if (!ownLocation || !ownForecast) return { status: 'noUvData', location: ownLocation };

  const otherForecasts = candidates
    .flatMap((candidate) => findForecast(candidate) ?? [])
    .filter((forecast) => forecast !== ownForecast);
  return {
    status: 'resolved',
    label: ownLocation.label ?? ownForecast.label,
    forecast: mergeStrongestUv(ownForecast, otherForecasts),
    strongerCityLabel: answer ? null : findStrongerCityLabel(input, ownForecast),
    isAtDestination: destination !== null && isSameRegion(ownLocation, destination),
  };
}
