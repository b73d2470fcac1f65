import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { ApiFault } from '../../../dev/client/apiMonitor';
import { DEFAULT_EMAIL } from '../../../dev/client/launchOptions';
import { pressButton, signInByEmail } from '../../../test/helpers/accessActions';
import { switchToNewPhone } from '../../../test/helpers/historySteps';
import { renderApp, type RenderAppOptions } from '../../../test/helpers/renderApp';
import { buildSkinProfile, buildSkinReport } from '../../../test/sync/buildRecords';

const SUBSCRIBER: RenderAppOptions = { route: '/new-plan', entitlement: 'active', history: {} };

test('without a skin profile it asks for one', async () => {
  const app = await renderApp({ route: '/new-plan', entitlement: 'active' });

  await pressButton('Pick my type instead');
  await app.waitForIdle();

  expect(app.getPathname()).toBe('/skin-type');
});

test('at tan level 10 it offers a single session instead of a form', async () => {
  await renderApp({
    route: '/new-plan',
    entitlement: 'active',
    records: { skinProfile: [buildSkinProfile({ tanLevel: 10 })] },
  });

  expect(screen.getByText('There’s no darker shade')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start a single session' })).toBeOnTheScreen();
});

test('the target starts above the tan level of the latest check-in', async () => {
  await renderApp({ ...SUBSCRIBER, history: { plans: [{ elapsedDays: 6 }] } });

  expect(screen.getByLabelText('Now: shade 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Target: shade 6')).toBeOnTheScreen();
});

test('it stores the choices with the nearest city, not the phone’s position', async () => {
  const app = await renderApp({ ...SUBSCRIBER, location: { lat: 51.46123, lon: -0.19456 } });

  fireEvent.press(await screen.findByRole('radio', { name: /^Thursday 17 June/ }));
  fireEvent.press(screen.getByRole('radio', { name: '3 days' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Afternoon' }));
  fireEvent(screen.getByLabelText('Target shade'), 'valueChange', 7);
  await screen.findByLabelText('Target: shade 7');
  await pressButton('See my days');
  await pressButton('Start plan');
  await screen.findByText('Coming up');

  expect(app.getAppState().records.getRecords('plan')).toMatchObject([
    {
      startDate: '2027-06-17',
      days: 3,
      prefersAfternoon: true,
      targetShade: 7,
      destination: {
        lat: expect.not.closeTo(51.46, 2),
        label: expect.stringMatching(/United Kingdom$/),
      },
    },
  ]);
});

/** Android's system button, or the header's on iOS. */
async function stepBack() {
  if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
  else await pressButton('Back');
}

test('stepping back from the review keeps the input', async () => {
  await renderApp(SUBSCRIBER);
  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));
  await screen.findByText('15–21 Jun');
  await pressButton('See my days');
  await screen.findByText('7 days in London');

  await stepBack();

  expect(await screen.findByRole('radio', { name: '7 days' })).toBeChecked();
});

test('the review shows the rest days after a recent burn', async () => {
  const burn = buildSkinReport({ redness: 2, planId: null, createdAt: '2027-06-15T06:00:00Z' });
  await renderApp({ ...SUBSCRIBER, records: { skinReport: [burn] } });

  await pressButton('See my days');

  expect(await screen.findAllByLabelText(/^Day [12] .*Rest day.*Burned skin/)).toHaveLength(2);
  expect(screen.getByLabelText(/^Day 3 .*Front 12 min/)).toBeOnTheScreen();
});

test('an all-rest plan is explained before it can be saved', async () => {
  await renderApp({ ...SUBSCRIBER, now: '2027-01-19T09:00:00Z' });

  await pressButton('See my days');

  expect(await screen.findByText(/^The sun in London is too weak/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start plan' })).not.toBeOnTheScreen();
});

test('replacing an active plan asks first and keeps it as an earlier plan', async () => {
  const app = await renderApp({ ...SUBSCRIBER, history: { plans: [{ elapsedDays: 1 }] } });
  await pressButton('See my days');

  await pressButton('Start plan');
  await screen.findByText('Replace your current plan?');
  expect(app.getAppState().records.getRecords('plan')).toHaveLength(1);
  await pressButton('Replace plan');

  expect(await screen.findByRole('button', { name: /Replaced$/ })).toBeOnTheScreen();
});

test('offline it needs connection, and works once the connection returns', async () => {
  const app = await renderApp(SUBSCRIBER);
  await app.setOffline(true);

  await pressButton('See my days');
  expect(await screen.findByText(/needs connection/)).toBeOnTheScreen();
  await app.setOffline(false);
  await pressButton('See my days');

  expect(await screen.findByText('5 days in London')).toBeOnTheScreen();
});

test('a review left open past its start date returns to the form', async () => {
  const app = await renderApp(SUBSCRIBER);
  await pressButton('See my days');
  await screen.findByText('5 days in London');

  await app.setTime('2027-06-16T06:00:00Z');

  expect(await screen.findByText('16–20 Jun')).toBeOnTheScreen();
});

test('starting a plan asks for notification permission', async () => {
  const app = await renderApp({ ...SUBSCRIBER, permissions: { notifications: 'undetermined' } });

  await pressButton('See my days');
  await pressButton('Start plan');
  await screen.findByText('Coming up');

  expect(await app.services.notifier.getPermission()).toBe('granted');
});

test('it says so when none of the dates has sun to tan in', async () => {
  await renderApp({ ...SUBSCRIBER, now: '2027-01-19T09:00:00Z' });

  expect(screen.getByText(/^None of these days has sun/)).toBeOnTheScreen();
});

test('a new skin type returns to the form with its input', async () => {
  await renderApp(SUBSCRIBER);
  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

  await pressButton(/^Skin type III/);
  await pressButton('Pick my type instead');
  fireEvent.press(await screen.findByRole('radio', { name: /^Type 2,/ }));
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Skin type II,/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
});

describe('on a new phone', () => {
  async function openBeforeFirstSync(syncFault: ApiFault) {
    const app = await renderApp(SUBSCRIBER);
    await switchToNewPhone(app, '/sign-in');
    app.setApiFault('/sync', syncFault);
    await signInByEmail(app, DEFAULT_EMAIL);
    await app.waitForIdle();
    await app.openRoute('/new-plan');
    return app;
  }

  test('it asks for no selfie while the profile is syncing', async () => {
    await openBeforeFirstSync('noResponse');

    expect(screen.getByLabelText('Loading your history')).toBeOnTheScreen();
    expect(screen.queryByText('First, your skin')).not.toBeOnTheScreen();
  });

  test('a failed sync can be repeated, and the form opens with the synced profile', async () => {
    const app = await openBeforeFirstSync('networkError');

    app.setApiFault('/sync', null);
    await pressButton('Try again');

    expect(await screen.findByText('Skin type III')).toBeOnTheScreen();
  });
});
