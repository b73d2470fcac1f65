import { formatRunTime, getRunDirectory, type RunId, THREE_HOURLY_STEP_HOURS } from './gfsLayout';
import type { RunSource } from './sources/RunSource';

export interface AvailableRun extends RunId {
  stepHours: number[];
}

/** A quarter of the data of 0.25°, for much the same UV. */
const PREFERRED_RESOLUTION = '0p50';

async function listRunIds(source: RunSource, runTimeMs: number, requestedResolution?: string) {
  const resolutions = requestedResolution
    ? [requestedResolution]
    : await source.listResolutions(runTimeMs);
  const getRank = (resolution: string) => (resolution === PREFERRED_RESOLUTION ? 0 : 1);
  return resolutions
    .toSorted((left, right) => getRank(left) - getRank(right))
    .map((resolution): RunId => ({ runTimeMs, resolution }));
}

/** The run of `runTimeMs`, with whichever steps it has. */
export async function findRunAt(
  source: RunSource,
  runTimeMs: number,
  resolution?: string,
): Promise<AvailableRun> {
  for (const run of await listRunIds(source, runTimeMs, resolution)) {
    const stepHours = await source.listStepHours(run);
    // Step 0 has no shortwave, so it forecasts nothing on its own.
    if (stepHours.some((stepHour) => stepHour > 0)) return { ...run, stepHours };
  }
  const directory = source.describeFile(getRunDirectory(runTimeMs));
  throw new Error(`run ${formatRunTime(runTimeMs)} has no forecast steps in ${directory}`);
}

export async function findNewestCompleteRun(
  source: RunSource,
  resolution?: string,
): Promise<AvailableRun> {
  const lastStepHour = Math.max(...THREE_HOURLY_STEP_HOURS);
  for (const runTimeMs of await source.listRunTimes()) {
    for (const run of await listRunIds(source, runTimeMs, resolution)) {
      if (!(await source.hasStep(run, lastStepHour))) continue;
      const stepHours = await source.listStepHours(run);
      const isComplete = THREE_HOURLY_STEP_HOURS.every((hour) => stepHours.includes(hour));
      if (isComplete) return { ...run, stepHours };
    }
  }
  throw new Error(
    `found no complete run (every third hour to f${lastStepHour}) in ${source.describeFile('')}; --run YYYYMMDDHH imports a partial or older one`,
  );
}
