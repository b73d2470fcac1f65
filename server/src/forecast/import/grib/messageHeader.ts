/** Reads what identifies a GRIB2 message. Offsets are WMO's octet numbers minus one. */

export interface MessageHeader {
  byteCount: number;
  runTimeMs: number;
  /** `discipline.category.number` */
  parameter: string;
  levelType: number;
  levelValue: number;
  statistic: 'instant' | 'mean' | 'other';
  /** Hours after the run time; equal for an instantaneous field. */
  startHour: number;
  endHour: number;
}

/** Enough for sections 0 to 4. */
export const HEADER_BYTE_COUNT = 4096;

const INDICATOR_BYTE_COUNT = 16;
const END_MARKER = '7777';
const INSTANT_TEMPLATE = 0;
const INTERVAL_TEMPLATE = 8;
const MEAN_PROCESS = 0;
const HOURS_PER_TIME_UNIT: Record<number, number> = {
  0: 1 / 60,
  1: 1,
  2: 24,
  10: 3,
  11: 6,
  12: 12,
};

function findSection(message: Buffer, sectionNumber: number): Buffer {
  let offset = INDICATOR_BYTE_COUNT;
  while (offset + 5 <= message.length) {
    const byteCount = message.readUInt32BE(offset);
    if (byteCount < 5 || offset + byteCount > message.length) break;
    if (message[offset + 4] === sectionNumber) return message.subarray(offset, offset + byteCount);
    offset += byteCount;
  }
  throw new Error(`a GRIB2 message is truncated or corrupt: it has no section ${sectionNumber}`);
}

/** Reads a time unit and the count that follows it. */
function readHours(section: Buffer, offset: number): number {
  return section.readUInt32BE(offset + 1) * (HOURS_PER_TIME_UNIT[section.readUInt8(offset)] ?? NaN);
}

function readRunTime(identification: Buffer): number {
  const [month = 0, day, hour] = identification.subarray(14, 17);
  return Date.UTC(identification.readUInt16BE(12), month - 1, day, hour);
}

/** `message` may be only the first `HEADER_BYTE_COUNT` bytes. */
export function parseMessageHeader(message: Buffer): MessageHeader {
  if (message.toString('latin1', 0, 4) !== 'GRIB' || message[7] !== 2) {
    throw new Error('expected the start of a GRIB2 message; the data is corrupt or not GRIB2');
  }
  const product = findSection(message, 4);
  const template = product.readUInt16BE(7);
  const startHour = readHours(product, 17);
  const isMean = template === INTERVAL_TEMPLATE && product[46] === MEAN_PROCESS;
  return {
    byteCount: Number(message.readBigUInt64BE(8)),
    runTimeMs: readRunTime(findSection(message, 1)),
    parameter: `${message[6]}.${product[9]}.${product[10]}`,
    levelType: product.readUInt8(22),
    levelValue: product.readUInt32BE(24) / 10 ** product.readUInt8(23),
    statistic: template === INSTANT_TEMPLATE ? 'instant' : isMean ? 'mean' : 'other',
    startHour,
    endHour: isMean ? startHour + readHours(product, 48) : startHour,
  };
}

export function assertMessageIsComplete(message: Buffer): void {
  const { byteCount } = parseMessageHeader(message);
  if (message.toString('latin1', byteCount - END_MARKER.length, byteCount) !== END_MARKER) {
    throw new Error(`a GRIB2 message of ${byteCount} bytes is truncated or corrupt: no end marker`);
  }
  findSection(message, 7);
}
