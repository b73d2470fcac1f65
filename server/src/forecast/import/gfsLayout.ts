import { toInstant } from '../../../../src/engine/time';

export interface RunId {
  runTimeMs: number;
  /** As in file names: `0p50` is 0.5°. */
  resolution: string;
}

export const CYCLE_HOURS = 6;
const LAST_STEP_HOUR = 384;
const LAST_HOURLY_STEP_HOUR = 120;

const ALL_HOURS = Array.from({ length: LAST_STEP_HOUR + 1 }, (_, hour) => hour);

/** The steps of a complete run, at every resolution. */
export const THREE_HOURLY_STEP_HOURS = ALL_HOURS.filter((hour) => hour % 3 === 0);

/** NOAA adds hourly steps at 0.25°. */
export function listPublishedStepHours(resolution: string): number[] {
  if (resolution !== '0p25') return THREE_HOURLY_STEP_HOURS;
  return ALL_HOURS.filter((hour) => hour <= LAST_HOURLY_STEP_HOUR || hour % 3 === 0);
}

/** `YYYYMMDDHH` */
export function formatRunTime(runTimeMs: number): string {
  return toInstant(runTimeMs).slice(0, 13).replace(/\D/g, '');
}

/** Null unless `text` is `YYYYMMDDHH` with a real date and an hour of 00, 06, 12 or 18. */
export function parseRunTime(text: string): number | null {
  const runTimeMs = Date.parse(
    text.replace(/^(\d{4})(\d\d)(\d\d)(00|06|12|18)$/, '$1-$2-$3T$4:00Z'),
  );
  return Number.isNaN(runTimeMs) || formatRunTime(runTimeMs) !== text ? null : runTimeMs;
}

export function getRunDirectory(runTimeMs: number): string {
  const runName = formatRunTime(runTimeMs);
  return `gfs.${runName.slice(0, 8)}/${runName.slice(8)}/atmos`;
}

export function getStepPath({ runTimeMs, resolution }: RunId, stepHour: number): string {
  const cycle = formatRunTime(runTimeMs).slice(8);
  const step = String(stepHour).padStart(3, '0');
  return `${getRunDirectory(runTimeMs)}/gfs.t${cycle}z.pgrb2.${resolution}.f${step}`;
}
