import { and, desc, eq, lte, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import type { Receipt } from '../../../src/schemas/billing';
import { users } from '../auth/tables';
import type { QueryExecutor } from '../database/connectDatabase';
import type { VerifiedPurchase } from './ReceiptVerifier';
import { purchases, type PurchaseRow } from './tables';

const replacements = alias(purchases, 'replacements');
const userIdSchema = z.guid();

/** The user's purchases that no other purchase supersedes, latest expiry first. */
export function listPurchases(database: QueryExecutor, userId: string): Promise<PurchaseRow[]> {
  const replacementQuery = database
    .select({ id: replacements.id })
    .from(replacements)
    .where(eq(replacements.replacedPurchaseId, purchases.id));
  return database
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), notExists(replacementQuery)))
    .orderBy(desc(purchases.expiresAt));
}

export async function findOwnerId(database: QueryExecutor, purchaseId: string) {
  const [row] = await database
    .select({ userId: purchases.userId })
    .from(purchases)
    .where(eq(purchases.id, purchaseId));
  return row?.userId;
}

/** Undefined when `purchaserId` names no existing account. */
async function findExistingUserId(database: QueryExecutor, purchaserId: string | null) {
  const { data: userId } = userIdSchema.safeParse(purchaserId);
  if (!userId) return undefined;
  const [row] = await database.select({ id: users.id }).from(users).where(eq(users.id, userId));
  return row?.id;
}

interface PurchaseClaim {
  claimantId: string;
  receipt: Receipt;
  purchase: VerifiedPurchase;
  nowMs: number;
}

/**
 * Stores `purchase` unless a higher revision is stored. Its owner is the first that exists of: the
 * account that paid for it, its current owner, the owner of the purchase it supersedes, the claimant.
 */
export async function savePurchase(
  database: QueryExecutor,
  { claimantId, receipt, purchase, nowMs }: PurchaseClaim,
): Promise<void> {
  const { purchaseId, revision, productId, isTrial, replacedPurchaseId } = purchase;
  const purchaserId = await findExistingUserId(database, purchase.purchaserId);
  const previousOwnerId = replacedPurchaseId && (await findOwnerId(database, replacedPurchaseId));
  const state = {
    revision,
    productId,
    isTrial,
    replacedPurchaseId,
    receipt,
    expiresAt: new Date(purchase.expiresAtMs),
    checkedAt: new Date(nowMs),
  };
  await database
    .insert(purchases)
    .values({ ...state, id: purchaseId, userId: purchaserId ?? previousOwnerId ?? claimantId })
    .onConflictDoUpdate({
      target: purchases.id,
      set: { ...state, userId: purchaserId ?? purchases.userId },
      setWhere: lte(purchases.revision, revision),
    });
}

export async function markPurchaseChecked(
  database: QueryExecutor,
  purchaseId: string,
  nowMs: number,
): Promise<void> {
  await database
    .update(purchases)
    .set({ checkedAt: new Date(nowMs) })
    .where(eq(purchases.id, purchaseId));
}
