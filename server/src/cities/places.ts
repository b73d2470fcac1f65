import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { brotliDecompressSync } from 'node:zlib';

import type { City } from '../../../src/schemas/common';
import { CITY_LIST_PATH, type PlaceKind, type RegionRecord } from './cityListFormat';

export interface Region extends Omit<RegionRecord, 'places'> {
  countryName: string;
}

export interface Place {
  name: string;
  lat: number;
  lon: number;
  elevationM: number;
  population: number;
  kind: PlaceKind;
  hasNamesake: boolean;
  aliasKeys: string[];
  region: Region;
}

/** Countries whose towns are customarily named with their state or province. */
const COUNTRIES_WITH_STATES = ['US', 'CA', 'AU'];
const MIN_MAJOR_POPULATION = 100_000;

let places: Place[] | undefined;

function readPlaces(): Place[] {
  // Resolved through the package name, so the path is the same from src/ and from dist/.
  const filePath = createRequire(import.meta.url).resolve(`sunpace-server/${CITY_LIST_PATH}`);
  const regions: RegionRecord[] = JSON.parse(
    brotliDecompressSync(readFileSync(filePath)).toString(),
  );
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  return regions.flatMap(({ places: records, ...codes }) => {
    const countryName = countryNames.of(codes.countryCode)?.replace(' SAR China', '') ?? '';
    const region = { ...codes, countryName };
    return records.map(([name, lat, lon, elevationM, population, kind, hasNamesake, aliasKeys]) => {
      return { name, lat, lon, elevationM, population, kind, hasNamesake, aliasKeys, region };
    });
  });
}

/** Every place, most populous first within each region. Read once per process, on first use. */
export function getPlaces(): Place[] {
  return (places ??= readPlaces());
}

/** A large city, or a destination, which the list ranks as one. */
export function isMajorPlace({ population }: Place): boolean {
  return population >= MIN_MAJOR_POPULATION;
}

/** The label names the region where that is customary or needed to tell namesakes apart. */
export function toCity(place: Place, isRegionRequested = false): City {
  const { name, lat, lon, hasNamesake, region } = place;
  const showsRegion =
    isRegionRequested || hasNamesake || COUNTRIES_WITH_STATES.includes(region.countryCode);
  const labelParts = new Set([name, showsRegion ? region.regionName : '', region.countryName]);
  return { label: [...labelParts].filter(Boolean).join(', '), lat, lon };
}
