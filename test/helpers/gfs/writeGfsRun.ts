import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { calculateMeanClearSkyShortwave } from '../../../server/src/forecast/solarRadiation';
import { HOUR_MS } from '../../../src/engine/time';
import { encodeMessage } from './encodeMessage';

export interface GridSample {
  lat: number;
  /** From 0 to 360. */
  lon: number;
  stepHour: number;
  /** The start of the step's running mean. */
  startHour: number;
  runTimeMs: number;
}

type FieldValue = number | ((sample: GridSample) => number);
type FieldName = 'orographyM' | 'snowDepthM' | 'tempK' | 'ozoneDu' | 'shortwave';

export interface GfsRunOptions {
  /** `YYYYMMDDHH` */
  runName: string;
  stepHours: number[];
  spacingDegrees?: number;
  /** NaN is a missing value, and null leaves the message out. */
  fields?: Partial<Record<FieldName, FieldValue | null>>;
}

/**
 * In file order. The rows without a field name must not be read: the same parameter at another
 * level or with another statistic.
 */
const MESSAGES = [
  { indexName: 'HGT:500 mb', codes: [3, 5, 100, 50000], value: 5500 },
  { indexName: 'TMP:surface', codes: [0, 0, 1, 0], value: 320 },
  { indexName: 'TMP:80 m above ground', codes: [0, 0, 103, 80], value: 250 },
  { indexName: 'HGT:surface', codes: [3, 5, 1, 0], field: 'orographyM', value: 0 },
  { indexName: 'SNOD:surface', codes: [1, 11, 1, 0], field: 'snowDepthM', value: 0 },
  { indexName: 'TMP:2 m above ground', codes: [0, 0, 103, 2], value: 260, isMean: true },
  { indexName: 'TMP:2 m above ground', codes: [0, 0, 103, 2], field: 'tempK', value: 293.15 },
  { indexName: 'DSWRF:surface', codes: [4, 192, 1, 0], value: 1 },
  { indexName: 'DSWRF:surface', codes: [4, 192, 1, 0], field: 'shortwave', isMean: true },
  {
    indexName: 'TOZNE:entire atmosphere (considered as a single layer)',
    codes: [14, 0, 200, 0],
    field: 'ozoneDu',
    value: 300,
  },
] as { indexName: string; codes: number[]; field?: FieldName; value?: number; isMean?: true }[];

/** GFS's running mean for a sky that passes `getRatio(hour)` of the clear-sky shortwave. */
export function createShortwaveField(getRatio: (hour: number, sample: GridSample) => number) {
  return (sample: GridSample) => {
    const { startHour, stepHour, runTimeMs, lat, lon } = sample;
    let sum = 0;
    for (let hour = startHour; hour < stepHour; hour++) {
      const timeMs = runTimeMs + hour * HOUR_MS;
      const point = { lat, lon, elevationM: 0 };
      sum +=
        getRatio(hour, sample) * calculateMeanClearSkyShortwave(point, timeMs, timeMs + HOUR_MS);
    }
    return sum / (stepHour - startHour);
  };
}

function encodeStep(
  { runName, spacingDegrees = 15, fields = {} }: GfsRunOptions,
  stepHour: number,
) {
  const runTimeMs = Date.parse(runName.replace(/(....)(..)(..)(..)/, '$1-$2-$3T$4:00Z'));
  const startHour = Math.floor((stepHour - 1) / 6) * 6;
  const columnCount = 360 / spacingDegrees;
  return MESSAGES.flatMap(({ indexName, codes, field, value, isMean }) => {
    const fieldValue =
      field && field in fields ? fields[field] : (value ?? createShortwaveField(() => 1.1));
    if (fieldValue == null || (isMean && stepHour === 0)) return [];
    const values = new Float32Array(columnCount * (180 / spacingDegrees + 1));
    if (typeof fieldValue === 'number') values.fill(fieldValue);
    else {
      for (let index = 0; index < values.length; index++) {
        const lat = 90 - Math.floor(index / columnCount) * spacingDegrees;
        const lon = (index % columnCount) * spacingDegrees;
        values[index] = fieldValue({ lat, lon, stepHour, startHour, runTimeMs });
      }
    }
    const [category = 0, parameterNumber = 0, levelType = 0, levelValue = 0] = codes;
    const bytes = encodeMessage({
      ...{ runTimeMs, spacingDegrees, category, parameterNumber, levelType, levelValue },
      ...{ stepHour, startHour: isMean && startHour, decimalCount: 2, values },
    });
    const instantName = stepHour === 0 ? 'anl' : `${stepHour} hour fcst`;
    const timeName = isMean ? `${startHour}-${stepHour} hour ave fcst` : instantName;
    return { bytes, description: `d=${runName}:${indexName}:${timeName}:` };
  });
}

/** Writes a synthetic run and its `.idx` files in NOAA's layout. Returns the steps' paths. */
export function writeGfsRun(rootDirectory: string, options: GfsRunOptions): string[] {
  const { runName, stepHours, spacingDegrees = 15 } = options;
  const cycle = runName.slice(8);
  const directory = path.join(rootDirectory, `gfs.${runName.slice(0, 8)}`, cycle, 'atmos');
  const resolution = spacingDegrees.toFixed(2).replace('.', 'p');
  mkdirSync(directory, { recursive: true });
  return stepHours.map((stepHour) => {
    const step = String(stepHour).padStart(3, '0');
    const filePath = path.join(directory, `gfs.t${cycle}z.pgrb2.${resolution}.f${step}`);
    const messages = encodeStep(options, stepHour);
    let offset = 0;
    const indexLines = messages.map(({ bytes, description }, index) => {
      offset += bytes.length;
      return `${index + 1}:${offset - bytes.length}:${description}\n`;
    });
    writeFileSync(filePath, Buffer.concat(messages.map(({ bytes }) => bytes)));
    writeFileSync(`${filePath}.idx`, indexLines.join(''));
    return filePath;
  });
}
