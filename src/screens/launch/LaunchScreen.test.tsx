import { render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Text } from 'react-native';

import { renderApp, type RenderedApp } from '../../../test/helpers/renderApp';
import { AppProviders } from '../../AppProviders';
import { DAY_MS, HOUR_MS } from '../../engine/time';
import { reportRedness } from '../../state/checkIn/reportRedness';
import { updateSettings } from '../../state/settings/updateSettings';
import * as verdictPanelModule from '../dashboard/VerdictPanel';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

/** Launches again after `elapsedMs`, with a navigator that never removes the launch screen. */
async function showLaunchScreen(app: RenderedApp, elapsedMs = 0) {
  await app.terminateApp();
  await app.setTime(app.services.clock.getTime() + elapsedMs);
  jest.mocked(hideSplashScreen).mockClear();
  render(
    <AppProviders services={app.services}>
      <Text>Navigator</Text>
    </AppProviders>,
  );
  await screen.findByText('Navigator');
}

test('the launch screen shows the cached verdict without a request', async () => {
  const app = await renderApp();
  const requestCount = app.requests.length;

  await showLaunchScreen(app);

  expect(screen.getByText('Yes, with sunscreen', HIDDEN)).toBeOnTheScreen();
  expect(app.requests).toHaveLength(requestCount);
});

test('the launch screen shows the chosen city, not the position of the phone', async () => {
  const app = await renderApp({ location: 'london', now: '2027-03-20T17:20:00Z' });
  const manualLocation = { label: 'Quito, Ecuador', lat: -0.23, lon: -78.52 };
  await updateSettings(app.getAppState(), { manualLocation });
  await screen.findByText('Extreme UV. Stay in the shade.');

  await showLaunchScreen(app);

  expect(screen.getByText('Extreme UV. Stay in the shade.', HIDDEN)).toBeOnTheScreen();
});

test('the launch screen warns after a burn', async () => {
  const app = await renderApp({ now: '2027-06-15T08:00:00Z' });
  reportRedness(app.getAppState(), '2027-06-15', 2);

  await showLaunchScreen(app);

  expect(screen.getByText('Your skin needs rest', HIDDEN)).toBeOnTheScreen();
});

test('the launch screen hides the splash screen', async () => {
  await showLaunchScreen(await renderApp());

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('the launch screen has no verdict when the forecast is over 3 hours old', async () => {
  await showLaunchScreen(await renderApp(), 4 * HOUR_MS);

  expect(screen.getByText(/over 3 hours old/, HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByText('Tan now?', HIDDEN)).not.toBeOnTheScreen();
});

test('the splash screen stays when the cached forecast has ended', async () => {
  await showLaunchScreen(await renderApp(), 20 * DAY_MS);

  expect(screen.queryByTestId('launch-screen', HIDDEN)).not.toBeOnTheScreen();
  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('the navigator hides the splash screen on the first launch', async () => {
  jest.mocked(hideSplashScreen).mockClear();

  await renderApp({ isOnboarded: false });

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('the Dashboard replaces the launch screen', async () => {
  const app = await renderApp();

  await app.restartApp();

  expect(await screen.findByText('Yes, with sunscreen')).toBeOnTheScreen();
  expect(screen.queryByTestId('launch-screen', HIDDEN)).not.toBeOnTheScreen();
});

test('a hero that throws at launch ends in the recovery screen', async () => {
  const app = await renderApp();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(verdictPanelModule, 'VerdictPanel').mockImplementation(() => {
    throw new Error('simulated render error');
  });

  await app.restartApp();

  expect(await screen.findByText('This screen hit a snag')).toBeOnTheScreen();
});
