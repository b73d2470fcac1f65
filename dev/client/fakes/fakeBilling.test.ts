import { afterAll, expect, test, vi } from 'vitest';

import type { Receipt } from '../../../src/schemas/billing';
import { createTestServer } from '../../../test/helpers/createTestServer';
import { createFakeBilling } from './fakeBilling';

const api = await createTestServer();
afterAll(api.close);

async function createAccount() {
  const { userId, headers } = await api.signIn({ entitlement: 'none' });
  async function verifyReceipt(receipt: Receipt | null) {
    const request = { method: 'POST', url: '/billing/verify', headers, payload: receipt! } as const;
    return (await api.server.inject(request)).json().entitlement;
  }
  return { userId, verifyReceipt };
}

test.each([
  ['trial', { active: true, isTrial: true }],
  ['active', { active: true, isTrial: false }],
  ['expired', { active: false }],
] as const)('the dev server reads the state %s as %o', async (state, expectedEntitlement) => {
  const { verifyReceipt } = await createAccount();
  const receipt = await createFakeBilling(api.clock, state).getEntitlement();
  expect(await verifyReceipt(receipt)).toMatchObject(expectedEntitlement);
});

test('an older receipt never overrides a newer one', async () => {
  const { verifyReceipt } = await createAccount();
  const billing = createFakeBilling(api.clock, 'active');
  const olderReceipt = await billing.getEntitlement();
  billing.setState('expired');
  await verifyReceipt(await billing.getEntitlement());
  expect(await verifyReceipt(olderReceipt)).toMatchObject({ active: false });
});

test('the trial is offered once', async () => {
  const billing = createFakeBilling(api.clock);
  await billing.purchaseProduct('weekly', 'user');
  expect(billing.getState()).toBe('trial');
  billing.setState('expired');
  expect(await billing.getOfferings()).toMatchObject([{ trialDays: null }, { trialDays: null }]);
  await billing.purchaseProduct('weekly', 'user');
  expect(billing.getState()).toBe('active');
});

test.each([
  ['failingPurchase', 'failed'],
  ['cancelledPurchase', 'cancelled'],
  ['pendingPurchase', 'pending'],
] as const)('a purchase in the state %s is %s', async (state, status) => {
  const billing = createFakeBilling(api.clock, state);
  expect(await billing.purchaseProduct('weekly', 'user')).toEqual({ status });
});

test('a pending purchase reaches the listener when it is approved', async () => {
  const { userId, verifyReceipt } = await createAccount();
  const billing = createFakeBilling(api.clock, 'pendingPurchase');
  const listener = vi.fn();
  billing.addReceiptListener(listener);
  await billing.purchaseProduct('weekly', userId);
  billing.setState('active');
  const entitlement = await verifyReceipt(listener.mock.lastCall![0]);
  expect(entitlement).toMatchObject({ active: true, productId: 'weekly' });
});

test('an unavailable store rejects the offerings', async () => {
  const billing = createFakeBilling(api.clock, 'storeUnavailable');
  await expect(billing.getOfferings()).rejects.toThrow('unavailable');
});
