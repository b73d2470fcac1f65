import type { Page } from 'playwright-core';

import type { DevControls } from '../../client/DevControls';
import type { Scenario } from '../screenshots/Scenario';

const route = '/paywall?next=/new-plan';

const pressPurchase = (page: Page) => page.getByRole('button', { name: /free trial/ }).click();

async function purchaseAsAdult(page: Page) {
  await pressPurchase(page);
  await page.getByRole('button', { name: 'I’m 18 or older' }).click();
}

const purchaseWithFault =
  (status: number, code: string) => async (page: Page, controls: DevControls) => {
    await controls.setApiFault('/billing/verify', { status, code });
    await purchaseAsAdult(page);
  };

export const scenarios: Scenario[] = [
  { name: 'paywall-offer', route },
  { name: 'paywall-expired', route, options: { entitlement: 'expired', billingState: 'expired' } },
  { name: 'paywall-adult-confirmation', route, prepare: pressPurchase },
  { name: 'paywall-sign-in', route, prepare: purchaseAsAdult },
  { name: 'paywall-loading', route, options: { billingState: 'pricesNeverLoad' } },
  { name: 'paywall-offline', route, options: { isOffline: true } },
  { name: 'paywall-store-unavailable', route, options: { billingState: 'storeUnavailable' } },
  {
    name: 'paywall-failed',
    route,
    options: { entitlement: 'none', billingState: 'failingPurchase' },
    prepare: purchaseAsAdult,
  },
  {
    name: 'paywall-pending',
    route,
    options: { entitlement: 'none', billingState: 'pendingPurchase' },
    prepare: purchaseAsAdult,
  },
  {
    name: 'paywall-unverified',
    route,
    options: { entitlement: 'none' },
    prepare: purchaseWithFault(503, 'store_unavailable'),
  },
  {
    name: 'paywall-other-account',
    route,
    options: { entitlement: 'none' },
    prepare: purchaseWithFault(409, 'purchase_belongs_to_another_account'),
  },
  {
    name: 'paywall-nothing-to-restore',
    route,
    options: { entitlement: 'none' },
    prepare: (page) => page.getByRole('button', { name: 'Restore' }).click(),
  },
  { name: 'paywall-subscribed', route: '/paywall', options: { entitlement: 'active' } },
];
