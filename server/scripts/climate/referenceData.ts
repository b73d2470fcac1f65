import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import type { Coordinates } from '../../../src/schemas/common';

type MonthlyRow = Coordinates & Record<string, number>;

/** Reads a CSV file with a header row; numeric cells become numbers. */
export function readCsv<Row>(dataDirectory: string, relativePath: string): Row[] {
  return parse<Row>(readFileSync(path.join(dataDirectory, relativePath)), {
    columns: true,
    cast: (value) => (value === '' || Number.isNaN(Number(value)) ? value : Number(value)),
  });
}

function selectMonths(row: MonthlyRow, columnPrefix: string): number[] {
  return Object.entries(row)
    .filter(([column]) => column.startsWith(columnPrefix))
    .map(([, value]) => value);
}

export function readOzoneCells(dataDirectory: string) {
  return readCsv<MonthlyRow>(dataDirectory, 'ozone/monthly_2015-2024.csv').map((row) => ({
    lat: row.lat,
    lon: row.lon,
    monthlyOzoneDu: selectMonths(row, 'du_'),
  }));
}

export function readTemperatureCells(dataDirectory: string) {
  return readCsv<MonthlyRow>(dataDirectory, 'temperature/monthly_1991-2020.csv').map((row) => ({
    lat: row.lat,
    lon: row.lon > 180 ? row.lon - 360 : row.lon,
    elevationM: row.cell_elevation_m ?? 0,
    monthlyMeanC: selectMonths(row, 'mean_c_'),
    monthlyMaximumC: selectMonths(row, 'max_c_'),
  }));
}
