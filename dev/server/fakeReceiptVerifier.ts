import { createInvalidReceiptError } from '../../server/src/billing/errors';
import type { ReceiptVerifier } from '../../server/src/billing/ReceiptVerifier';
import type { ServerClock } from '../../server/src/ServerClock';
import { decodeFakeReceipt, getFakeExpiryMs } from '../shared/fakeReceipt';

/** Accepts the receipts of the fake store, and no others. */
export function createFakeReceiptVerifier(clock: ServerClock): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      const purchase = decodeFakeReceipt(receipt);
      if (!purchase) throw createInvalidReceiptError('it did not come from the fake store');
      const { purchaseId, revision, state, productId, purchaserId } = purchase;
      const expiresAtMs = getFakeExpiryMs(purchase);
      return {
        purchaseId,
        revision,
        productId,
        purchaserId,
        isTrial: state === 'trial',
        // The app's dev clock can be ahead of the server's.
        expiresAtMs: state === 'expired' ? Math.min(expiresAtMs, clock.getTime()) : expiresAtMs,
        replacedPurchaseId: null,
      };
    },
  };
}
