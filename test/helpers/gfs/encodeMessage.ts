import { HOUR_MS } from '../../../src/engine/time';
import { encodeIntegers, packValues } from './packValues';

export interface MessageDescription {
  runTimeMs: number;
  spacingDegrees: number;
  category: number;
  parameterNumber: number;
  levelType: number;
  levelValue: number;
  stepHour: number;
  /** Present for a mean. */
  startHour?: number;
  decimalCount: number;
  /** Rows from 90°N, columns eastward from 0°. NaN is missing. */
  values: Float32Array;
}

const NCEP_CENTRE = 7;
const MICRODEGREES = 1e6;

function encodeSection(sectionNumber: number, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([encodeIntegers([body.length + 5, 4], sectionNumber), body]);
}

function encodeTime(timeMs: number): Buffer {
  const time = new Date(timeMs);
  const [year, month] = [time.getUTCFullYear(), time.getUTCMonth() + 1];
  return encodeIntegers([year, 2], month, time.getUTCDate(), time.getUTCHours(), 0, 0);
}

/** Template 3.0, a regular latitude-longitude grid. */
function encodeGrid({ spacingDegrees, values }: MessageDescription): Buffer {
  const columnCount = 360 / spacingDegrees;
  const rowCount = values.length / columnCount;
  const toAngle = (degrees: number): [number, number] => [Math.round(degrees * MICRODEGREES), 4];
  const lastLat = 90 - (rowCount - 1) * spacingDegrees;
  return encodeSection(
    3,
    encodeIntegers(0, [values.length, 4], 0, 0, [0, 2], 6),
    Buffer.alloc(15),
    encodeIntegers([columnCount, 4], [rowCount, 4], [0, 4], [0, 4], toAngle(90), toAngle(0), 48),
    encodeIntegers(toAngle(lastLat), toAngle(360 - spacingDegrees)),
    encodeIntegers(toAngle(spacingDegrees), toAngle(spacingDegrees), 0),
  );
}

/** Template 4.0 for an instant, 4.8 for a mean. */
function encodeProduct(description: MessageDescription): Buffer {
  const { runTimeMs, category, parameterNumber, levelType, levelValue, stepHour, startHour } =
    description;
  const interval =
    startHour === undefined
      ? []
      : [
          encodeTime(runTimeMs + stepHour * HOUR_MS),
          encodeIntegers(1, [0, 4], 0, 2, 1, [stepHour - startHour, 4], 255, [0, 4]),
        ];
  return encodeSection(
    4,
    encodeIntegers([0, 2], [startHour === undefined ? 0 : 8, 2], category, parameterNumber),
    encodeIntegers(2, 0, 96, [0, 2], 0, 1, [startHour ?? stepHour, 4]),
    encodeIntegers(levelType, 0, [levelValue, 4], 255, 0, [0, 4]),
    ...interval,
  );
}

export function encodeMessage(description: MessageDescription): Buffer {
  const { runTimeMs, values, decimalCount } = description;
  const body = Buffer.concat([
    encodeSection(
      1,
      encodeIntegers([NCEP_CENTRE, 2], [0, 2], 2, 1, 1),
      encodeTime(runTimeMs),
      encodeIntegers(0, 1),
    ),
    encodeGrid(description),
    encodeProduct(description),
    ...packValues(values, decimalCount).map((part, index) => encodeSection(5 + index, part)),
    Buffer.from('7777'),
  ]);
  const indicator = encodeIntegers([0, 2], 0, 2, [0, 4], [body.length + 16, 4]);
  return Buffer.concat([Buffer.from('GRIB'), indicator, body]);
}
