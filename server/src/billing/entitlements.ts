import type { FastifyBaseLogger } from 'fastify';

import { DAY_MS, MINUTE_MS } from '../../../src/engine/time';
import type { Entitlement, Receipt } from '../../../src/schemas/billing';
import type { QueryExecutor } from '../database/connectDatabase';
import { ApiError } from '../http/ApiError';
import type { ServerClock } from '../ServerClock';
import { createForeignPurchaseError, createStoreUnavailableError } from './errors';
import { findOwnerId, listPurchases, markPurchaseChecked, savePurchase } from './purchases';
import type { ReceiptVerifier } from './ReceiptVerifier';
import type { PurchaseRow } from './tables';

export interface BillingContext {
  database: QueryExecutor;
  clock: ServerClock;
  receiptVerifier: ReceiptVerifier;
  log: FastifyBaseLogger;
}

/** The least time between two refreshes of a purchase, unless it expires in between. */
export const MIN_REFRESH_INTERVAL_MS = MINUTE_MS;

function toEntitlement(row: PurchaseRow | undefined, nowMs: number): Entitlement | null {
  if (!row) return null;
  const { productId, isTrial, expiresAt } = row;
  const active = expiresAt.getTime() > nowMs;
  return { active, productId, isTrial, expiresAt: expiresAt.toISOString() };
}

function isRefreshDue(row: PurchaseRow, nowMs: number, maxAgeMs: number): boolean {
  const expiresAtMs = row.expiresAt.getTime();
  const checkedAtMs = row.checkedAt.getTime();
  if (expiresAtMs > nowMs) return nowMs - checkedAtMs >= maxAgeMs;
  return checkedAtMs < expiresAtMs || nowMs - checkedAtMs >= MIN_REFRESH_INTERVAL_MS;
}

/** Verifies `receipt` with its store and records the result. Returns the purchase id. */
async function recordReceipt(context: BillingContext, claimantId: string, receipt: Receipt) {
  const { database, clock, receiptVerifier, log } = context;
  const purchase = await receiptVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    throw error instanceof ApiError ? error : createStoreUnavailableError(error);
  });
  await savePurchase(database, { claimantId, receipt, purchase, nowMs: clock.getTime() });
  // The user has paid, so a failure here keeps the entitlement; the next refresh tries again.
  await purchase.acknowledge?.().catch((error: unknown) => {
    log.error({ err: error }, 'purchase acknowledgement failed');
  });
  return purchase.purchaseId;
}

/** Keeps the stored state when the store gives no answer. */
async function refreshPurchase(context: BillingContext, row: PurchaseRow): Promise<void> {
  try {
    await recordReceipt(context, row.userId, row.receipt);
  } catch (error) {
    context.log.warn({ err: error }, 'purchase refresh failed');
    await markPurchaseChecked(context.database, row.id, context.clock.getTime());
  }
}

/** The stored entitlement, without a call to the store. */
export async function getEntitlement(
  database: QueryExecutor,
  userId: string,
  nowMs: number,
): Promise<Entitlement | null> {
  const [latestRow] = await listPurchases(database, userId);
  return toEntitlement(latestRow, nowMs);
}

/**
 * The entitlement after asking the store about each purchase that is due: one that has expired,
 * since it may have renewed, or one checked over `maxAgeMs` ago, since it may have been refunded.
 */
export async function getCurrentEntitlement(
  context: BillingContext,
  userId: string,
  maxAgeMs = DAY_MS,
): Promise<Entitlement | null> {
  const nowMs = context.clock.getTime();
  const rows = await listPurchases(context.database, userId);
  const [latestRow] = rows;
  // The other purchases matter only when the latest one may not grant access.
  if (!latestRow || !isRefreshDue(latestRow, nowMs, maxAgeMs)) {
    return toEntitlement(latestRow, nowMs);
  }
  const dueRows = rows.filter((row) => isRefreshDue(row, nowMs, maxAgeMs));
  await Promise.all(dueRows.map((row) => refreshPurchase(context, row)));
  return getEntitlement(context.database, userId, context.clock.getTime());
}

/** Records the purchase behind `receipt`, and rejects unless it belongs to `userId`. */
export async function claimReceipt(
  context: BillingContext,
  userId: string,
  receipt: Receipt,
): Promise<Entitlement | null> {
  const { database, clock } = context;
  const purchaseId = await recordReceipt(context, userId, receipt);
  if ((await findOwnerId(database, purchaseId)) !== userId) throw createForeignPurchaseError();
  return getEntitlement(database, userId, clock.getTime());
}
