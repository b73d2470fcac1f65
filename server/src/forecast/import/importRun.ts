import { and, eq, gte } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { type ModelRun, STEP_FIELDS, type StepField, type StepGrids } from '../store/modelRun';
import { type ProgressListener, writeRun } from '../store/writeRun';
import { forecastRuns } from '../tables';
import { deaverageShortwave, type RunningMean } from './deaverageShortwave';
import { type AvailableRun, findNewestCompleteRun, findRunAt } from './findRun';
import { readStepFile } from './readStepFile';
import type { RunSource } from './sources/RunSource';

export interface ImportOptions {
  /** Imports whichever steps this run has, instead of the newest complete run. */
  runTimeMs?: number;
  resolution?: string;
  onProgress?: ProgressListener;
}

export interface ImportResult extends AvailableRun {
  /** False if the store already had this run or a newer one. */
  isImported: boolean;
}

async function openModelRun(source: RunSource, run: AvailableRun): Promise<ModelRun> {
  const { runTimeMs, stepHours } = run;
  const firstFile = await readStepFile(source, run, Math.min(...stepHours), ['orographyM']);
  const { grid, values: orographyM } = await firstFile.decodeField('orographyM');
  let previousMean: RunningMean | undefined;

  async function loadStep(stepHour: number): Promise<StepGrids> {
    const file = await readStepFile(source, run, stepHour, STEP_FIELDS);
    const decodeValues = async (field: StepField) => (await file.decodeField(field, grid)).values;
    // A mean needs an interval, so step 0 has no shortwave.
    const values = stepHour === 0 ? orographyM.map(() => NaN) : await decodeValues('shortwave');
    const shortwave = deaverageShortwave({ stepHour, values }, previousMean);
    previousMean = { stepHour, values };
    return {
      shortwave,
      ozoneDu: await decodeValues('ozoneDu'),
      tempC: await decodeValues('tempC'),
      // The bitmap of snow depth leaves out open water.
      snowDepthM: (await decodeValues('snowDepthM')).map((depthM) => depthM || 0),
    };
  }

  return { runTimeMs, isSynthetic: false, grid, orographyM, stepHours, loadStep };
}

async function isAlreadyStored(database: Database, run: AvailableRun): Promise<boolean> {
  const storedRuns = await database
    .select()
    .from(forecastRuns)
    .where(
      and(eq(forecastRuns.isSynthetic, false), gte(forecastRuns.runTime, new Date(run.runTimeMs))),
    );
  return storedRuns.some(
    ({ runTime, stepHours }) =>
      runTime.getTime() > run.runTimeMs || stepHours.length >= run.stepHours.length,
  );
}

/** Imports one run. If anything fails, the store is unchanged. */
export async function importRun(
  database: Database,
  source: RunSource,
  { runTimeMs, resolution, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const isRunRequested = runTimeMs !== undefined;
  const run = isRunRequested
    ? await findRunAt(source, runTimeMs, resolution)
    : await findNewestCompleteRun(source, resolution);
  if (!isRunRequested && (await isAlreadyStored(database, run))) {
    return { ...run, isImported: false };
  }
  await writeRun(database, await openModelRun(source, run), onProgress);
  return { ...run, isImported: true };
}
