import type { ProductId, Receipt } from '../../../src/schemas/billing';

/** A subscription's state, as its store reports it. */
export interface VerifiedPurchase {
  /** Unique across stores, and the same for every renewal. */
  purchaseId: string;
  /** Orders the states of one purchase: a lower revision never replaces a higher one. */
  revision: number;
  productId: ProductId;
  isTrial: boolean;
  /** When access ends: after any grace period, or at a refund. */
  expiresAtMs: number;
  /** The user id that the app attached to the purchase. Null for one made outside the app. */
  purchaserId: string | null;
  /** The purchase that this one supersedes. */
  replacedPurchaseId: string | null;
  /** Present while the store waits for confirmation that the purchase is recorded. */
  acknowledge?: () => Promise<void>;
}

export interface ReceiptVerifier {
  /**
   * Rejects with an `ApiError` for a receipt that is invalid or not paid yet. Any other rejection
   * means that the store could not be asked.
   */
  verifyReceipt: (receipt: Receipt) => Promise<VerifiedPurchase>;
}
