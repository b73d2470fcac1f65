import { expect, onTestFinished, test, vi } from 'vitest';

import { DAY_MS, SECOND_MS } from '../../src/engine/time';
import { createFaultyNetwork } from './createFaultyNetwork';
import { buildSignIn, createPhone, restartPhone } from './createPhone';
import { setUpSyncServer } from './setUpSyncServer';

const { getServer, createSignedInPhone, createPhonePair } = setUpSyncServer();

const isEntitled = (phone) => phone.entitlement.store.getState().isEntitled;

function expectEntitledSoon(phone, expectedValue = true) {
  return expect.poll(() => isEntitled(phone), { timeout: 30_000 }).toBe(expectedValue);
}

test('a purchase entitles the account and is then finished with the store', async () => {
  const phone = await createSignedInPhone();
  const finishPurchase = vi.spyOn(phone.services.billing, 'finishPurchase');

  expect(await phone.entitlement.purchaseProduct('weekly')).toBe('purchased');

  expect(phone.entitlement.store.getState()).toMatchObject({
    isEntitled: true,
    entitlement: { productId: 'weekly', isTrial: true },
  });
  expect(finishPurchase).toHaveBeenCalledOnce();
});

test.each([
  ['failingPurchase', 'failed'],
  ['cancelledPurchase', 'cancelled'],
  ['pendingPurchase', 'pending'],
] as const)('the store state %s gives the outcome %s', async (state, expectedOutcome) => {
  const phone = await createSignedInPhone();
  phone.services.billing.setState(state);

  expect(await phone.entitlement.purchaseProduct('yearly')).toBe(expectedOutcome);
  expect(isEntitled(phone)).toBe(false);
});

test('a pending purchase entitles the account when the store reports it', async () => {
  const phone = await createSignedInPhone();
  onTestFinished(phone.entitlement.start());
  phone.services.billing.setState('pendingPurchase');
  await phone.entitlement.purchaseProduct('yearly');

  phone.services.billing.setState('active');

  await expectEntitledSoon(phone);
});

test('a purchase that completed while the app was closed is verified at launch', async () => {
  const phone = await createSignedInPhone();
  phone.services.billing.setState('active');

  onTestFinished(phone.start());

  await expectEntitledSoon(phone);
});

test('a payment that the server has not confirmed is unverified and is retried', async () => {
  const network = createFaultyNetwork();
  const signIn = await getServer().signIn({ entitlement: 'none' });
  const phone = await createPhone({ signIn, apiBaseUrl: getServer().url, fetch: network.fetch });
  const finishPurchase = vi.spyOn(phone.services.billing, 'finishPurchase');
  network.faults.push('none', 'dropRequest');

  expect(await phone.entitlement.purchaseProduct('yearly')).toBe('unverified');
  expect(finishPurchase).not.toHaveBeenCalled();

  await phone.services.clock.advanceTime(5 * SECOND_MS);
  await expectEntitledSoon(phone);
});

test('the store takes no payment while the server is unreachable', async () => {
  const phone = await createPhone({ signIn: await getServer().signIn({ entitlement: 'none' }) });

  expect(await phone.entitlement.purchaseProduct('yearly')).toBe('needsConnection');
  expect(phone.services.billing.getState()).toBe('none');
});

test('an account that subscribes on another phone does not pay twice', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  await phoneA.entitlement.purchaseProduct('yearly');

  expect(await phoneB.entitlement.purchaseProduct('yearly')).toBe('purchased');
  expect(phoneB.services.billing.getState()).toBe('none');
});

test('restore without a subscription has nothing to restore', async () => {
  const phone = await createSignedInPhone();

  expect(await phone.entitlement.restorePurchases()).toBe('nothingToRestore');
});

test("a second user on the phone cannot restore the first user's purchase", async () => {
  const phone = await createSignedInPhone();
  await phone.entitlement.purchaseProduct('yearly');
  await phone.account.signOut();
  await phone.account.completeSignIn(await getServer().signIn({ entitlement: 'none' }));

  expect(await phone.entitlement.restorePurchases()).toBe('otherAccount');
  expect(isEntitled(phone)).toBe(false);
});

test("another account's purchase is finished, so the store stops reporting it", async () => {
  const phone = await createSignedInPhone();
  await phone.entitlement.purchaseProduct('yearly');
  await phone.account.completeSignIn(await getServer().signIn({ entitlement: 'none' }));
  const finishPurchase = vi.spyOn(phone.services.billing, 'finishPurchase');

  await phone.entitlement.refreshEntitlement();

  expect(finishPurchase).toHaveBeenCalledOnce();
});

test('a purchase that the server finds unpaid is pending', async () => {
  const phone = await createPhone({
    signIn: buildSignIn(),
    fetch: async (url) =>
      url.endsWith('/billing/verify')
        ? Response.json({ code: 'purchase_pending', message: '' }, { status: 503 })
        : Response.json({ entitlement: null }),
  });

  expect(await phone.entitlement.purchaseProduct('yearly')).toBe('pending');
});

test('offline, the stored entitlement holds until expiresAt', async () => {
  const onlinePhone = await createSignedInPhone();
  await onlinePhone.entitlement.purchaseProduct('yearly');
  onlinePhone.services.connectivity.setOnline(false);
  const phone = await restartPhone(onlinePhone);
  onTestFinished(phone.start());
  const expiryTime = Date.parse(phone.entitlement.store.getState().entitlement!.expiresAt);

  await phone.services.clock.setTime(expiryTime - 1);
  expect(isEntitled(phone)).toBe(true);
  await phone.services.clock.advanceTime(1);
  expect(isEntitled(phone)).toBe(false);
});

test('a renewal is picked up when expiresAt passes', async () => {
  const signIn = await getServer().signIn({ entitlement: 'trial' });
  const phone = await createPhone({ signIn, apiBaseUrl: getServer().url });
  onTestFinished(phone.entitlement.start());
  await expectEntitledSoon(phone);
  const expiryTime = Date.parse(phone.entitlement.store.getState().entitlement!.expiresAt);
  getServer().clock.advanceTime(DAY_MS);
  onTestFinished(() => getServer().clock.advanceTime(-DAY_MS));
  await getServer().signIn({ email: signIn.user.email!, entitlement: 'active' });

  await phone.services.clock.setTime(expiryTime);

  await expectEntitledSoon(phone);
});

test('a 402 response refreshes the entitlement', async () => {
  const signIn = await getServer().signIn({ entitlement: 'active' });
  const phone = await createPhone({ signIn, apiBaseUrl: getServer().url });
  await phone.entitlement.refreshEntitlement();
  expect(isEntitled(phone)).toBe(true);
  await getServer().signIn({ email: signIn.user.email!, entitlement: 'expired' });

  await expect(phone.api.analyzeSkin(new Blob(['x']))).rejects.toMatchObject({ status: 402 });

  await expectEntitledSoon(phone, false);
});
