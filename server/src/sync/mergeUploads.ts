import { mergeRecords } from '../../../src/engine/records/mergeRecords';
import type { StoredRecord } from '../../../src/schemas/records';
import type { PushRejection } from '../../../src/schemas/sync';
import { MAX_ACCOUNT_BYTES, MAX_ACCOUNT_RECORD_COUNT } from './limits';
import { findSizeProblem, type RecordProblem } from './validateRecord';

export interface Upload {
  /** The record's index in the request. */
  index: number;
  record: StoredRecord;
}

interface RecordRow {
  type: string;
  id: string;
  content: string;
}

interface AccountUsage {
  recordCount: number;
  byteCount: number;
}

function getKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}

function findQuotaProblem({ recordCount, byteCount }: AccountUsage): RecordProblem | null {
  if (recordCount <= MAX_ACCOUNT_RECORD_COUNT && byteCount <= MAX_ACCOUNT_BYTES) return null;
  const limits = `${MAX_ACCOUNT_RECORD_COUNT} records and ${MAX_ACCOUNT_BYTES} bytes`;
  return { code: 'account_full', message: `An account must not exceed ${limits}` };
}

/** Merges `uploads` into their stored rows. A repeated or outdated upload changes no row. */
export function mergeUploads(
  uploads: Upload[],
  storedRows: RecordRow[],
  storedUsage: AccountUsage,
) {
  const contents = new Map(storedRows.map((row) => [getKey(row), row.content]));
  const changedRows = new Map<string, RecordRow>();
  const rejections: PushRejection[] = [];
  let usage = storedUsage;

  for (const { index, record } of uploads) {
    const key = getKey(record);
    const storedContent = contents.get(key);
    const storedRecord = storedContent ? (JSON.parse(storedContent) as StoredRecord) : null;
    const mergedRecord = storedRecord ? mergeRecords(storedRecord, record) : record;
    if (mergedRecord === storedRecord) continue;

    const content = JSON.stringify(mergedRecord);
    const byteCount = Buffer.byteLength(content);
    const nextUsage = {
      recordCount: usage.recordCount + (storedRecord ? 0 : 1),
      byteCount: usage.byteCount + byteCount - Buffer.byteLength(storedContent ?? ''),
    };
    const isDeletion = storedRecord !== null && mergedRecord.fields === null;
    const problem = isDeletion ? null : (findSizeProblem(byteCount) ?? findQuotaProblem(nextUsage));
    if (problem) {
      rejections.push({ index, ...problem });
      continue;
    }
    usage = nextUsage;
    contents.set(key, content);
    changedRows.set(key, { type: record.type, id: record.id, content });
  }
  return { changedRows: [...changedRows.values()], rejections, usage };
}
