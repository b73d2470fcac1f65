import { lte, or, sql } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { forecastRuns, forecastTiles } from '../tables';
import { createLayerFile, type LayerFile } from './layerFile';
import { type Grid, type ModelRun, STEP_FIELDS } from './modelRun';
import {
  compressTile,
  countTiles,
  encodeSamples,
  TILE_CELL_COUNT,
  TILE_POINT_COUNT,
  TILE_SIDE_LENGTH,
} from './tiles';

export type ProgressListener = (
  phase: 'Reading steps' | 'Storing tiles',
  doneCount: number,
  totalCount: number,
) => void;

/** Columns wrap around the globe. Rows past the South Pole stay 0 and are never read. */
function cutTile(layers: Int16Array[], tileColumn: number, { columnCount }: Grid): Int16Array {
  const sourceIndexes = Int32Array.from({ length: TILE_POINT_COUNT }, (_, pointIndex) => {
    const column = (tileColumn * TILE_CELL_COUNT + (pointIndex % TILE_SIDE_LENGTH)) % columnCount;
    return Math.floor(pointIndex / TILE_SIDE_LENGTH) * columnCount + column;
  });
  const samples = new Int16Array(layers.length * TILE_POINT_COUNT);
  let sampleIndex = 0;
  for (const layer of layers) {
    for (const sourceIndex of sourceIndexes) samples[sampleIndex++] = layer[sourceIndex] ?? 0;
  }
  return samples;
}

async function buildTileRow(layerFile: LayerFile, grid: Grid, tileRow: number) {
  const firstRow = tileRow * TILE_CELL_COUNT;
  const rowCount = Math.min(TILE_SIDE_LENGTH, grid.rowCount - firstRow);
  const layers = await layerFile.readRows(firstRow, rowCount);
  return Array.from({ length: countTiles(grid).tileColumnCount }, (_, tileColumn) => {
    return { tileRow, tileColumn, samples: compressTile(cutTile(layers, tileColumn, grid)) };
  });
}

async function commitRun(
  database: Database,
  { runTimeMs, isSynthetic, stepHours, grid }: ModelRun,
  layerFile: LayerFile,
  onProgress: ProgressListener,
): Promise<void> {
  const runTime = new Date(runTimeMs);
  const { tileRowCount } = countTiles(grid);
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('sunpace forecast'))`);
    const isSuperseded = isSynthetic ? undefined : lte(forecastRuns.runTime, runTime);
    await transaction
      .delete(forecastRuns)
      .where(or(sql`${forecastRuns.isSynthetic}`, isSuperseded));
    const [run] = await transaction
      .insert(forecastRuns)
      .values({ runTime, isSynthetic, stepHours, ...grid })
      .returning({ id: forecastRuns.id });
    if (!run) throw new Error('the insert into forecast_runs returned no row');
    for (let tileRow = 0; tileRow < tileRowCount; tileRow++) {
      const tiles = await buildTileRow(layerFile, grid, tileRow);
      await transaction
        .insert(forecastTiles)
        .values(tiles.map((tile) => ({ ...tile, runId: run.id })));
      onProgress('Storing tiles', tileRow + 1, tileRowCount);
    }
  });
}

/**
 * Stores a run in one transaction, so readers see the previous run until this one is whole. It
 * drops any synthetic run, and a real run also drops every run that is not newer.
 */
export async function writeRun(
  database: Database,
  run: ModelRun,
  onProgress: ProgressListener = () => undefined,
): Promise<void> {
  const layerFile = await createLayerFile(run.grid);
  try {
    await layerFile.appendLayer(encodeSamples('orographyM', run.orographyM));
    for (const [stepIndex, stepHour] of run.stepHours.entries()) {
      const step = await run.loadStep(stepHour);
      for (const field of STEP_FIELDS) {
        await layerFile.appendLayer(encodeSamples(field, step[field]));
      }
      onProgress('Reading steps', stepIndex + 1, run.stepHours.length);
    }
    await commitRun(database, run, layerFile, onProgress);
  } finally {
    await layerFile.close();
  }
}
