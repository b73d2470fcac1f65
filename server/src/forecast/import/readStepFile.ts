import { isDeepStrictEqual } from 'node:util';

import { type FieldName, getAveragingStartHour, type Grid } from '../store/modelRun';
import { describeError } from './describeError';
import { GFS_FIELDS, type GfsField, isMessageOfField } from './gfsFields';
import { formatRunTime, getStepPath, type RunId } from './gfsLayout';
import { type DecodedMessage, decodeMessage } from './grib/decodeMessage';
import { assertMessageIsComplete, parseMessageHeader } from './grib/messageHeader';
import type { RunSource } from './sources/RunSource';

export interface StepFile {
  /** Rejects, naming the file, if the field is absent, corrupt or not on `expectedGrid`. */
  decodeField(name: FieldName, expectedGrid?: Grid): Promise<DecodedMessage>;
}

/** GRIB2 has no checksum, and damaged data usually decodes to values far out of range. */
const MAX_IMPLAUSIBLE_SHARE = 0.01;

function selectMessage(messages: Buffer[], field: GfsField, run: RunId, stepHour: number): Buffer {
  const message = messages.find((bytes) => isMessageOfField(parseMessageHeader(bytes), field));
  if (!message) throw new Error(`the field ${field.indexName} is missing`);
  assertMessageIsComplete(message);
  const { runTimeMs, startHour, endHour } = parseMessageHeader(message);
  const expectedStartHour = field.statistic === 'mean' ? getAveragingStartHour(stepHour) : stepHour;
  const actualTime = `run ${formatRunTime(runTimeMs)}, hours ${startHour}-${endHour}`;
  const expectedTime = `run ${formatRunTime(run.runTimeMs)}, hours ${expectedStartHour}-${stepHour}`;
  if (actualTime !== expectedTime) {
    throw new Error(`${field.indexName} is for ${actualTime}; expected ${expectedTime}`);
  }
  return message;
}

/** Replaces the occasional implausible value with NaN, in place. */
function removeImplausibleValues(values: Float32Array, field: GfsField): void {
  const [minimum, maximum] = field.plausibleRange;
  let implausibleCount = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? NaN;
    if (value < minimum || value > maximum) {
      values[index] = NaN;
      implausibleCount++;
    }
  }
  if (implausibleCount > values.length * MAX_IMPLAUSIBLE_SHARE) {
    throw new Error(
      `${field.indexName} is corrupt: ${implausibleCount} of ${values.length} values are outside ${minimum} to ${maximum}`,
    );
  }
}

export async function readStepFile(
  source: RunSource,
  run: RunId,
  stepHour: number,
  fieldNames: readonly FieldName[],
): Promise<StepFile> {
  const filePath = getStepPath(run, stepHour);
  const throwFileError = (cause: unknown): never => {
    throw new Error(`${source.describeFile(filePath)}: ${describeError(cause)}`, { cause });
  };
  const fields = fieldNames.map((name) => GFS_FIELDS[name]);
  const messages = await source.readMessages(filePath, fields).catch(throwFileError);

  async function decodeField(field: GfsField, expectedGrid?: Grid) {
    const decoded = await decodeMessage(selectMessage(messages, field, run, stepHour));
    if (expectedGrid && !isDeepStrictEqual(decoded.grid, expectedGrid)) {
      throw new Error(`the grid of ${field.indexName} differs from that of the run's first step`);
    }
    removeImplausibleValues(decoded.values, field);
    return decoded;
  }

  return { decodeField: (name, grid) => decodeField(GFS_FIELDS[name], grid).catch(throwFileError) };
}
