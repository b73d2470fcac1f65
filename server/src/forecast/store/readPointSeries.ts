import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';

import { HOUR_MS } from '../../../../src/engine/time';
import type { Coordinates } from '../../../../src/schemas/common';
import type { Database } from '../../database/connectDatabase';
import { forecastRuns, forecastTiles } from '../tables';
import type { PointSeries } from './modelRun';
import { sampleTile, TILE_CELL_COUNT } from './tiles';

/** An older run is not served. */
export const MAX_RUN_AGE_HOURS = 48;

/** A synthetic run comes first, so that loading one has an effect beside a real run. */
export const RUN_PREFERENCE = [desc(forecastRuns.isSynthetic), desc(forecastRuns.runTime)];

// The point's position in grid cells. The database computes it, because only it knows the grid.
// A point on the South Pole or the last meridian is moved inside the last cell.
const { rowCount, columnCount, westLon } = forecastRuns;
const lonTurns = sql`((${sql.placeholder('lon')}::float8 - ${westLon}) / 360)`;
const latFraction = sql`((90 - ${sql.placeholder('lat')}::float8) / 180)`;
const row = sql<number>`least(${latFraction}, 1 - 1e-12) * (${rowCount} - 1)`;
const column = sql<number>`least(${lonTurns} - floor(${lonTurns}), 1 - 1e-12) * ${columnCount}`;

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
    return {
      runTimeMs: tile.runTime.getTime(),
      isSynthetic: tile.isSynthetic,
      ...sampleTile(tile.samples, tile.stepHours, tile.row, tile.column),
    };
  };
}
