import { integrateDose } from '../dose/doseIntegral';
import { HOUR_MS } from '../time';
import { createUvCurve } from '../uvCurve';
import { findPlaceForecast, mergeStrongestUv, type PlaceForecast } from './placeForecast';
import {
  isSameRegion,
  listPlaceOptions,
  listPlausiblePlaces,
  type Place,
  type PlaceEvidence,
  type PlaceSource,
} from './plausiblePlaces';

export interface SessionPlaceInput extends PlaceEvidence {
  nowMs: number;
  /** In order of preference. */
  forecasts: readonly PlaceForecast[];
  /** The user's answer to "where are you?". */
  selectedSource: PlaceSource | null;
}

export interface ResolvedPlace {
  status: 'resolved';
  label: string;
  /** The place's own dates and sun times, with the highest UV of any plausible place. */
  forecast: PlaceForecast;
  /** Another region that raises the UV of the next hour. */
  strongerPlace: { source: PlaceSource; label: string } | null;
  isAtDestination: boolean;
}

export type SessionPlace =
  | ResolvedPlace
  | { status: 'ambiguous'; options: { source: PlaceSource; label: string }[] }
  /** `place` is plausible but has no forecast. It is null if no place is known at all. */
  | { status: 'noUvData'; place: Place | null };

export function resolveSessionPlace(input: SessionPlaceInput): SessionPlace {
  const { nowMs, destination, selectedSource } = input;
  const places = [];
  for (const place of listPlausiblePlaces(input)) {
    const forecast = findPlaceForecast(place, input.forecasts, nowMs);
    if (!forecast) return { status: 'noUvData', place };
    const nextHourDose = integrateDose(createUvCurve(forecast.hours), nowMs, nowMs + HOUR_MS);
    places.push({ ...place, label: place.label ?? forecast.label, forecast, nextHourDose });
  }
  if (places.length === 0) return { status: 'noUvData', place: null };

  const optionSources = listPlaceOptions(input).map(({ source }) => source);
  const options = places.filter(({ source }) => optionSources.includes(source));
  const ownPlace =
    options.length === 1 ? options[0] : options.find(({ source }) => source === selectedSource);
  if (!ownPlace) {
    return {
      status: 'ambiguous',
      options: options.map(({ source, label }) => ({ source, label })),
    };
  }

  const [strongerPlace] = places
    .filter((place) => !isSameRegion(place, ownPlace) && place.nextHourDose > ownPlace.nextHourDose)
    .sort((left, right) => right.nextHourDose - left.nextHourDose);
  const otherForecasts = places
    .map(({ forecast }) => forecast)
    .filter((forecast) => forecast !== ownPlace.forecast);
  return {
    status: 'resolved',
    label: ownPlace.label,
    forecast: mergeStrongestUv(ownPlace.forecast, otherForecasts),
    strongerPlace: strongerPlace
      ? { source: strongerPlace.source, label: strongerPlace.label }
      : null,
    isAtDestination: destination !== null && isSameRegion(ownPlace, destination),
  };
}
