import { describe, expect, test, vi } from 'vitest';

import {
  buildOffers,
  buildStorePurchase,
  createNativeStore,
} from '../../../test/helpers/stores/nativeStore';
import { createStoreBilling } from './storeBilling';

const USER_ID = '0b0e6f0c-6f6b-4f0e-9d53-5d0c5a1f2b11';
const paidPurchase = buildStorePurchase();
const paidReceipt = { store: 'google', payload: paidPurchase.payload };

function setUpBilling() {
  const nativeStore = createNativeStore();
  return { nativeStore, billing: createStoreBilling(nativeStore, 'google') };
}

describe('offerings', () => {
  test('state the base price and the trial of each product', async () => {
    const { billing } = setUpBilling();
    const price = { priceLabel: '£4.99', priceAmount: 4.99, currencyCode: 'GBP' };
    expect(await billing.getOfferings()).toEqual([
      { productId: 'weekly', ...price, trialDays: 7 },
      { productId: 'yearly', ...price, trialDays: 7 },
    ]);
  });

  test.each([
    ['P3D', 3],
    ['P2W', 14],
    ['P4W2D', 30],
    ['P1M', 30],
  ])('read a trial of %s as %i days', async (trialPeriod, expectedDays) => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getOffers.mockResolvedValue(buildOffers('weekly', { trialPeriod }));
    expect(await billing.getOfferings()).toMatchObject([{ trialDays: expectedDays }]);
  });

  test('have no trial once the store account has used it', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getOffers.mockResolvedValue(buildOffers('weekly', { isEligible: false }));
    expect(await billing.getOfferings()).toMatchObject([{ trialDays: null }]);
  });

  test('never present a paid introductory offer as a trial', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getOffers.mockResolvedValue(buildOffers('weekly', { trialPrice: 0.99 }));
    expect(await billing.getOfferings()).toMatchObject([{ priceAmount: 4.99, trialDays: null }]);
  });

  test('reject when the store lists no product', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getOffers.mockResolvedValue([]);
    await expect(billing.getOfferings()).rejects.toThrow('lists no subscription');
  });
});

describe('a purchase', () => {
  test.each([
    [true, 'trial-offer'],
    [false, 'base-plan'],
  ])('with trial eligibility %s buys the %s for the user', async (isEligible, expectedToken) => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getOffers.mockResolvedValue(buildOffers('yearly', { isEligible }));
    await billing.purchaseProduct('yearly', USER_ID);
    expect(nativeStore.purchaseOffer.mock.calls).toEqual([
      ['app.sunpace.yearly', expectedToken, USER_ID],
    ]);
  });

  test('returns the receipt when it completes', async () => {
    const { billing } = setUpBilling();
    const result = await billing.purchaseProduct('yearly', USER_ID);
    expect(result).toEqual({ status: 'purchased', receipt: paidReceipt });
  });

  test.each(['cancelled', 'pending'] as const)('reports the status %s', async (status) => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.purchaseOffer.mockResolvedValue({ status });
    expect(await billing.purchaseProduct('yearly', USER_ID)).toEqual({ status });
  });

  test('is pending when the flow completes without payment', async () => {
    const { billing, nativeStore } = setUpBilling();
    const purchases = [buildStorePurchase({ isPending: true })];
    nativeStore.purchaseOffer.mockResolvedValue({ status: 'completed', purchases });
    expect(await billing.purchaseProduct('yearly', USER_ID)).toEqual({ status: 'pending' });
  });

  test('fails when the store reports an error', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.purchaseOffer.mockRejectedValue(new Error('Play Billing answered 3'));
    expect(await billing.purchaseProduct('yearly', USER_ID)).toEqual({ status: 'failed' });
  });

  test('is not started while the store account has a subscription', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getCurrentPurchases.mockResolvedValue([paidPurchase]);
    const result = await billing.purchaseProduct('weekly', USER_ID);
    expect(result).toEqual({ status: 'purchased', receipt: paidReceipt });
    expect(nativeStore.purchaseOffer).not.toHaveBeenCalled();
  });

  test('returns the existing receipt when the product turns out to be owned', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getCurrentPurchases.mockResolvedValueOnce([]).mockResolvedValue([paidPurchase]);
    nativeStore.purchaseOffer.mockResolvedValue({ status: 'alreadyOwned' });
    const result = await billing.purchaseProduct('yearly', USER_ID);
    expect(result).toEqual({ status: 'purchased', receipt: paidReceipt });
  });

  test('is finished only when the app asks', async () => {
    const { billing, nativeStore } = setUpBilling();
    await billing.purchaseProduct('yearly', USER_ID);
    expect(nativeStore.finishPurchase).not.toHaveBeenCalled();
    await billing.finishPurchase({ store: 'google', payload: paidPurchase.payload });
    expect(nativeStore.finishPurchase).toHaveBeenCalledWith(paidPurchase.id);
  });
});

describe('the current receipt', () => {
  test('is that of a purchase completed while the app was closed, without a prompt', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getCurrentPurchases.mockResolvedValue([paidPurchase]);
    expect(await billing.getEntitlement()).toEqual(paidReceipt);
    expect(nativeStore.syncPurchases).not.toHaveBeenCalled();
  });

  test('is the newest paid subscription', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getCurrentPurchases.mockResolvedValue([
      buildStorePurchase({ payload: 'older', purchaseTimeMs: 1 }),
      buildStorePurchase({ payload: 'newest', purchaseTimeMs: 2 }),
      buildStorePurchase({ payload: 'unpaid', purchaseTimeMs: 3, isPending: true }),
      buildStorePurchase({ payload: 'unrelated', purchaseTimeMs: 4, storeProductId: 'other' }),
    ]);
    expect(await billing.getEntitlement()).toMatchObject({ payload: 'newest' });
  });

  test('is null while the payment is pending', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.getCurrentPurchases.mockResolvedValue([buildStorePurchase({ isPending: true })]);
    expect(await billing.getEntitlement()).toBeNull();
  });

  test('is read after syncing on restore', async () => {
    const { billing, nativeStore } = setUpBilling();
    nativeStore.syncPurchases.mockImplementation(async () => {
      nativeStore.getCurrentPurchases.mockResolvedValue([paidPurchase]);
    });
    expect(await billing.restorePurchases()).toEqual(paidReceipt);
  });
});

describe('a receipt listener', () => {
  test('hears of a pending purchase only once it is paid', () => {
    const { billing, nativeStore } = setUpBilling();
    const listener = vi.fn();
    billing.addReceiptListener(listener);
    nativeStore.emitPurchase(buildStorePurchase({ isPending: true }));
    nativeStore.emitPurchase(paidPurchase);
    expect(listener.mock.calls).toEqual([[paidReceipt]]);
  });

  test('hears nothing after unsubscribing', () => {
    const { billing, nativeStore } = setUpBilling();
    const listener = vi.fn();
    const unsubscribe = billing.addReceiptListener(listener);
    unsubscribe();
    nativeStore.emitPurchase(paidPurchase);
    expect(listener).not.toHaveBeenCalled();
  });
});
