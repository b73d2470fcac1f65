/** A global, regular grid. Rows run from 90°N to 90°S and columns eastward from `westLon`. */
export interface Grid {
  columnCount: number;
  rowCount: number;
  westLon: number;
}

export const STEP_FIELDS = ['ozoneDu', 'shortwave', 'tempC', 'snowDepthM'] as const;

export type StepField = (typeof STEP_FIELDS)[number];
export type FieldName = StepField | 'orographyM';

/**
 * One value per grid point and field, row by row; NaN is a missing value. `shortwave` is the mean
 * in W/m² from `getIntervalStartHour` to `stepHour`, and the other fields are instantaneous.
 */
export type StepGrids = Record<StepField, Float32Array>;

export interface ModelRun {
  runTimeMs: number;
  isSynthetic: boolean;
  grid: Grid;
  orographyM: Float32Array;
  /** Hours after the run time, ascending. */
  stepHours: number[];
  /** Called once for each of `stepHours`, in order. */
  loadStep(stepHour: number): StepGrids | Promise<StepGrids>;
}

export type PointStep = Record<StepField, number> & { stepHour: number };

/** A run's values at one point; NaN is a missing value. */
export interface PointSeries {
  runTimeMs: number;
  isSynthetic: boolean;
  orographyM: number;
  steps: PointStep[];
}

/** GFS restarts its running means every 6 hours. */
const AVERAGING_PERIOD_HOURS = 6;

export function getAveragingStartHour(stepHour: number): number {
  return Math.max(0, Math.ceil(stepHour / AVERAGING_PERIOD_HOURS) - 1) * AVERAGING_PERIOD_HOURS;
}

/** A step's shortwave reaches back to the previous step, but never past a restart of the mean. */
export function getIntervalStartHour(stepHour: number, previousStepHour = 0): number {
  return Math.max(previousStepHour, getAveragingStartHour(stepHour));
}
