import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, SECOND_MS, toInstant } from '../../../src/engine/time';
import { APPLE_STATUS } from '../../../test/helpers/stores/appStore';
import { setUpBillingServer } from '../../../test/helpers/stores/setUpBillingServer';

const { clock, createAccount, getStores, getApi } = setUpBillingServer();

const FOREIGN_PURCHASE = { statusCode: 409, code: 'purchase_belongs_to_another_account' };

async function createSubscriber() {
  const account = await createAccount();
  const purchase = await getStores().appStore.createPurchase();
  await account.verifyReceipt(purchase.receipt);
  return { account, ...purchase };
}

test.each([
  ['POST', '/billing/verify'],
  ['GET', '/billing/entitlement'],
] as const)('%s %s needs a signed-in user', async (method, url) => {
  expect((await getApi().server.inject({ method, url })).statusCode).toBe(401);
});

test('a user can send 100 receipts an hour', async () => {
  const account = await createAccount();
  const sendReceipt = () => account.verifyReceipt({ store: 'apple', payload: 'invalid' });
  const responses = await Promise.all(Array.from({ length: 101 }, sendReceipt));
  expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(1);
});

describe.each(['apple', 'google'] as const)('a purchase on the %s store', (store) => {
  async function createReceipt(userId?: string) {
    const { appStore, googlePlay } = getStores();
    if (store === 'google') return googlePlay.createPurchase({ userId }).receipt;
    return (await appStore.createPurchase({ appAccountToken: userId })).receipt;
  }

  test('is refused for another account and recorded for the one that paid', async () => {
    const [purchaser, otherAccount] = [await createAccount(), await createAccount()];
    const receipt = await createReceipt(purchaser.userId);
    expect(await otherAccount.verifyReceipt(receipt)).toMatchObject(FOREIGN_PURCHASE);
    expect(await otherAccount.getEntitlement()).toBeNull();
    expect(await purchaser.getEntitlement()).toMatchObject({ active: true });
  });

  test('made outside the app goes to exactly one of the accounts that claim it', async () => {
    const receipt = await createReceipt();
    const accounts = await Promise.all(Array.from({ length: 5 }, createAccount));
    const responses = await Promise.all(accounts.map((account) => account.verifyReceipt(receipt)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  test('can be restored on one other account after its account is deleted', async () => {
    const purchaser = await createAccount();
    const receipt = await createReceipt(purchaser.userId);
    await purchaser.verifyReceipt(receipt);
    await purchaser.deleteAccount();
    const [secondAccount, thirdAccount] = [await createAccount(), await createAccount()];
    expect((await secondAccount.verifyReceipt(receipt)).entitlement.active).toBe(true);
    expect(await thirdAccount.verifyReceipt(receipt)).toMatchObject(FOREIGN_PURCHASE);
  });

  test('gets 503 while the store is unavailable', async () => {
    const account = await createAccount();
    const receipt = await createReceipt(account.userId);
    getStores().appStore.state.isAvailable = false;
    getStores().googlePlay.state.isAvailable = false;
    const response = await account.verifyReceipt(receipt);
    expect(response).toMatchObject({ statusCode: 503, code: 'store_unavailable' });
  });
});

describe('the entitlement', () => {
  test("is not ended by an expired purchase from the user's other store", async () => {
    const { account } = await createSubscriber();
    const { subscription, receipt } = getStores().googlePlay.createPurchase();
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    subscription.lineItems[0].expiryTime = toInstant(clock.getTime() - DAY_MS);
    expect((await account.verifyReceipt(receipt)).entitlement.active).toBe(true);
  });

  test('holds while the store is unavailable', async () => {
    const { account } = await createSubscriber();
    clock.advanceTime(HOUR_MS);
    getStores().appStore.state.isAvailable = false;
    expect(await account.getEntitlement()).toMatchObject({ active: true });
  });

  test.each([true, false])(
    'is verified at most once a minute when the store has isAvailable: %s',
    async (isAvailable) => {
      const { account } = await createSubscriber();
      const { state } = getStores().appStore;
      clock.advanceTime(8 * DAY_MS);
      Object.assign(state, { isAvailable, requestCount: 0 });
      await account.getEntitlement();
      clock.advanceTime(59 * SECOND_MS);
      await account.getEntitlement();
      expect(state.requestCount).toBe(1);
    },
  );
});

describe('a paid route', () => {
  test('answers 402 without a subscription', async () => {
    expect(await (await createAccount()).getPaidRouteStatus()).toBe(402);
  });

  test('does not wait for the store while a recently verified subscription runs', async () => {
    const { account } = await createSubscriber();
    clock.advanceTime(HOUR_MS);
    getStores().appStore.state.requestCount = 0;
    expect(await account.getPaidRouteStatus()).toBe(200);
    expect(getStores().appStore.state.requestCount).toBe(0);
  });

  test('answers 402 once the subscription has expired', async () => {
    const { account, subscription } = await createSubscriber();
    clock.advanceTime(7 * DAY_MS);
    subscription.status = APPLE_STATUS.expired;
    expect(await account.getPaidRouteStatus()).toBe(402);
  });

  test('finds a renewal that the app has not reported', async () => {
    const { account, subscription } = await createSubscriber();
    clock.advanceTime(7 * DAY_MS);
    subscription.transaction.expiresDate = clock.getTime() + 7 * DAY_MS;
    expect(await account.getPaidRouteStatus()).toBe(200);
  });

  test('finds a refund within a day', async () => {
    const { account, subscription } = await createSubscriber();
    subscription.status = APPLE_STATUS.revoked;
    clock.advanceTime(DAY_MS);
    expect(await account.getPaidRouteStatus()).toBe(402);
  });
});
