import { eq } from 'drizzle-orm';

import { savePurchase } from '../../server/src/billing/purchases';
import { purchases } from '../../server/src/billing/tables';
import type { QueryExecutor } from '../../server/src/database/connectDatabase';
import { createFakePurchaseId, encodeFakeReceipt, type FakePurchase } from '../shared/fakeReceipt';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier';

export type EntitlementState = FakePurchase['state'] | 'none';

/** Replaces the user's purchases with one fake yearly purchase in `state`, or with none. */
export async function grantEntitlement(
  database: QueryExecutor,
  userId: string,
  state: EntitlementState,
  nowMs: number,
): Promise<void> {
  await database.delete(purchases).where(eq(purchases.userId, userId));
  if (state === 'none') return;

  const receipt = encodeFakeReceipt({
    purchaseId: createFakePurchaseId(),
    revision: 1,
    state,
    productId: 'yearly',
    purchaserId: userId,
    issuedAtMs: nowMs,
  });
  const verifier = createFakeReceiptVerifier({ getTime: () => nowMs });
  const purchase = await verifier.verifyReceipt(receipt);
  await savePurchase(database, { claimantId: userId, receipt, purchase, nowMs });
}
