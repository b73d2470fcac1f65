import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { brotliDecompressSync } from 'node:zlib';

import type { City } from '../../../src/schemas/common';
import { CITY_LIST_PATH, type LocalityKind, type RegionRecord } from './cityListFormat';

export interface Region extends Omit<RegionRecord, 'localities'> {
  countryName: string;
}

export interface Locality {
  name: string;
  lat: number;
  lon: number;
  elevationM: number;
  population: number;
  kind: LocalityKind;
  hasNamesake: boolean;
  aliasKeys: string[];
  region: Region;
}

/** Countries whose towns are customarily named with their state or province. */
const COUNTRIES_WITH_STATES = ['US', 'CA', 'AU'];
const MIN_MAJOR_POPULATION = 100_000;

let localities: Locality[] | undefined;

function readLocalities(): Locality[] {
  // Resolved through the package name, so the path is the same from src/ and from dist/.
  const filePath = createRequire(import.meta.url).resolve(`sunpace-server/${CITY_LIST_PATH}`);
  const regions: RegionRecord[] = JSON.parse(
    brotliDecompressSync(readFileSync(filePath)).toString(),
  );
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  return regions.flatMap(({ localities: records, ...codes }) => {
    const countryName = countryNames.of(codes.countryCode)?.replace(' SAR China', '') ?? '';
    const region = { ...codes, countryName };
    return records.map(([name, lat, lon, elevationM, population, kind, hasNamesake, aliasKeys]) => {
      return { name, lat, lon, elevationM, population, kind, hasNamesake, aliasKeys, region };
    });
  });
}

/** Every locality, most populous first within each region. Read once per process, on first use. */
export function getLocalities(): Locality[] {
  return (localities ??= readLocalities());
}

/** A large city, or a destination, which the list ranks as one. */
export function isMajorLocality({ population }: Locality): boolean {
  return population >= MIN_MAJOR_POPULATION;
}

/** The label names the region where that is customary or needed to tell namesakes apart. */
export function toCity(locality: Locality, isRegionRequested = false): City {
  const { name, lat, lon, hasNamesake, region } = locality;
  const showsRegion =
    isRegionRequested || hasNamesake || COUNTRIES_WITH_STATES.includes(region.countryCode);
  const labelParts = new Set([name, showsRegion ? region.regionName : '', region.countryName]);
  return { label: [...labelParts].filter(Boolean).join(', '), lat, lon };
}
