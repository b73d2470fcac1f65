import { getAveragingStartHour, getIntervalStartHour } from '../store/modelRun';

/** GFS's shortwave at a step: the mean since the last 6-hour boundary. */
export interface RunningMean {
  stepHour: number;
  values: Float32Array;
}

/** How far below 0 rounding in the packed means can push their difference, in W/m². */
const ROUNDING_TOLERANCE = 30;

/** The mean from `getIntervalStartHour` to the step. */
export function deaverageShortwave(current: RunningMean, previous?: RunningMean): Float32Array {
  const averagingStartHour = getAveragingStartHour(current.stepHour);
  const intervalStartHour = getIntervalStartHour(current.stepHour, previous?.stepHour);
  if (!previous || intervalStartHour === averagingStartHour) return current.values;
  const currentHours = current.stepHour - averagingStartHour;
  const previousHours = previous.stepHour - averagingStartHour;
  return current.values.map((mean, index) => {
    const intervalSum = mean * currentHours - (previous.values[index] ?? NaN) * previousHours;
    const intervalMean = intervalSum / (currentHours - previousHours);
    return intervalMean < -ROUNDING_TOLERANCE ? NaN : Math.max(0, intervalMean);
  });
}
