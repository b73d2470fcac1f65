import { HOUR_MS } from '../../../src/engine/time';
import type { Database } from '../database/connectDatabase';
import { forecastRuns } from './tables';

/** An older run is not served. */
export const MAX_RUN_AGE_HOURS = 48;

export interface ForecastRunStatus {
  runTime: string;
  ageHours: number;
  isSynthetic: boolean;
  /** True once the run is too old to be served. */
  isStale: boolean;
}

/** Null when no run is stored. */
export async function getForecastRunStatus(
  database: Database,
  nowMs: number,
): Promise<ForecastRunStatus | null> {
  const [run] = await database.select().from(forecastRuns);
  if (!run) return null;
  const ageHours = (nowMs - run.runTime.getTime()) / HOUR_MS;
  return {
    runTime: run.runTime.toISOString(),
    ageHours: Math.round(ageHours * 10) / 10,
    isSynthetic: run.isSynthetic,
    isStale: ageHours > MAX_RUN_AGE_HOURS,
  };
}
