import { lte } from 'drizzle-orm';

import { HOUR_MS } from '../../../src/engine/time';
import type { Database } from '../database/connectDatabase';
import { MAX_RUN_AGE_HOURS, RUN_PREFERENCE } from './store/readPointSeries';
import { forecastRuns } from './tables';

export interface ForecastRunStatus {
  runTime: string;
  ageHours: number;
  isSynthetic: boolean;
  /** True once the run is too old to be served. */
  isStale: boolean;
}

/** The newest run that has begun at `nowMs`, or null if there is none. */
export async function getForecastRunStatus(
  database: Database,
  nowMs: number,
): Promise<ForecastRunStatus | null> {
  const [run] = await database
    .select()
    .from(forecastRuns)
    .where(lte(forecastRuns.runTime, new Date(nowMs)))
    .orderBy(...RUN_PREFERENCE)
    .limit(1);
  if (!run) return null;
  const ageHours = (nowMs - run.runTime.getTime()) / HOUR_MS;
  return {
    runTime: run.runTime.toISOString(),
    ageHours: Math.round(ageHours * 10) / 10,
    isSynthetic: run.isSynthetic,
    isStale: ageHours > MAX_RUN_AGE_HOURS,
  };
}
