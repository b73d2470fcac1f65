import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import type { LocalityKind } from '../../src/cities/cityListFormat';

export interface SourceLocality {
  name: string;
  aliases: string[];
  lat: number;
  lon: number;
  elevationM: number;
  population: number;
  kind: LocalityKind;
  countryCode: string;
  regionCode: string;
}

const COLUMNS = [
  'id',
  'name',
  'asciiName',
  'alternateNames',
  'latitude',
  'longitude',
  'featureClass',
  'featureCode',
  'countryCode',
  'otherCountryCodes',
  'admin1Code',
  'admin2Code',
  'admin3Code',
  'admin4Code',
  'population',
  'elevation',
  'terrainElevation',
  'timeZone',
  'modificationDate',
] as const;

/** Historical, abandoned and destroyed localities. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];

export function readGeoNames(filePath: string): SourceLocality[] {
  const records = parse<Record<(typeof COLUMNS)[number], string>>(readFileSync(filePath), {
    columns: [...COLUMNS],
    delimiter: '\t',
    quote: false,
  });
  return records
    .filter(({ featureCode }) => !EXCLUDED_FEATURE_CODES.includes(featureCode))
    .map((record) => ({
      name: record.name,
      aliases: record.alternateNames.split(','),
      lat: Number(record.latitude),
      lon: Number(record.longitude),
      // The terrain model has -9999 where it has no value, which is on coasts.
      elevationM: Math.max(0, Number(record.elevation || record.terrainElevation)),
      population: Number(record.population),
      kind: record.featureCode === 'PPLX' ? 'district' : 'city',
      countryCode: record.countryCode,
      regionCode: record.admin1Code,
    }));
}
