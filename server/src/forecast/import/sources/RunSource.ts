import type { GfsField } from '../gfsFields';
import type { RunId } from '../gfsLayout';

/** A directory or web server in NOAA's layout. Paths are relative to its root. */
export interface RunSource {
  /** The times for which a run may exist, newest first. */
  listRunTimes(): Promise<number[]>;
  /** The resolutions in which that run may exist. */
  listResolutions(runTimeMs: number): Promise<string[]>;
  /** The steps that the run has, ascending. */
  listStepHours(run: RunId): Promise<number[]>;
  hasStep(run: RunId, stepHour: number): Promise<boolean>;
  /** The GRIB2 messages of a file that hold one of `fields`. */
  readMessages(filePath: string, fields: GfsField[]): Promise<Buffer[]>;
  /** The full path or URL of a file, for error messages. */
  describeFile(filePath: string): string;
}
