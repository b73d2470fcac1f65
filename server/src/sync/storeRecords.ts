import { and, eq, inArray, sql } from 'drizzle-orm';

import type { PushRejection } from '../../../src/schemas/sync';
import type { Database, QueryExecutor } from '../database/connectDatabase';
import { mergeUploads, type Upload } from './mergeUploads';
import { syncAccounts, syncRecords } from './tables';
import { validateRecord } from './validateRecord';

/** Creates the user's row if need be, and holds its lock until the transaction ends. */
async function lockAccount(transaction: QueryExecutor, userId: string) {
  const [account] = await transaction
    .insert(syncAccounts)
    .values({ userId })
    .onConflictDoUpdate({ target: syncAccounts.userId, set: { userId } })
    .returning();
  if (!account) throw new Error('the upsert into sync_accounts returned no row');
  return account;
}

async function storeUploads(transaction: QueryExecutor, userId: string, uploads: Upload[]) {
  const { lastSequence, recordCount, byteCount } = await lockAccount(transaction, userId);
  const types = [...new Set(uploads.map(({ record }) => record.type))];
  const ids = uploads.map(({ record }) => record.id);
  const storedRows = await transaction
    .select()
    .from(syncRecords)
    .where(
      and(
        eq(syncRecords.userId, userId),
        inArray(syncRecords.type, types),
        inArray(syncRecords.id, ids),
      ),
    );

  const { changedRows, rejections, usage } = mergeUploads(uploads, storedRows, {
    recordCount,
    byteCount,
  });
  if (changedRows.length === 0) return rejections;

  await transaction
    .insert(syncRecords)
    .values(
      changedRows.map((row, index) => ({ ...row, userId, sequence: lastSequence + index + 1 })),
    )
    .onConflictDoUpdate({
      target: [syncRecords.userId, syncRecords.type, syncRecords.id],
      set: { sequence: sql`excluded.sequence`, content: sql`excluded.content` },
    });
  await transaction
    .update(syncAccounts)
    .set({ ...usage, lastSequence: lastSequence + changedRows.length })
    .where(eq(syncAccounts.userId, userId));
  return rejections;
}

/** Commits every acceptable record of `inputs` in one transaction, and resolves to the others. */
export async function storeRecords(
  database: Database,
  userId: string,
  inputs: unknown[],
): Promise<PushRejection[]> {
  const uploads: Upload[] = [];
  const rejections: PushRejection[] = [];
  inputs.map(validateRecord).forEach((result, index) => {
    if ('code' in result) rejections.push({ index, ...result });
    else uploads.push({ index, record: result });
  });
  if (uploads.length === 0) return rejections;

  const mergeRejections = await database.transaction((transaction) =>
    storeUploads(transaction, userId, uploads),
  );
  return [...rejections, ...mergeRejections];
}
