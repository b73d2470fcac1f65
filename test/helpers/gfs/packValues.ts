/** GRIB2 sections 5 to 7 without their length and number: packing, bitmap and data. */

const GROUP_LENGTH = 16;
const REFERENCE_BIT_COUNT = 24;
const WIDTH_BIT_COUNT = 8;

/** Big-endian, with GRIB2's sign bit for a negative value. */
export function encodeInteger(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(Math.abs(value) + (value < 0 ? 2 ** (byteCount * 8 - 1) : 0), 0, byteCount);
  return bytes;
}

/** Takes `[value, byteCount]` pairs; a bare number is one byte. */
export function encodeIntegers(...items: (number | [number, number])[]): Buffer {
  return Buffer.concat(
    items.map((item) => (Array.isArray(item) ? encodeInteger(...item) : encodeInteger(item, 1))),
  );
}

function packBits(values: ArrayLike<number>, getBitCount: (index: number) => number): Buffer {
  const bytes = Buffer.alloc(values.length * 4);
  let bitPosition = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    for (let bit = getBitCount(index) - 1; bit >= 0; bit--, bitPosition++) {
      bytes[bitPosition >> 3]! |= ((value >> bit) & 1) << (7 - (bitPosition & 7));
    }
  }
  return bytes.subarray(0, Math.ceil(bitPosition / 8));
}

function findMinimum(values: Int32Array): number {
  let minimum = Infinity;
  for (const value of values) minimum = Math.min(minimum, value);
  return minimum;
}

/** Template 5.3, complex packing of first differences, as GFS uses. */
function packComplex(integers: Int32Array) {
  const differences = integers.map((value, index) => value - (integers[index - 1] ?? value));
  const minimumDifference = findMinimum(differences);
  const groupCount = Math.ceil(integers.length / GROUP_LENGTH);
  const groups = Array.from({ length: groupCount }, (_, index) =>
    differences.subarray(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH),
  );
  const minima = groups.map(findMinimum);
  const widths = groups.map((group, index) => 32 - Math.clz32(Math.max(...group) - minima[index]!));
  const getGroupIndex = (index: number) => Math.floor(index / GROUP_LENGTH);
  const residuals = differences.map((value, index) => value - minima[getGroupIndex(index)]!);
  const lastGroupLength = groups.at(-1)!.length;
  return {
    template: 3,
    parameters: Buffer.concat([
      encodeIntegers(REFERENCE_BIT_COUNT, 0, 1, 0, [0, 4], [0, 4], [groupCount, 4]),
      encodeIntegers(0, WIDTH_BIT_COUNT, [GROUP_LENGTH, 4], 1, [lastGroupLength, 4], 0, 1, 4),
    ]),
    data: Buffer.concat([
      encodeIntegers([integers[0]!, 4], [minimumDifference, 4]),
      packBits(
        minima.map((value) => value - minimumDifference),
        () => REFERENCE_BIT_COUNT,
      ),
      packBits(widths, () => WIDTH_BIT_COUNT),
      packBits(residuals, (index) => widths[getGroupIndex(index)]!),
    ]),
  };
}

/** NaN values go into a bitmap, and a constant field is stored without data. */
export function packValues(values: Float32Array, decimalCount: number): Buffer[] {
  const presentValues = values.includes(NaN)
    ? values.filter((value) => !Number.isNaN(value))
    : values;
  const scale = 10 ** decimalCount;
  const scaled = new Int32Array(presentValues.map((value) => Math.round(value * scale)));
  const minimum = scaled.length > 0 ? findMinimum(scaled) : 0;
  const isConstant = scaled.every((value) => value === minimum);
  const { template, parameters, data } = isConstant
    ? { template: 0, parameters: encodeIntegers(0, 0), data: Buffer.alloc(0) }
    : packComplex(scaled.map((value) => value - minimum));
  const reference = Buffer.alloc(4);
  reference.writeFloatBE(isConstant ? (presentValues[0] ?? 0) : minimum);
  const packing = Buffer.concat([
    encodeIntegers([scaled.length, 4], [template, 2]),
    reference,
    encodeIntegers([0, 2], [isConstant ? 0 : decimalCount, 2]),
    parameters,
  ]);
  const bitmap =
    presentValues.length === values.length
      ? encodeIntegers(255)
      : Buffer.concat([
          encodeIntegers(0),
          packBits(
            values.map((value) => Number(!Number.isNaN(value))),
            () => 1,
          ),
        ]);
  return [packing, bitmap, data];
}
