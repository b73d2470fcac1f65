import type { ProductId, Receipt } from '../../schemas/billing';
import type { Unsubscribe } from '../types';

export interface Offering {
  productId: ProductId;
  /** The store's localised price, such as "£4.99". */
  priceLabel: string;
  priceAmount: number;
  currencyCode: string;
  /** Null when the product has no trial or this store account has used it. */
  trialDays: number | null;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' | 'cancelled' | 'failed' };

/** The app store's billing. The server decides what a receipt entitles the account to. */
export interface Billing {
  /** Rejects when the store is unavailable. */
  getOfferings: () => Promise<Offering[]>;
  /** `userId` is attached to the purchase, so that the server can tell whose it is. */
  purchaseProduct: (productId: ProductId, userId: string) => Promise<PurchaseResult>;
  /** Syncs with the store, which can prompt the user, and returns the current receipt. */
  restorePurchases: () => Promise<Receipt | null>;
  /** The receipt of the store account's current subscription, without a prompt. */
  getEntitlement: () => Promise<Receipt | null>;
  /** Tells the store that the server has recorded the purchase. */
  finishPurchase: (receipt: Receipt) => Promise<void>;
  /** Reports renewals and purchases that complete outside `purchaseProduct`. */
  addReceiptListener: (listener: (receipt: Receipt) => void) => Unsubscribe;
  openSubscriptionManagement: () => Promise<void>;
}
