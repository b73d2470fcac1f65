import { distance } from 'geokdbush';

import type { City } from '../../../src/schemas/common';
import { type Place, type Region, toCity } from './places';
import { getQualifierKeys } from './regionKeys';
import { getIndexBucket, type IndexEntry, type KeyKind } from './searchIndex';
import { toSearchKey } from './searchKey';

interface Match {
  entry: IndexEntry;
  score: number;
}

const MAX_RESULT_COUNT = 8;
const MIN_LENGTH_FOR_TYPO_MATCH = 5;
const NEARBY_DISTANCE_KM = 150;

/** Added to log10(population), so a bonus of 1 outweighs a tenfold population. */
const SCORE_BONUSES: Record<KeyKind, { exact: number; prefix: number }> = {
  name: { exact: 1.8, prefix: 0 },
  country: { exact: 2, prefix: -1 },
  region: { exact: 1, prefix: -1.5 },
  alias: { exact: 0.6, prefix: -2 },
  word: { exact: 0, prefix: -1.5 },
};

const qualifierKeysByRegion = new Map<Region, string[]>();

function toMatch(entry: IndexEntry, nameKey: string): Match {
  const bonus = SCORE_BONUSES[entry.kind][entry.key === nameKey ? 'exact' : 'prefix'];
  return { entry, score: Math.log10(entry.place.population + 100) + bonus };
}

function matchPrefix(nameKey: string): Match[] {
  const entries = getIndexBucket(nameKey).filter(({ key }) => key.startsWith(nameKey));
  // Beside a place of exactly this name, the start of some foreign alias is only noise.
  const hasExactName = entries.some(({ key, kind }) => kind === 'name' && key === nameKey);
  return entries
    .filter(({ key, kind }) => !hasExactName || kind !== 'alias' || key === nameKey)
    .map((entry) => toMatch(entry, nameKey));
}

function isInRegion({ region }: Place, qualifier: string): boolean {
  const keys = qualifierKeysByRegion.get(region) ?? getQualifierKeys(region);
  qualifierKeysByRegion.set(region, keys);
  return keys.some((key) => key.startsWith(qualifier));
}

/** Tries each split of the query into a complete name and a qualifier: "paris" + "tx". */
function matchQualified(
  queryKey: string,
  createFilter: (qualifier: string) => (place: Place) => boolean,
): Match[] {
  return [...queryKey.matchAll(/ /g)].flatMap(({ index }) => {
    const nameKey = queryKey.slice(0, index);
    const entries = getIndexBucket(nameKey).filter(({ key }) => key === nameKey);
    if (entries.length === 0) return [];
    const isAccepted = createFilter(queryKey.slice(index + 1));
    return entries.filter(({ place }) => isAccepted(place)).map((entry) => toMatch(entry, nameKey));
  });
}

function createRegionFilter(qualifier: string) {
  return (place: Place) => isInRegion(place, qualifier);
}

/** For a qualifier that is itself a place: "Oia, Santorini". */
function createProximityFilter(qualifier: string) {
  const center = sortByScore(matchPrefix(qualifier))[0]?.entry.place;
  return ({ lon, lat }: Place) =>
    center !== undefined && distance(lon, lat, center.lon, center.lat) <= NEARBY_DISTANCE_KM;
}

/** Whether one insertion, deletion, substitution or transposition makes `typed` start `key`. */
function isPrefixWithTypo(typed: string, key: string): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === key[index]) index++;
  const rest = typed.slice(index + 1);
  return (
    key.startsWith(rest, index) ||
    key.startsWith(rest, index + 1) ||
    key.startsWith(typed.slice(index), index + 1) ||
    key.startsWith(`${rest.slice(0, 1)}${typed[index]}${rest.slice(1)}`, index)
  );
}

function matchWithTypo(queryKey: string): Match[] {
  if (queryKey.length < MIN_LENGTH_FOR_TYPO_MATCH) return [];
  return getIndexBucket(queryKey)
    .filter(({ key }) => isPrefixWithTypo(queryKey, key))
    .map((entry) => toMatch(entry, queryKey));
}

function sortByScore(matches: Match[]): Match[] {
  return matches.sort((left, right) => right.score - left.score);
}

function findMatches(queryKey: string): Match[] {
  const matches = [...matchPrefix(queryKey), ...matchQualified(queryKey, createRegionFilter)];
  if (matches.length > 0) return matches;
  return [...matchQualified(queryKey, createProximityFilter), ...matchWithTypo(queryKey)];
}

/** The places that a typed query can mean, best first. Fewer than two characters match nothing. */
export function searchCities(query: string): City[] {
  const queryKey = toSearchKey(query);
  if (queryKey.length < 2) return [];
  const listedPlaces = new Set<Place>();
  const citiesByLabel = new Map<string, City>();
  for (const { entry } of sortByScore(findMatches(queryKey))) {
    if (citiesByLabel.size === MAX_RESULT_COUNT) break;
    const city = toCity(entry.place, entry.kind === 'region');
    if (!listedPlaces.has(entry.place) && !citiesByLabel.has(city.label)) {
      citiesByLabel.set(city.label, city);
    }
    listedPlaces.add(entry.place);
  }
  return [...citiesByLabel.values()];
}
