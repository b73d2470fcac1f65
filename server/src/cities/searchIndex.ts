import { getPlaces, isMajorPlace, type Place } from './places';
import { listCountryKeys, listTranslatedCountryKeys } from './regionKeys';
import { toSearchKey } from './searchKey';

/** How a key relates to its place: its name, another name, a later word, its region or country. */
export type KeyKind = 'name' | 'alias' | 'word' | 'region' | 'country';

export interface IndexEntry {
  key: string;
  kind: KeyKind;
  place: Place;
}

const BUCKET_KEY_LENGTH = 2;
const MIN_POPULATION_FOR_WORD_KEYS = 5000;
/** A region's or country's name finds this many of its largest cities. */
const CITIES_PER_AREA = 4;

interface SearchIndex {
  /** By the first two characters of the key. */
  buckets: Map<string, IndexEntry[]>;
  /** The names of the major places. */
  majorEntries: IndexEntry[];
}

let searchIndex: SearchIndex | undefined;

function* listPlaceEntries(place: Place): Generator<IndexEntry> {
  const nameKey = toSearchKey(place.name);
  yield { key: nameKey, kind: 'name', place };
  const aliasKind = place.kind === 'destination' ? 'name' : 'alias';
  for (const key of place.aliasKeys) yield { key, kind: aliasKind, place };
  if (place.population < MIN_POPULATION_FOR_WORD_KEYS) return;
  for (const { index } of nameKey.matchAll(/ (?=\S{3})/g)) {
    yield { key: nameKey.slice(index + 1), kind: 'word', place };
  }
}

function* listAreaEntries(places: Place[]): Generator<IndexEntry> {
  const cityCounts = new Map<unknown, number>();
  const isAmongLargest = (area: unknown) => {
    const cityCount = (cityCounts.get(area) ?? 0) + 1;
    cityCounts.set(area, cityCount);
    return cityCount <= CITIES_PER_AREA;
  };
  const largestCities = places
    .filter((place) => place.kind === 'city' && isAmongLargest(place.region))
    .sort((left, right) => right.population - left.population);
  for (const place of largestCities) {
    yield { key: toSearchKey(place.region.regionName), kind: 'region', place };
    if (!isAmongLargest(place.region.countryCode)) continue;
    for (const key of listCountryKeys(place.region)) yield { key, kind: 'country', place };
    for (const key of listTranslatedCountryKeys(place.region)) yield { key, kind: 'alias', place };
  }
}

function buildSearchIndex(): SearchIndex {
  const buckets = new Map<string, IndexEntry[]>();
  const majorEntries: IndexEntry[] = [];
  const addEntry = (entry: IndexEntry) => {
    const bucketKey = entry.key.slice(0, BUCKET_KEY_LENGTH);
    const bucket = buckets.get(bucketKey);
    if (bucket) bucket.push(entry);
    else buckets.set(bucketKey, [entry]);
    if (entry.kind === 'name' && isMajorPlace(entry.place)) majorEntries.push(entry);
  };
  const places = getPlaces();
  for (const place of places) for (const entry of listPlaceEntries(place)) addEntry(entry);
  for (const entry of listAreaEntries(places)) addEntry(entry);
  return { buckets, majorEntries };
}

/** Built once per process, on first use. */
export function getSearchIndex(): SearchIndex {
  return (searchIndex ??= buildSearchIndex());
}

/** The entries whose key has the first two characters of `key`. */
export function getIndexBucket(key: string): IndexEntry[] {
  return getSearchIndex().buckets.get(key.slice(0, BUCKET_KEY_LENGTH)) ?? [];
}
