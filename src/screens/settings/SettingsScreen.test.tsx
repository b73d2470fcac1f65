import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import {
  CHECK_IN_PHOTO_ID,
  listStoredPhotoIds,
  PLAN_HISTORY_OPTIONS,
} from '../../../test/helpers/historySteps';
import { renderApp } from '../../../test/helpers/renderApp';

const route = '/settings';

test.each([
  [/^Sign in/, '/sign-in'],
  [/^Subscribe or restore/, '/paywall'],
  [/^Skin type/, '/skin-type'],
  [/^Analyse my skin/, '/paywall'],
  [/^Location/, '/city-search'],
  [/^How the numbers work/, '/about/method'],
])('for a visitor, %s opens %s', async (name, expectedPathname) => {
  const app = await renderApp({ route });
  await pressButton(name);
  await app.waitForIdle();
  expect(app.getPathname()).toBe(expectedPathname);
});

test('units follow the locale until the user chooses', async () => {
  const app = await renderApp({ route, locale: { temperatureUnit: 'fahrenheit' } });
  expect(await screen.findByRole('radio', { name: 'Fahrenheit' })).toBeChecked();

  fireEvent.press(screen.getByRole('radio', { name: 'Celsius' }));
  await app.openRoute('/');
  expect(await screen.findByText(/^\d+°C$/)).toBeOnTheScreen();
});

test('the theme and the toggles survive a restart', async () => {
  const app = await renderApp({ route });
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  for (const toggle of screen.getAllByRole('switch', { checked: true })) fireEvent.press(toggle);

  await app.restartApp(route);

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  for (const name of ['Voice guidance', 'Session reminders', 'Morning reminder']) {
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  }
});

test('denied notifications are explained until they are allowed in the system settings', async () => {
  const app = await renderApp({ route, permissions: { notifications: 'denied' } });
  await pressButton('Open system settings');
  expect(app.services.system.appSettingsOpenCount).toBe(1);
  expect(screen.getByText('Alerts are in-app only')).toBeOnTheScreen();

  await app.lockPhone();
  app.services.notifier.setPermission('granted');
  await app.unlockPhone();
  expect(screen.queryByText('Alerts are in-app only')).not.toBeOnTheScreen();
});

test('a trial shows its end date and is managed in the store', async () => {
  const app = await renderApp({ route, entitlement: 'trial' });
  const openManagement = jest.spyOn(app.services.billing, 'openSubscriptionManagement');
  expect(await screen.findByText(/^Until \d+ Jun 2027$/)).toBeOnTheScreen();

  await pressButton(/^Manage subscription/);
  await app.waitForIdle();
  expect(openManagement).toHaveBeenCalledTimes(1);
});

test('the export holds the user’s records without a subscription', async () => {
  const app = await renderApp({ ...PLAN_HISTORY_OPTIONS, route, entitlement: 'expired' });
  await pressButton(/^Export all my data/);
  await app.waitForIdle();
  expect(JSON.parse(app.services.system.sharedFiles[0]!.content).records.sessionLog).toHaveLength(
    2,
  );
});

test('deleting a photo keeps its check-in', async () => {
  const app = await renderApp({ ...PLAN_HISTORY_OPTIONS, route });
  await pressButton('Delete a photo, 2');
  await pressButton('Delete photo of check-in, 14 Jun 2027');
  await pressButton('Delete photo');
  await screen.findByText('Photo deleted');

  expect(listStoredPhotoIds(app)).toEqual(['sample-selfie']);
  expect(app.getAppState().records.getRecords('checkIn')).toHaveLength(1);
});

test('deleting a plan removes its photos and keeps its sessions', async () => {
  const app = await renderApp({ ...PLAN_HISTORY_OPTIONS, route });
  await pressButton('Delete a plan, 1');
  await pressButton(/^Delete plan of 5 days/);
  await pressButton('Delete plan');
  await screen.findByText('Plan deleted');

  expect(screen.getByText('No plans')).toBeOnTheScreen();
  expect(listStoredPhotoIds(app)).not.toContain(CHECK_IN_PHOTO_ID);
  expect(app.getAppState().records.getRecords('sessionLog')).toHaveLength(2);
});
