import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';

import { HOUR_MS } from '../../../../src/engine/time';
import type { Coordinates } from '../../../../src/schemas/common';
import type { Database } from '../../database/connectDatabase';
import { forecastRuns, forecastTiles } from '../tables';
import type { FieldName, StepField } from './modelRun';
import {
  decodeSample,
  decompressTile,
  getLayerIndex,
  OROGRAPHY_LAYER_INDEX,
  TILE_CELL_COUNT,
  TILE_POINT_COUNT,
  TILE_SIDE_LENGTH,
} from './tiles';

/** An older run is not served. */
export const MAX_RUN_AGE_HOURS = 48;

/** A synthetic run comes first, so that loading one has an effect beside a real run. */
export const RUN_PREFERENCE = [desc(forecastRuns.isSynthetic), desc(forecastRuns.runTime)];

/** A run's values at one point; NaN is a missing value. */
export interface PointSeries {
  runTimeMs: number;
  isSynthetic: boolean;
  orographyM: number;
  steps: PointStep[];
}

export type PointStep = Record<StepField, number> & { stepHour: number };

// The point's position in grid cells. The database computes it, because only it knows the grid.
// A point on the South Pole or the last meridian is moved inside the last cell.
const { rowCount, columnCount, westLon } = forecastRuns;
const lonTurns = sql`((${sql.placeholder('lon')}::float8 - ${westLon}) / 360)`;
const latFraction = sql`((90 - ${sql.placeholder('lat')}::float8) / 180)`;
const row = sql<number>`least(${latFraction}, 1 - 1e-12) * (${rowCount} - 1)`;
const column = sql<number>`least(${lonTurns} - floor(${lonTurns}), 1 - 1e-12) * ${columnCount}`;

/** Bilinear interpolation at a position given in grid cells. */
function createSampler(samples: Int16Array, gridRow: number, gridColumn: number) {
  const [southWeight, eastWeight] = [gridRow % 1, gridColumn % 1];
  const northWestIndex =
    (Math.floor(gridRow) % TILE_CELL_COUNT) * TILE_SIDE_LENGTH +
    (Math.floor(gridColumn) % TILE_CELL_COUNT);
  const corners = [
    { offset: 0, weight: (1 - southWeight) * (1 - eastWeight) },
    { offset: 1, weight: (1 - southWeight) * eastWeight },
    { offset: TILE_SIDE_LENGTH, weight: southWeight * (1 - eastWeight) },
    { offset: TILE_SIDE_LENGTH + 1, weight: southWeight * eastWeight },
  ];
  return (field: FieldName, layerIndex: number) => {
    const firstIndex = layerIndex * TILE_POINT_COUNT + northWestIndex;
    return corners.reduce(
      (sum, { offset, weight }) => sum + weight * decodeSample(field, samples[firstIndex + offset]),
      0,
    );
  };
}

/** Returns a function that reads the current run at a point in one indexed query. */
export function createPointSeriesReader(database: Database) {
  const query = database
    .select({
      runTime: forecastRuns.runTime,
      isSynthetic: forecastRuns.isSynthetic,
      stepHours: forecastRuns.stepHours,
      row,
      column,
      samples: forecastTiles.samples,
    })
    .from(forecastRuns)
    .innerJoin(
      forecastTiles,
      and(
        eq(forecastTiles.runId, forecastRuns.id),
        eq(forecastTiles.tileRow, sql`floor(${row} / ${TILE_CELL_COUNT})::int`),
        eq(forecastTiles.tileColumn, sql`floor(${column} / ${TILE_CELL_COUNT})::int`),
      ),
    )
    .where(
      and(
        gte(forecastRuns.runTime, sql.placeholder('oldestTime')),
        lte(forecastRuns.runTime, sql.placeholder('now')),
      ),
    )
    .orderBy(...RUN_PREFERENCE)
    .limit(1)
    .prepare('read_point_series');

  return async ({ lat, lon }: Coordinates, nowMs: number): Promise<PointSeries | null> => {
    const oldestTime = new Date(nowMs - MAX_RUN_AGE_HOURS * HOUR_MS);
    const [tile] = await query.execute({ lat, lon, oldestTime, now: new Date(nowMs) });
    if (!tile) return null;
    const sampleLayer = createSampler(decompressTile(tile.samples), tile.row, tile.column);
    const sampleField = (field: StepField, stepIndex: number) =>
      sampleLayer(field, getLayerIndex(stepIndex, field));
    const steps = tile.stepHours.map((stepHour, stepIndex) => ({
      stepHour,
      ozoneDu: sampleField('ozoneDu', stepIndex),
      shortwave: sampleField('shortwave', stepIndex),
      tempC: sampleField('tempC', stepIndex),
      snowDepthM: sampleField('snowDepthM', stepIndex),
    }));
    const orographyM = sampleLayer('orographyM', OROGRAPHY_LAYER_INDEX);
    return { runTimeMs: tile.runTime.getTime(), isSynthetic: tile.isSynthetic, orographyM, steps };
  };
}
