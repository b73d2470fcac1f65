import { screen } from '@testing-library/react-native';

import { createDevApi } from '../../../dev/client/devApi';
import { DEFAULT_EMAIL } from '../../../dev/client/launchOptions';
import { LOCATION_PRESETS } from '../../../dev/client/locationPresets';
import { buildRednessReport } from '../../../test/helpers/buildHistoryRecords';
import { switchToNewPhone } from '../../../test/helpers/historySteps';
import { renderApp } from '../../../test/helpers/renderApp';
import {
  pressButton,
  renderRunningSession,
  SESSION_OPTIONS,
} from '../../../test/helpers/sessionSteps';
import { updateSettings } from '../../state/settings/updateSettings';

const PLAN_OPTIONS = { ...SESSION_OPTIONS, history: { plans: [{ elapsedDays: 2 }] } };
const SILENCED_TITLE = 'Locking your phone silences alerts';

test('shows the plan day, the location, and the minutes with and without sunscreen', async () => {
  await renderApp(PLAN_OPTIONS);
  expect(await screen.findByText('Day 3 of 5')).toBeOnTheScreen();
  expect(screen.getByText(/^London/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^With SPF \d+: \d+\s\+\s\d+\smin/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Without sunscreen: \d+\s\+\s\d+\smin/)).toBeOnTheScreen();
});

test('sends a link to the Paywall without a subscription', async () => {
  const app = await renderApp({ ...SESSION_OPTIONS, entitlement: 'none' });
  expect(app.getPathname()).toBe('/paywall');
});

test('asks for a skin type if there is none', async () => {
  const app = await renderApp({ ...SESSION_OPTIONS, history: undefined });
  await pressButton(app, 'Pick my skin type');
  expect(app.getPathname()).toBe('/skin-type');
});

test('refuses at night and names the next time', async () => {
  await renderApp({ ...SESSION_OPTIONS, now: '2027-06-15T22:00:00.000Z' });
  expect(await screen.findByText('No sun right now')).toBeOnTheScreen();
  expect(screen.getByText(/^Tomorrow at \d\d:\d\d$/)).toBeOnTheScreen();
});

test('starts two more rest days if the skin is still red', async () => {
  const records = { skinReport: [buildRednessReport('2027-06-12', 2)] };
  const app = await renderApp({ ...SESSION_OPTIONS, records });
  await pressButton(app, 'Yes, still red or sore');
  expect(screen.getByText('Your skin needs rest')).toBeOnTheScreen();
});

test('starts offline from the stored forecast', async () => {
  const app = await renderApp({ ...SESSION_OPTIONS, route: '/' });
  await app.setOffline(true);
  await app.restartApp('/session');
  await pressButton(app, 'Start session');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('asks for notifications at the first session', async () => {
  const app = await renderRunningSession({ permissions: { notifications: 'undetermined' } });
  expect(app.services.notifier.getPromptCount()).toBe(1);
});

test('explains a refusal of notifications before it starts', async () => {
  const permissions = { notifications: 'undetermined' } as const;
  const app = await renderApp({ ...SESSION_OPTIONS, permissions });
  app.services.notifier.setPromptAnswer('denied');
  await pressButton(app, 'Start session');
  expect(await screen.findByText(SILENCED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('links to the exact-alarm setting and rechecks it on return', async () => {
  const app = await renderApp({ ...SESSION_OPTIONS, areExactAlarmsAllowed: false });
  await pressButton(app, 'Allow exact alarms');
  expect(app.services.notifier.calls).toContainEqual({ method: 'openExactAlarmSettings' });

  await app.lockPhone();
  app.services.notifier.setExactAlarmsAllowed(true);
  await app.unlockPhone();
  await screen.findByText('Single session');
  expect(screen.queryByText('Locking your phone delays alerts')).toBeNull();
});

test('does not count a session elsewhere toward the plan', async () => {
  const app = await renderApp({ ...PLAN_OPTIONS, now: '2027-06-15T14:00:00.000Z' });
  app.services.location.setPosition('cancun');
  await app.restartApp('/session');
  expect(await screen.findByText(/^Your plan is for London/)).toBeOnTheScreen();
  expect(screen.getByText('Single session')).toBeOnTheScreen();
});

test('asks a traveller without a position where they are', async () => {
  const app = await renderApp(PLAN_OPTIONS);
  app.services.location.setPosition('denied');
  await updateSettings(app.getAppState(), { manualLocation: LOCATION_PRESETS.sydney });
  await app.restartApp('/session');
  await pressButton(app, /^London.*Your plan’s destination/);
  expect(screen.getByText('Day 3 of 5')).toBeOnTheScreen();
});

test('lets a traveller with only an old position name another city', async () => {
  const app = await renderApp(SESSION_OPTIONS);
  app.services.location.setPosition('unavailable');
  await app.restartApp('/session');
  await pressButton(app, 'Somewhere else');
  expect(app.getPathname()).toBe('/city-search');
});

test('offers no session while the first sync is bringing the history', async () => {
  const app = await renderApp(SESSION_OPTIONS);
  await switchToNewPhone(app, '/');
  app.setApiFault('/sync', 'noResponse');
  const response = await createDevApi(app.services).signIn(DEFAULT_EMAIL, 'active');
  await app.getAppState().account.completeSignIn(response);
  await app.waitForIdle();

  await app.openRoute('/session');

  expect(await screen.findByLabelText('Loading your history')).toBeOnTheScreen();
});
