import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, toInstant } from '../../../../src/engine/time';
import { APPLE_STATUS } from '../../../../test/helpers/stores/appStore';
import { createCertificateChain } from '../../../../test/helpers/stores/certificateChain';
import { setUpBillingServer } from '../../../../test/helpers/stores/setUpBillingServer';

const { clock, createAccount, getStores } = setUpBillingServer();

async function buySubscription(fields = {}) {
  const account = await createAccount();
  const purchase = await getStores().appStore.createPurchase({
    appAccountToken: account.userId,
    ...fields,
  });
  return { account, ...purchase, response: await account.verifyReceipt(purchase.receipt) };
}

describe('an App Store subscription', () => {
  test('grants its product until it expires', async () => {
    const { response } = await buySubscription({ productId: 'app.sunpace.yearly' });
    const expiresAt = toInstant(clock.getTime() + 7 * DAY_MS);
    expect(response).toEqual({
      statusCode: 200,
      entitlement: { active: true, productId: 'yearly', isTrial: false, expiresAt },
    });
  });

  test('is a trial during a free introductory offer', async () => {
    const { response } = await buySubscription({ offerType: 1, offerDiscountType: 'FREE_TRIAL' });
    expect(response.entitlement).toMatchObject({ active: true, isTrial: true });
  });

  test('bought in the sandbox is accepted', async () => {
    const account = await createAccount();
    const { receipt } = await getStores().appStoreSandbox.createPurchase();
    expect((await account.verifyReceipt(receipt)).entitlement.active).toBe(true);
  });

  test('follows a renewal without a new receipt', async () => {
    const { account, subscription } = await buySubscription();
    clock.advanceTime(8 * DAY_MS);
    const expiresDate = clock.getTime() + 6 * DAY_MS;
    subscription.transaction.expiresDate = expiresDate;
    const expiresAt = toInstant(expiresDate);
    expect(await account.getEntitlement()).toMatchObject({ active: true, expiresAt });
  });

  test('lasts until the end of a grace period', async () => {
    const { account, subscription } = await buySubscription();
    clock.advanceTime(8 * DAY_MS);
    const gracePeriodExpiresDate = clock.getTime() + 5 * DAY_MS;
    subscription.status = APPLE_STATUS.gracePeriod;
    subscription.renewalInfo.gracePeriodExpiresDate = gracePeriodExpiresDate;
    const expiresAt = toInstant(gracePeriodExpiresDate);
    expect(await account.getEntitlement()).toMatchObject({ active: true, expiresAt });
  });

  test.each(['expired', 'billingRetry'] as const)('ends with the status %s', async (status) => {
    const { account, subscription } = await buySubscription();
    clock.advanceTime(8 * DAY_MS);
    subscription.status = APPLE_STATUS[status];
    const expiresAt = toInstant(clock.getTime() - DAY_MS);
    expect(await account.getEntitlement()).toMatchObject({ active: false, expiresAt });
  });

  test('ends at a refund', async () => {
    const { account, subscription } = await buySubscription();
    clock.advanceTime(HOUR_MS);
    subscription.status = APPLE_STATUS.revoked;
    subscription.transaction.revocationDate = clock.getTime();
    expect(await account.getEntitlement()).toMatchObject({ active: false });
  });

  test('stays ended when the receipt from before its refund is replayed', async () => {
    const { account, subscription, receipt } = await buySubscription();
    subscription.status = APPLE_STATUS.revoked;
    subscription.transaction.revocationDate = clock.getTime();
    expect((await account.verifyReceipt(receipt)).entitlement.active).toBe(false);
  });

  test('moves to the account that subscribes again with the same Apple Account', async () => {
    const { account, subscription, receipt } = await buySubscription();
    clock.advanceTime(30 * DAY_MS);
    const secondAccount = await createAccount();
    subscription.transaction.appAccountToken = secondAccount.userId;
    subscription.transaction.expiresDate = clock.getTime() + 7 * DAY_MS;
    expect((await secondAccount.verifyReceipt(receipt)).entitlement.active).toBe(true);
    expect(await account.getEntitlement()).toBeNull();
  });
});

describe('an App Store receipt is refused', () => {
  async function expectRefusal(payload: string) {
    const account = await createAccount();
    const response = await account.verifyReceipt({ store: 'apple', payload });
    expect(response).toMatchObject({ statusCode: 400, code: 'invalid_receipt' });
    expect(await account.getEntitlement()).toBeNull();
  }

  async function createPayload(fields = {}) {
    return (await getStores().appStore.createPurchase(fields)).receipt.payload;
  }

  test('when another certificate chain signed it', async () => {
    const foreignChain = await createCertificateChain();
    await expectRefusal(await foreignChain.signPayload(decodeJwt(await createPayload())));
  });

  test('when its content was changed after signing', async () => {
    const [header, , signature] = (await createPayload()).split('.');
    const [, otherContent] = (await createPayload()).split('.');
    await expectRefusal([header, otherContent, signature].join('.'));
  });

  test('when its signature was removed', async () => {
    const [header, content] = (await createPayload()).split('.');
    await expectRefusal(`${header}.${content}.`);
  });

  test('when the App Store has no record of it', async () => {
    const transaction = { ...decodeJwt(await createPayload()), originalTransactionId: '1' };
    await expectRefusal(await getStores().chain.signPayload(transaction));
  });

  test.each([
    { bundleId: 'com.example.other' },
    { productId: 'app.sunpace.lifetime' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
  ])('with %o', async (fields) => {
    await expectRefusal(await createPayload(fields));
  });

  test.each(['not a receipt', 'a.b.c', 'e30.e30.e30', 'fake-receipt:{}'])(
    'with the payload %s',
    expectRefusal,
  );
});
