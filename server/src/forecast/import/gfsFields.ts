import type { FieldName } from '../store/modelRun';
import type { MessageHeader } from './grib/messageHeader';

export interface GfsField {
  name: FieldName;
  /** The variable and the start of the level, as an `.idx` file names them. */
  indexName: string;
  /** GRIB2 `discipline.category.number`. */
  parameters: string[];
  levelTypes: number[];
  levelValue?: number;
  statistic: 'instant' | 'mean';
  plausibleRange: [minimum: number, maximum: number];
}

const SURFACE = 1;
const ENTIRE_ATMOSPHERE = 10;
const HEIGHT_ABOVE_GROUND = 103;
const ATMOSPHERE_AS_ONE_LAYER = 200;

export const GFS_FIELDS: Record<FieldName, GfsField> = {
  ozoneDu: {
    name: 'ozoneDu',
    indexName: 'TOZNE:entire atmosphere',
    parameters: ['0.14.0'],
    levelTypes: [ATMOSPHERE_AS_ONE_LAYER, ENTIRE_ATMOSPHERE],
    statistic: 'instant',
    plausibleRange: [70, 750],
  },
  shortwave: {
    name: 'shortwave',
    indexName: 'DSWRF:surface',
    // NCEP's local number and WMO's.
    parameters: ['0.4.192', '0.4.7'],
    levelTypes: [SURFACE],
    statistic: 'mean',
    plausibleRange: [0, 1400],
  },
  tempC: {
    name: 'tempC',
    indexName: 'TMP:2 m above ground',
    parameters: ['0.0.0'],
    levelTypes: [HEIGHT_ABOVE_GROUND],
    levelValue: 2,
    statistic: 'instant',
    plausibleRange: [-95, 60],
  },
  snowDepthM: {
    name: 'snowDepthM',
    indexName: 'SNOD:surface',
    parameters: ['0.1.11'],
    levelTypes: [SURFACE],
    statistic: 'instant',
    plausibleRange: [0, 300],
  },
  orographyM: {
    name: 'orographyM',
    indexName: 'HGT:surface',
    parameters: ['0.3.5'],
    levelTypes: [SURFACE],
    statistic: 'instant',
    plausibleRange: [-500, 9000],
  },
};

/** A parameter recurs at several levels, and as both an instant and a mean. */
export function isMessageOfField(header: MessageHeader, field: GfsField): boolean {
  return (
    field.parameters.includes(header.parameter) &&
    field.levelTypes.includes(header.levelType) &&
    (field.levelValue === undefined || field.levelValue === header.levelValue) &&
    field.statistic === header.statistic
  );
}
