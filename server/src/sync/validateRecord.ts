import { z } from 'zod';

import { decodeRecord } from '../../../src/engine/records/recordFormat';
import { storedRecordSchema, type StoredRecord } from '../../../src/schemas/records';
import type { PushRejection } from '../../../src/schemas/sync';
import { MAX_RECORD_BYTES } from './limits';

export type RecordProblem = Omit<PushRejection, 'index'>;

const MAX_MESSAGE_LENGTH = 500;
const MAX_NESTING_DEPTH = 16;

function createInvalidProblem(message: string): RecordProblem {
  return { code: 'invalid_record', message: message.slice(0, MAX_MESSAGE_LENGTH) };
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((item) => exceedsDepth(item, maxDepth - 1));
}

export function findSizeProblem(byteCount: number): RecordProblem | null {
  if (byteCount <= MAX_RECORD_BYTES) return null;
  const message = `A record must not exceed ${MAX_RECORD_BYTES} bytes; received ${byteCount}`;
  return { code: 'record_too_large', message };
}

/** Of a type or format version that this release does not know, only the envelope is checked. */
export function validateRecord(input: unknown): StoredRecord | RecordProblem {
  const { data: record, error } = storedRecordSchema.safeParse(input);
  if (error) return createInvalidProblem(z.prettifyError(error));
  // JSON.stringify is recursive, on the server and on every phone that downloads the record.
  if (exceedsDepth(record.fields, MAX_NESTING_DEPTH)) {
    return createInvalidProblem(`fields must not nest deeper than ${MAX_NESTING_DEPTH} levels`);
  }
  const sizeProblem = findSizeProblem(Buffer.byteLength(JSON.stringify(record)));
  if (sizeProblem) return sizeProblem;
  const decoded = decodeRecord(record);
  return decoded.status === 'invalid' ? createInvalidProblem(decoded.message) : record;
}
