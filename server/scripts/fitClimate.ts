/**
 * Fits typical ozone and temperature to the reference data and writes the coefficients.
 * Usage: npx tsx server/scripts/fitClimate.ts <directory that holds ozone/ and temperature/>
 */
import { writeFileSync } from 'node:fs';

import { isAntarctic, stretchAntarctica } from '../src/forecast/climate/antarctica';
import { correctForElevation } from '../src/forecast/climate/lapseRate';
import { fitSeasonalField } from './climate/fitSeasonalField';
import { readOzoneCells, readTemperatureCells } from './climate/referenceData';

const OUTPUT_URL = new URL('../src/forecast/climate/climate.generated.json', import.meta.url);
const SEA_WEIGHT = 0.15;

const [dataDirectory] = process.argv.slice(2);
if (dataDirectory === undefined) {
  console.error('usage: tsx server/scripts/fitClimate.ts <reference data directory>');
  process.exit(2);
}

const getAreaWeight = (lat: number) => Math.cos((lat * Math.PI) / 180);

const ozoneSamples = readOzoneCells(dataDirectory).map((cell) => ({
  ...cell,
  monthlyValues: cell.monthlyOzoneDu,
  weight: getAreaWeight(cell.lat),
}));

const temperatureCells = readTemperatureCells(dataDirectory).map((cell) => ({
  ...cell,
  weight: cell.elevationM > 0 ? 1 : SEA_WEIGHT,
}));
const maximumSamples = temperatureCells
  .filter((cell) => !isAntarctic(cell))
  .map((cell) => ({
    ...cell,
    monthlyValues: cell.monthlyMaximumC.map((tempC) =>
      correctForElevation(tempC, cell.elevationM, 0),
    ),
  }));
const antarcticSamples = temperatureCells.filter(isAntarctic).map((cell) => ({
  ...stretchAntarctica(cell),
  monthlyValues: cell.monthlyMaximumC,
  weight: 1,
}));
const amplitudeSamples = temperatureCells.map((cell) => ({
  ...cell,
  monthlyValues: cell.monthlyMaximumC.map((max, month) => max - (cell.monthlyMeanC[month] ?? max)),
}));

const climate = {
  credit: {
    ozone: 'Fitted to NASA Aura OMI total ozone, 2015-2024, gridded by the US EPA (MIT licence).',
    temperature:
      'Fitted to NCEP-NCAR Reanalysis 1, 1991-2020, provided by the NOAA Physical Sciences Laboratory, Boulder, Colorado, USA (public domain).',
  },
  ozoneDu: fitSeasonalField(ozoneSamples, [6, 4, 4, 3, 3]),
  seaLevelMaximumC: fitSeasonalField(maximumSamples, [14, 11, 7, 4, 4]),
  antarcticMaximumC: fitSeasonalField(antarcticSamples, [8, 3, 2, 2, 1]),
  diurnalAmplitudeC: fitSeasonalField(amplitudeSamples, [9, 3]),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(climate)}\n`);
console.log(`Wrote ${OUTPUT_URL.pathname}`);
