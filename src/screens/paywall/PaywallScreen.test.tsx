import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, signInByEmail } from '../../../test/helpers/accessActions';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../../../test/helpers/renderApp';

const TRIAL_BUTTON = /^Start \d+-day free trial$/;

const getEntitlement = (app: RenderedApp) =>
  app.getAppState().entitlement.store.getState().entitlement;
const waitForPathname = (app: RenderedApp, pathname: string) =>
  waitFor(() => expect(app.getPathname()).toBe(pathname));

/** Opens the Paywall over the Tracker, by default for a signed-in user without a subscription. */
async function openPaywall(options: RenderAppOptions = {}, href = '/paywall') {
  const app = await renderApp({ route: '/tracker', entitlement: 'none', ...options });
  await app.openRoute(href);
  return app;
}

async function startTrial() {
  await pressButton(TRIAL_BUTTON);
  await pressButton('I’m 18 or older');
}

describe('a purchase', () => {
  test('returns to the screen that the user came from', async () => {
    const app = await openPaywall();

    await startTrial();

    await waitForPathname(app, '/tracker');
    expect(getEntitlement(app)).toMatchObject({ productId: 'yearly', isTrial: true });
  });

  test('by a visitor buys the selected product after the sign-in', async () => {
    const app = await openPaywall({ entitlement: undefined });
    fireEvent.press(await screen.findByRole('radio', { name: /^Weekly, \$4\.99 a week/ }));
    await screen.findByText(/then \$4\.99 a week/);

    await startTrial();
    await signInByEmail(app, 'ana@example.com');

    await waitForPathname(app, '/tracker');
    expect(getEntitlement(app)?.productId).toBe('weekly');
  });

  test('keeps the age confirmation across the sign-in', async () => {
    const app = await openPaywall({ entitlement: undefined }, '/paywall?next=/skin-analysis');

    await startTrial();
    await signInByEmail(app, 'ana@example.com');

    expect(await screen.findByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
  });

  test('leaves no sheet behind the route in `next`', async () => {
    const app = await openPaywall({}, '/paywall?next=/skin-analysis');
    await startTrial();
    await waitForPathname(app, '/skin-analysis');

    await pressButton('Back');

    await waitForPathname(app, '/tracker');
  });

  test('ignores a `next` that is not a paid screen', async () => {
    const app = await openPaywall({}, '/paywall?next=/report-burn');

    await startTrial();

    await waitForPathname(app, '/tracker');
  });

  test('is not made for an account that turns out to be subscribed', async () => {
    const app = await renderApp({
      route: '/tracker',
      entitlement: 'active',
      email: 'ana@example.com',
    });
    await app.getAppState().account.signOut();
    await app.openRoute('/paywall');
    const purchaseProduct = jest.spyOn(app.services.billing, 'purchaseProduct');

    await startTrial();
    await signInByEmail(app, 'ana@example.com');

    await waitForPathname(app, '/tracker');
    await app.waitForIdle();
    expect(purchaseProduct).not.toHaveBeenCalled();
  });

  test('is not made when the age confirmation is declined', async () => {
    const app = await openPaywall();

    await pressButton(TRIAL_BUTTON);
    await pressButton('Not now');

    expect(await screen.findByRole('button', { name: TRIAL_BUTTON })).toBeOnTheScreen();
    expect(app.services.billing.getState()).toBe('none');
  });

  test('is made once on a double tap', async () => {
    const app = await openPaywall({ billingState: 'cancelledPurchase' });
    await startTrial();
    await screen.findByText(/^Purchase cancelled/);
    const purchaseProduct = jest.spyOn(app.services.billing, 'purchaseProduct');

    const button = screen.getByRole('button', { name: TRIAL_BUTTON });
    fireEvent.press(button);
    fireEvent.press(button);
    await app.waitForIdle();

    expect(purchaseProduct).toHaveBeenCalledTimes(1);
  });

  test('that fails says so and can be tried again', async () => {
    const app = await openPaywall({ billingState: 'failingPurchase' });
    await startTrial();
    await screen.findByText(/^The purchase didn’t go through/);

    app.services.billing.setState('none');
    await pressButton(TRIAL_BUTTON);

    await waitForPathname(app, '/tracker');
  });

  test('that is pending opens `next` when the store approves it', async () => {
    const app = await openPaywall(
      { billingState: 'pendingPurchase' },
      '/paywall?next=/skin-analysis',
    );
    await startTrial();
    await screen.findByText('Waiting for approval');

    app.services.billing.setState('trial');

    await waitForPathname(app, '/skin-analysis');
  });

  test('that is paid but not verified completes on "Check again"', async () => {
    const app = await openPaywall({ apiFaults: { '/billing/verify': 'networkError' } });
    await startTrial();
    await screen.findByText('Confirming your purchase');

    app.setApiFault('/billing/verify', null);
    await pressButton('Check again');

    await waitForPathname(app, '/tracker');
  });
});

describe('the offer', () => {
  test('has no trial once the store account has used it', async () => {
    await openPaywall({ billingState: 'expired' });

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.getByText(/^\$39\.99 a year, charged today/)).toBeOnTheScreen();
  });

  test('loads on "Try again" after the store was unavailable', async () => {
    const app = await openPaywall({ billingState: 'storeUnavailable' });
    await screen.findByText('The store is unavailable');

    app.services.billing.setState('none');
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });

  test('needs connection, and loads when it returns', async () => {
    const app = await openPaywall({ isOffline: true });
    await screen.findByText(/^Subscribing needs connection/);

    await app.setOffline(false);

    expect(await screen.findByRole('button', { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Using Sunpace'],
    ['Privacy', 'Your data stays yours'],
  ])('links to %s', async (label, expectedHeadline) => {
    await openPaywall();

    await pressButton(label);

    expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  test('signs a visitor in and unlocks the app', async () => {
    const app = await openPaywall({ entitlement: undefined, billingState: 'active' });

    await pressButton('Restore');
    await signInByEmail(app, 'ana@example.com');

    await waitForPathname(app, '/tracker');
    expect(getEntitlement(app)?.active).toBe(true);
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  test('says when the subscription belongs to another account', async () => {
    const app = await openPaywall();
    await startTrial();
    await waitForPathname(app, '/tracker');
    await app.getAppState().account.signOut();
    await app.openRoute('/paywall');

    await pressButton('Restore');
    await signInByEmail(app, 'other@example.com');

    expect(await screen.findByText('Subscribed with another account')).toBeOnTheScreen();
  });
});
