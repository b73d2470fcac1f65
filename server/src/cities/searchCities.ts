import { distance } from 'geokdbush';

import type { City } from '../../../src/schemas/common';
import {
  type Match,
  matchExactName,
  matchMajorNameWithTypo,
  matchPrefix,
  matchPrefixWithTypo,
  sortByScore,
} from './matchName';
import { isMajorLocality, type Locality, toCity } from './localities';
import { isRegionQualifier } from './regionKeys';
import { toSearchKey } from './searchKey';

const MAX_RESULT_COUNT = 8;
/** Each word adds index scans: one to the strict reading of a query and several to the others. */
const MAX_WORD_COUNT = 14;
const MAX_LOOSE_WORD_COUNT = 5;
const NEARBY_DISTANCE_KM = 150;

function truncateWords(key: string, maxWordCount: number): string {
  return key.split(' ', maxWordCount).join(' ');
}

/** Each way to cut a query in two between words, shortest head first. */
function listSplits(queryKey: string): { head: string; tail: string }[] {
  return [...queryKey.matchAll(/ /g)].map(({ index }) => ({
    head: queryKey.slice(0, index),
    tail: queryKey.slice(index + 1),
  }));
}

function filterByRegion(matches: Match[], qualifier: string): Match[] {
  return matches.filter(({ entry }) => isRegionQualifier(entry.locality.region, qualifier));
}

function filterByNearbyLocality(matches: Match[], localityKey: string): Match[] {
  if (matches.length === 0) return [];
  const center = sortByScore(matchPrefix(localityKey))[0]?.entry.locality;
  if (!center) return [];
  return matches.filter(
    ({ entry: { locality } }) =>
      distance(locality.lon, locality.lat, center.lon, center.lat) <= NEARBY_DISTANCE_KM,
  );
}

/** "paris tx" */
function matchNameInRegion(queryKey: string): Match[] {
  return listSplits(queryKey).flatMap(({ head, tail }) =>
    filterByRegion(matchExactName(head), tail),
  );
}

/** "oia santorini", "spain malaga", "barcalona spain" */
function matchLooselyQualified(queryKey: string): Match[] {
  return listSplits(queryKey).flatMap(({ head, tail }) => [
    ...filterByNearbyLocality(matchExactName(head), tail),
    ...filterByRegion(matchExactName(tail), head),
    ...filterByRegion([...matchPrefixWithTypo(head), ...matchMajorNameWithTypo(head)], tail),
  ]);
}

/** Drops as few words as it can from either end: "miami fl 33139", "island of crete". */
function matchWithoutExtraWords(queryKey: string): Match[] {
  const words = queryKey.split(' ');
  for (let wordCount = words.length - 1; wordCount > 0; wordCount--) {
    const leadingKey = words.slice(0, wordCount).join(' ');
    const matches = [
      ...matchExactName(leadingKey),
      ...matchNameInRegion(leadingKey),
      ...matchExactName(words.slice(-wordCount).join(' ')),
    ].filter(({ entry }) => entry.kind !== 'word');
    if (matches.length > 0) return matches;
  }
  return [];
}

function findLooseMatches(queryKey: string): Match[] {
  const matches = [
    ...matchMajorNameWithTypo(queryKey),
    ...matchPrefixWithTypo(queryKey),
    ...matchLooselyQualified(queryKey),
  ];
  return matches.length > 0 ? matches : matchWithoutExtraWords(queryKey);
}

function findMatches(queryKey: string): Match[] {
  const matches = [...matchPrefix(queryKey), ...matchNameInRegion(queryKey)];
  if (matches.length === 0) return findLooseMatches(truncateWords(queryKey, MAX_LOOSE_WORD_COUNT));
  if (matches.some(({ entry }) => isMajorLocality(entry.locality))) return matches;
  // A misspelling can be the name of a small locality: Teneriffe is a suburb of Brisbane.
  return [...matches, ...matchMajorNameWithTypo(queryKey)];
}

/** The localities that a typed query can mean, best first. Fewer than two characters match nothing. */
export function searchCities(query: string): City[] {
  const queryKey = truncateWords(toSearchKey(query), MAX_WORD_COUNT);
  if (queryKey.length < 2) return [];
  const listedLocalities = new Set<Locality>();
  const citiesByLabel = new Map<string, City>();
  for (const { entry } of sortByScore(findMatches(queryKey))) {
    if (citiesByLabel.size === MAX_RESULT_COUNT) break;
    const city = toCity(entry.locality, entry.kind === 'region');
    if (!listedLocalities.has(entry.locality) && !citiesByLabel.has(city.label)) {
      citiesByLabel.set(city.label, city);
    }
    listedLocalities.add(entry.locality);
  }
  return [...citiesByLabel.values()];
}
