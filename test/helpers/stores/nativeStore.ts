import { vi } from 'vitest';

import { createEmitter } from '../../../dev/client/fakes/emitter';
import type {
  StoreBillingModule,
  StoreOffer,
  StorePurchase,
} from '../../../modules/store-billing/StoreBillingModule';
import { STORE_PRODUCT_IDS, type ProductId } from '../../../src/schemas/billing';

export function buildOffers(
  productId: ProductId,
  { trialPeriod = 'P1W', trialPrice = 0, isEligible = true } = {},
): StoreOffer[] {
  const storeProductId = STORE_PRODUCT_IDS[productId];
  const period = productId === 'weekly' ? 'P1W' : 'P1Y';
  const basePhase = { priceLabel: '£4.99', priceAmount: 4.99, currencyCode: 'GBP', period };
  const trialPhase = {
    priceLabel: `£${trialPrice}`,
    priceAmount: trialPrice,
    currencyCode: 'GBP',
    period: trialPeriod,
  };
  return [
    { storeProductId, offerToken: 'base-plan', isEligible: true, phases: [basePhase] },
    { storeProductId, offerToken: 'trial-offer', isEligible, phases: [trialPhase, basePhase] },
  ];
}

export function buildStorePurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    id: 'purchase-id',
    storeProductId: STORE_PRODUCT_IDS.yearly,
    payload: 'purchase-payload',
    isPending: false,
    purchaseTimeMs: 0,
    ...overrides,
  };
}

/** A stand-in for the native module: both products with a trial, and a purchase that succeeds. */
export function createNativeStore() {
  const updates = createEmitter<StorePurchase>();
  const nativeModule: StoreBillingModule = {
    getOffers: async () => [...buildOffers('weekly'), ...buildOffers('yearly')],
    purchaseOffer: async () => ({ status: 'completed', purchases: [buildStorePurchase()] }),
    getCurrentPurchases: async () => [],
    syncPurchases: async () => undefined,
    finishPurchase: async () => undefined,
    openSubscriptionManagement: async () => undefined,
    addListener: (_eventName, listener) => ({ remove: updates.addListener(listener) }),
  };
  return { ...vi.mockObject(nativeModule, { spy: true }), emitPurchase: updates.emitValue };
}
