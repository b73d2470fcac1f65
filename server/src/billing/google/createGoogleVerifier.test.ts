import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, toInstant } from '../../../../src/engine/time';
import { setUpBillingServer } from '../../../../test/helpers/stores/setUpBillingServer';

const { clock, createAccount, getStores } = setUpBillingServer();

async function buySubscription(options = {}) {
  const account = await createAccount();
  const purchase = getStores().googlePlay.createPurchase({ userId: account.userId, ...options });
  return { account, ...purchase, response: await account.verifyReceipt(purchase.receipt) };
}

function countAcknowledgements(token: string) {
  return getStores().googlePlay.state.acknowledgedTokens.filter((item) => item === token).length;
}

describe('a Google Play subscription', () => {
  test('grants its product until it expires', async () => {
    const { response } = await buySubscription();
    const expiresAt = toInstant(clock.getTime() + 7 * DAY_MS);
    expect(response).toEqual({
      statusCode: 200,
      entitlement: { active: true, productId: 'weekly', isTrial: false, expiresAt },
    });
  });

  test('is a trial during the free phase of an offer', async () => {
    const { response } = await buySubscription({ isTrial: true });
    expect(response.entitlement).toMatchObject({ active: true, isTrial: true });
  });

  test('is acknowledged once', async () => {
    const { account, receipt } = await buySubscription();
    await account.verifyReceipt(receipt);
    expect(countAcknowledgements(receipt.payload)).toBe(1);
  });

  test('is granted when the acknowledgement fails, and acknowledged at the next check', async () => {
    const { state } = getStores().googlePlay;
    state.canAcknowledge = false;
    const { account, receipt, response } = await buySubscription();
    expect(response.entitlement.active).toBe(true);
    state.canAcknowledge = true;
    clock.advanceTime(HOUR_MS);
    await account.getEntitlement();
    expect(countAcknowledgements(receipt.payload)).toBe(1);
  });

  test.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('with a later expiry time in the state %s has active: %s', async (state, active) => {
    const { account, subscription } = await buySubscription();
    clock.advanceTime(8 * DAY_MS);
    subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    subscription.lineItems[0].expiryTime = toInstant(clock.getTime() + DAY_MS);
    expect(await account.getEntitlement()).toMatchObject({ active });
  });

  test('stays ended when its token is replayed after a refund', async () => {
    const { account, subscription, receipt } = await buySubscription();
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    subscription.lineItems[0].expiryTime = toInstant(clock.getTime());
    expect((await account.verifyReceipt(receipt)).entitlement.active).toBe(false);
  });

  test('is neither granted nor acknowledged while its payment is pending', async () => {
    const account = await createAccount();
    const { subscription, receipt } = getStores().googlePlay.createPurchase();
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
    const response = await account.verifyReceipt(receipt);
    expect(response).toMatchObject({ statusCode: 503, code: 'purchase_pending' });
    expect(countAcknowledgements(receipt.payload)).toBe(0);
  });

  test('keeps the paid plan during a deferred plan change', async () => {
    const { account, subscription, receipt } = await buySubscription();
    const [paidItem] = subscription.lineItems;
    subscription.lineItems.unshift({
      ...paidItem,
      productId: 'app.sunpace.yearly',
      expiryTime: undefined,
    });
    const { entitlement } = await account.verifyReceipt(receipt);
    expect(entitlement).toMatchObject({ active: true, productId: 'weekly' });
  });

  test('shares one access token with other requests', async () => {
    await Promise.all([buySubscription(), buySubscription(), buySubscription()]);
    expect(getStores().googlePlay.accessTokens.size).toBe(1);
  });
});

describe('a purchase that links to an earlier token', () => {
  async function replaceSubscription() {
    const { account, subscription, receipt } = await buySubscription({
      productId: 'app.sunpace.yearly',
    });
    subscription.lineItems[0].expiryTime = toInstant(clock.getTime() + 365 * DAY_MS);
    const replacement = getStores().googlePlay.createPurchase({
      linkedPurchaseToken: receipt.payload,
    });
    return { account, earlierReceipt: receipt, receipt: replacement.receipt };
  }

  test('supersedes it, even when the earlier token is sent again', async () => {
    const { account, earlierReceipt, receipt } = await replaceSubscription();
    await account.verifyReceipt(receipt);
    expect((await account.verifyReceipt(earlierReceipt)).entitlement.productId).toBe('weekly');
  });

  test("belongs to the earlier token's account", async () => {
    const { receipt } = await replaceSubscription();
    const otherAccount = await createAccount();
    const { code } = await otherAccount.verifyReceipt(receipt);
    expect(code).toBe('purchase_belongs_to_another_account');
  });

  test('leaves it in force when the payment is abandoned', async () => {
    const { account, receipt } = await buySubscription();
    const abandoned = getStores().googlePlay.createPurchase({
      linkedPurchaseToken: receipt.payload,
    });
    abandoned.subscription.subscriptionState = 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';
    expect((await account.verifyReceipt(abandoned.receipt)).code).toBe('invalid_receipt');
    expect(await account.getEntitlement()).toMatchObject({ active: true });
  });
});

describe('a purchase token is refused', () => {
  const refusal = { statusCode: 400, code: 'invalid_receipt' };

  test.each([{ packageName: 'com.example.other' }, { productId: 'app.sunpace.lifetime' }])(
    'with %o',
    async (options) => {
      expect((await buySubscription(options)).response).toMatchObject(refusal);
    },
  );

  test.each(['unknown-token', '..', 'fake-receipt:{}'])('with the payload %s', async (payload) => {
    const account = await createAccount();
    expect(await account.verifyReceipt({ store: 'google', payload })).toMatchObject(refusal);
  });

  test.each(['?alt=json', '#', '/'])('when %s follows a valid one', async (suffix) => {
    const account = await createAccount();
    const payload = getStores().googlePlay.createPurchase().receipt.payload + suffix;
    expect(await account.verifyReceipt({ store: 'google', payload })).toMatchObject(refusal);
  });
});
