import type { ProductId, Receipt } from '../../../src/schemas/billing';
import type { Billing, Offering } from '../../../src/services/billing/Billing';
import type { Clock } from '../../../src/services/clock/Clock';
import {
  createFakePurchaseId,
  encodeFakeReceipt,
  FAKE_TRIAL_DAYS,
  type FakePurchase,
} from '../../shared/fakeReceipt';
import { createEmitter } from './emitter';

export const FAKE_BILLING_STATES = [
  'none',
  'trial',
  'active',
  'expired',
  'failingPurchase',
  'pendingPurchase',
  'cancelledPurchase',
  'storeUnavailable',
  'pricesNeverLoad',
] as const;

export type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

export interface FakeBilling extends Billing {
  getState: () => FakeBillingState;
  /**
   * "trial", "active" and "expired" issue a receipt and report it to the listeners. "none" starts a
   * new store account, which has a trial again. The other states keep the current purchase.
   */
  setState: (state: FakeBillingState) => void;
}

const PRICES: Omit<Offering, 'trialDays'>[] = [
  { productId: 'weekly', priceLabel: '$4.99', priceAmount: 4.99, currencyCode: 'USD' },
  { productId: 'yearly', priceLabel: '$39.99', priceAmount: 39.99, currencyCode: 'USD' },
];

export function createFakeBilling(
  clock: Pick<Clock, 'getTime'>,
  initialState: FakeBillingState = 'none',
): FakeBilling {
  const receipts = createEmitter<Receipt>();
  let state = initialState;
  let purchase: FakePurchase | null = null;
  let order: { productId: ProductId; purchaserId: string | null } | null = null;

  function issueReceipt(purchaseState: FakePurchase['state']): Receipt {
    state = purchaseState;
    purchase = {
      purchaseId: purchase?.purchaseId ?? createFakePurchaseId(),
      revision: (purchase?.revision ?? 0) + 1,
      state: purchaseState,
      productId: order?.productId ?? 'yearly',
      purchaserId: order?.purchaserId ?? null,
      issuedAtMs: clock.getTime(),
    };
    return encodeFakeReceipt(purchase);
  }

  function setState(nextState: FakeBillingState): void {
    state = nextState;
    if (nextState === 'none') {
      purchase = null;
      order = null;
    } else if (nextState === 'trial' || nextState === 'active' || nextState === 'expired') {
      receipts.emitValue(issueReceipt(nextState));
    }
  }

  function assertStoreAvailable(): void {
    if (state === 'storeUnavailable') throw new Error('The fake store is unavailable');
  }

  async function getCurrentReceipt(): Promise<Receipt | null> {
    assertStoreAvailable();
    return purchase && encodeFakeReceipt(purchase);
  }

  setState(initialState);

  return {
    getState: () => state,
    setState,
    async getOfferings() {
      assertStoreAvailable();
      if (state === 'pricesNeverLoad') await new Promise(() => {});
      return PRICES.map((price) => ({ ...price, trialDays: purchase ? null : FAKE_TRIAL_DAYS }));
    },
    async purchaseProduct(productId, userId) {
      if (state === 'failingPurchase' || state === 'storeUnavailable') return { status: 'failed' };
      if (state === 'cancelledPurchase') return { status: 'cancelled' };
      order = { productId, purchaserId: userId };
      if (state === 'pendingPurchase') return { status: 'pending' };
      return { status: 'purchased', receipt: issueReceipt(purchase ? 'active' : 'trial') };
    },
    restorePurchases: getCurrentReceipt,
    getEntitlement: getCurrentReceipt,
    finishPurchase: () => Promise.resolve(),
    addReceiptListener: receipts.addListener,
    openSubscriptionManagement: () => Promise.resolve(),
  };
}
