import { and, eq, gt } from 'drizzle-orm';

import type { StoredRecord } from '../../../src/schemas/records';
import type { PullResponse } from '../../../src/schemas/sync';
import type { Database } from '../database/connectDatabase';
import { MAX_PAGE_BYTES, MAX_PAGE_RECORD_COUNT } from './limits';
import { syncRecords } from './tables';

/** One page of the user's records that changed after `cursor`, in the order of their changes. */
export async function readChanges(
  database: Database,
  userId: string,
  cursor: number,
): Promise<PullResponse> {
  const rows = await database
    .select({ sequence: syncRecords.sequence, content: syncRecords.content })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), gt(syncRecords.sequence, cursor)))
    .orderBy(syncRecords.sequence)
    .limit(MAX_PAGE_RECORD_COUNT + 1);

  const records: StoredRecord[] = [];
  let byteCount = 0;
  for (const { content } of rows.slice(0, MAX_PAGE_RECORD_COUNT)) {
    byteCount += Buffer.byteLength(content);
    if (byteCount > MAX_PAGE_BYTES) break;
    records.push(JSON.parse(content) as StoredRecord);
  }
  const lastRow = rows[records.length - 1];
  return { records, cursor: lastRow?.sequence ?? cursor, hasMore: rows.length > records.length };
}
