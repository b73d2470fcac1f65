import type {
  StoreBillingModule,
  StorePurchase,
} from '../../../modules/store-billing/StoreBillingModule';
import {
  findProductId,
  productIdSchema,
  STORE_PRODUCT_IDS,
  type ProductId,
  type Receipt,
} from '../../schemas/billing';
import type { Billing, PurchaseResult } from './Billing';
import { findOffering, selectOffer } from './offers';

function isSubscription(purchase: StorePurchase): boolean {
  return findProductId(purchase.storeProductId) !== undefined;
}

export function createStoreBilling(
  nativeModule: StoreBillingModule,
  store: Receipt['store'],
): Billing {
  const purchaseIdsByPayload = new Map<string, string>();

  function createReceipt({ id, payload }: StorePurchase): Receipt {
    purchaseIdsByPayload.set(payload, id);
    return { store, payload };
  }

  /** The newest paid subscription, else a pending one. Null when there is neither. */
  function summarizePurchases(purchases: StorePurchase[]): PurchaseResult | null {
    const subscriptions = purchases.filter(isSubscription);
    const [newestPaid] = subscriptions
      .filter((purchase) => !purchase.isPending)
      .sort((a, b) => b.purchaseTimeMs - a.purchaseTimeMs);
    if (newestPaid) return { status: 'purchased', receipt: createReceipt(newestPaid) };
    return subscriptions.length > 0 ? { status: 'pending' } : null;
  }

  async function findCurrentPurchase(): Promise<PurchaseResult | null> {
    return summarizePurchases(await nativeModule.getCurrentPurchases());
  }

  async function getEntitlement(): Promise<Receipt | null> {
    const result = await findCurrentPurchase();
    return result?.status === 'purchased' ? result.receipt : null;
  }

  async function runPurchaseFlow(productId: ProductId, userId: string) {
    const storeProductId = STORE_PRODUCT_IDS[productId];
    const offer = selectOffer(await nativeModule.getOffers([storeProductId]), productId);
    if (!offer) return null;
    const result = await nativeModule.purchaseOffer(storeProductId, offer.offerToken, userId);
    if (result.status === 'completed') return summarizePurchases(result.purchases);
    if (result.status === 'alreadyOwned') return findCurrentPurchase();
    return { status: result.status };
  }

  return {
    getEntitlement,

    async getOfferings() {
      const offers = await nativeModule.getOffers(Object.values(STORE_PRODUCT_IDS));
      const offerings = productIdSchema.options.flatMap((id) => findOffering(offers, id) ?? []);
      if (offerings.length === 0) throw new Error(`The ${store} store lists no subscription`);
      return offerings;
    },

    async purchaseProduct(productId, userId) {
      try {
        // Google Play would bill the second product beside the first, so an existing one wins.
        const result = (await findCurrentPurchase()) ?? (await runPurchaseFlow(productId, userId));
        return result ?? { status: 'failed' };
      } catch {
        return { status: 'failed' };
      }
    },

    async restorePurchases() {
      await nativeModule.syncPurchases();
      return getEntitlement();
    },

    async finishPurchase({ payload }) {
      const purchaseId = purchaseIdsByPayload.get(payload);
      if (purchaseId !== undefined) await nativeModule.finishPurchase(purchaseId);
    },

    addReceiptListener(listener) {
      const subscription = nativeModule.addListener('onPurchaseUpdate', (purchase) => {
        if (isSubscription(purchase) && !purchase.isPending) listener(createReceipt(purchase));
      });
      return () => subscription.remove();
    },

    openSubscriptionManagement: () => nativeModule.openSubscriptionManagement(),
  };
}
