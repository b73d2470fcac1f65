import { z } from 'zod';

import { decodeRecord } from '../../engine/records/recordFormat';
import { parseJson } from '../../schemas/parseJson';
import { storedRecordSchema, type RecordValue, type StoredRecord } from '../../schemas/records';

/**
 * Records are stored in pages of one JSON line each. A write then costs one page however long the
 * history is, and a damaged line affects no other record.
 */
export const PAGE_RECORD_COUNT = 50;

const lineSchema = z.compile(
  storedRecordSchema.extend({
    // Not copied key by key, which would slow the launch: the type's own schema validates them next.
    fields: z.custom<StoredRecord['fields']>((fields) => typeof fields === 'object'),
    isUnsynced: z.boolean().optional(),
  }),
);

export interface RecordEntry {
  record: StoredRecord;
  /** Null for a tombstone and for a record from a later release. */
  value: RecordValue | null;
  isUnsynced: boolean;
}

/** Returns null if `record` fails the schema of its type. */
export function createEntry(record: StoredRecord, isUnsynced: boolean): RecordEntry | null {
  const decoded = decodeRecord(record);
  if (decoded.status === 'invalid') return null;
  return { record, value: decoded.status === 'valid' ? decoded.value : null, isUnsynced };
}

export function formatLine({ record, isUnsynced }: Omit<RecordEntry, 'value'>): string {
  return JSON.stringify(isUnsynced ? { ...record, isUnsynced } : record);
}

/** Returns null if `line` is unreadable. */
export function parseLine(line: string): RecordEntry | null {
  const parsedLine = parseJson(line, lineSchema);
  if (!parsedLine) return null;
  const { isUnsynced = false, ...record } = parsedLine;
  return createEntry(record, isUnsynced);
}
