import { getLocalities, isMajorLocality, type Locality } from './localities';
import { listCountryKeys, listTranslatedCountryKeys } from './regionKeys';
import { toSearchKey } from './searchKey';

/** How a key relates to its locality: its name, another name, a later word, its region or country. */
export type KeyKind = 'name' | 'alias' | 'word' | 'region' | 'country';

export interface IndexEntry {
  key: string;
  kind: KeyKind;
  locality: Locality;
}

const BUCKET_KEY_LENGTH = 2;
const MIN_POPULATION_FOR_WORD_KEYS = 5000;
/** A region's or country's name finds this many of its largest cities. */
const CITIES_PER_AREA = 4;

interface SearchIndex {
  /** By the first two characters of the key. */
  buckets: Map<string, IndexEntry[]>;
  /** The names of the major localities. */
  majorEntries: IndexEntry[];
}

let searchIndex: SearchIndex | undefined;

function* listLocalityEntries(locality: Locality): Generator<IndexEntry> {
  const nameKey = toSearchKey(locality.name);
  yield { key: nameKey, kind: 'name', locality };
  const aliasKind = locality.kind === 'destination' ? 'name' : 'alias';
  for (const key of locality.aliasKeys) yield { key, kind: aliasKind, locality };
  if (locality.population < MIN_POPULATION_FOR_WORD_KEYS) return;
  for (const { index } of nameKey.matchAll(/ (?=\S{3})/g)) {
    yield { key: nameKey.slice(index + 1), kind: 'word', locality };
  }
}

function* listAreaEntries(localities: Locality[]): Generator<IndexEntry> {
  const cityCounts = new Map<unknown, number>();
  const isAmongLargest = (area: unknown) => {
    const cityCount = (cityCounts.get(area) ?? 0) + 1;
    cityCounts.set(area, cityCount);
    return cityCount <= CITIES_PER_AREA;
  };
  const largestCities = localities
    .filter((locality) => locality.kind === 'city' && isAmongLargest(locality.region))
    .sort((left, right) => right.population - left.population);
  for (const locality of largestCities) {
    yield { key: toSearchKey(locality.region.regionName), kind: 'region', locality };
    if (!isAmongLargest(locality.region.countryCode)) continue;
    for (const key of listCountryKeys(locality.region)) yield { key, kind: 'country', locality };
    for (const key of listTranslatedCountryKeys(locality.region))
      yield { key, kind: 'alias', locality };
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
    if (entry.kind === 'name' && isMajorLocality(entry.locality)) majorEntries.push(entry);
  };
  const localities = getLocalities();
  for (const locality of localities)
    for (const entry of listLocalityEntries(locality)) addEntry(entry);
  for (const entry of listAreaEntries(localities)) addEntry(entry);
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
